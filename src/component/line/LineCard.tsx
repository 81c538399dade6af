import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import { titleBesidePlace } from '../../../core/rules/lineName';
import { formatDistance } from '../../utils/formatDistance';
import { formatFacts } from '../../utils/formatFacts';
import { formatLastThrough } from '../../utils/formatInLine';
import { formatWholeVerdict, verdictIcon } from '../../utils/formatVerdict';
import { formatDoubt, formatEvidence, formatSpokenLine, shownTrend } from '../../utils/formatWait';
import { size, space } from '../theme/tokens';
import { useHasLargeText } from '../theme/useHasLargeText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { categories } from './categories';
import { Fact } from './Fact';
import { WaitBullet } from './WaitBullet';

/** What the search bar, the pin, the card's buttons and the tabs need of the window's height. */
const ROOM_AROUND_FACTS = 430;
const NAME_AND_DETAILS = 140;

/** With large text or on a small phone the facts scroll, so that the pin stays in view. */
const factsHeight = (window: number): number =>
  Math.max(NAME_AND_DETAILS, Math.min(0.36 * window, window - ROOM_AROUND_FACTS));

interface Props {
  /** Already aged to `now`. */
  line: Pin;
  now: number;
  distanceMeters: number | null;
  /** Controls beside the name, such as the bookmark. */
  trailing: ReactNode;
  onDetails: () => void;
  /** Under the facts, and scrolls with them. */
  notice?: ReactNode;
  mainAction: ReactNode;
}

/** The card that a pin opens over the map. */
export function LineCard(props: Props): ReactElement {
  const { line, now, distanceMeters, trailing, onDetails, notice, mainAction } = props;
  const maxHeight = factsHeight(useWindowDimensions().height);
  const isStacked = useHasLargeText();
  const category = categories[line.category];
  const distance = distanceMeters !== null && formatDistance(distanceMeters);
  const trend = shownTrend(line);
  return (
    <Card floating testID="line-card" style={styles.card}>
      <ScrollView style={{ maxHeight }} contentContainerStyle={styles.facts}>
        <View style={styles.head}>
          <Touchable
            aria-label={`${formatSpokenLine(line, now)}, ${line.placeName}`}
            onPress={onDetails}
            style={[styles.main, isStacked && styles.stack]}
          >
            <View style={styles.head}>
              <WaitBullet wait={line} trend={line.trend} size={size.mainButton} />
            </View>
            <View style={!isStacked && styles.fill}>
              <Text variant="heading" numberOfLines={2}>
                {line.placeName}
              </Text>
              <Text variant="meta" color="muted">
                {formatFacts(category.label, distance)}
              </Text>
            </View>
          </Touchable>
          <View style={[styles.head, isStacked && styles.corner]}>{trailing}</View>
        </View>
        <View style={[styles.body, isStacked && styles.stack]}>
          <View style={[styles.lines, !isStacked && styles.fill]}>
            <Fact
              icon={category.icon}
              color="text"
              text={titleBesidePlace(line)}
              numberOfLines={0}
            />
            <Fact
              icon="help-circle-outline"
              color="text"
              text={formatDoubt(line)}
              numberOfLines={0}
            />
            <Fact
              icon="time-outline"
              text={formatFacts(formatEvidence(line, now), trend)}
              numberOfLines={0}
            />
            <Fact
              icon="checkmark-circle-outline"
              text={formatLastThrough(line, now)}
              numberOfLines={0}
            />
            <Fact icon={verdictIcon(line)} text={formatWholeVerdict(line)} numberOfLines={0} />
          </View>
          <Button compact variant="secondary" label="Details" onPress={onDetails} />
        </View>
        {notice}
      </ScrollView>
      <View style={styles.actions}>{mainAction}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingHorizontal: 0, gap: space.md },
  facts: { paddingTop: space.sm, paddingHorizontal: space.lg, gap: 2 },
  head: { flexDirection: 'row', alignItems: 'flex-start' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  fill: { flex: 1 },
  stack: { flexDirection: 'column', alignItems: 'stretch', gap: space.xs },
  corner: { position: 'absolute', right: 0 },
  body: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  lines: { gap: 2 },
  actions: { paddingHorizontal: space.lg },
});
