import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import { titleBesidePlace } from '../../component/line/BriefRow';
import { categories } from '../../component/line/categories';
import { makeStyles } from '../../component/theme/makeStyles';
import { column, space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Text } from '../../component/ui/Text';
import { showToast } from '../../store/device/toasts';
import { formatDistance } from '../../utils/formatDistance';
import { formatFacts } from '../../utils/formatFacts';
import { statusLabels } from '../../utils/formatWait';
import { mapsLink } from '../../utils/platform/mapsLink';
import { useDistanceTo } from '../shared/places/useDistanceTo';

/** What the line is for and where: the foot of the sign band, which scrolls away on a small phone. */
export function PlaceStrip({ pin, address }: { pin: Pin; address?: string }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const meters = useDistanceTo()(pin);
  const title = titleBesidePlace(pin);
  const showOnMap = (): void =>
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Map', params: { show: { line: pin } } }),
    );
  const openInMaps = (): Promise<unknown> =>
    Linking.openURL(mapsLink(pin, pin.placeName)).catch(() => showToast('No maps app was found'));
  return (
    <View style={styles.strip}>
      <View style={styles.words}>
        {!!title && (
          <Text selectable variant="heading" color="onSign">
            {title}
          </Text>
        )}
        <Text selectable variant="meta" color="onSignMuted">
          {formatFacts(
            categories[pin.category].label,
            statusLabels[pin.status],
            meters !== null && formatDistance(meters),
            address,
          )}
        </Text>
        <View style={styles.links}>
          {pin.status !== 'hidden' && (
            <Button variant="signLink" icon="map-outline" label="Show on map" onPress={showOnMap} />
          )}
          <Button
            variant="signLink"
            icon="open-outline"
            label="Open in Maps"
            onPress={openInMaps}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { backgroundColor: colors.sign },
  words: { ...column, paddingHorizontal: space.lg },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, marginTop: -space.sm },
}));
