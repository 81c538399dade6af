import { textLength } from '../../core/rules/text';

const SHOWN_FROM_SHARE = 0.75;

/** "12 left" or "3 over" once a text nears its limit, measured as the server measures it. */
export function formatCounter(text: string, { max }: { max: number }): string | undefined {
  const length = textLength(text);
  if (length < max * SHOWN_FROM_SHARE) return undefined;
  return length > max ? `${length - max} over` : `${max - length} left`;
}
