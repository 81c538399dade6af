import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Message } from '../../../core/contract/chat';
import { makeStyles } from '../../component/theme/makeStyles';
import { radius, space } from '../../component/theme/tokens';
import { IconButton } from '../../component/ui/IconButton';
import { ModeratorBadge } from '../../component/ui/ModeratorBadge';
import { Text } from '../../component/ui/Text';
import { Touchable } from '../../component/ui/Touchable';
import { formatFacts } from '../../utils/formatFacts';
import { formatProse } from '../../utils/formatProse';
import { formatClock } from '../../utils/formatTime';
import { type Entry, isSent } from './entries';
import { UnsentStatus } from './UnsentStatus';
import { useRetry } from './useRetry';

interface Props {
  entry: Entry;
  /** The date, when the message is the first of its day. */
  day: string | null;
  onOptions: (id: string) => void;
}

const facts = ({ createdAt, editedAt, hidden }: Message): string =>
  formatFacts(formatClock(createdAt), !!editedAt && 'edited', hidden && 'Hidden by a moderator');

export const MessageRow = memo(function MessageRow({ entry, day, onOptions }: Props): ReactElement {
  const styles = useStyles();
  const retry = useRetry();
  const isOwn = !isSent(entry) || entry.mine;
  const failed = !isSent(entry) && entry.sendingSince === null ? entry : null;
  const showOptions = (): void => onOptions(entry.id);
  return (
    <View style={styles.entry}>
      {!!day && (
        <Text variant="caption" color="muted" center style={styles.day}>
          {day}
        </Text>
      )}
      <View testID="message" style={[styles.row, isOwn && styles.ownRow]}>
        <Touchable
          role={failed ? 'button' : undefined}
          tabIndex={failed ? 0 : -1}
          onPress={failed && (failed.needsEdit ? showOptions : () => retry(failed))}
          onLongPress={showOptions}
          style={[styles.bubble, isOwn ? styles.own : styles.others, failed && styles.failed]}
        >
          {isSent(entry) && (
            <View style={styles.byline}>
              <Text variant="label">{entry.mine ? 'You' : entry.authorName}</Text>
              {entry.authorIsModerator && <ModeratorBadge />}
              <Text variant="caption" color="muted">
                {facts(entry)}
              </Text>
            </View>
          )}
          <Text>{formatProse(entry.text)}</Text>
          {!isSent(entry) && <UnsentStatus message={entry} />}
        </Touchable>
        <IconButton
          icon="ellipsis-vertical"
          color="outline"
          label={`Options for ${isSent(entry) && !isOwn ? `${entry.authorName}'s` : 'your'} message`}
          onPress={showOptions}
        />
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  entry: { paddingVertical: space.xs },
  day: { paddingTop: space.sm, paddingBottom: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  ownRow: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    cursor: 'auto',
  },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  others: {
    borderBottomLeftRadius: space.xs,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  own: {
    borderBottomRightRadius: space.xs,
    borderColor: colors.accentSoft,
    backgroundColor: colors.accentSoft,
  },
  failed: { borderColor: colors.danger, backgroundColor: colors.dangerSoft, cursor: 'pointer' },
}));
