import type { CaseCause, FlaggedItem } from '../../../core/contract/moderation';
import type { TargetType } from '../../../core/contract/targets';
import { formatFacts } from '../../utils/formatFacts';
import { reasonLabels } from '../shared/moderation/words';

const typeLabels: Record<TargetType, string> = {
  line: 'Line',
  place: 'Place',
  event: 'Event',
  message: 'Message',
  review: 'Review',
  report: 'Report',
  ask: 'Ask',
  name: 'Name chosen',
};

const causeLabels: Record<CaseCause, string> = {
  words: 'Caught by the word filter',
  reposted: 'Posted again after it was hidden',
};

/** "Message by Sam · Hidden". */
export const describeItem = (item: FlaggedItem): string =>
  formatFacts(
    typeLabels[item.targetType] + (item.targetType === 'place' ? '' : ` by ${item.authorName}`),
    item.authorSuspended && 'Suspended',
    item.hidden && 'Hidden',
    item.edits.length > 0 && 'Edited since',
  );

/** "Spam (2) · Wrong (1)". */
export const describeReasons = ({ cause, reasons, reasonCounts }: FlaggedItem): string =>
  formatFacts(
    cause && causeLabels[cause],
    ...reasons.map((reason) => `${reasonLabels[reason]} (${reasonCounts[reason]})`),
  );
