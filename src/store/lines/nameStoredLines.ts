import { lineIdOf } from '../../api/lineIds';
import type { RootState, Service } from '../store';
import { linesNamed } from './lines';

/** A slice that stores line ids lists them here, so that the table keeps their lines for it. */
const storedLineIds = ({
  saved,
  itineraryCopies,
  lineTimer,
  outbox,
  reviewDrafts,
}: RootState): string[] => [
  ...Object.values(saved.list.byId).flatMap((save) => lineIdOf(save) ?? []),
  ...itineraryCopies.copies.flatMap(({ stops }) => stops.map(({ targetId }) => targetId)),
  ...Object.keys(reviewDrafts.byLine),
  ...outbox.messages.map(({ lineId }) => lineId),
  ...(lineTimer.timer ? [lineTimer.timer.lineId] : []),
];

export const nameStoredLines: Service = ({ dispatch, getState }) => {
  dispatch(linesNamed(storedLineIds(getState())));
  return () => undefined;
};
