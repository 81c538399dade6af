import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { radius } from '../theme/tokens';

/** A bar filled to `share`, from 0 to 1. The words beside it carry the number. */
export function Meter({ share, height }: { share: number; height: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <View style={[styles.fill, { width: `${100 * share}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.hairline },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.text },
}));
