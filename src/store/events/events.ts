import { eventChanged, eventsApi, eventTag } from '../../api/events';
import { onServerEvent } from '../../api/socket';
import { stopAll } from '../../utils/stopAll';
import type { Service } from '../store';

export const followEvents: Service = ({ dispatch }) => {
  return stopAll([
    onServerEvent('event', (event) => dispatch(eventChanged(event))),
    onServerEvent('removed', ({ targetType, targetId }) => {
      if (targetType === 'event') dispatch(eventsApi.util.invalidateTags([eventTag(targetId)]));
    }),
  ]);
};
