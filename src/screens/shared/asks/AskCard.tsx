import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { Ask, NewAsk } from '../../../../core/contract/asks';
import { isAboutSpot } from '../../../../core/rules/asks';
import { AskBullet } from '../../../component/ask/AskBullet';
import { space } from '../../../component/theme/tokens';
import { Card } from '../../../component/ui/Card';
import { DoubleTapGuard } from '../../../component/ui/DoubleTapGuard';
import { IconButton } from '../../../component/ui/IconButton';
import { ListRow } from '../../../component/ui/ListRow';
import { Text } from '../../../component/ui/Text';
import { useIsOwnAsk, useOpenAsks } from '../../../store/asks/selectAsks';
import { formatAskSubject, formatQuestion } from '../../../utils/formatAsk';
import { formatDistance } from '../../../utils/formatDistance';
import { formatFacts } from '../../../utils/formatFacts';
import { formatAge } from '../../../utils/formatTime';
import { FlagSheet } from '../moderation/FlagSheet';
import { useDistanceTo } from '../places/useDistanceTo';
import { AskBanner } from './AskBanner';
import { SpotAnswers } from './SpotAnswers';

/** With large text the card scrolls, so that some of the map stays in view. */
const SHARE_OF_WINDOW = 0.55;

interface Props {
  askId: string;
  now: number;
  onClose: () => void;
}

function questionOf({ lineId, placeId, lat, lon }: Ask): NewAsk {
  if (lineId) return { lineId };
  return placeId ? { placeId } : { lat, lon };
}

/** The card that a "?" opens over the map. It closes with its ask. */
export function AskCard({ askId, now, onClose }: Props): ReactElement | null {
  const ask = useOpenAsks().find(({ id }) => id === askId);
  const isOwn = useIsOwnAsk(ask);
  // The key starts as false, so that the guard also covers a card that opens just after the user asked.
  const guardKey = useDeferredValue(isOwn, false);
  const distanceTo = useDistanceTo();
  const maxHeight = useWindowDimensions().height * SHARE_OF_WINDOW;
  const [isFlagging, setFlagging] = useState(false);
  useEffect(() => {
    if (!ask) onClose();
  }, [ask, onClose]);
  if (!ask) return null;

  const meters = distanceTo(ask);
  const controls = (
    <>
      {!isOwn && (
        <IconButton
          icon="flag-outline"
          label="Flag this ask"
          color="muted"
          onPress={() => setFlagging(true)}
        />
      )}
      <IconButton icon="close" label="Close" color="muted" style={styles.close} onPress={onClose} />
    </>
  );
  return (
    <Card floating testID="ask-card" style={styles.card}>
      <ScrollView style={{ maxHeight }} contentContainerStyle={styles.content}>
        <ListRow
          last
          leading={<AskBullet />}
          title={formatQuestion(ask)}
          detail={formatAskSubject(ask)}
          trailing={controls}
        />
        <Text variant="meta" color="muted" style={styles.facts}>
          {formatFacts(
            ask.address,
            meters !== null && formatDistance(meters),
            formatAge(ask.createdAt, now),
          )}
        </Text>
        <AskBanner question={questionOf(ask)} ask={ask} />
        {isAboutSpot(ask) && <SpotAnswers ask={ask} now={now} />}
      </ScrollView>
      {isFlagging && (
        <FlagSheet
          target={{ targetType: 'ask', targetId: ask.id }}
          onClose={() => setFlagging(false)}
        />
      )}
      <DoubleTapGuard layoutKey={guardKey} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.sm },
  close: { marginLeft: -space.xs, marginRight: -space.md },
  facts: { marginTop: -space.md },
});
