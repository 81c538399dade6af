import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { PlaceFacts } from '../../component/place/PlaceFacts';
import { Banner } from '../../component/ui/Banner';
import { Screen } from '../../component/ui/Screen';
import { SignBand } from '../../component/ui/SignBand';
import { useNow } from '../../store/connection/clock';
import { useFollowPosition } from '../../store/device/position';
import type { RootStackParams, ScreenProps } from '../../types/navigation';
import { PlaceAsk } from '../shared/asks/PlaceAsk';
import { Placeholder } from '../shared/loading/Placeholder';
import { RefreshNotice } from '../shared/loading/RefreshNotice';
import { ReportHereButton } from '../shared/places/ReportHereButton';
import { usePlace } from '../shared/places/usePlace';
import { AddressStrip } from './AddressStrip';
import { PlaceActions } from './PlaceActions';
import { PlaceLines } from './PlaceLines';
import { useWatchPlace } from './useWatchPlace';

export function PlaceScreen({ route: { params } }: ScreenProps<'Place'>): ReactElement {
  return <PlacePage key={params.placeId} {...params} />;
}

function PlacePage({ placeId, known }: RootStackParams['Place']): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { place, lines, usual, retired, isLoaded, refusal, refetch } = usePlace(
    placeId,
    known,
    now,
  );
  useFollowPosition(useIsFocused());
  useWatchPlace(place);

  const title = place?.name;
  useEffect(() => navigation.setOptions({ title }), [title, navigation]);

  const hasLines = place && (isLoaded || lines.length > 0);
  return (
    <Screen
      testID="place-page"
      header={<SignBand compact={!!place} title={title ?? 'Place'} onBack={navigation.goBack} />}
      subheader={place && <AddressStrip place={place} />}
      footer={place && <ReportHereButton place={place} lines={lines} now={now} />}
      onRefresh={refetch}
    >
      {hasLines && <RefreshNotice refusal={refusal} onRetry={refetch} />}
      {retired && (
        <Banner
          tone="info"
          message="This place may have closed"
          detail="The list that it came from no longer has it."
        />
      )}
      {place && <PlaceActions place={place} lines={lines} />}
      {hasLines && <PlaceAsk placeId={place.id} lines={lines} now={now} />}
      {place && <PlaceFacts place={place} />}
      {hasLines ? (
        <PlaceLines place={place} lines={lines} usual={usual} now={now} />
      ) : (
        <Placeholder noun="place" refusal={refusal} heights={[64, 64]} onRetry={refetch} />
      )}
    </Screen>
  );
}
