export type Side = 'left' | 'right';

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Anything drawn on the map, centred on `x` and `y`. All measures are in points. */
export interface Spot<Label extends Size> extends Size {
  x: number;
  y: number;
  /** The ways to label it, the best first. With none, it only keeps labels off itself. */
  labels: readonly Label[];
}

export interface Placement<Label> {
  label: Label;
  side: Side;
}

/** Between a marker and its label. */
export const LABEL_GAP = 3;
const SIDES: Side[] = ['right', 'left'];

export function boxOf({ x, y, width, height }: Omit<Spot<Size>, 'labels'>): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function labelBox(spot: Spot<Size>, { label, side }: Placement<Size>): Box {
  const shift = spot.width / 2 + LABEL_GAP + label.width / 2;
  const x = side === 'right' ? spot.x + shift : spot.x - shift;
  return boxOf({ x, y: spot.y, width: label.width, height: label.height });
}

const overlap = (a: Box, b: Box): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const contains = (outer: Box, { left, top, right, bottom }: Box): boolean =>
  left >= outer.left && top >= outer.top && right <= outer.right && bottom <= outer.bottom;

/**
 * Gives each spot in turn its best label that lies inside `frame` and covers no marker or earlier
 * label, or null. As the map zooms out and room runs short, the last spots lose theirs first.
 */
export function placeLabels<Label extends Size>(
  spots: readonly Spot<Label>[],
  frame: Box,
): (Placement<Label> | null)[] {
  const taken = spots.map(boxOf).filter((box) => overlap(box, frame));
  return spots.map((spot) => {
    for (const label of spot.labels) {
      for (const side of SIDES) {
        const box = labelBox(spot, { label, side });
        if (!contains(frame, box) || taken.some((other) => overlap(box, other))) continue;
        taken.push(box);
        return { label, side };
      }
    }
    return null;
  });
}
