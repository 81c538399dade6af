import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../component/ui/EmptyState';

export function NoStops(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      message="No stops yet"
      detail={'Open a line or an event and tap "Add to itinerary".'}
      action={{
        label: 'Browse the map',
        onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
      }}
    />
  );
}
