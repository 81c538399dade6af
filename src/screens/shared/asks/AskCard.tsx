import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Ask, NewAsk } from '../../../../core/contract/asks';
import { isAboutSpot } from '../../../../core/rules/asks';
import { AskBullet } from '../../../component/ask/AskBullet';
import { space } from '../../../component/theme/tokens';
import { Card } from '../../../component/ui/Card';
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
  const distanceTo = useDistanceTo();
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
      {isFlagging && (
        <FlagSheet
          target={{ targetType: 'ask', targetId: ask.id }}
          onClose={() => setFlagging(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: space.sm },
  close: { marginLeft: -space.xs, marginRight: -space.md },
  facts: { marginTop: -space.md },
});
