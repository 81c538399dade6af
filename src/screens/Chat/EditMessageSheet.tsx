import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { messageEditSchema } from '../../../core/contract/chat';
import { LIMITS } from '../../../core/contract/limits';
import { useEditMessageMutation } from '../../api/messages';
import { Button } from '../../component/ui/Button';
import { Field } from '../../component/ui/Field';
import { messageQueued } from '../../store/chat/outbox';
import { useAppDispatch } from '../../store/hooks';
import { formatCounter } from '../../utils/formatCounter';
import { useWrite } from '../shared/writing/useWrite';
import { type Entry, isSent } from './entries';
import { WriteSheet } from '../shared/writing/WriteSheet';

interface Props {
  /** One that is in the chat, or one that the server refused for its wording. */
  message: Entry;
  onClose: () => void;
}

export function EditMessageSheet({ message, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(message.text);
  const [editMessage] = useEditMessageMutation();
  const { run, busy, refusal } = useWrite(async () => {
    const edit = { id: message.id, ...messageEditSchema.parse({ text }) };
    if (isSent(message)) await editMessage(edit).unwrap();
    else dispatch(messageQueued({ ...edit, lineId: message.lineId }));
    onClose();
  });
  const isChanged = text !== message.text;
  const firstRefusal = isSent(message) || isChanged ? null : message.refusal;
  return (
    <WriteSheet
      visible={useIsFocused()}
      title="Edit message"
      dirty={isChanged}
      onClose={onClose}
      footer={
        <Button
          label={isSent(message) ? 'Save changes' : 'Send again'}
          busy={busy}
          onPress={() => run()}
        />
      }
    >
      <Field
        autoFocus
        multiline
        label="Your message"
        value={text}
        counter={formatCounter(text, LIMITS.message)}
        error={refusal?.message ?? firstRefusal ?? undefined}
        onChangeText={setText}
      />
    </WriteSheet>
  );
}
