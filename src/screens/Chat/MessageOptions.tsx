import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useDeleteMessageMutation } from '../../api/messages';
import { Excerpt } from '../../component/ui/Excerpt';
import { ListRow } from '../../component/ui/ListRow';
import { Sheet } from '../../component/ui/Sheet';
import { useAppDispatch } from '../../store/hooks';
import { messageSettled } from '../../store/chat/outbox';
import { ConfirmWrite } from '../shared/writing/ConfirmWrite';
import { FlagSheet } from '../shared/moderation/FlagSheet';
import { EditMessageSheet } from './EditMessageSheet';
import { type Entry, isSent } from './entries';

interface Props {
  entry: Entry;
  onClose: () => void;
}

export function MessageOptions({ entry, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const [step, setStep] = useState<'edit' | 'delete' | null>(null);
  const [deleteMessage] = useDeleteMessageMutation();

  if (step === 'edit') return <EditMessageSheet message={entry} onClose={onClose} />;
  if (step === 'delete') {
    return (
      <ConfirmWrite
        title="Delete this message?"
        message="It leaves the chat for everyone."
        confirmLabel="Delete"
        action={() => deleteMessage(entry.id).unwrap()}
        onClose={onClose}
      />
    );
  }
  if (isSent(entry) && !entry.mine) {
    return (
      <FlagSheet
        target={{ targetType: 'message', targetId: entry.id }}
        authorName={entry.authorName}
        excerpt={entry.text}
        onClose={onClose}
      />
    );
  }

  function discard(): void {
    dispatch(messageSettled(entry.id));
    onClose();
  }
  return (
    <Sheet visible={focused} title="Your message" onClose={onClose}>
      <Excerpt text={entry.text} lines={3} />
      <View>
        {(isSent(entry) || entry.needsEdit) && (
          <ListRow
            icon="pencil-outline"
            title="Edit"
            trailing={null}
            onPress={() => setStep('edit')}
          />
        )}
        <ListRow
          last
          danger
          icon="trash-outline"
          title={isSent(entry) ? 'Delete' : 'Discard'}
          trailing={null}
          onPress={isSent(entry) ? () => setStep('delete') : discard}
        />
      </View>
    </Sheet>
  );
}
