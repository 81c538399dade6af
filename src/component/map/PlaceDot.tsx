import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { radius } from '../theme/tokens';
import { markerKinds } from './marker';

/** A small dot with no figure and no colour, so that it cannot be taken for a wait. */
export function PlaceDot(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { ...markerKinds.place.box, alignItems: 'center', justifyContent: 'center' },
  dot: {
    ...markerKinds.place.room,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
