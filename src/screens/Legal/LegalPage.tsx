import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Card } from '../../component/ui/Card';
import { ListRow } from '../../component/ui/ListRow';
import { Screen } from '../../component/ui/Screen';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { SignBand } from '../../component/ui/SignBand';
import { Text } from '../../component/ui/Text';
import { useServerConfig } from '../../store/connection/serverConfig';
import { SupportRow } from '../shared/account/SupportRow';

export interface LegalText {
  title: string;
  /** Follows the sentence that names the operator. */
  summary: string;
  topics: { title: string; facts: [what: string, detail: string][] }[];
}

interface Props {
  text: LegalText;
  footer?: ReactNode;
}

export function LegalPage({ text, footer }: Props): ReactElement {
  const navigation = useNavigation();
  const config = useServerConfig();
  const operator = config?.operatorName ?? 'the operator of this server';
  return (
    <Screen header={<SignBand title={text.title} onBack={navigation.goBack} />} footer={footer}>
      <Text>{`Nyc Line Tracker is run by ${operator} (“we”). ${text.summary}`}</Text>
      {text.topics.map(({ title, facts }) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          <Card rows>
            {facts.map(([what, detail], index) => (
              <ListRow key={what} title={what} detail={detail} last={index === facts.length - 1} />
            ))}
          </Card>
        </Fragment>
      ))}
      {!!config?.supportEmail && (
        <Card rows>
          <SupportRow email={config.supportEmail} />
        </Card>
      )}
    </Screen>
  );
}
