import { useNavigation } from '@react-navigation/native';
import type { Place } from '../../../../core/contract/places';

export function useOpenPlace(): (place: Place) => void {
  const navigation = useNavigation();
  return (place) => navigation.navigate('Place', { placeId: place.id, known: place });
}
