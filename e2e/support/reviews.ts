import type { Line } from '../../core/contract/lines';
import type { NewReview, Review, ReviewPage } from '../../core/contract/reviews';
import type { City, Person } from './City';

/** Someone reports the line's current wait, which lets them review it, and does. */
export async function addReview(
  city: City,
  line: Line,
  fields: Partial<NewReview> = {},
  by?: Person,
): Promise<Review> {
  const author = by ?? (await city.person());
  await city.report(line, line.estimateMin!, author);
  const review = { lineId: line.id, worthIt: true, stars: 4, actualWaitMin: 30, ...fields };
  return city.call('POST /reviews', author, review);
}

export async function storedReviews(city: City, line: Line): Promise<Review[]> {
  return (await city.call<ReviewPage>(`GET /lines/${line.id}/reviews`)).reviews;
}
