import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LATEST_MESSAGES } from '../../../../core/contract/chat';
import type { Line } from '../../../../core/contract/lines';
import { space } from '../../../component/theme/tokens';
import { Button } from '../../../component/ui/Button';
import { Card } from '../../../component/ui/Card';
import { SectionHeading } from '../../../component/ui/SectionHeading';
import { Text } from '../../../component/ui/Text';
import { useUnreadMessageCount } from '../../../store/chat/chatRead';
import { useLatestMessages } from '../../../store/chat/latestMessages';
import { formatFacts } from '../../../utils/formatFacts';
import { formatLastThrough } from '../../../utils/formatInLine';
import { formatAge } from '../../../utils/formatTime';
import { compareTimes } from '../../../utils/sortLines';

const SHOWN = 3;

/** The latest words from people there: who got through, the notes on reports, and the chat. */
export function FromTheLine({ line, now }: { line: Line; now: number }): ReactElement {
  const navigation = useNavigation();
  const chat = useLatestMessages(line.id);
  const messages = chat ?? [];
  const unread = useUnreadMessageCount(line.id, messages);
  const unreadCount = unread < LATEST_MESSAGES ? unread : `${LATEST_MESSAGES - 1}+`;
  const notes = line.reports.flatMap(({ id, note, createdAt }) =>
    note ? [{ id, text: note, createdAt }] : [],
  );
  const latest = [...notes, ...messages.filter(({ hidden }) => !hidden)]
    .sort((a, b) => compareTimes(b.createdAt, a.createdAt))
    .slice(0, SHOWN);
  const through = formatLastThrough(line, now);
  return (
    <Card testID="from-the-line" style={styles.card}>
      <SectionHeading title="From the line" />
      {!!through && <Text>{through}</Text>}
      {latest.map(({ id, text, createdAt }) => (
        <Text key={id} numberOfLines={3}>
          “{text.replace(/\s+/g, ' ')}”
          <Text variant="meta" color="muted">{` · ${formatAge(createdAt, now)}`}</Text>
        </Text>
      ))}
      {latest.length === 0 && !through && chat && (
        <Text color="muted">Nothing yet. Ask a question or leave a tip.</Text>
      )}
      <Button
        variant="link"
        label={formatFacts('Open the chat', unread > 0 && `${unreadCount} new`)}
        style={styles.link}
        onPress={() => navigation.navigate('Chat', { lineId: line.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.xs },
  link: { alignSelf: 'flex-start' },
});
