import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FlaggedItem } from '../../../core/contract/moderation';
import { Excerpt } from '../../component/ui/Excerpt';
import { ListRow } from '../../component/ui/ListRow';
import { Sheet } from '../../component/ui/Sheet';
import { Text } from '../../component/ui/Text';
import { useModeration } from '../shared/moderation/useModeration';
import { describeItem, describeReasons } from './describeCase';

interface Props {
  item: FlaggedItem;
  onClose: () => void;
}

export function CaseSheet({ item, onClose }: Props): ReactElement {
  const focused = useIsFocused();
  const { rows, question } = useModeration(item, onClose);
  return (
    question ?? (
      <Sheet
        visible={focused}
        title={describeItem(item)}
        subtitle={describeReasons(item)}
        onClose={onClose}
      >
        <Excerpt text={item.excerpt} />
        {item.edits.map((text, index) => (
          <View key={index}>
            <Text variant="meta" color="muted">
              {index === item.edits.length - 1 ? 'It now reads' : 'Then edited to'}
            </Text>
            <Excerpt text={text} />
          </View>
        ))}
        <View>
          {item.targetType !== 'name' && <ContextRow item={item} />}
          {rows}
        </View>
      </Sheet>
    )
  );
}

/** Leads to where the item was posted. The sheet is there again on the way back. */
function ContextRow({ item }: { item: FlaggedItem }): ReactElement {
  const navigation = useNavigation();
  const { targetType, targetId, lineId } = item;
  if (targetType === 'place') {
    const open = (): void => navigation.navigate('Place', { placeId: targetId });
    return <ListRow icon="location-outline" title="Open the place" onPress={open} />;
  }
  if (!lineId) {
    const open = (): void => navigation.navigate('EventDetail', { eventId: targetId });
    return <ListRow icon="calendar-outline" title="Open the event" onPress={open} />;
  }
  const inChat = targetType === 'message';
  return (
    <ListRow
      icon={inChat ? 'chatbubble-outline' : 'location-outline'}
      title={inChat ? 'Open the chat' : 'Open the line'}
      onPress={() => navigation.navigate(inChat ? 'Chat' : 'LineDetail', { lineId })}
    />
  );
}
