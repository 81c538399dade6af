import type { ReactElement } from 'react';
import { nameLine } from '../../../core/rules/lineName';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useReviewDraft } from '../../store/reviews/reviewDrafts';
import { useLine } from '../../store/lines/useLine';
import type { ScreenProps } from '../../types/navigation';
import { Placeholder } from '../shared/loading/Placeholder';
import { ReviewForm } from './ReviewForm';

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>): ReactElement {
  const { lineId } = route.params;
  const { line, pin, refusal, refetch } = useLine(lineId);
  const hasDraft = useReviewDraft(lineId) !== undefined;

  // Offline, a draft that has been started can still be written.
  if (pin && (line || (hasDraft && refusal))) {
    return (
      <ReviewForm
        key={pin.id}
        pin={pin}
        viewer={line?.viewer ?? null}
        onLeave={navigation.goBack}
      />
    );
  }
  return (
    <Screen
      header={
        <SignBand title="Review" subtitle={pin && nameLine(pin)} onBack={navigation.goBack} />
      }
    >
      <Placeholder noun="line" refusal={refusal} heights={[96, 80, 136, 112]} onRetry={refetch} />
    </Screen>
  );
}
