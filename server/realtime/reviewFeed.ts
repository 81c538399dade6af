import type { AppContext } from '../context';
import { anyOf } from '../db/sql';
import { selectReviews, toReview } from '../features/reviews/readReviews';
import type { FanOut } from './fanOut';
import { rooms, type Io } from './types';

export function feedReviews(_: Io, { changes, db }: AppContext, fanOut: FanOut): void {
  changes.on('review', async (changed) => {
    const reviews = await selectReviews(db)
      .where('id', '=', anyOf(changed.map(({ id }) => id)))
      .where('hidden', '=', false)
      .execute();
    for (const review of reviews) {
      await fanOut.fromAuthor(rooms.line(review.lineId), review.userId, (to, viewer) =>
        to.emit('review', toReview(review, viewer)),
      );
    }
  });
}
