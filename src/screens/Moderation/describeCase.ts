import type { FlaggedItem } from '../../../core/contract/moderation';
import type { TargetType } from '../../../core/contract/targets';
import { formatFacts } from '../../utils/formatFacts';
import { reasonLabels } from '../shared/moderation/words';

const typeLabels: Record<TargetType, string> = {
  line: 'Line',
  event: 'Event',
  message: 'Message',
  review: 'Review',
  report: 'Report',
};

/** "Message by Sam · Hidden". */
export const describeItem = (item: FlaggedItem): string =>
  formatFacts(
    `${typeLabels[item.targetType]} by ${item.authorName}`,
    item.authorSuspended && 'Suspended',
    item.hidden && 'Hidden',
  );

/** "Spam (2) · Wrong (1)". */
export const describeReasons = ({ reasons, reasonCounts }: FlaggedItem): string =>
  formatFacts(...reasons.map((reason) => `${reasonLabels[reason]} (${reasonCounts[reason]})`));
