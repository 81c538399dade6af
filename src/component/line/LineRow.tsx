import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import { formatDistance } from '../../utils/formatDistance';
import { formatFacts } from '../../utils/formatFacts';
import { formatShortVerdict } from '../../utils/formatVerdict';
import { formatEvidence, formatSpokenLine } from '../../utils/formatWait';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { categories } from './categories';
import { Fact } from './Fact';
import { WaitBullet } from './WaitBullet';

export interface LineRowProps {
  /** Already aged to `now`. */
  line: Pin;
  now: number;
  distanceMeters?: number | null;
  onPress: () => void;
  /** A control of its own, such as the bookmark. */
  trailing?: ReactNode;
  /** More lines of text, such as a note. */
  extra?: ReactNode;
  /** The same in words, for a screen reader. */
  spokenExtra?: string;
  /** For a list of lines that the user knows already. */
  hideCategory?: boolean;
  /** For a card, which has room for a larger bullet and all of the facts. */
  large?: boolean;
  last?: boolean;
}

export function LineRow({
  line,
  now,
  distanceMeters = null,
  extra,
  spokenExtra,
  hideCategory = false,
  large = false,
  ...row
}: LineRowProps): ReactElement {
  const bulletSize = large ? 56 : 48;
  const distance = distanceMeters !== null && formatDistance(distanceMeters);
  const trend = line.status === 'active' && line.trend !== 'steady' && line.trend;
  const verdict = formatShortVerdict(line);
  const spoken = [
    formatSpokenLine(line, now),
    trend,
    line.placeName,
    distance,
    verdict,
    spokenExtra,
  ];
  const bullet = (
    <View style={[styles.bullet, { width: bulletSize }]}>
      <WaitBullet wait={line} size={bulletSize} />
      {/* Out of the flow, so that a trend coming or going never changes the row's height. */}
      {trend && (
        <View style={[styles.trend, { top: bulletSize + 2 }]}>
          <Icon name={trend === 'rising' ? 'arrow-up' : 'arrow-down'} size={12} />
          <Text variant="caption" allowFontScaling={false}>
            {trend}
          </Text>
        </View>
      )}
    </View>
  );
  return (
    <ListRow title={line.title} label={spoken.filter(Boolean).join(', ')} leading={bullet} {...row}>
      <Text variant="meta" color="muted" numberOfLines={large ? 2 : 1}>
        {formatFacts(distance, line.placeName, !hideCategory && categories[line.category].label)}
      </Text>
      <Text variant="meta" color="muted">
        {formatEvidence(line, now)}
      </Text>
      <Fact
        icon={
          2 * line.worthItCount < line.ratingCount ? 'thumbs-down-outline' : 'thumbs-up-outline'
        }
        text={verdict}
      />
      {extra}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  bullet: { alignSelf: 'flex-start', alignItems: 'center', marginTop: 2 },
  trend: {
    position: 'absolute',
    width: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
