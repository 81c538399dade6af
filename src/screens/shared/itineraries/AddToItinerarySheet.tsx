import { useIsFocused, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import type { Itinerary, Stop } from '../../../../core/contract/itineraries';
import { LIMITS } from '../../../../core/contract/limits';
import type { Destination } from '../../../../core/contract/targets';
import { newYorkDay } from '../../../../core/time/newYork';
import { useGetEventQuery } from '../../../api/events';
import { fetchItinerary, useGetItinerariesInfiniteQuery } from '../../../api/itineraries';
import { refusalOf } from '../../../api/refusal';
import { ItineraryRow } from '../../../component/itinerary/ItineraryRow';
import { Button } from '../../../component/ui/Button';
import { FieldError } from '../../../component/ui/FieldError';
import { useNow } from '../../../store/connection/clock';
import { useAppDispatch } from '../../../store/hooks';
import { editItinerary } from '../../../store/itineraries/itineraries';
import { useUser } from '../../../store/session/session';
import { showToast } from '../../../store/device/toasts';
import { findStop } from '../../../utils/itineraryEdit';
import { haptics } from '../../../utils/platform/haptics';
import { useLatestCallback } from '../../../utils/useLatestCallback';
import { Placeholder } from '../loading/Placeholder';
import { visitSignIn } from '../account/signInGate';
import { useCreateItinerary } from './useCreateItinerary';
import { useItineraryForm } from './useItineraryForm';
import { useWrite } from '../writing/useWrite';
import { WriteSheet } from '../writing/WriteSheet';

interface Props {
  target: Destination;
  title: string;
  onClose: () => void;
}

/** A guest signs in first. Closing Sign-in closes this too. */
export function AddToItinerarySheet(props: Props): ReactElement | null {
  const user = useUser();
  const [isGuest, setIsGuest] = useState(!user);
  const resume = useLatestCallback(() => (user ? setIsGuest(false) : props.onClose()));
  useEffect(() => {
    if (isGuest) void visitSignIn('Sign in to build an itinerary').then(resume);
  }, [isGuest, resume]);
  return isGuest ? null : <Chooser {...props} />;
}

function Chooser({ target: { targetType, targetId }, title, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const createItinerary = useCreateItinerary();
  const now = useNow();
  const focused = useIsFocused();
  const [isCreating, setIsCreating] = useState(false);
  const list = useGetItinerariesInfiniteQuery();
  const itineraries = list.data?.pages.flatMap((page) => page.itineraries);
  const { data: event } = useGetEventQuery(targetType === 'event' ? targetId : skipToken);
  const startAt = event && Date.parse(event.startAt) > now ? event.startAt : null;
  const startDay = startAt ? newYorkDay(Date.parse(startAt)) : undefined;

  /** It goes last, and an event on its own day is planned for its start. */
  const stopOn = (date: string): Stop => ({
    targetType,
    targetId,
    order: LIMITS.stops,
    plannedAt: date === startDay ? startAt : null,
    checkedIn: false,
  });

  function finish({ id: itineraryId, name }: Itinerary, lead = 'Added to'): void {
    haptics.success();
    showToast(`${lead} ${name}`, {
      label: 'View',
      onPress: () => navigation.navigate('ItineraryDetail', { itineraryId }),
    });
    onClose();
  }

  const add = useWrite(async (id: string) => {
    const itinerary = await dispatch(fetchItinerary(id));
    if (findStop(itinerary, targetId)) return finish(itinerary, 'Already on');
    await dispatch(editItinerary(id, { kind: 'add', stop: stopOn(itinerary.date) }));
    finish(itinerary);
  });
  const form = useItineraryForm({
    initial: { date: startDay },
    submitLabel: 'Create and add',
    save: async (heading) =>
      finish(await createItinerary({ ...heading, stops: [stopOn(heading.date)] })),
  });

  const sheet = { visible: focused, subtitle: title, onClose };
  if (isCreating || itineraries?.length === 0) {
    return <WriteSheet title="Add to a new itinerary" {...sheet} {...form} />;
  }
  const footer = (
    <>
      <FieldError message={add.refusal?.message} />
      <Button
        variant="secondary"
        icon="add"
        label="New itinerary"
        busy={add.busy}
        onPress={() => setIsCreating(true)}
      />
    </>
  );
  return (
    <WriteSheet title="Add to itinerary" footer={footer} {...sheet}>
      {!itineraries && (
        <Placeholder refusal={refusalOf(list.error)} heights={[56, 56]} onRetry={list.refetch} />
      )}
      <View>
        {itineraries?.map((itinerary) => (
          <ItineraryRow
            key={itinerary.id}
            itinerary={itinerary}
            now={now}
            last={itinerary === itineraries.at(-1)}
            trailing={null}
            onPress={() => add.run(itinerary.id)}
          />
        ))}
      </View>
      {list.hasNextPage && (
        <Button variant="link" label="Show earlier ones" onPress={() => list.fetchNextPage()} />
      )}
    </WriteSheet>
  );
}
