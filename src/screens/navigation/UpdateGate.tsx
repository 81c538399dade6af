import type { ReactElement, ReactNode } from 'react';
import { Linking } from 'react-native';
import type { OldestApp } from '../../../core/contract/config';
import { isOlderVersion } from '../../../core/rules/appVersion';
import { version } from '../../../package.json';
import { useGetConfigQuery } from '../../api/config';
import { EmptyState } from '../../component/ui/EmptyState';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useServerConfig } from '../../store/connection/serverConfig';
import { storeListing } from '../../utils/platform/storeListing';

/** Stands in for the whole app when the server no longer supports this version of it. */
export function UpdateGate({ children }: { children: ReactNode }): ReactNode {
  const oldest = useServerConfig()?.oldestApp;
  return oldest && isOlderVersion(version, oldest.version) ? <Outdated {...oldest} /> : children;
}

function Outdated(oldest: OldestApp): ReactElement {
  // The stored answer may be out of date, as when the operator has corrected a mistake.
  useGetConfigQuery();
  const storeUrl = storeListing(oldest);
  return (
    <Screen header={<SignBand title="Service change" />}>
      <EmptyState
        icon="arrow-up-circle-outline"
        message="Update the app"
        detail="This version is too old to show waits correctly. Your account and saves are safe."
        action={
          storeUrl
            ? { label: 'Get the update', onPress: () => Linking.openURL(storeUrl) }
            : undefined
        }
      />
    </Screen>
  );
}
