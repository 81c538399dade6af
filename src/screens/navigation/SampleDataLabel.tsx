import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../component/theme/makeStyles';
import { radius, space } from '../../component/theme/tokens';
import { Text } from '../../component/ui/Text';
import { useServerConfig } from '../../store/connection/serverConfig';

/** Hangs over every screen while the server is a demo. */
export function SampleDataLabel(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  if (!useServerConfig()?.demo) return null;
  return (
    <View style={[styles.plate, { top }]}>
      <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1.2}>
        Sample data
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plate: {
    position: 'absolute',
    alignSelf: 'center',
    pointerEvents: 'none',
    paddingHorizontal: space.md,
    paddingBottom: 2,
    borderBottomLeftRadius: radius.plate,
    borderBottomRightRadius: radius.plate,
    backgroundColor: colors.accent,
  },
}));
