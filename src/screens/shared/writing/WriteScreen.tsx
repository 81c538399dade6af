import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../../component/ui/Screen';
import { SignBand } from '../../../component/ui/SignBand';
import { useUser } from '../../../store/session/session';
import { SuspendedNotice } from '../account/SuspendedNotice';

/** Wraps a screen that is a form. A suspended user, whose form would be refused, is told why instead. */
export function WriteScreen({ children }: { children: ReactElement }): ReactElement {
  const navigation = useNavigation();
  if (!useUser()?.suspended) return children;
  return (
    <Screen header={<SignBand title="Account suspended" onBack={navigation.goBack} />}>
      <SuspendedNotice />
    </Screen>
  );
}
