import type { Position } from 'geojson';
import { type MainStreets, segments, type StreetPoint } from './mainStreets';
import { axis, between, distance, Nearby, skew, thinOut, toXY, type XY } from './plane';

const BLOCK_M = { shortest: 45, longest: 750 };
const STEP_M = 6;
const NEIGHBOR_M = { nearest: 45, farthest: 300 };
const PARALLEL_DEGREES = 1;
const BLOCKS_IN_A_GRID = 3;

export type Block = [from: XY, to: XY];

/**
 * No source here lists side streets, but a bus path has a vertex at every junction it passes.
 * Where junctions face each other across a block, and so do the next two along, a street joins them.
 */
export function inferSideStreets(busPaths: Position[][], main: MainStreets): Block[] {
  const junctions = findJunctions(busPaths);
  const nearJunctions = new Nearby(junctions);

  function facingJunction({ xy, axis: street }: StreetPoint, side: number): XY | undefined {
    const heading = ((street + side) * Math.PI) / 180;
    for (let length = BLOCK_M.shortest; length <= BLOCK_M.longest; length += STEP_M) {
      const at: XY = [xy[0] + length * Math.sin(heading), xy[1] + length * Math.cos(heading)];
      const [met] = main.points.within(at, STEP_M * 0.75);
      if (!met) continue;
      return skew(met.axis, street) < 50
        ? nearJunctions.within(met.xy, 8 + length / 50)[0]?.xy
        : undefined;
    }
    return undefined;
  }

  const candidates = junctions.flatMap((junction) =>
    [90, -90].flatMap((side) => {
      const [from, to] = [junction.xy, facingJunction(junction, side)];
      return to
        ? [
            {
              name: '',
              block: [from, to] as Block,
              xy: between(from, to, 0.5),
              axis: axis(from, to),
            },
          ]
        : [];
    }),
  );
  const nearCandidates = new Nearby(candidates);
  const inGrid = candidates.filter((block) => {
    const parallel = nearCandidates
      .within(block.xy, NEIGHBOR_M.farthest)
      .filter((other) => skew(other.axis, block.axis) < PARALLEL_DEGREES);
    return thinOut(parallel, NEIGHBOR_M.nearest).length >= BLOCKS_IN_A_GRID;
  });
  return thinOut(inGrid, NEIGHBOR_M.nearest).map(({ block }) => block);
}

/** Vertices between two straight runs. A path repeats the vertex of a bus stop, which is no junction. */
function findJunctions(busPaths: Position[][]): StreetPoint[] {
  const junctions = new Map<string, StreetPoint>();
  for (const path of busPaths) {
    const isStop = (index: number): boolean =>
      [index - 1, index + 1].some((other) => path[other]?.join() === path[index]?.join());
    const runs = segments(path.filter((_, index) => !isStop(index)).map(toXY));
    runs.forEach(([from, xy], index) => {
      const to = runs[index + 1]?.[1];
      if (!to) return;
      const longer: Block = distance(from, xy) > distance(xy, to) ? [from, xy] : [xy, to];
      if (distance(...longer) >= BLOCK_M.shortest)
        junctions.set(xy.join(), { xy, axis: axis(...longer) });
    });
  }
  return [...junctions.values()];
}
