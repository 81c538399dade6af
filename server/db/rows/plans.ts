import type { Generated } from 'kysely';
import type { EventType } from '../../../core/contract/events';
import type { NotificationKind } from '../../../core/contract/notifications';
import type { Place } from '../../../core/contract/places';
import type { Destination, Savable } from '../../../core/contract/targets';
import type { Json } from './json';

/** A user's hold on a line or an event, which outlives it. */
interface Kept extends Destination {
  /** What it was called, once it is deleted. */
  formerName: string | null;
}

export interface Saves extends Omit<Kept, 'targetType'>, Savable {
  userId: string;
  note: string | null;
  muted: Generated<boolean>;
  alertUnderMin: number | null;
  /** The headline when the line was saved or last alerted on. */
  baselineMin: number | null;
  /** The saver knows that the wait came under `alertUnderMin`, and it has not clearly risen since. */
  limitMet: Generated<boolean>;
  createdAt: number;
}

/** The state of a saved line that its savers have been alerted up to. */
export interface LineAlerts {
  lineId: string;
  version: number;
  headlineMin: number | null;
  estimateAt: number | null;
  ended: boolean;
}

export interface Notifications {
  id: Generated<string>;
  seq: Generated<number>;
  /** Shared by those stored together, so other instances can find them. */
  batchId: string;
  userId: string;
  kind: NotificationKind;
  targetId: string;
  title: string;
  text: string;
  /** The headline that a wait alert quotes. */
  waitMin: number | null;
  /** The earlier wait, or the limit, that it is compared with. */
  againstMin: number | null;
  /** The message that a mention is in. */
  messageId: string | null;
  createdAt: number;
}

export interface Events {
  id: string;
  place: Json<Place>;
  title: string;
  type: EventType;
  description: string | null;
  expectedLine: boolean;
  startAt: number;
  endAt: number;
  /** Its savers have been told that it is live. */
  announcedLive: Generated<boolean>;
  version: Generated<number>;
  hidden: Generated<boolean>;
  createdBy: string | null;
  createdAt: number;
}

export interface Itineraries {
  id: string;
  userId: string;
  name: string;
  date: string;
  version: number;
  /** The latest first, so that Undo brings one back as it was. */
  removedStops: Json<StoredStop[]>;
}

export interface StoredStop extends Kept {
  plannedAt: number | null;
  /** When the user checked in; null if they have not. */
  checkedInAt: number | null;
}

export interface Stops extends StoredStop {
  itineraryId: string;
  position: number;
}
