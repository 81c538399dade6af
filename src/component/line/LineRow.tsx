import type { ReactElement, ReactNode } from 'react';
import type { Pin } from '../../../core/contract/lines';
import { formatDistance } from '../../utils/formatDistance';
import { formatFacts } from '../../utils/formatFacts';
import { formatEvidence, formatSpokenLine } from '../../utils/formatWait';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { categories } from './categories';
import { WaitBullet } from './WaitBullet';

export interface LineRowProps {
  /** Already aged to `now`. */
  line: Pin;
  now: number;
  distanceMeters?: number | null;
  onPress: () => void;
  /** A control of its own, such as the bookmark. */
  trailing?: ReactNode;
  /** One more line of text, such as the verdict. */
  extra?: ReactNode;
  /** The same in words, for a screen reader. */
  spokenExtra?: string;
  bulletSize?: number;
  last?: boolean;
}

export function LineRow({
  line,
  now,
  distanceMeters = null,
  extra,
  spokenExtra,
  bulletSize = 48,
  ...row
}: LineRowProps): ReactElement {
  const distance = distanceMeters !== null && formatDistance(distanceMeters);
  const spoken = [formatSpokenLine(line, now), line.placeName, distance, spokenExtra];
  return (
    <ListRow
      title={line.title}
      label={spoken.filter(Boolean).join(', ')}
      leading={<WaitBullet wait={line} size={bulletSize} />}
      {...row}
    >
<Text variant="meta" color="muted" numberOfLines={1}>{formatFacts(categories[line.category].label, distance, line.placeName)}</Text>
      <Text variant="meta" color="muted">
        {formatEvidence(line, now)}
      </Text>
      {extra}
    </ListRow>
  );
}
