import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Pin } from '../../../core/contract/lines';
import type { Place } from '../../../core/contract/places';
import { titleBesidePlace } from '../../../core/rules/lineName';
import { categories } from '../../component/line/categories';
import { makeStyles } from '../../component/theme/makeStyles';
import { column, size, space } from '../../component/theme/tokens';
import { AfterFirstFrame } from '../../component/ui/AfterFirstFrame';
import { Button } from '../../component/ui/Button';
import type { IconName } from '../../component/ui/Icon';
import { Text } from '../../component/ui/Text';
import { formatDistance } from '../../utils/formatDistance';
import { formatFacts } from '../../utils/formatFacts';
import { statusLabels } from '../../utils/formatWait';
import { openInMaps } from '../shared/places/openInMaps';
import { useDistanceTo } from '../shared/places/useDistanceTo';
import { useOpenPlace } from '../shared/places/useOpenPlace';

/** On a narrower phone, the links fit one row only without their icons. */
const ICONS_FROM_WIDTH = 360;

/** What the line is for and where: the foot of the sign band, which scrolls away on a small phone. */
export const PlaceStrip = memo(function PlaceStrip({
  pin,
  place,
}: {
  pin: Pin;
  place?: Place;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const meters = useDistanceTo()(pin);
  const title = titleBesidePlace(pin);
  const isNarrow = useWindowDimensions().width < ICONS_FROM_WIDTH;
  const icon = (name: IconName): IconName | undefined => (isNarrow ? undefined : name);
  const showOnMap = (): void =>
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Map', params: { show: { line: pin } } }),
    );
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
            place?.address,
          )}
        </Text>
        <View style={styles.links}>
          <AfterFirstFrame>
            {pin.status !== 'hidden' && (
              <>
                <Button
                  variant="signLink"
                  icon={icon('location-outline')}
                  label="Place"
                  aria-label="Place page"
                  disabled={!place}
                  onPress={() => place && openPlace(place)}
                />
                <Button
                  variant="signLink"
                  icon={icon('map-outline')}
                  label="Show on map"
                  onPress={showOnMap}
                />
              </>
            )}
            <Button
              variant="signLink"
              icon={icon('open-outline')}
              label="Open in Maps"
              onPress={() => openInMaps(pin, pin.placeName)}
            />
          </AfterFirstFrame>
        </View>
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  strip: { backgroundColor: colors.sign },
  words: { ...column, paddingHorizontal: space.lg },
  links: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    marginTop: -space.sm,
  },
}));
