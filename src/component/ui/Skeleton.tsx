import { type ReactElement, useEffect, useState } from 'react';
import { type DimensionValue, View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { radius, space } from '../theme/tokens';

/** A quick answer should arrive without a flash of grey. */
const DELAY_MS = 200;

interface Props {
  /** The height of each block, top to bottom, matching the layout that is on its way. */
  heights: readonly number[];
  width?: DimensionValue;
}

export function Skeleton({ heights, width }: Props): ReactElement {
  const styles = useStyles();
  const [late, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.stack, { width }]}>
      {heights.map((height, index) => (
        <View key={index} style={[{ height }, late && styles.block]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stack: { gap: space.lg },
  block: { borderRadius: radius.control, backgroundColor: colors.sunken },
}));
