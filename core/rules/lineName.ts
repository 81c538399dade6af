import type { Pin } from '../contract/lines';

type Named = Pick<Pin, 'placeName' | 'title'>;

/** What a line is for, unless its place's name has said so already. */
export function titleBesidePlace({ placeName, title }: Named): string | null {
  return title.toLowerCase() === placeName.toLowerCase() ? null : title;
}

/** "Croissant drop at Corner Bakery". */
export function nameLine(line: Named): string {
  return titleBesidePlace(line) ? `${line.title} at ${line.placeName}` : line.placeName;
}
