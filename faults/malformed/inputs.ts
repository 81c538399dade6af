import { DAY, toIso } from '../../core/time/durations';
import type { Random } from '../support/random';
import { spot } from '../support/writes';

/** The part of JSON Schema that the contract uses. */
export interface Schema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

const ODD_NUMBERS = [0, -1, 0.5, 5e-324, 32_768, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308];
const ODD_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\udc00b',
    '\u200b',
    '\u2028',
    '\r\n',
    '👩‍👩‍👧'.repeat(9),
    'ﷺ'.repeat(30),
  ],
  ...[
    "'",
    '"',
    '\\',
    '%',
    '{a,b}',
    '<b>',
    '__proto__',
    'constructor',
    'null',
    'NaN',
    'Infinity',
    '1e999',
  ],
  ...['0000-01-01', '2027-02-30', '9999-12-31T23:59:59Z', '2099-12-31T23:59:59.999999999-23:59'],
  ...[
    '1,2,3',
    ',,,',
    '-1e308,-90,1e308,90',
    '00000000-0000-0000-0000-000000000000',
    'x'.repeat(5000),
  ],
];
const ODD_SHAPES: unknown[] = [null, true, [], [[]], [null], {}, { length: 1e9 }, { toString: 1 }];
const NESTED = JSON.parse('['.repeat(500) + ']'.repeat(500)) as unknown;

/** Makes values that fit a schema well enough to reach a handler, and then spoils them. */
export class Inputs {
  constructor(
    private readonly random: Random,
    /** Ids of things that exist. */
    private readonly ids: Record<string, string[]>,
  ) {}

  /** `topic` is the table that an id here most likely names. */
  plausible(schema: Schema, topic: string, name = ''): unknown {
    const { random } = this;
    const byName = this.byName(name, topic);
    if (byName !== undefined) return byName;
    if (schema.enum) return random.pick(schema.enum);
    if (schema.anyOf) return this.plausible(random.pick(schema.anyOf), topic, name);
    if (schema.format === 'uuid') return random.pick(random.pick(Object.values(this.ids)));
    if (schema.format === 'date') return toIso(Date.now() + DAY).slice(0, 10);
    if (schema.format === 'date-time') return toIso(Date.now() + (name === 'endAt' ? 2 : 1) * DAY);

    switch ([schema.type].flat()[0]) {
      case 'object':
        return Object.fromEntries(
          Object.entries(schema.properties ?? {})
            .filter(([key]) => schema.required?.includes(key) || random.oneIn(2))
            .map(([key, field]) => [key, this.plausible(field, topic, key)]),
        );
      case 'array':
        if (name === 'bbox') return [-74, 40.6, -73.9, 40.8];
        return Array.from({ length: random.between(0, 3) }, () =>
          this.plausible(schema.items ?? {}, topic),
        );
      case 'integer':
      case 'number':
        return random.pick([schema.minimum, schema.maximum, 5]);
      case 'boolean':
        return random.oneIn(2);
      default:
        return name === 'bbox'
          ? '-74,40.6,-73.9,40.8'
          : 'Bagels'.padEnd(random.pick([0, schema.maxLength ?? 0]), 'é');
    }
  }

  /** Replaces, removes or adds one thing, at any depth. */
  spoil(value: unknown): unknown {
    const { random } = this;
    if (typeof value !== 'object' || value === null || random.oneIn(12)) return this.odd(value);
    const entries = Object.entries(value);
    const index = random.between(0, entries.length);
    const entry = entries[index];
    if (!entry) entries.push([random.pick(ODD_TEXTS), this.odd(undefined)]);
    else if (random.oneIn(8)) entries.splice(index, 1);
    else entry[1] = this.spoil(entry[1]);
    return Array.isArray(value) ? entries.map(([, item]) => item) : Object.fromEntries(entries);
  }

  /** A page marker in the right wrapping, with the wrong things inside. */
  private cursor(): string {
    const { random } = this;
    const part = (): unknown =>
      random.pick([this.odd(1), this.odd(''), this.ids.lines?.[0], '2027-01-01']);
    const key = Array.from({ length: random.between(1, 3) }, part);
    return Buffer.from(JSON.stringify(key)).toString('base64url');
  }

  /** Mostly of the type that it replaces, since the wrong type is turned away soonest. */
  private odd(original: unknown): unknown {
    const { random } = this;
    if (typeof original === 'string' && !random.oneIn(4)) return random.pick(ODD_TEXTS);
    if (typeof original === 'number' && !random.oneIn(4)) return random.pick(ODD_NUMBERS);
    return random.pick(random.pick<unknown[]>([ODD_TEXTS, ODD_NUMBERS, ODD_SHAPES, [NESTED]]));
  }

  /** What a schema cannot say: where the lines are, and which ids exist. */
  private byName(name: string, topic: string): unknown {
    const { random, ids } = this;
    if (name === 'lat' || name === 'lon') return spot(0)[name];
    if (name === 'lineId' || name === 'intoId') return random.pick(ids.lines ?? []);
    if (name === ':id') return random.pick(ids[topic] ?? ids.lines ?? []);
    if (name === 'id')
      return `00000000-0000-4000-8000-${`${random.between(1, 1e5)}`.padStart(12, '0')}`;
    if (name === 'email') return `person${random.between(1, 9)}@example.com`;
    if (name === 'code') return '123456';
    if (name === 'cursor') return this.cursor();
    return undefined;
  }
}
