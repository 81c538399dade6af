import type { ComponentProps, ReactElement } from 'react';
import type { Place } from '../../../core/contract/places';
import type { Point } from '../../../core/rules/geo';
import { Fact } from '../../component/line/Fact';
import { SpotRow } from '../../component/place/SpotRow';
import { formatAmenities, formatBriefHours } from '../../utils/formatPlace';
import { useNearestFirst } from '../shared/places/nearestFirst';
import { useDistanceTo } from '../shared/places/useDistanceTo';
import { useOpenPlace } from '../shared/places/useOpenPlace';
import { NearbySection } from './NearbySection';

interface Props {
  restrooms: Place[];
  origin: Point;
}

type Words = Pick<ComponentProps<typeof SpotRow>, 'lead' | 'news' | 'extra' | 'spokenExtra'>;

function inOneLine(place: Place): Words {
  const hours = formatBriefHours(place);
  return place.accessibility
    ? { lead: hours, news: place.accessibility }
    : { news: hours ?? place.address };
}

function inFull(place: Place): Words {
  const amenities = formatAmenities(place);
  return {
    news: formatBriefHours(place) ?? place.address,
    extra: <Fact icon="information-circle-outline" text={amenities} numberOfLines={0} />,
    spokenExtra: amenities,
  };
}

/** Someone who needs a restroom needs the nearest, with or without a line. */
export function NearestRestrooms({ restrooms, origin }: Props): ReactElement | null {
  const distanceTo = useDistanceTo();
  const openPlace = useOpenPlace();
  const shown = useNearestFirst(restrooms, origin);
  if (shown.length === 0) return null;
  return (
    <NearbySection
      title={shown.length === 1 ? 'Nearest known restroom' : 'Nearest known restrooms'}
    >
      {shown.map((place) => (
        <SpotRow
          key={place.id}
          place={place}
          {...(shown.length === 1 ? inOneLine(place) : inFull(place))}
          distanceMeters={distanceTo(place)}
          last={place === shown.at(-1)}
          onPress={() => openPlace(place)}
        />
      ))}
    </NearbySection>
  );
}
