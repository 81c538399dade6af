import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../component/ui/Card';
import { ListRow } from '../../component/ui/ListRow';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { useServerConfig } from '../../store/connection/serverConfig';
import { SupportRow } from '../shared/account/SupportRow';

export function HelpSection(): ReactElement {
  const navigation = useNavigation();
  const supportEmail = useServerConfig()?.supportEmail;
  return (
    <>
      <SectionHeading title="Help" />
      <Card rows>
        <ListRow
          icon="document-text-outline"
          title="Terms of use"
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          last={!supportEmail}
          icon="lock-closed-outline"
          title="Privacy policy"
          onPress={() => navigation.navigate('Privacy')}
        />
        {!!supportEmail && <SupportRow email={supportEmail} />}
      </Card>
    </>
  );
}
