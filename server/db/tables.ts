import type { Kysely, Selectable } from 'kysely';
import type {
  AcceptedWrites,
  CodeRequests,
  Identities,
  People,
  Sessions,
  SignInCodes,
  SignInHashes,
  SpentIdentityTokens,
  Users,
} from './rows/accounts';
import type { JobTimes, Secrets } from './rows/housekeeping';
import type { Askers, Asks, Finishes, LineHabits, Lines, Messages, Reports } from './rows/lines';
import type { Blocks, Flags, ModerationCases } from './rows/moderation';
import type { PlaceSources, Places } from './rows/places';
import type { Events, Itineraries, LineAlerts, Notifications, Saves, Stops } from './rows/plans';
import type { HiddenReviews, ReviewTallies, Reviews } from './rows/reviews';

/** Every time is milliseconds since the epoch, as in `core/`. */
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
  acceptedWrites: AcceptedWrites;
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
