import type { Point } from '../../../core/rules/geo';
import type { Wait } from '../../utils/formatWait';

/** Flat and made of primitives, so that `memo` skips every marker that has not changed. */
export type Marker = Point & { id: string; label: string; testID: string; selected?: boolean } & (
    | ({ kind: 'line' } & Wait)
    | { kind: 'cluster'; count: number }
    | { kind: 'forecast' | 'user' | 'dropped' }
  );

export type MarkerProps = Marker & { onPress(id: string): void };

const layers: Record<Marker['kind'], number> = {
  user: 1,
  forecast: 2,
  line: 3,
  cluster: 4,
  dropped: 6,
};
const SELECTED_LAYER = 5;

export const markerLayer = ({ kind, selected }: Marker): number =>
  selected ? SELECTED_LAYER : layers[kind];

export const isPressable = ({ kind }: Marker): boolean => kind !== 'user' && kind !== 'dropped';
