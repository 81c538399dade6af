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
          last={!supportEmail}
          icon="lock-closed-outline"
          title="What data is kept"
          onPress={() => navigation.navigate('DataKept')}
        />
        {!!supportEmail && <SupportRow email={supportEmail} />}
      </Card>
    </>
  );
}
