import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import type { Place } from '../../../core/contract/places';
import type { Point } from '../../../core/rules/geo';
import type { Search } from '../../api/places';
import { SectionHeading } from '../../component/ui/SectionHeading';
import { useNow } from '../../store/connection/clock';
import { LiveLineRow } from '../shared/lines/LiveLineRow';
import { PlaceRow } from '../shared/places/PlaceRow';
import { useOpenPlace } from '../shared/places/useOpenPlace';

export interface ResultsProps {
  search: Search;
  near: Point;
  onLinePress: (line: Pin) => void;
}

interface Props extends Pick<ResultsProps, 'onLinePress'> {
  lines: Pin[];
  places: Place[];
}

export function Matches({ lines, places, onLinePress }: Props): ReactElement {
  const now = useNow();
  const openPlace = useOpenPlace();
  return (
    <>
      {lines.length > 0 && (
        <View>
          <SectionHeading title="Lines" />
          {lines.map((line) => (
            <LiveLineRow key={line.id} line={line} now={now} onPress={onLinePress} />
          ))}
        </View>
      )}
      {places.length > 0 && (
        <View>
          <SectionHeading title="Places" />
          {places.map((place) => (
            <PlaceRow key={place.id} place={place} onPress={openPlace} />
          ))}
        </View>
      )}
    </>
  );
}
