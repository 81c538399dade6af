/** An unseen quantity that wanders around zero, or with `lastsMin: Infinity`, an unknown constant. */
export interface Factor {
  sd: number;
  /** The time in which a departure fades to 1/e. */
  lastsMin: number;
  /** The first guess at a constant. */
  guess?: number;
}

/** A Gaussian belief about some factors. The functions here change it in place, for speed. */
export interface Belief {
  mean: number[];
  /** Row after row. */
  covariance: number[];
}

/** What a belief implies for a weighted sum of its factors. */
export interface Projection {
  mean: number;
  variance: number;
  /** How each factor varies with the sum. */
  covariance: number[];
}

export function priorBelief(factors: readonly Factor[]): Belief {
  return {
    mean: factors.map((factor) => factor.guess ?? 0),
    covariance: factors.flatMap((row) => factors.map((cell) => (cell === row ? row.sd ** 2 : 0))),
  };
}

export function copyBelief({ mean, covariance }: Belief): Belief {
  return { mean: mean.slice(), covariance: covariance.slice() };
}

/** Lets time pass: departures fade and uncertainty returns. */
export function drift(belief: Belief, factors: readonly Factor[], minutes: number): void {
  const { mean, covariance } = belief;
  const size = factors.length;
  factors.forEach(({ sd, lastsMin }, row) => {
    if (lastsMin === Infinity) return;
    const kept = Math.exp(-minutes / lastsMin);
    mean[row] = kept * cell(mean, row);
    for (let other = 0; other < size; other++) {
      covariance[row * size + other] = kept * cell(covariance, row * size + other);
      covariance[other * size + row] = kept * cell(covariance, other * size + row);
    }
    widen(belief, row, sd * sd * (1 - kept * kept));
  });
}

export function widen({ mean, covariance }: Belief, factor: number, variance: number): void {
  const diagonal = factor * (mean.length + 1);
  covariance[diagonal] = cell(covariance, diagonal) + variance;
}

export function project(belief: Belief, weights: readonly number[]): Projection {
  const covariance: number[] = [];
  for (let start = 0; start < belief.covariance.length; start += weights.length) {
    covariance.push(dot(weights, belief.covariance, start));
  }
  return { mean: dot(weights, belief.mean), variance: dot(weights, covariance), covariance };
}

/**
 * Takes in a reading that is true only with some `chance`: the result has the mean and variance
 * of the mix of using it and ignoring it. `variance` is the projection's plus the reading's own.
 */
export function update(
  { mean, covariance }: Belief,
  projection: Projection,
  reading: { error: number; variance: number; chance: number },
): void {
  const { error, variance, chance } = reading;
  const size = mean.length;
  const step = error / variance;
  const change = chance * ((1 - chance) * step * step - 1 / variance);
  for (let row = 0; row < size; row++) {
    const link = cell(projection.covariance, row);
    mean[row] = cell(mean, row) + chance * step * link;
    for (let column = 0; column < size; column++) {
      const index = row * size + column;
      covariance[index] =
        cell(covariance, index) + change * link * cell(projection.covariance, column);
    }
  }
}

function dot(weights: readonly number[], values: readonly number[], offset = 0): number {
  let sum = 0;
  for (let i = 0; i < weights.length; i++) sum += cell(weights, i) * cell(values, offset + i);
  return sum;
}

/** Every index here is in range, and a fallback for those that are not slows learning by half. */
function cell(values: readonly number[], index: number): number {
  return values[index] as number;
}
