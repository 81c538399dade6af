import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FORMER_USER, type User } from '../../../../core/contract/account';
import { useDeleteMeMutation } from '../../../api/me';
import { Button } from '../../../component/ui/Button';
import { ButtonPair } from '../../../component/ui/ButtonPair';
import { FieldError } from '../../../component/ui/FieldError';
import { Sheet } from '../../../component/ui/Sheet';
import { Text } from '../../../component/ui/Text';
import { ToggleRow } from '../../../component/ui/ToggleRow';
import { useAppDispatch } from '../../../store/hooks';
import { forgetDeletedAccount, signOut } from '../../../store/session/session';
import { showToast } from '../../../store/device/toasts';
import { useAttempt } from '../writing/useAttempt';

export function DeleteAccountButton({ user }: { user: User }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="dangerLink" label="Delete account" onPress={() => setAsking(true)} />
      {asking && <DeleteAccountSheet user={user} onClose={() => setAsking(false)} />}
    </>
  );
}

function DeleteAccountSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const [withMessages, setWithMessages] = useState(false);
  const [deleteMe] = useDeleteMeMutation();
  // Not `useWrite`: after a sign-in, the user should be asked again before anything is deleted.
  const { attempt, busy, refusal } = useAttempt();

  const confirm = (): Promise<void> =>
    attempt(async () => {
      const { error } = await deleteMe({ messages: withMessages ? 'delete' : 'keep' });
      if (error?.code === 'UNAUTHENTICATED') {
        // An earlier try may have gone through, with its answer lost.
        const isDeleted = await dispatch(forgetDeletedAccount());
        return showToast(isDeleted ? 'Account deleted' : 'Sign in again to delete your account');
      }
      if (error) throw error;
      await dispatch(signOut());
      showToast('Account deleted');
    });

  return (
    <Sheet
      visible={useIsFocused()}
      title="Delete your account?"
      subtitle={user.email ?? user.displayName}
      onClose={onClose}
      footer={
        <>
          <FieldError message={refusal?.message} />
          <ButtonPair
            secondary={{ label: 'Keep it', onPress: onClose }}
            main={{ label: 'Delete for good', variant: 'danger', busy, onPress: confirm }}
          />
        </>
      }
    >
      <Text>
        Your profile, saves, itineraries and reviews are erased at once. This can't be undone.
      </Text>
      <Text color="muted">
        Your wait reports stay, signed “{FORMER_USER}”. Lines and events you added stay, with no
        owner.
      </Text>
      <ToggleRow
        label="Also delete my messages"
        detail={
          withMessages ? 'They leave every chat' : `Otherwise they stay, signed “${FORMER_USER}”`
        }
        value={withMessages}
        onChange={setWithMessages}
      />
    </Sheet>
  );
}
