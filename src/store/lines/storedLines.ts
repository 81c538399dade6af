import * as z from 'zod';
import { type Pin, pinSchema } from '../../../core/contract/lines';
import { readStored, type Stored } from '../persistence/persisted';

const NO_VALUES = Object.fromEntries(Object.keys(pinSchema.shape).map((field) => [field, null]));

/**
 * A field that a later release added is null, but a pin from before the headline leads with its
 * estimate. A pin that still does not parse is left out.
 */
function soundPins(stored: Record<string, Stored>): Record<string, Pin> {
  const pins = Object.values(stored).flatMap(
    (pin) => pinSchema.safeParse({ ...NO_VALUES, headlineMin: pin.estimateMin, ...pin }).data ?? [],
  );
  return Object.fromEntries(pins.map((pin) => [pin.id, pin]));
}

const pinsSchema = z.record(z.string(), z.looseObject({}));

export const storedLinesSchema = z.object({
  byId: pinsSchema.transform(soundPins),
  offMap: z.record(z.string(), z.literal(true)),
  redirects: z.record(z.string(), z.string()),
  loadedAt: z.string().nullable(),
  demo: z.boolean(),
});

const firstMapSchema = z.looseObject({ byId: pinsSchema }).catch({ byId: {} });
const firstSavesSchema = z.object({
  list: z.object({ byId: z.record(z.string(), z.object({ line: z.looseObject({}).optional() })) }),
});

/** In the first format, the table held only the map's pins and each save had a copy of its own. */
export async function takeInSavedLines({ cache }: Stored): Promise<Stored> {
  const map = firstMapSchema.parse(cache);
  const saves = firstSavesSchema.safeParse(await readStored('saved')).data?.list.byId ?? {};
  const onlySaved = Object.entries(saves).filter(([id, { line }]) => line && !map.byId[id]);
  return {
    cache: {
      loadedAt: null,
      demo: false,
      ...map,
      byId: { ...map.byId, ...Object.fromEntries(onlySaved.map(([id, { line }]) => [id, line])) },
      offMap: Object.fromEntries(onlySaved.map(([id]) => [id, true])),
      redirects: {},
    },
  };
}
