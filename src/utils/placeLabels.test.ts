import fc from 'fast-check';
import { type Box, boxOf, labelBox, placeLabels, type Size, type Spot } from './placeLabels';

const frame = { left: 0, top: 100, right: 390, bottom: 600 };
const between = (min: number, max: number) => fc.integer({ min, max });
const spots = fc.array(
  fc.record({
    x: between(-60, 450),
    y: between(0, 700),
    width: between(10, 80),
    height: between(10, 60),
    labels: fc.array(fc.record({ width: between(30, 160), height: between(18, 36) }), {
      maxLength: 2,
    }),
  }),
  { maxLength: 30, size: 'max' },
);
const seeded = { seed: 18, numRuns: 150 };

const sharedArea = (a: Box, b: Box) =>
  Math.max(0, Math.min(a.right, b.right) - Math.max(a.left, b.left)) *
  Math.max(0, Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top));
const isFree = (box: Box, others: Box[]) =>
  sharedArea(box, frame) === sharedArea(box, box) &&
  others.every((other) => sharedArea(box, other) === 0);
const labelBoxes = (all: Spot<Size>[]) =>
  placeLabels(all, frame).map((placed, index) => placed && labelBox(all[index]!, placed));

it('keeps every label in the frame, and off every marker and other label', () => {
  fc.assert(
    fc.property(spots, (all) => {
      const boxes = labelBoxes(all).filter((box) => box !== null);
      return boxes.every((box, index) =>
        isFree(box, [...all.map(boxOf), ...boxes.slice(index + 1)]),
      );
    }),
    seeded,
  );
});

it('drops a label only for the frame, a marker or the label of an earlier spot', () => {
  fc.assert(
    fc.property(spots, (all) => {
      const boxes = labelBoxes(all);
      return all.every((spot, index) => {
        const earlier = [...all.map(boxOf), ...boxes.slice(0, index).filter((box) => box !== null)];
        const hasRoom = spot.labels.some((label) =>
          (['left', 'right'] as const).some((side) =>
            isFree(labelBox(spot, { label, side }), earlier),
          ),
        );
        return hasRoom === (boxes[index] !== null);
      });
    }),
    seeded,
  );
});

it('prefers the right, then the left, then a smaller label', () => {
  const [full, brief] = [
    { width: 200, height: 34 },
    { width: 60, height: 20 },
  ];
  const at = (x: number) =>
    placeLabels([{ x, y: 300, width: 44, height: 44, labels: [full, brief] }], frame)[0];
  expect([at(50), at(340), at(195)]).toEqual([
    { label: full, side: 'right' },
    { label: full, side: 'left' },
    { label: brief, side: 'right' },
  ]);
});
