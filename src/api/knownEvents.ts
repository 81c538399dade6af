import * as z from 'zod';
import { askListSchema } from '../../core/contract/asks';
import { messageSchema } from '../../core/contract/chat';
import { eventSchema } from '../../core/contract/events';
import { lineUpdateSchema, pinSchema } from '../../core/contract/lines';
import { notificationSchema } from '../../core/contract/notifications';
import { reviewSchema } from '../../core/contract/reviews';
import type { ServerEvents } from '../../core/contract/socket';
import { targetSchema } from '../../core/contract/targets';
import { knownPart, UNKNOWN } from './knownValues';

const SCHEMAS: Record<keyof ServerEvents, z.ZodType> = {
  hello: z.unknown(),
  // A pin is an update with fewer fields.
  line: lineUpdateSchema,
  place: z.object({ line: pinSchema.nullable() }),
  review: reviewSchema,
  event: eventSchema,
  asks: askListSchema,
  message: messageSchema,
  notification: notificationSchema,
  removed: targetSchema,
  // Each listener waits for one resource, so a new one reaches nobody.
  changed: z.string(),
};

/** The `knownPart` of what the socket brought, or undefined if this app must skip it. */
export function knownEvent<Payload>(
  name: keyof ServerEvents,
  payload: Payload,
): Payload | undefined {
  const part = knownPart(SCHEMAS[name], payload);
  return part === UNKNOWN ? undefined : (part as Payload);
}
