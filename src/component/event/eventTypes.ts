import { EVENT_TYPES, type EventType } from '../../../core/contract/events';
import type { ChipOption } from '../ui/ChipRow';

export const eventTypeLabels: Record<EventType, string> = {
  popup: 'Pop-up',
  event: 'Event',
  forecast: 'Forecasted line',
};

export const eventTypeOptions: ChipOption<EventType>[] = EVENT_TYPES.map((value) => ({
  value,
  label: eventTypeLabels[value],
}));
