import { Fragment, type ReactElement } from 'react';
import { Button } from '../../component/ui/Button';
import { Card } from '../../component/ui/Card';
import { ListRow } from '../../component/ui/ListRow';
import { Screen } from '../../component/ui/Screen';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { SignBand } from '../../component/ui/SignBand';
import { Text } from '../../component/ui/Text';
import { useServerConfig } from '../../store/connection/serverConfig';
import { useUser } from '../../store/session/session';
import type { ScreenProps } from '../../types/navigation';
import { DeleteAccountButton } from '../shared/account/DeleteAccountButton';
import { SupportRow } from '../shared/account/SupportRow';
import { topics } from './facts';

const REASON = 'Sign in to delete your account';

/** In a browser, this is also the deletion page that the app stores ask for. */
export function DataKeptScreen({ navigation }: ScreenProps<'DataKept'>): ReactElement {
  const user = useUser();
  const supportEmail = useServerConfig()?.supportEmail;
  const signIn = (): void => navigation.navigate('SignIn', { reason: REASON });
  return (
    <Screen
      header={<SignBand title="What data is kept" onBack={navigation.goBack} />}
      footer={
        user ? (
          <DeleteAccountButton user={user} />
        ) : (
          <Button variant="link" label={REASON} onPress={signIn} />
        )
      }
    >
      <Text>
        Nyc Line Tracker has no ads and no analytics. Browsing needs no account. On a phone, the map
        is drawn by Apple or Google.
      </Text>
      {topics.map(({ title, facts }) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          <Card rows>
            {facts.map(([what, detail], index) => (
              <ListRow key={what} title={what} detail={detail} last={index === facts.length - 1} />
            ))}
          </Card>
        </Fragment>
      ))}
      {!!supportEmail && (
        <Card rows>
          <SupportRow email={supportEmail} />
        </Card>
      )}
    </Screen>
  );
}
