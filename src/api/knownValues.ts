import * as z from 'zod';

/** Stands for a part of an answer that only a newer app would understand. */
export const UNKNOWN = Symbol('unknown to this app');

type Fields = Record<string, unknown>;

const isObject = (value: unknown): value is Fields => typeof value === 'object' && value !== null;
const isKnown = (value: unknown): boolean => value !== UNKNOWN;

/**
 * Cuts out of a server's answer each kind, type or status that this app has never heard of. The
 * cut is the smallest that the schema allows: a nullable field becomes null, or else the nearest
 * list loses that item. With neither above it, the whole answer is `UNKNOWN`.
 *
 * Any other fault is left in place, for the schema to refuse.
 */
export function knownPart(schema: z.core.$ZodType, value: unknown): unknown {
  if (schema instanceof z.ZodEnum || schema instanceof z.ZodLiteral) {
    return typeof value === 'string' && !z.safeParse(schema, value).success ? UNKNOWN : value;
  }
  if (schema instanceof z.ZodNullable) {
    const part = knownPart(schema.unwrap(), value);
    return isKnown(part) ? part : null;
  }
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault) {
    return knownPart(schema.unwrap(), value);
  }
  if (schema instanceof z.ZodUnion) {
    const parts = schema.options.map((option) => knownPart(option, value)).filter(isKnown);
    return parts.length > 0 ? parts[0] : UNKNOWN;
  }
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return value.map((item) => knownPart(schema.element, item)).filter(isKnown);
  }
  if (schema instanceof z.ZodRecord && isObject(value)) {
    const entries = Object.entries(value).map(([key, item]) => [
      knownPart(schema.keyType, key),
      knownPart(schema.valueType, item),
    ]);
    return Object.fromEntries(entries.filter((entry) => entry.every(isKnown)));
  }
  if (schema instanceof z.ZodObject && isObject(value)) {
    const entries = Object.entries(value).map(([key, field]) => [
      key,
      schema.shape[key] ? knownPart(schema.shape[key], field) : field,
    ]);
    return entries.every(([, field]) => isKnown(field)) ? Object.fromEntries(entries) : UNKNOWN;
  }
  return value;
}
