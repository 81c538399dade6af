import type { ColumnType, Generated } from 'kysely';
import type { Category } from '../../../core/contract/lines';
import type { Place } from '../../../core/contract/places';
import type { EndedReason } from '../../../core/contract/reports';
import type { Habits } from '../../../core/forecast/habits';
import type { Point } from '../../../core/rules/geo';
import type { RecentReport } from '../../../core/rules/lineState';
import type { Json } from './json';

export interface Lines {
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

export interface Reports {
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
export interface Finishes {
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
export interface LineHabits {
  lineId: string;
  historyVersion: number;
  /** Names the model, and the day that the habits were learned for. */
  edition: string;
  learnedAt: number;
  /** The usual waits again, small enough to lie in the row, so that a ranking reads no `habits`. */
  usualByHour: (number | null)[][];
  habits: Json<Habits>;
}

export interface Messages {
  id: string;
  seq: Generated<number>;
  lineId: string;
  userId: string | null;
  text: string;
  hidden: Generated<boolean>;
  createdAt: number;
  editedAt: number | null;
}

/** A question for whoever is on the spot. While it has a line, that line's place is the one shown. */
export interface Asks extends Point {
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

export interface Askers {
  /** The id of the request, by which a retry finds the ask that it joined. */
  id: string;
  askId: string;
  userId: string;
}
