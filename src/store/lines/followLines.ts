import type { LineUpdate, Pin } from '../../../core/contract/lines';
import { toIso } from '../../../core/time/durations';
import { knownEvent } from '../../api/knownEvents';
import { lineGone, refetchLine } from '../../api/lines';
import { refetchChat } from '../../api/messages';
import { isRefusal } from '../../api/refusal';
import { refetchReviews, reviewArrived, reviewGone } from '../../api/reviewLists';
import { lineAnswered, linePushed, nextMoment } from '../../api/signals';
import { connectedSocket, ignoreAck, onServerEvent } from '../../api/socket';
import { stopAll } from '../../utils/stopAll';
import { chatJoined, chatLeft } from '../chat/latestMessages';
import { selectServerNow } from '../connection/clock';
import type { AppThunk, RootState, Service } from '../store';

/** How many screens follow each line. */
const followers = new Map<string, number>();

function isAvailable({ lines }: RootState, id: string): boolean {
  const pin = lines.cache.byId[id];
  return pin !== undefined && pin.status !== 'hidden';
}

/** Takes in news of a line. If it shows a followed line to be back, its screens load again. */
function takeNews(action: ReturnType<typeof linePushed | typeof lineAnswered>): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { id } = action.payload.line;
    const wasRemoved = id in getState().lines.heardAt && !isAvailable(getState(), id);
    dispatch(action);
    const isRestored = wasRemoved && followers.has(id) && isAvailable(getState(), id);
    if (isRestored) for (const refetch of [refetchLine, refetchChat]) dispatch(refetch(id));
    return isRestored;
  };
}

/** Joins the line's room. The answer brings whatever has changed since the version held. */
function join(lineId: string, onJoined?: () => void): AppThunk {
  return (dispatch, getState) => {
    const { details, cache } = getState().lines;
    const since = (details[lineId] ?? cache.byId[lineId])?.version ?? 0;
    const askedAt = nextMoment();
    connectedSocket()?.emit('join line', { lineId, since }, (answer) => {
      if (isRefusal(answer)) {
        const isNews = answer.code === 'NOT_FOUND' && lineId in getState().lines.cache.byId;
        if (isNews) dispatch(lineGone(lineId));
        return;
      }
      const update = knownEvent('line', answer.update);
      if (answer.lineId !== lineId) dispatch(lineGone(lineId, answer.lineId));
      else if (update) dispatch(takeNews(lineAnswered({ line: update, askedAt })));
      if (answer.messages && followers.has(answer.lineId)) {
        const messages = answer.messages.flatMap((sent) => knownEvent('message', sent) ?? []);
        dispatch(chatJoined({ lineId: answer.lineId, messages, askedAt }));
      }
      onJoined?.();
    });
  };
}

/**
 * Receives a line's changes, reviews and chat until the returned function is called. `onJoined` is
 * called if no other screen was following the line, so that its events were missed until then.
 */
export function followLine(lineId: string, onJoined?: () => void): AppThunk<() => void> {
  return (dispatch) => {
    const others = followers.get(lineId) ?? 0;
    followers.set(lineId, others + 1);
    dispatch(join(lineId, others === 0 ? onJoined : undefined));
    return () => {
      const remaining = (followers.get(lineId) ?? 1) - 1;
      if (remaining > 0) return void followers.set(lineId, remaining);
      followers.delete(lineId);
      dispatch(chatLeft(lineId));
      connectedSocket()?.emit('leave line', { lineId }, ignoreAck);
    };
  };
}

/** Catches up on a line and the end of its chat, if it is followed. */
export function rejoin(lineId: string): AppThunk {
  return (dispatch) => {
    if (followers.has(lineId)) dispatch(join(lineId));
  };
}

function receive(line: Pin | LineUpdate): AppThunk {
  return (dispatch, getState) => {
    const detail = getState().lines.details[line.id];
    const at = toIso(selectServerNow(getState()));
    const isRestored = dispatch(takeNews(linePushed({ line, at })));
    const hasGap = 'since' in line && detail !== undefined && line.since > detail.version;
    // A hidden line may have refused the join.
    if (isRestored || hasGap) dispatch(rejoin(line.id));
  };
}

/** Keeps the table of lines and the open lists of reviews current, from the socket alone. */
export const followLines: Service = ({ dispatch }) =>
  stopAll([
    onServerEvent('hello', () => followers.forEach((_count, lineId) => dispatch(join(lineId)))),
    onServerEvent('line', (line) => dispatch(receive(line))),
    onServerEvent('review', (review) => dispatch(reviewArrived(review))),
    onServerEvent('removed', ({ targetType, targetId, intoId }) => {
      if (targetType === 'line') dispatch(lineGone(targetId, intoId));
      if (targetType === 'review') dispatch(reviewGone(targetId));
      if (intoId) for (const catchUp of [refetchReviews, rejoin]) dispatch(catchUp(intoId));
    }),
  ]);
