import type { ReactElement } from 'react';
import { Button } from '../../component/ui/Button';
import { nameLine } from '../../../core/rules/lineName';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useLine } from '../../store/lines/useLine';
import type { ScreenProps } from '../../types/navigation';
import { Placeholder } from '../shared/loading/Placeholder';
import { ReviewList } from './ReviewList';

export function ReviewsScreen({ route, navigation }: ScreenProps<'Reviews'>): ReactElement {
  const { line, pin, refusal, refetch, now } = useLine(route.params.lineId);
  const header = (
    <SignBand title="Reviews" subtitle={pin && nameLine(pin)} onBack={navigation.goBack} />
  );
  if (!line) {
    return (
      <Screen header={header}>
        <Placeholder noun="line" refusal={refusal} heights={[220, 96, 96]} onRetry={refetch} />
      </Screen>
    );
  }

  const writeButton = !line.viewer?.review && (
    <Button
      label="Write a review"
      onPress={() => navigation.navigate('Review', { lineId: line.id })}
    />
  );
  return (
    <Screen testID="reviews" scroll={false} header={header} footer={writeButton}>
      <ReviewList line={line} now={now} />
    </Screen>
  );
}
