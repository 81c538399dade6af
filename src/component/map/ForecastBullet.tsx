import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { BulletShape } from '../ui/BulletShape';
import { Icon } from '../ui/Icon';

/** Dashed and without a number: a line is expected here, but nobody has reported one. */
export function ForecastBullet({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden testID="bullet-forecast">
      <BulletShape dashed shape="circle" size={size} fill={colors.surface} edge={colors.text} />
      <View style={styles.face}>
        <Icon name="time-outline" size={size / 2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
