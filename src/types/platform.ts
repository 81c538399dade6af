/** What the phone and the browser each provide in `src/utils/platform`. */

export type Unsubscribe = () => void;

/** Also a redux-persist storage engine. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SecureToken {
  /** Null when signed out. Cheap enough to call for every request. */
  get(): Promise<string | null>;
  set(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Haptics {
  success(): void;
  warning(): void;
  selection(): void;
}

export interface Network {
  /** Calls the listener with the current state, then on each change. */
  subscribe(listener: (online: boolean) => void): Unsubscribe;
}

/** Has the system wake the closed app now and then, at most every 15 minutes. */
export interface BackgroundRefresh {
  /** Call it as JavaScript starts, since a wake may be why it started. */
  onWake(work: () => Promise<void>): void;
  start(): void;
  stop(): void;
  /** False while iOS's Background App Refresh is off. */
  isAllowed(): Promise<boolean>;
}

/** The server's origin, with no trailing slash. */
export type ServerUrl = () => string;

type ShareOutcome = 'shared' | 'copied' | 'dismissed' | 'failed';
export type ShareLink = (link: { title: string; url: string }) => Promise<ShareOutcome>;

/** `denied` may be asked again; `blocked` can only be changed in the system's settings. */
export type Permission = 'granted' | 'denied' | 'blocked' | 'undetermined';
