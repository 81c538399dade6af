import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { type Message, messageEditSchema } from '../../../core/contract/chat';
import { LIMITS } from '../../../core/contract/limits';
import { useEditMessageMutation } from '../../api/messages';
import { Button } from '../../component/ui/Button';
import { Field } from '../../component/ui/Field';
import { Sheet } from '../../component/ui/Sheet';
import { formatCounter } from '../../utils/formatCounter';
import { useWrite } from '../shared/writing/useWrite';

interface Props {
  message: Pick<Message, 'id' | 'text'>;
  onClose: () => void;
}

export function EditMessageSheet({ message, onClose }: Props): ReactElement {
  const [text, setText] = useState(message.text);
  const [editMessage] = useEditMessageMutation();
  const { run, busy, refusal } = useWrite(async () => {
    await editMessage({ id: message.id, ...messageEditSchema.parse({ text }) }).unwrap();
    onClose();
  });
  return (
    <Sheet
      visible={useIsFocused()}
      title="Edit message"
      dirty={text !== message.text}
      onClose={onClose}
      footer={<Button label="Save changes" busy={busy} onPress={() => run()} />}
    >
      <Field
        autoFocus
        multiline
        label="Your message"
        value={text}
        counter={formatCounter(text, LIMITS.message)}
        error={refusal?.message}
        onChangeText={setText}
      />
    </Sheet>
  );
}
