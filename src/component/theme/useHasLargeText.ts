import { useWindowDimensions } from 'react-native';

const LARGE_FROM_SCALE = 1.3;

/** From this text size on, what stood side by side stacks, and words wrap instead of being cut. */
export const useHasLargeText = (): boolean => useWindowDimensions().fontScale >= LARGE_FROM_SCALE;
