import type { ReactElement, ReactNode } from 'react';
import type { Place } from '../../../../core/contract/places';
import { formatKind } from '../../../component/line/categories';
import { ListRow } from '../../../component/ui/ListRow';
import { formatDistance } from '../../../utils/formatDistance';
import { formatFacts } from '../../../utils/formatFacts';
import { useDistanceTo } from './useDistanceTo';

interface Props {
  place: Place;
  onPress?: (place: Place) => void;
  trailing?: ReactNode;
  last?: boolean;
}

export function PlaceRow({ place, onPress, ...row }: Props): ReactElement {
  const meters = useDistanceTo()(place);
  const kind = formatKind(place.kind);
  const isKindNamed = place.name.toLowerCase().includes(kind.toLowerCase());
  const distance = meters !== null && formatDistance(meters);
  const detail = formatFacts(!isKindNamed && kind, distance, place.address);
  return (
    <ListRow
      icon="location-outline"
      title={place.name}
      detail={detail}
      label={`${place.name}, ${detail}`}
      onPress={onPress && (() => onPress(place))}
      {...row}
    />
  );
}
