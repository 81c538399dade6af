import { eventChanged, eventsApi, eventTag } from '../api/events';
import { onServerEvent } from '../api/socket';
import type { Service } from './store';

export const followEvents: Service = ({ dispatch }) => {
  const stops = [
    onServerEvent('event', (event) => dispatch(eventChanged(event))),
    onServerEvent('removed', ({ targetType, targetId }) => {
      if (targetType === 'event') dispatch(eventsApi.util.invalidateTags([eventTag(targetId)]));
    }),
  ];
  return () => stops.forEach((stop) => stop());
};
