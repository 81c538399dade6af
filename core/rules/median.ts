/** The mean of the middle two of an even count is rounded half up. Null for no values. */
export function median(values: readonly number[]): number | null {
  const sorted = new Float64Array(values).sort();
  const lower = sorted[(sorted.length - 1) >> 1];
  const upper = sorted[sorted.length >> 1];
  return lower === undefined || upper === undefined ? null : Math.round((lower + upper) / 2);
}
