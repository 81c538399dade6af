import * as z from 'zod';
import type { Message, NewMessage } from './chat';
import type { RefusalBody } from './errors';
import type { CityEvent } from './events';
import { bboxSchema, idSchema } from './fields';
import type { Pin } from './lines';
import type { NewFlag } from './moderation';
import type { AppNotification } from './notifications';
import type { Target } from './targets';

export const watchSchema = z.object({ bbox: bboxSchema });
export const lineRoomSchema = z.object({ lineId: idSchema });

export interface Removal extends Target {
  /** The line that this one was merged into. */
  intoId?: string;
}

export const doneSchema = z.object({ ok: z.literal(true) });
export type Done = z.infer<typeof doneSchema>;

type Ack<Result> = (answer: Result | RefusalBody) => void;

export interface ClientEvents {
  /** Replaces the socket's previous box. */
  watch: (body: z.input<typeof watchSchema>, ack: Ack<Done>) => void;
  /** Answers with the line joined, which differs when the one named was merged. */
  'join line': (body: z.input<typeof lineRoomSchema>, ack: Ack<Done & { lineId: string }>) => void;
  'leave line': (body: z.input<typeof lineRoomSchema>, ack: Ack<Done>) => void;
  message: (body: NewMessage, ack: Ack<Message>) => void;
  flag: (body: NewFlag, ack: Ack<Done>) => void;
}

export interface ServerEvents {
  /** A watched, joined or saved line changed. One that has ended leaves the map. */
  line: (pin: Pin) => void;
  /** An event was created, edited, restored or ended, or went live. */
  event: (event: CityEvent) => void;
  message: (message: Message) => void;
  notification: (notification: AppNotification) => void;
  removed: (removal: Removal) => void;
  /** The user's own data changed, perhaps on another device: fetch it again. */
  changed: (resource: OwnResource) => void;
}

export type OwnResource = 'me' | 'saved' | 'itineraries' | 'notifications';
