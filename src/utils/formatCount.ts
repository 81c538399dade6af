const GROUPED_FROM = 1000;

/** "1 report", "3 reports", "1,200 people". */
export function formatCount(count: number, one: string, many = `${one}s`): string {
  // The first use of a locale loads its data, which would hold up the map's first pins.
  const figure = count < GROUPED_FROM ? count : count.toLocaleString('en-US');
  return `${figure} ${count === 1 ? one : many}`;
}
