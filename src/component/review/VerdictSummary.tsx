import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LineDetail } from '../../../core/contract/lines';
import { formatCount } from '../../utils/formatCount';
import { formatAverageStars, formatVerdict, formatVerdictNow } from '../../utils/formatVerdict';
import { formatWait } from '../../utils/formatWait';
import { makeStyles } from '../theme/makeStyles';
import { space } from '../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Meter } from './Meter';
import { StarCounts } from './StarCounts';
import { WorthSplit } from './WorthSplit';

/** The whole verdict of a line that has at least one review. */
export function VerdictSummary({ line }: { line: LineDetail }): ReactElement {
  const styles = useStyles();
  const { ratingCount, worthItCount, verdict } = line;
  const today = formatVerdictNow(line);
  return (
    <Card testID="verdict-summary" style={styles.card}>
      <View style={styles.share}>
        <View>
          <View style={styles.spread}>
            <Text variant="heading">{formatVerdict(line)}</Text>
            <Text variant="meta" color="muted">
              {formatCount(ratingCount, 'review')}
            </Text>
          </View>
          {!!today && (
            <Text variant="meta" color="muted">
              {today}
            </Text>
          )}
        </View>
        {verdict.worthUpToMin === null ? (
          <Meter share={worthItCount / ratingCount} height={10} />
        ) : (
          <WorthSplit verdict={verdict} />
        )}
      </View>
      <View style={styles.stars}>
        <View accessible style={styles.average}>
          <View style={styles.figure}>
            <Text variant="title">{formatAverageStars(verdict)}</Text>
            <Icon name="star" size={18} />
          </View>
          <Text variant="meta" color="muted">
            average
          </Text>
        </View>
        <StarCounts counts={verdict.starCounts} />
      </View>
      <View accessible style={[styles.spread, styles.ruled]}>
        <Text variant="meta" color="muted">
          Reviewers typically waited
        </Text>
        <Text variant="heading">{formatWait(verdict.medianWaitMin ?? 0)}</Text>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: space.lg, paddingBottom: space.md },
  share: { gap: space.md },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  stars: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
  average: { minWidth: 72 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  ruled: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
