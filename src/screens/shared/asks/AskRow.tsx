import type { ReactElement } from 'react';
import type { Ask } from '../../../../core/contract/asks';
import { AskBullet } from '../../../component/ask/AskBullet';
import { BriefRow } from '../../../component/line/BriefRow';
import { formatAskers, formatAskSubject, formatQuestion } from '../../../utils/formatAsk';
import { formatDistance } from '../../../utils/formatDistance';
import { formatAge } from '../../../utils/formatTime';
import { useDistanceTo } from '../places/useDistanceTo';

interface Props {
  ask: Ask;
  now: number;
  last: boolean;
  onPress: (ask: Ask) => void;
}

export function AskRow({ ask, now, last, onPress }: Props): ReactElement {
  const meters = useDistanceTo()(ask);
  const [question, subject] = [formatQuestion(ask), formatAskSubject(ask)];
  return (
    <BriefRow
      place={question}
      title={subject}
      bullet={<AskBullet />}
      news={ask.askerCount > 1 ? `${ask.askerCount} asking` : formatAge(ask.createdAt, now)}
      distance={meters !== null && formatDistance(meters)}
      label={`${formatAskers(ask)}: ${question} ${subject}`}
      last={last}
      onPress={() => onPress(ask)}
    />
  );
}
