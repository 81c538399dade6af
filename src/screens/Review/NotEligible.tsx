import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ERRORS } from '../../../core/contract/errors';
import type { Pin } from '../../../core/contract/lines';
import { Banner } from '../../component/ui/Banner';
import { Button } from '../../component/ui/Button';
import { ButtonPair } from '../../component/ui/ButtonPair';
import { useUser } from '../../store/session/session';
import { AddToItinerarySheet } from '../shared/itineraries/AddToItinerarySheet';
import { visitSignIn } from '../shared/account/signInGate';

export function NotEligibleNotice({ isInLine }: { isInLine: boolean }): ReactElement {
  return (
    <Banner
      tone="info"
      icon="lock-closed"
      message={ERRORS.NOT_ELIGIBLE[1]}
      detail={
        isInLine
          ? "Or tap “I'm through” when you reach the front."
          : 'Reviews come from people who waited.'
      }
    />
  );
}

/** Both ways to qualify. A guest may have done so already, on another device. */
export function WaysToQualify({ line }: { line: Pin }): ReactElement {
  const navigation = useNavigation();
  const [planning, setPlanning] = useState(false);
  if (useUser() === null) {
    const reason = 'Sign in to review';
    return <Button label={reason} onPress={() => visitSignIn(reason)} />;
  }
  return (
    <>
      <ButtonPair
        secondary={{ label: 'Add to itinerary', onPress: () => setPlanning(true) }}
        main={{
          label: 'Report wait',
          onPress: () => navigation.navigate('ReportWait', { lineId: line.id, thenGoBack: true }),
        }}
      />
      {planning && (
        <AddToItinerarySheet
          target={{ targetType: 'line', targetId: line.id }}
          title={line.title}
          onClose={() => setPlanning(false)}
        />
      )}
    </>
  );
}
