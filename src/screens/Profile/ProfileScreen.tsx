import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useGetMeQuery } from '../../api/me';
import { EmptyState } from '../../component/ui/EmptyState';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useUser } from '../../store/session/session';
import { SuspendedNotice } from '../shared/account/SuspendedNotice';
import { DeleteAccountButton } from '../shared/account/DeleteAccountButton';
import { AccountSection } from './AccountSection';
import { ActivityLinks } from './ActivityLinks';
import { Counts } from './Counts';
import { HelpSection } from './HelpSection';
import { NotificationsSection } from './NotificationsSection';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  // Asks again each time the tab is opened, since the counts change on other screens.
  const { refetch } = useGetMeQuery(undefined, { skip: !useIsFocused() || !user });

  if (!user) {
    return (
      <Screen
        key="guest"
        inTabs
        header={<SignBand title="Profile" subtitle="Browsing as a guest" />}
      >
        <EmptyState
          message="Join the line"
          detail="Anyone can read the map. Sign in to report waits, save lines and chat."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
        <HelpSection />
      </Screen>
    );
  }
  return (
    <Screen
      key={user.id}
      inTabs
      onRefresh={refetch}
      header={<SignBand title="Profile" subtitle={user.displayName} />}
    >
      {user.suspended && <SuspendedNotice />}
      <Counts counts={user.counts} />
      <ActivityLinks isModerator={user.role === 'moderator' && !user.suspended} />
      <NotificationsSection user={user} />
      <AccountSection user={user} />
      <HelpSection />
      <DeleteAccountButton user={user} />
    </Screen>
  );
}
