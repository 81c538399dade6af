import type { ColumnType, Generated, Kysely, Selectable } from 'kysely';
import type { EventType } from '../../core/contract/events';
import type { Category } from '../../core/contract/lines';
import type { CaseCause, FlagReason } from '../../core/contract/moderation';
import type { NotificationKind } from '../../core/contract/notifications';
import type { Place, PlaceDetails } from '../../core/contract/places';
import type { EndedReason } from '../../core/contract/reports';
import type { Destination, Savable, TargetType } from '../../core/contract/targets';
import type { Habits } from '../../core/forecast/habits';
import type { Point } from '../../core/rules/geo';
import type { RecentReport } from '../../core/rules/lineState';
import type { ReviewTally } from '../../core/rules/reviewTally';

// Every time is milliseconds since the epoch, as in `core/`.

/** Read as a value, written as its JSON text. */
type Json<T> = ColumnType<T, string, string>;

interface Users {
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
interface People {
  id: string;
  /** Zero if it began before the time was kept. */
  suspendedAt: number | null;
  /** When their last account was deleted. */
  leftAt: number | null;
}

/** The keyed hash of a mailbox, or of an Apple or Google id. */
interface SignInHashes {
  hash: string;
  personId: string;
}

/** Keys that the server made for itself. */
interface Secrets {
  name: 'signInHashes';
  value: string;
}

interface Sessions {
  tokenHash: string;
  alertsTokenHash: string | null;
  userId: string;
  lastUsedAt: number;
}

interface SignInCodes {
  seq: Generated<number>;
  email: string;
  salt: string;
  codeHash: string;
  tries: Generated<number>;
  createdAt: number;
}

/** How many sign-in codes one network address asked for in one hour. */
interface CodeRequests {
  address: string;
  hourStart: number;
  count: number;
}

/** An Apple or Google account that signs in as a user. */
interface Identities {
  provider: 'apple' | 'google';
  subject: string;
  userId: string;
  /** Encrypted. Apple needs it to revoke the sign-in when the account is deleted. */
  sealedRefreshToken: string | null;
}

interface SpentIdentityTokens {
  tokenHash: string;
  expiresAt: number;
}

/** One row for each accepted create. It outlives what it made, so deleting refunds no quota. */
interface Receipts {
  id: string;
  personId: string;
  kind: 'line' | 'event' | 'message' | 'review' | 'flag' | 'ask';
  fingerprint: string;
  createdAt: number;
}

interface Places extends Omit<Place, keyof PlaceDetails> {
  /** A bundled place gets a row only once there is something to store about it. */
  source: 'import' | 'pin' | 'bundle';
  providerPlaceId: string | null;
  details: ColumnType<PlaceDetails | null, string | null | undefined, string | null>;
  retired: Generated<boolean>;
  hidden: Generated<boolean>;
  mergedInto: string | null;
  /** Rises when it is hidden, restored, moved or merged. */
  version: Generated<number>;
}

/** Each imported data set, as its last whole export showed it. */
interface PlaceSources {
  id: string;
  columns: Json<string[]>;
  placeIds: Json<string[]>;
}

/** When a job that runs seldom is next due. */
interface JobTimes {
  job: string;
  dueAt: number;
}

interface Lines {
  id: string;
  /** A copy, so that no later import can move or rename a line. */
  place: Json<Place>;
  title: string;
  description: string | null;
  category: Category;
  createdBy: string | null;
  createdAt: number;
  /** When its owner or a moderator last ended it. */
  endedByHandAt: number | null;
  /** These three are derived from the reports, so that a pin never needs the reports table. */
  lastReportAt: number;
  endedAt: number | null;
  recentReports: Json<RecentReport[]>;
  /** The latest finish that counts. */
  lastThrough: ColumnType<{ waitedMin: number; at: number } | null, never, string | null>;
  ratingCount: Generated<number>;
  starTotal: Generated<number>;
  worthItCount: Generated<number>;
  worthUpToMin: number | null;
  /** Lets reports skip the reviews on a line whose reviewers have all been seen there. */
  leftOutReviewCount: Generated<number>;
  hidden: Generated<boolean>;
  deleted: Generated<boolean>;
  mergedInto: string | null;
  /** Who made the latest change, and so needs no alert about it. */
  changedBy: string | null;
  /** Lets reports on a line that nobody has saved skip the alerts. */
  wasSaved: Generated<boolean>;
  /** Rises when reports from before today are changed, or reports are moved here. */
  historyVersion: Generated<number>;
  reviewsVersion: Generated<number>;
  version: Generated<number>;
}

interface Reports {
  id: string;
  seq: Generated<number>;
  lineId: string;
  userId: string | null;
  /** Outlives the account, so that its reports still count as one person's. */
  personId: string;
  waitMin: number | null;
  peopleCount: number | null;
  ended: boolean;
  endedReason: EndedReason | null;
  note: string | null;
  lat: number | null;
  lon: number | null;
  /** It counts nowhere. A withdrawn report is hidden too. */
  hidden: Generated<boolean>;
  withdrawn: Generated<boolean>;
  /** The version of its line at which it was last written. */
  version: Generated<number>;
  createdAt: number;
}

/** Someone near a line said that they got through it. */
interface Finishes {
  id: string;
  seq: Generated<number>;
  lineId: string;
  userId: string | null;
  personId: string;
  waitedMin: number;
  /** Kept so that a repeat gets the first answer. */
  toldCount: number;
  /** It counts nowhere. A withdrawn finish is hidden too. */
  hidden: Generated<boolean>;
  withdrawn: Generated<boolean>;
  createdAt: number;
}

/** What the forecast learned from a line's earlier days. It can always be learned again. */
interface LineHabits {
  lineId: string;
  historyVersion: number;
  /** Names the model, and the day that the habits were learned for. */
  edition: string;
  learnedAt: number;
  /** The usual waits again, small enough to lie in the row, so that a ranking reads no `habits`. */
  usualByHour: (number | null)[][];
  habits: Json<Habits>;
}

interface Reviews {
  id: string;
  lineId: string;
  userId: string;
  stars: number;
  worthIt: boolean;
  actualWaitMin: number;
  text: string | null;
  /** Whether its author was at the line, as the line's tally counts it. */
  reportedFromLine: Generated<boolean>;
  /** The same person had already reviewed the line from another account. */
  isRepeat: Generated<boolean>;
  hidden: Generated<boolean>;
  /** A merge left its author with two reviews, and the other stands. It is then hidden too. */
  superseded: Generated<boolean>;
  createdAt: number;
  editedAt: number | null;
}

/** A moderator hid this person's review of this line. */
interface HiddenReviews {
  personId: string;
  lineId: string;
}

interface ReviewTallies {
  lineId: string;
  tally: Json<ReviewTally>;
}

/** A user's hold on a line or an event, which outlives it. */
interface Kept extends Destination {
  /** What it was called, once it is deleted. */
  formerName: string | null;
}

interface Saves extends Omit<Kept, 'targetType'>, Savable {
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
interface LineAlerts {
  lineId: string;
  version: number;
  headlineMin: number | null;
  estimateAt: number | null;
  ended: boolean;
}

interface Notifications {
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

interface Messages {
  id: string;
  seq: Generated<number>;
  lineId: string;
  userId: string | null;
  text: string;
  hidden: Generated<boolean>;
  createdAt: number;
  editedAt: number | null;
}

interface Events {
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

interface Itineraries {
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

interface Stops extends StoredStop {
  itineraryId: string;
  position: number;
}

/** A question for whoever is on the spot. While it has a line, that line's place is the one shown. */
interface Asks extends Point {
  id: string;
  address: string;
  peopleCount: number | null;
  lineId: string | null;
  placeId: string | null;
  placeName: string | null;
  /** The people in `askers`, kept here so that one more asker costs the same in any crowd. */
  askerCount: number;
  /** The line that it was answered with. */
  answerLineId: string | null;
  hidden: Generated<boolean>;
  /** For moderators only. */
  createdBy: string | null;
  createdAt: number;
}

interface Askers {
  /** The id of the request, by which a retry finds the ask that it joined. */
  id: string;
  askId: string;
  userId: string;
}

interface Flags {
  targetType: TargetType;
  targetId: string;
  id: Generated<string>;
  personId: string;
  reason: FlagReason;
  createdAt: number;
  resolvedAt: number | null;
}

/** Items that await a moderator, and items that a moderator hid. */
interface ModerationCases {
  targetType: TargetType;
  targetId: string;
  /** `held` is both: hidden until a moderator decides. */
  state: 'pending' | 'held' | 'hidden';
  cause: CaseCause | null;
  /** How the item read each time that it was put before the moderators, oldest first. */
  wordings: Generated<string[]>;
  flagCount: number;
  openedAt: number;
}

interface Blocks {
  id: string;
  userId: string;
  blockedId: string;
  createdAt: number;
}

export interface Tables {
  users: Users;
  people: People;
  signInHashes: SignInHashes;
  secrets: Secrets;
  sessions: Sessions;
  signInCodes: SignInCodes;
  codeRequests: CodeRequests;
  identities: Identities;
  spentIdentityTokens: SpentIdentityTokens;
  receipts: Receipts;
  places: Places;
  placeSources: PlaceSources;
  jobTimes: JobTimes;
  lines: Lines;
  reports: Reports;
  finishes: Finishes;
  lineHabits: LineHabits;
  reviews: Reviews;
  hiddenReviews: HiddenReviews;
  reviewTallies: ReviewTallies;
  saves: Saves;
  lineAlerts: LineAlerts;
  notifications: Notifications;
  messages: Messages;
  events: Events;
  itineraries: Itineraries;
  stops: Stops;
  asks: Asks;
  askers: Askers;
  flags: Flags;
  moderationCases: ModerationCases;
  blocks: Blocks;
}

export type Db = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
