import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { userEditSchema } from '../../../core/contract/account';
import { LIMITS } from '../../../core/contract/limits';
import { useUpdateMeMutation } from '../../api/me';
import { Button } from '../../component/ui/Button';
import { Field } from '../../component/ui/Field';
import { showToast } from '../../store/device/toasts';
import { formatCounter } from '../../utils/formatCounter';
import { useWrite } from '../shared/writing/useWrite';
import { WriteSheet } from '../shared/writing/WriteSheet';

interface Props {
  current: string;
  onClose: () => void;
}

export function DisplayNameSheet({ current, onClose }: Props): ReactElement {
  const [displayName, setDisplayName] = useState(current);
  const [updateMe] = useUpdateMeMutation();
  const { run, busy, refusal, clearRefusal } = useWrite(async () => {
    await updateMe(userEditSchema.parse({ displayName })).unwrap();
    showToast('Name saved');
    onClose();
  });
  return (
    <WriteSheet
      visible={useIsFocused()}
      title="Change your name"
      dirty={displayName !== current}
      onClose={onClose}
      footer={<Button label="Save name" busy={busy} onPress={() => run()} />}
    >
      <Field
        autoFocus
        selectTextOnFocus
        label="Display name"
        hint="Everyone sees it beside what you post."
        autoComplete="nickname"
        returnKeyType="done"
        value={displayName}
        counter={formatCounter(displayName, LIMITS.displayName)}
        error={refusal?.message}
        onChangeText={(text) => {
          clearRefusal();
          setDisplayName(text);
        }}
        onSubmitEditing={() => run()}
      />
    </WriteSheet>
  );
}
