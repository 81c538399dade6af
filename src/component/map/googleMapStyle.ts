import type { MapStyleElement } from 'react-native-maps';
import type { Theme } from '../theme/theme';

/** Google's map on Android, muted to the theme and without its own points of interest. */
export function googleMapStyle({ colors, bands, scheme }: Theme): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  const park = [
    { color: bands.short.fill },
    { saturation: -65 },
    { lightness: scheme === 'dark' ? -68 : 74 },
  ];
  return [
    {
      elementType: 'geometry',
      stylers: [{ color: scheme === 'dark' ? colors.bg : colors.sunken }],
    },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.muted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.bg }] },
    { elementType: 'labels.icon', stylers: [{ saturation: -100 }] },
    { featureType: 'poi', elementType: 'labels', stylers: hidden },
    { featureType: 'poi.park', elementType: 'geometry', stylers: park },
    { featureType: 'poi.park', elementType: 'labels.text', stylers: [{ visibility: 'on' }] },
    { featureType: 'road', elementType: 'labels.icon', stylers: hidden },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{ color: scheme === 'dark' ? colors.hairline : colors.surface }],
    },
    { featureType: 'transit.station.bus', stylers: hidden },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.accentSoft }] },
  ];
}
