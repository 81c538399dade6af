import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { User } from '../../../core/contract/account';
import { PROVIDER_NAMES } from '../../../core/contract/identity';
import { Card } from '../../component/ui/Card';
import { ListRow } from '../../component/ui/ListRow';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session/session';
import { showToast } from '../../store/device/toasts';
import { DisplayNameSheet } from './DisplayNameSheet';

export function AccountSection({ user }: { user: User }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [renaming, setRenaming] = useState(false);

  async function leave(): Promise<void> {
    await dispatch(signOut());
    showToast('Signed out');
  }

  return (
    <>
      <SectionHeading title="Account" />
      <Card rows>
        <ListRow
          icon="person-outline"
          title="Display name"
          detail={user.displayName}
          onPress={() => setRenaming(true)}
        />
        {!!user.email && <ListRow icon="mail-outline" title="E-mail" detail={user.email} />}
        {!!user.provider && (
          <ListRow
            icon={`logo-${user.provider}`}
            title={`Signed in with ${PROVIDER_NAMES[user.provider]}`}
          />
        )}
        <ListRow
          icon="ban-outline"
          title="Blocked people"
          onPress={() => navigation.navigate('Blocked')}
        />
        <ListRow last icon="log-out-outline" title="Sign out" trailing={null} onPress={leave} />
      </Card>
      {renaming && (
        <DisplayNameSheet current={user.displayName} onClose={() => setRenaming(false)} />
      )}
    </>
  );
}
