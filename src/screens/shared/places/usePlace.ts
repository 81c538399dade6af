import { shallowEqual } from 'react-redux';
import type { Pin } from '../../../../core/contract/lines';
import type { Place } from '../../../../core/contract/places';
import { isLive } from '../../../../core/rules/lineStatus';
import { agePin } from '../../../../core/rules/pinAge';
import { type ApiRefusal, isGone, refusalOf } from '../../../api/refusal';
import { type HeldPlace, hourOf, useGetPlaceQuery } from '../../../api/spots';
import { useCatchUp } from '../../../store/connection/useCatchUp';
import { useAppSelector } from '../../../store/hooks';
import { selectLines, useLines } from '../../../store/lines/selectLines';

export interface PlaceView extends Pick<HeldPlace, 'retired' | 'usual'> {
  /** Undefined until it is known, and once it is gone. */
  place: Place | undefined;
  /** Aged to `now`, the live ones first. */
  lines: Pin[];
  isLoaded: boolean;
  refusal: ApiRefusal | null;
  refetch: () => unknown;
}

export const isAt = ({ name, lat, lon }: Place, pin: Pin): boolean =>
  pin.placeName === name && pin.lat === lat && pin.lon === lon;

/** A place and its lines. `known` is shown until the server answers, and offline. */
export function usePlace(placeId: string, known: Place | undefined, now: number): PlaceView {
  const hour = hourOf(now);
  const query = useGetPlaceQuery({ placeId, hour });
  useCatchUp(query);
  const refusal = refusalOf(query.error);
  const hasGone = refusal !== null && isGone(refusal);
  const answer = hasGone ? undefined : query.data;
  const place = hasGone ? undefined : (answer?.place ?? known);

  // The table also has a line that was added after the answer.
  const heardIds = useAppSelector(
    (state) =>
      Object.values(selectLines(state).byId).flatMap((pin) =>
        place && isAt(place, pin) ? pin.id : [],
      ),
    shallowEqual,
  );
  const lines = useLines([...(answer?.lineIds ?? []), ...heardIds])
    .map((line) => agePin(line, now))
    .sort((a, b) => Number(isLive(b.status)) - Number(isLive(a.status)));
  return {
    place,
    lines,
    usual: answer?.hour === hour ? answer.usual : [],
    retired: answer?.retired ?? false,
    isLoaded: answer !== undefined,
    refusal,
    refetch: query.refetch,
  };
}
