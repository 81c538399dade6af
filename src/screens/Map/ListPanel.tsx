import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../../component/theme/makeStyles';
import { size, space } from '../../component/theme/tokens';
import { Banner } from '../../component/ui/Banner';
import { SectionHeading } from '../../component/ui/SectionHeading';
import type { MapUnavailableReason } from '../../types/map';

const noMapMessages: Record<MapUnavailableReason, string> = {
  'no-webgl': "The map can't be drawn on this device",
  'no-maps-key': 'This build has no Google Maps key',
  'load-failed': "The map couldn't be loaded",
};

interface Props {
  /** With no map, the panel is the whole screen. */
  whyNoMap: MapUnavailableReason | null;
  title: string;
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The list beside the map on a wide screen, or in its place. */
export function ListPanel({ whyNoMap, title, header, footer, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={whyNoMap ? styles.alone : styles.beside}>
      {header}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {whyNoMap && (
          <Banner
            tone="info"
            icon="map-outline"
            message={noMapMessages[whyNoMap]}
            detail="The lines nearby are listed instead."
          />
        )}
        <SectionHeading title={title} />
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  beside: { width: size.sidePanel, borderRightWidth: 1, borderRightColor: colors.hairline },
  alone: { flex: 1, maxWidth: size.content, marginHorizontal: 'auto' },
  content: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
  footer: { padding: space.md, gap: space.md },
}));
