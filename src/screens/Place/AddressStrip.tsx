import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Place } from '../../../core/contract/places';
import { formatKind } from '../../component/line/categories';
import { makeStyles } from '../../component/theme/makeStyles';
import { column, space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Text } from '../../component/ui/Text';
import { formatDistance } from '../../utils/formatDistance';
import { formatFacts } from '../../utils/formatFacts';
import { openInMaps } from '../shared/places/openInMaps';
import { useDistanceTo } from '../shared/places/useDistanceTo';

/** What and where the place is: the foot of the sign band. */
export function AddressStrip({ place }: { place: Place }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const meters = useDistanceTo()(place);
  const showOnMap = (): void =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map', params: { show: { place } } }));
  return (
    <View style={styles.strip}>
      <View style={styles.words}>
        <Text selectable variant="meta" color="onSignMuted">
          {formatFacts(
            formatKind(place.kind),
            meters !== null && formatDistance(meters),
            place.address,
          )}
        </Text>
        <View style={styles.links}>
          <Button variant="signLink" icon="map-outline" label="Show on map" onPress={showOnMap} />
          <Button
            variant="signLink"
            icon="open-outline"
            label="Open in Maps"
            onPress={() => openInMaps(place, place.name)}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { backgroundColor: colors.sign },
  words: { ...column, paddingHorizontal: space.lg },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
}));
