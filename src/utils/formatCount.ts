const GROUPED_FROM = 1000;

/** "12", "1,200". */
export function formatFigure(count: number): string {
  // The first use of a locale loads its data, which would hold up the map's first pins.
  return count < GROUPED_FROM ? String(count) : count.toLocaleString('en-US');
}

/** "1 report", "3 reports", "1,200 people". */
export function formatCount(count: number, one: string, many = `${one}s`): string {
  return `${formatFigure(count)} ${count === 1 ? one : many}`;
}
