import type { ReactElement } from 'react';
import { PLACE_DETAILS, type PlaceDetails } from '../../../core/contract/places';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const looks: Record<keyof PlaceDetails, { title: string; icon: IconName }> = {
  hours: { title: 'Hours', icon: 'time-outline' },
  accessibility: { title: 'Accessibility', icon: 'accessibility-outline' },
  changingTable: { title: 'Changing table', icon: 'happy-outline' },
};

/** What a place's source says of it, in its own words. */
export function PlaceFacts({ place }: { place: PlaceDetails }): ReactElement | null {
  const known = PLACE_DETAILS.filter((detail) => place[detail]);
  if (known.length === 0) return null;
  return (
    <Card rows>
      {known.map((detail) => (
        <ListRow
          key={detail}
          {...looks[detail]}
          detail={place[detail]}
          last={detail === known.at(-1)}
        />
      ))}
    </Card>
  );
}
