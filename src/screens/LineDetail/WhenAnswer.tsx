import type { ReactElement } from 'react';
import type { Forecast } from '../../../core/contract/forecast';
import { formatFacts } from '../../utils/formatFacts';
import { zoneNote } from '../../utils/wallTime';
import { Answer } from './Answer';

interface Props {
  forecast: Forecast | undefined;
  now: number;
}

/** When to go. Without enough history it says nothing. */
export function WhenAnswer({ forecast, now }: Props): ReactElement | null {
  const { advice, sellOut } = forecast ?? {};
  // A shorter wait later is no reason to come back to a line that will have sold out.
  const text = sellOut?.text ?? (advice && Date.parse(advice.at) > now && advice.text);
  if (!text) return null;
  // Both have two parts: the hour, and then the range or when to join.
  const [sentence = text, detail] = text.split(/[.:] /);
  return (
    <Answer
      testID="forecast-note"
      icon="time-outline"
      sentence={sentence}
      details={[formatFacts(detail, 'Forecast', zoneNote(now))]}
    />
  );
}
