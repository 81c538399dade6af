import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useGetMeQuery } from '../../api/me';
import { EmptyState } from '../../component/ui/EmptyState';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useUser } from '../../store/session';
import { AccountSection } from './AccountSection';
import { Counts } from './Counts';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  // Asks again each time the tab is opened, since the counts change on other screens.
  useGetMeQuery(undefined, { skip: !useIsFocused() || !user });

  return (
    <Screen
      inTabs
      header={<SignBand title="Profile" subtitle={user?.displayName ?? 'Browsing as a guest'} />}
    >
      {user ? (
        <>
          <Counts counts={user.counts} />
          <AccountSection user={user} />
        </>
      ) : (
        <EmptyState
          message="Join the line"
          detail="Anyone can read the map. Sign in to report waits and add lines."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </Screen>
  );
}
