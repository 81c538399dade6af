import type { Point } from '../../../core/rules/geo';
import { CLUSTER_ROOM } from '../../utils/clusterPins';
import type { Wait } from '../../utils/formatWait';
import type { Side, Size } from '../../utils/placeLabels';
import { BULLET_SIZE } from '../line/BulletWords';
import type { IconName } from '../ui/Icon';

/** What is written beside a marker. */
export interface LabelWords {
  icon: IconName;
  name: string;
  note: string | null;
}

/** Flat and made of primitives, so that `memo` skips every marker that has not changed. */
export type Marker = Point & { id: string; label: string; testID: string; selected?: boolean } & (
    | ({ kind: 'line' } & Wait)
    | { kind: 'cluster'; count: number; span: string | null }
    | { kind: 'forecast' | 'ask' | 'place' | 'user' | 'dropped' }
  );

/** A label's box starts at its marker's centre. The words begin `inset` points further out. */
export type Label = Point &
  LabelWords &
  Size & { kind: 'label'; id: string; markerId: string; side: Side; inset: number };

export type OnMap = Marker | Label;

export interface Pressable {
  onPress(markerId: string): void;
}

const SELECTED_PIN_SIZE = 56;
const square = (side: number): Size => ({ width: side, height: side });

/** `room` is what labels keep clear of. `box` holds the largest face, as Android needs one size. */
export const markerKinds: Record<Marker['kind'], { layer: number; room: Size; box: Size }> = {
  place: { layer: 3, room: square(14), box: square(44) },
  user: { layer: 1, room: square(24), box: square(64) },
  forecast: { layer: 3, room: square(BULLET_SIZE), box: square(SELECTED_PIN_SIZE) },
  ask: { layer: 3, room: square(BULLET_SIZE), box: square(SELECTED_PIN_SIZE) },
  line: { layer: 4, room: square(BULLET_SIZE + 4), box: square(68) },
  cluster: { layer: 5, room: CLUSTER_ROOM, box: { width: 92, height: 48 } },
  dropped: { layer: 7, room: { width: 36, height: 88 }, box: { width: 36, height: 88 } },
};
export const LABEL_LAYER = 2;
const SELECTED_LAYER = 6;

export const markerLayer = ({ kind, selected }: Marker): number =>
  selected ? SELECTED_LAYER : markerKinds[kind].layer;

export const pinSize = ({ selected }: Marker): number =>
  selected ? SELECTED_PIN_SIZE : BULLET_SIZE;

export const markerRoom = ({ kind, selected }: Marker): Size =>
  markerKinds[kind][selected ? 'box' : 'room'];

export const isPressable = ({ kind }: Marker): boolean => kind !== 'user' && kind !== 'dropped';
