import * as z from 'zod';
import type { AskNews } from './asks';
import type { Message, NewMessage } from './chat';
import type { RefusalBody } from './errors';
import type { CityEvent } from './events';
import { bboxSchema, idSchema } from './fields';
import type { LineUpdate, Pin } from './lines';
import type { FlagResult, NewFlag } from './moderation';
import type { AppNotification } from './notifications';
import type { Review } from './reviews';
import type { Target } from './targets';

export const watchSchema = z.object({ bbox: bboxSchema });
export const lineRoomSchema = z.object({ lineId: idSchema });

export const joinLineSchema = lineRoomSchema.extend({
  since: z.int().min(0).optional().describe('The version of the line that the client holds'),
});

/** The line joined differs from the one named when that was merged. */
export interface Joined extends Done {
  lineId: string;
  /** What the client has missed, if it gave `since`. */
  update?: LineUpdate;
  /** With it, the last few messages of the chat, newest first. */
  messages?: Message[];
}

/** Sent once on each connection, so that a client asks for nothing that it already has. */
export interface Greeting {
  now: string;
  /** Null for a guest or an empty inbox. */
  newestNotificationId: string | null;
  /** It also falls when an older notification is withdrawn, or read on another device. */
  unreadCount: number;
  /** The open asks that the user is waiting on. Left out if there are none. */
  ownAskIds?: string[];
}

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
  /** May be repeated, to catch up after a gap. */
  'join line': (body: z.input<typeof joinLineSchema>, ack: Ack<Joined>) => void;
  'leave line': (body: z.input<typeof lineRoomSchema>, ack: Ack<Done>) => void;
  message: (body: NewMessage, ack: Ack<Message>) => void;
  flag: (body: NewFlag, ack: Ack<FlagResult>) => void;
}

export interface ServerEvents {
  hello: (greeting: Greeting) => void;
  /** A watched or saved line's pin, or a joined line's update. An ended line leaves the map. */
  line: (line: Pin | LineUpdate) => void;
  /** A saved place's live line, or null once none is running or the place itself has gone. */
  place: (news: { placeId: string; line: Pin | null; gone: boolean }) => void;
  /** A review of a joined line was posted, edited or restored. */
  review: (review: Review) => void;
  /** An event was created, edited, restored or ended, or went live. */
  event: (event: CityEvent) => void;
  /** Asks changed anywhere in the city, or were already open where the socket has turned to look. */
  asks: (news: AskNews) => void;
  message: (message: Message) => void;
  notification: (notification: AppNotification) => void;
  removed: (removal: Removal) => void;
  /** The user's own data changed, perhaps on another device: fetch it again. */
  changed: (resource: OwnResource) => void;
}

export type OwnResource = 'me' | 'saved' | 'itineraries' | 'notifications';
