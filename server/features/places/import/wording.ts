import type { PlaceDirectory } from '../placeDirectory';
import { SKIP_REASONS } from './placeRow';
import type { Outcome } from './placeImport';

export function count(number: number, noun = ''): string {
  const plural = noun && number !== 1 ? 's' : '';
  return `${number.toLocaleString('en-US')} ${noun}${plural}`.trimEnd();
}

/** What became of every row of a file. */
export function summaryOf(name: string, outcome: Outcome): string[] {
  const { rows, places, alreadyKnown, repeated, skipped, returned, retired, spared } = outcome;
  const lines = [`${name}: ${count(rows, 'row')}, ${count(places.length, 'place')} added`];
  if (alreadyKnown) lines.push(`  ${count(alreadyKnown)} already known`);
  if (repeated) lines.push(`  ${count(repeated)} folded into an earlier row`);
  for (const [reason, tally] of skipped) {
    lines.push(
      `  ${count(tally.count)} skipped: ${SKIP_REASONS[reason]} (first in row ${tally.firstRow})`,
    );
  }
  if (returned) lines.push(`  ${count(returned)} back in search`);
  if (retired) lines.push(`  ${count(retired)} retired: no longer listed, or listed twice`);
  if (spared) {
    lines.push(
      `  ${count(spared)} no longer listed but kept, as the file looks cut short. If it is whole, add --complete`,
    );
  }
  return lines;
}

/** The line that `serve` prints. */
export function placesNotice({ size, hasImports }: PlaceDirectory): string {
  if (hasImports) return `Places: ${count(size)}`;
  return (
    `Places: ${count(size)}, only the bundled ones. Add the city's restaurants, restrooms and ` +
    'landmarks with "nyc-line-tracker places sync", or set PLACES_SYNC=weekly.'
  );
}
