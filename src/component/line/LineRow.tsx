import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import { titleBesidePlace } from '../../../core/rules/lineName';
import { formatDistance } from '../../utils/formatDistance';
import { formatBriefVerdict, formatPastWorth, formatWholeVerdict } from '../../utils/formatVerdict';
import {
  formatFreshness,
  formatShortDoubt,
  formatSpokenLine,
  shownTrend,
} from '../../utils/formatWait';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { BriefRow, type BriefRowProps } from './BriefRow';
import { WaitBullet } from './WaitBullet';

/** On a narrower phone, the verdict would leave no room for what the line is for. */
const VERDICT_FROM_WIDTH = 360;

export interface LineRowProps extends Pick<
  BriefRowProps,
  'onPress' | 'trailing' | 'extra' | 'last'
> {
  /** Already aged to `now`. */
  line: Pin;
  now: number;
  distanceMeters?: number | null;
  /** `extra` in words, for a screen reader. */
  spokenExtra?: string;
}

export function LineRow({
  line,
  now,
  distanceMeters = null,
  spokenExtra,
  ...row
}: LineRowProps): ReactElement {
  const distance = distanceMeters !== null && formatDistance(distanceMeters);
  const doubt = formatShortDoubt(line);
  const verdict =
    useWindowDimensions().width >= VERDICT_FROM_WIDTH ? formatBriefVerdict(line) : null;
  const spoken = [
    formatSpokenLine(line, now),
    shownTrend(line),
    line.placeName,
    distance,
    formatWholeVerdict(line),
    spokenExtra,
  ];
  return (
    <BriefRow
      place={line.placeName}
      // There is room for one of the two, and the doubt matters more.
      title={doubt ? null : titleBesidePlace(line)}
      label={spoken.filter(Boolean).join(', ')}
      bullet={<WaitBullet wait={line} trend={line.trend} />}
      distance={distance}
      news={
        <>
          {!!doubt && <Text variant="meta">{doubt} · </Text>}
          {formatFreshness(line, now)}
          {!doubt && verdict !== null && (
            <>
              {' · '}
              <Icon
                name={formatPastWorth(line) ? 'thumbs-down-outline' : 'thumbs-up-outline'}
                size={13}
                color="muted"
              />
              {`\u00a0${verdict}`}
            </>
          )}
        </>
      }
      {...row}
    />
  );
}
