import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Platform, type ViewProps } from 'react-native';
import { glide } from './glide';

const RISE_POINTS = 32;

/** Slides its content up a little as it appears, unless the user has asked for less motion. */
export function Rise({ style, ...props }: ViewProps): ReactElement {
  const [offset] = useState(() => new Animated.Value(RISE_POINTS));
  useEffect(() => glide(offset, 0, Platform.OS !== 'web'), [offset]);
  return <Animated.View style={[style, { transform: [{ translateY: offset }] }]} {...props} />;
}
