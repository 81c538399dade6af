import type { ColumnType, Generated } from 'kysely';
import type { Point } from '../../../core/rules/geo';

export interface Users {
  id: string;
  /** Who is behind the account. Limits, votes and voices go by it. */
  personId: string;
  email: string | null;
  displayName: string;
  /** The display name as chat mentions match it. */
  mentionKey: string;
  role: Generated<'user' | 'moderator'>;
  notifySaved: Generated<boolean>;
  notifyReplies: Generated<boolean>;
  notifyNearby: Generated<boolean>;
  homeArea: ColumnType<Point | null, never, string | null>;
  /** Their notifications up to this `seq` are read. */
  readUpToSeq: Generated<number>;
  createdAt: number;
}

/** A mailbox, with all its accounts. */
export interface People {
  id: string;
  /** Zero if it began before the time was kept. */
  suspendedAt: number | null;
  /** When their last account was deleted. */
  leftAt: number | null;
}

/** The keyed hash of a mailbox, or of an Apple or Google id. */
export interface SignInHashes {
  hash: string;
  personId: string;
}

export interface Sessions {
  tokenHash: string;
  alertsTokenHash: string | null;
  userId: string;
  lastUsedAt: number;
}

export interface SignInCodes {
  seq: Generated<number>;
  email: string;
  salt: string;
  codeHash: string;
  tries: Generated<number>;
  createdAt: number;
}

/** How many sign-in codes one network address asked for in one hour. */
export interface CodeRequests {
  address: string;
  hourStart: number;
  count: number;
}

/** An Apple or Google account that signs in as a user. */
export interface Identities {
  provider: 'apple' | 'google';
  subject: string;
  userId: string;
  /** Encrypted. Apple needs it to revoke the sign-in when the account is deleted. */
  sealedRefreshToken: string | null;
}

export interface SpentIdentityTokens {
  tokenHash: string;
  expiresAt: number;
}

/** One row for each accepted create. It outlives what it made, so deleting refunds no quota. */
export interface AcceptedWrites {
  id: string;
  personId: string;
  kind: 'line' | 'event' | 'message' | 'review' | 'flag' | 'ask';
  fingerprint: string;
  createdAt: number;
}
