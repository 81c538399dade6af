import type { Permission, Unsubscribe } from './platform';

/** One for each switch in the notification settings. */
export type PushChannel = 'saved' | 'replies' | 'nearby';

/** The line timer's two channels have no switch: they follow from starting it. */
export type MessageChannel = PushChannel | 'prompts' | 'timer';

export type PushButton = 'shorter' | 'yes' | 'longer';

export interface PushMessage {
  /** A message replaces an earlier one with the same id. */
  id: string;
  channel: MessageChannel;
  title: string;
  body: string;
  /** What a tap opens, as the path of a deep link: `line/ID`. */
  path?: string;
  silent?: boolean;
  /** Each opens its own path. A browser shows none. */
  buttons?: { id: PushButton; path: string }[];
  /** Android removes it this long after showing it. */
  lastsMs?: number;
}

/** Times are the device's, in milliseconds. */
export interface OngoingMessage extends PushMessage {
  /** Its clock counts up from here. */
  since: number;
  until: number;
}

interface NotificationControls {
  /** With a channel, also `blocked` when Android's settings switch off that one alone. */
  permission(channel?: MessageChannel): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Null in a browser, which lets no page open its settings. */
  openSettings: (() => Promise<void>) | null;
  /** Calls off a scheduled message, and leaves one that is shown. */
  cancel(id: string): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Removes a message, whether it is scheduled or shown. */
  withdraw(id: string): Promise<void>;
  /** Keeps a message in view with a running clock. Only Android can, and the others do nothing. */
  showOngoing(message: OngoingMessage): Promise<void>;
}

/** Messages are raised on the device. A push vendor would be another implementation of this. */
export interface PushService extends NotificationControls {
  /** Takes the session's token at sign-in. Null, at sign-out, removes the account's messages. */
  register(token: string | null): Promise<void>;
  /** Hears each message given to `show`, whether or not the system may display it. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Hears the path of each tapped message, including the one that started the app. */
  onOpen(listener: (path: string) => void): Unsubscribe;
  show(message: PushMessage): Promise<void>;
  showTest(): Promise<void>;
  /** Ignores a time that has passed. A browser keeps the appointment only while the page is open. */
  schedule(message: PushMessage, at: number): Promise<void>;
}

/** The part that differs between phone and browser. */
export interface Notifier extends NotificationControls {
  prepare(): Promise<void>;
  display(message: PushMessage): Promise<void>;
  displayAt(message: PushMessage, at: number): Promise<void>;
  clear(): Promise<void>;
  onTap(listener: (path: string) => void): void;
  /** The path of the tapped message that started the app. Answers once. */
  launchPath(): Promise<string | undefined>;
}
