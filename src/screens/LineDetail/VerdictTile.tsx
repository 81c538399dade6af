import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineDetail, Pin } from '../../../core/contract/lines';
import { worthItShare } from '../../../core/rules/reviewTally';
import { HeroFigure } from '../../component/line/HeroFigure';
import { space } from '../../component/theme/tokens';
import { Icon } from '../../component/ui/Icon';
import { Text } from '../../component/ui/Text';
import { formatAverageStars, formatVotes, sayOrSays } from '../../utils/formatVerdict';
import { Tile } from './Tile';

interface Props {
  pin: Pin;
  /** Undefined until the whole line has been fetched. */
  line: LineDetail | undefined;
}

export function VerdictTile({ pin, line }: Props): ReactElement {
  const navigation = useNavigation();
  const { id: lineId, ratingCount, worthItCount } = pin;
  const tile = { question: 'Worth it?', testID: 'verdict-tile' };

  if (ratingCount === 0) {
    return (
      <Tile {...tile} onPress={() => navigation.navigate('Review', { lineId })}>
        <Text variant="subtitle" color="muted" style={styles.noReviews}>
          No reviews yet
        </Text>
        <Text variant="meta" color="muted">
          Waited here? Be the first to say.
        </Text>
      </Tile>
    );
  }
  const share = worthItShare(pin);
  const yes = `${sayOrSays(ratingCount)} yes`;
  return (
    <Tile {...tile} onPress={() => navigation.navigate('Reviews', { lineId })}>
      {share === null ? (
        <HeroFigure value={worthItCount} unit={` of ${ratingCount}`} />
      ) : (
        <HeroFigure value={share} unit="%" />
      )}
      <Text variant="label" style={styles.votes}>
        {share === null ? yes : `${formatVotes(pin)} ${yes}`}
      </Text>
      {!!line?.ratingAvg && (
        <View style={styles.average}>
          <Icon name="star" size={13} color="muted" />
          <Text variant="meta" color="muted">
            {formatAverageStars(line.verdict)} average
          </Text>
        </View>
      )}
      {typeof line?.verdict.medianWaitMin === 'number' && (
        <Text variant="meta" color="muted">
          {line.verdict.medianWaitMin} min median wait
        </Text>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  noReviews: { marginVertical: space.sm },
  votes: { marginBottom: 2 },
  average: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
