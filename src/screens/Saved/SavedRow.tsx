import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { UsualHour } from '../../../core/contract/forecast';
import type { SavedItem } from '../../../core/contract/saved';
import { EventRow } from '../../component/event/EventRow';
import { BULLET_SIZE } from '../../component/line/BulletWords';
import { LineRow } from '../../component/line/LineRow';
import { UsualRow } from '../../component/line/UsualRow';
import { SpotRow } from '../../component/place/SpotRow';
import { makeStyles } from '../../component/theme/makeStyles';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Icon } from '../../component/ui/Icon';
import { IconButton } from '../../component/ui/IconButton';
import { ListRow } from '../../component/ui/ListRow';
import { useAppSelector } from '../../store/hooks';
import { selectBoardById, useIsSaved } from '../../store/saved/saved';
import { formatGone } from '../../utils/formatGone';
import { SaveButton } from '../shared/saving/SaveButton';
import { useDistanceTo } from '../shared/places/useDistanceTo';
import { useOpenPlace } from '../shared/places/useOpenPlace';
import { useReviewPrompt } from '../shared/reviews/useReviewPrompt';
import { ageSave } from './board';
import { SaveFacts, spokenFacts } from './SaveFacts';

interface Props {
  targetId: string;
  now: number;
  /** Given on a board for another time, where null is a line with no usual wait then. */
  usual?: UsualHour | null;
  last: boolean;
  onOptions: (item: SavedItem) => void;
}

/** Reads its own save, so that news of one line renders one row. */
export const SavedRow = memo(function SavedRow({
  targetId,
  last,
  ...props
}: Props): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const item = useAppSelector((state) => selectBoardById(state)[targetId]);
  const reviewPrompt = useReviewPrompt(targetId);
  if (!item) return null;
  return (
    <View testID={`saved-${targetId}`} style={!last && styles.ruled}>
      <Summary item={item} {...props} />
      {item.awaitsReview && props.usual === undefined && (
        <Button
          variant="link"
          icon="star-outline"
          label={reviewPrompt}
          style={styles.question}
          onPress={() => navigation.navigate('Review', { lineId: targetId })}
        />
      )}
    </View>
  );
});

type SummaryProps = Omit<Props, 'targetId' | 'last'> & { item: SavedItem };

function Summary({ item, now, usual, onOptions }: SummaryProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const distanceTo = useDistanceTo();
  const openPlace = useOpenPlace();
  const { place, event, targetId } = item;
  const { line } = ageSave(item, now);
  const isSaved = useIsSaved(targetId);
  const isLineSaved = useIsSaved(line?.id ?? '');
  const title = place?.name ?? (line ?? event)?.title;

  const shared = {
    last: true,
    trailing: (
      <View style={styles.controls}>
        {!!title && (
          <IconButton
            icon="ellipsis-horizontal"
            color="muted"
            label={`Options for ${title}`}
            style={styles.options}
            disabled={!isSaved}
            onPress={() => onOptions(item)}
          />
        )}
        <SaveButton target={item} variant="icon" />
      </View>
    ),
  };
  const extra = <SaveFacts item={item} />;
  if (event) {
    const open = (): void => navigation.navigate('EventDetail', { eventId: targetId });
    return (
      <EventRow
        event={event}
        now={now}
        distanceMeters={distanceTo(event.place)}
        extra={extra}
        onPress={open}
        {...shared}
      />
    );
  }
  if (place && (!line || isLineSaved)) {
    return (
      <SpotRow
        place={place}
        news={line ? 'You also saved its line' : 'No recent reports'}
        distanceMeters={distanceTo(place)}
        extra={extra}
        spokenExtra={spokenFacts(item)}
        onPress={() => openPlace(place)}
        {...shared}
      />
    );
  }
  if (!line) {
    const mark = (
      <View style={styles.gone}>
        <Icon name="remove-circle-outline" size={28} color="muted" />
      </View>
    );
    return (
      <ListRow {...formatGone(item)} leading={mark} {...shared}>
        {extra}
      </ListRow>
    );
  }
  const row = {
    ...shared,
    extra,
    spokenExtra: spokenFacts(item),
    distanceMeters: distanceTo(line),
    onPress: () =>
      navigation.navigate('LineDetail', { lineId: line.id, usualAt: usual ?? undefined }),
  };
  if (usual !== undefined) return <UsualRow line={line} usual={usual} {...row} />;
  return <LineRow line={line} now={now} {...row} />;
}

const useStyles = makeStyles(({ colors }) => ({
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  controls: { flexDirection: 'row', alignSelf: 'flex-start', marginLeft: -space.xs },
  options: { width: 44, marginTop: 6, marginRight: -space.xs },
  question: { alignSelf: 'flex-start', marginLeft: BULLET_SIZE + space.md, marginTop: -space.md },
  gone: { width: BULLET_SIZE, alignItems: 'center' },
}));
