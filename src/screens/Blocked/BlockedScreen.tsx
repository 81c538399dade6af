import type { ReactElement } from 'react';
import { useGetBlocksQuery } from '../../api/blocks';
import { refusalOf } from '../../api/refusal';
import { Card } from '../../component/ui/Card';
import { EmptyState } from '../../component/ui/EmptyState';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { Text } from '../../component/ui/Text';
import { useCatchUp } from '../../store/connection/useCatchUp';
import type { ScreenProps } from '../../types/navigation';
import { Placeholder } from '../shared/loading/Placeholder';
import { BlockedRow } from './BlockedRow';

export function BlockedScreen({ navigation }: ScreenProps<'Blocked'>): ReactElement {
  return (
    <Screen
      testID="blocked"
      header={<SignBand title="Blocked people" onBack={navigation.goBack} />}
    >
      <BlockedPeople />
    </Screen>
  );
}

function BlockedPeople(): ReactElement {
  const query = useGetBlocksQuery();
  const { data, error, refetch } = query;
  useCatchUp(query);
  if (error || !data) {
    return <Placeholder refusal={refusalOf(error)} heights={[56, 56]} onRetry={refetch} />;
  }
  const { blocks } = data;
  if (blocks.length === 0) {
    return (
      <EmptyState
        message="Nobody is blocked"
        detail="To block someone, open the options on their message, review or note."
      />
    );
  }
  return (
    <>
      <Text color="muted">You do not see their messages, reviews or notes.</Text>
      <Card rows>
        {blocks.map((block, index) => (
          <BlockedRow key={block.id} block={block} last={index === blocks.length - 1} />
        ))}
      </Card>
    </>
  );
}
