import type { ReactElement } from 'react';
import type { Point } from '../../../core/rules/geo';
import { isLive } from '../../../core/rules/lineStatus';
import { agePin } from '../../../core/rules/pinAge';
import type { HeldSpot } from '../../api/spots';
import { LineRow } from '../../component/line/LineRow';
import { SpotRow } from '../../component/place/SpotRow';
import { useLines } from '../../store/lines/selectLines';
import { formatQuietNews } from '../../utils/formatPlace';
import { useNearestFirst } from '../shared/places/nearestFirst';
import { useDistanceTo } from '../shared/places/useDistanceTo';
import { useOpenPlace } from '../shared/places/useOpenPlace';
import { SaveButton } from '../shared/saving/SaveButton';
import { NearbySection } from './NearbySection';

interface Props {
  spots: HeldSpot[];
  origin: Point;
  now: number;
}

export function KnownPlaces({ spots, origin, now }: Props): ReactElement | null {
  const shown = useNearestFirst(
    spots.map((spot) => ({ ...spot.place, spot })),
    origin,
  );
  if (shown.length === 0) return null;
  return (
    <NearbySection title="Known for lines nearby">
      {shown.map(({ id, spot }, index) => (
        <KnownPlace key={id} spot={spot} now={now} last={index === shown.length - 1} />
      ))}
    </NearbySection>
  );
}

function KnownPlace({
  spot,
  now,
  last,
}: {
  spot: HeldSpot;
  now: number;
  last: boolean;
}): ReactElement {
  const { place, category, usualMin, lineId } = spot;
  const openPlace = useOpenPlace();
  const [line] = useLines(lineId ? [lineId] : []).map((pin) => agePin(pin, now));
  // Its line may be running just outside the map's view.
  const running = line && isLive(line.status) ? line : undefined;
  const target = { targetType: 'place', targetId: place.id, place, line: running } as const;
  const row = {
    last,
    distanceMeters: useDistanceTo()(place),
    trailing: <SaveButton variant="icon" target={target} />,
    onPress: () => openPlace(place),
  };
  if (running) return <LineRow line={running} now={now} {...row} />;
  const news = formatQuietNews(usualMin, line, now);
  return <SpotRow place={place} category={category} usualMin={usualMin} news={news} {...row} />;
}
