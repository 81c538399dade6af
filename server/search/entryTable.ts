import type { Point } from '../../core/rules/geo';
import { IntList } from './intList';

/**
 * An entry is a run of integers in one table, and is known by where it starts. These are the
 * offsets of its fields. The ids of its words follow: the name's, the kind's, then the address's.
 */
export const Field = {
  north: 0,
  east: 1,
  /** 1 if the entry goes ahead of others that fit about as well. */
  leads: 2,
  /** How many words of the name are not filler. */
  weight: 3,
  number: 4,
  kindAt: 5,
  addressAt: 6,
  end: 7,
  words: 8,
} as const;

/** A degree of longitude, in degrees of latitude, at New York. */
const LON_SCALE = 0.758;

export interface FlatPoint {
  readonly north: number;
  readonly east: number;
}

/** Flat coordinates in steps of 11 cm, good enough to say which of two places is nearer. */
export function flatten({ lat, lon }: Point): FlatPoint {
  return { north: Math.round(lat * 1e6), east: Math.round(lon * LON_SCALE * 1e6) };
}

export function flatPointOf(table: Int32Array, entry: number): FlatPoint {
  return { north: table[entry + Field.north] as number, east: table[entry + Field.east] as number };
}

export function squaredDistance(table: Int32Array, entry: number, from: FlatPoint): number {
  const northward = (table[entry + Field.north] as number) - from.north;
  const eastward = (table[entry + Field.east] as number) - from.east;
  return northward * northward + eastward * eastward;
}

export class EntryTable extends IntList {
  /** Returns the new entry. */
  append(
    number: number,
    point: Point,
    { name, kind, address }: Record<'name' | 'kind' | 'address', number[]>,
    weight: number,
  ): number {
    const entry = this.length;
    const kindAt = entry + Field.words + name.length;
    const addressAt = kindAt + kind.length;
    const { north, east } = flatten(point);
    const fields = [north, east, 0, weight, number, kindAt, addressAt, addressAt + address.length];
    for (const part of [fields, name, kind, address]) {
      for (const value of part) this.push(value);
    }
    return entry;
  }
}
