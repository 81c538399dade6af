import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { LIMITS } from '../../../core/contract/limits';
import { LONGEST_EVENT_DAYS } from '../../../core/rules/eventStatus';
import { eventTypeOptions } from '../../component/event/eventTypes';
import { WallTimeField } from '../../component/time/WallTimeField';
import { ChipRow } from '../../component/ui/ChipRow';
import { Field } from '../../component/ui/Field';
import { FieldError } from '../../component/ui/FieldError';
import { Text } from '../../component/ui/Text';
import { ToggleRow } from '../../component/ui/ToggleRow';
import { addDays, plannableDays } from '../../utils/days';
import { formatCounter } from '../../utils/formatCounter';
import { shiftWallTime, type WallTime } from '../../utils/wallTime';
import { PlacePicker } from '../shared/places/PlacePicker';
import type { EventDraft } from './draft';

interface Props {
  value: EventDraft;
  errors: Record<string, string>;
  now: number;
  onChange: (change: Partial<EventDraft>) => void;
}

export function EventFields({ value, errors, now, onChange }: Props): ReactElement {
  const [isEndChosen, setIsEndChosen] = useState(value.original !== undefined);
  const { first: today, last } = plannableDays(now);
  const isForecast = value.type === 'forecast';

  /** Only a new event's suggested end follows the start. */
  function moveStart(start: WallTime): void {
    onChange({ start, ...(!isEndChosen && { end: shiftWallTime(value.end, value.start, start) }) });
  }
  function moveEnd(end: WallTime): void {
    setIsEndChosen(true);
    onChange({ end });
  }

  return (
    <>
      <Field
        label="Title"
        placeholder="Winter sample sale"
        value={value.title}
        counter={formatCounter(value.title, LIMITS.title)}
        error={errors.title}
        onChangeText={(title) => onChange({ title })}
      />
      {/* High up, so that its matches have room on a small phone. */}
      <PlacePicker value={value.where} errors={errors} onChange={(where) => onChange({ where })} />
      <View>
        <Text variant="label">Type</Text>
        <ChipRow
          wrap
          label="Type"
          options={eventTypeOptions}
          value={value.type}
          onChange={(type) => onChange({ type })}
        />
        <FieldError message={errors.type} />
      </View>
      <WallTimeField
        label="Start"
        value={value.start}
        // It may have begun already, and it may run past the last day it could start on.
        range={{ first: addDays(today, -LONGEST_EVENT_DAYS), last }}
        error={errors.startAt}
        onChange={moveStart}
      />
      <WallTimeField
        label="End"
        value={value.end}
        range={{ first: today, last: addDays(last, LONGEST_EVENT_DAYS) }}
        error={errors.endAt}
        onChange={moveEnd}
      />
      <ToggleRow
        label="Expected line"
        detail={isForecast ? 'Always on for a forecasted line' : 'People will likely have to wait'}
        value={isForecast || value.expectedLine}
        disabled={isForecast}
        onChange={(expectedLine) => onChange({ expectedLine })}
      />
      <Field
        multiline
        label="Description (optional)"
        placeholder="What it is, and when to show up"
        value={value.description}
        counter={formatCounter(value.description, LIMITS.description)}
        error={errors.description}
        onChangeText={(description) => onChange({ description })}
      />
    </>
  );
}
