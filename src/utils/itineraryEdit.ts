import * as z from 'zod';
import { daySchema, idSchema } from '../../core/contract/fields';
import { type Itinerary, type Stop, stopSchema } from '../../core/contract/itineraries';
import { inNewYork } from '../../core/time/newYork';
import { daysBetween } from './days';

/** An edit records the action, not its result, so that it can be applied again to a newer copy. */
export const itineraryEditSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('rename'), name: z.string().optional(), date: daySchema.optional() }),
  z.object({ kind: z.literal('add'), stop: stopSchema.omit({ line: true }) }),
  z.object({ kind: z.literal('remove'), targetId: idSchema }),
  z.object({ kind: z.literal('move'), targetId: idSchema, order: z.int() }),
  z.object({
    kind: z.literal('update'),
    targetId: idSchema,
    change: stopSchema.pick({ plannedAt: true, checkedIn: true }).partial(),
  }),
]);
export type ItineraryEdit = z.infer<typeof itineraryEditSchema>;

export function findStop({ stops }: Itinerary, targetId: string): Stop | undefined {
  return stops.find((stop) => stop.targetId === targetId);
}

/** The ids of the lines that are checked in on one of the two copies and not on the other. */
export function changedCheckIns(before: Itinerary, after: Itinerary): string[] {
  const isCheckedIn = (copy: Itinerary, id: string): boolean => !!findStop(copy, id)?.checkedIn;
  return [...before.stops, ...after.stops]
    .filter(({ targetType, checkedIn }) => targetType === 'line' && checkedIn)
    .map(({ targetId }) => targetId)
    .filter((id) => isCheckedIn(before, id) !== isCheckedIn(after, id));
}

/** Applying an edit twice in a row is the same as applying it once. */
export function applyEdit(itinerary: Itinerary, edit: ItineraryEdit): Itinerary {
  const { name = itinerary.name, date = itinerary.date } = edit.kind === 'rename' ? edit : {};
  const stops = editStops(itinerary, edit).map((stop, order) => ({
    ...stop,
    order,
    // Planned times follow the date and keep their time of day.
    plannedAt:
      stop.plannedAt &&
      inNewYork(stop.plannedAt).add(daysBetween(itinerary.date, date), 'day').toISOString(),
  }));
  return { ...itinerary, name, date, stops };
}

function editStops(itinerary: Itinerary, edit: ItineraryEdit): Stop[] {
  const { stops } = itinerary;
  if (edit.kind === 'rename') return stops;
  if (edit.kind === 'add') {
    const { stop } = edit;
    return findStop(itinerary, stop.targetId) ? stops : insert(stops, stop, stop.order);
  }

  const edited = findStop(itinerary, edit.targetId);
  if (!edited) return stops;
  const others = stops.filter((stop) => stop !== edited);
  if (edit.kind === 'remove') return others;
  if (edit.kind === 'move') return insert(others, edited, edit.order);
  return insert(others, { ...edited, ...edit.change }, stops.indexOf(edited));
}

function insert(stops: Stop[], stop: Stop, order: number): Stop[] {
  return [...stops.slice(0, order), stop, ...stops.slice(order)];
}
