import type { Generated } from 'kysely';
import type { ReviewTally } from '../../../core/rules/reviewTally';
import type { Json } from './json';

export interface Reviews {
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
export interface HiddenReviews {
  personId: string;
  lineId: string;
}

export interface ReviewTallies {
  lineId: string;
  tally: Json<ReviewTally>;
}
