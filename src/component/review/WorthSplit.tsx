import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Verdict } from '../../../core/contract/reviews';
import type { Votes } from '../../../core/rules/worthUpTo';
import { formatCount } from '../../utils/formatCount';
import { formatYeses } from '../../utils/formatVerdict';
import { formatWait } from '../../utils/formatWait';
import { space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Meter } from './Meter';

/** The votes on each side of "Worth it up to", which show where that wait comes from. */
export function WorthSplit({ verdict }: { verdict: Verdict }): ReactElement | null {
  if (verdict.worthUpToMin === null || verdict.worthUpToVotes === null) return null;
  const { within, beyond } = verdict.worthUpToVotes;
  return (
    <View testID="worth-split" style={styles.split}>
      <Side label={`Waited up to ${formatWait(verdict.worthUpToMin)}`} votes={within} />
      <Side label="Waited longer" votes={beyond} />
      <Text variant="caption" color="muted">
        {`From ${formatCount(within.count + beyond.count, 'reviewer')} who were at the line`}
      </Text>
    </View>
  );
}

function Side({ label, votes }: { label: string; votes: Votes }): ReactElement {
  const { count, worthItCount } = votes;
  return (
    <View accessible style={styles.side}>
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        <Text variant="meta" color="muted">
          {count === 0 ? 'Nobody yet' : formatYeses(votes)}
        </Text>
      </View>
      {count > 0 && <Meter share={worthItCount / count} height={10} />}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { gap: space.md },
  side: { gap: space.xs },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
