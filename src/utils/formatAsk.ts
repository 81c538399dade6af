import type { Ask } from '../../core/contract/asks';
import { isAboutSpot } from '../../core/rules/asks';
import { formatCount } from './formatCount';

export const WHAT_LINE = "What's that line?";
export const HOW_LONG = 'How long is it now?';

/** The sizes that can be told apart at a glance. */
export const CROWD_SIZES = [
  { peopleCount: 10, looks: 'A few at the door' },
  { peopleCount: 30, looks: 'Past a few stores' },
  { peopleCount: 80, looks: 'Down the block' },
  { peopleCount: 200, looks: 'Around the corner' },
] as const;

export const formatQuestion = (ask: Ask): string => (isAboutSpot(ask) ? WHAT_LINE : HOW_LONG);

export const formatCrowd = (peopleCount: number): string =>
  `About ${formatCount(peopleCount, 'person', 'people')}`;

/** "Corner Bakery", or "About 80 people". */
export function formatAskSubject({ placeName, peopleCount }: Ask): string {
  return placeName ?? (peopleCount ? formatCrowd(peopleCount) : 'People waiting');
}

/** "Someone is asking", or "3 people are asking". */
export function formatAskers({ askerCount }: Ask): string {
  return askerCount > 1
    ? `${formatCount(askerCount, 'person', 'people')} are asking`
    : 'Someone is asking';
}

/** "You asked", or "You and 2 others asked". */
export function formatOwnAsk({ askerCount }: Ask): string {
  return askerCount > 1 ? `You and ${formatCount(askerCount - 1, 'other')} asked` : 'You asked';
}
