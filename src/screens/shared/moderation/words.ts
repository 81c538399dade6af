import type {
  ActionName,
  FlagReason,
  ItemStanding,
  PendingFlag,
} from '../../../../core/contract/moderation';
import type { Target } from '../../../../core/contract/targets';
import type { IconName } from '../../../component/ui/Icon';
import { formatCount } from '../../../utils/formatCount';

export const reasonLabels: Record<FlagReason, string> = {
  spam: 'Spam',
  wrong: 'Wrong',
  offensive: 'Offensive',
  duplicate: 'Duplicate',
  closed: 'Closed for good',
  misplaced: 'In the wrong spot',
};

/** An item and its author or, with `flagId`, whoever raised that flag on it. */
export type Subject = Target & Omit<ItemStanding, 'flags'> & { flagId?: string };

export function describeFlagger({ otherFlags }: PendingFlag): string {
  return otherFlags === 0
    ? 'Their only pending flag'
    : `${formatCount(otherFlags, 'more flag')} pending from this person`;
}

interface ActionWords {
  label: string;
  icon: IconName;
  /** For an action that is confirmed first. */
  confirm?: { verb: string; warning: string };
  done: string;
}

const REPLACE_NAME: ActionWords = {
  label: 'Replace name',
  icon: 'eye-off-outline',
  confirm: { verb: 'Replace', warning: 'They get a generated name, and can choose another.' },
  done: 'Name replaced',
};

export function actionWords(action: ActionName, subject: Subject): ActionWords {
  const { targetType, authorName, hidden } = subject;
  if (targetType === 'name' && action === 'hide') return REPLACE_NAME;
  const isPlace = targetType === 'place';
  const whenHidden = isPlace
    ? 'It leaves search and the map. Its lines stay.'
    : 'Only its author will see it.';
  const words: Record<ActionName, ActionWords> = {
    hide: {
      label: hidden ? 'Keep hidden' : `Hide ${targetType}`,
      icon: 'eye-off-outline',
      confirm: {
        verb: 'Hide',
        warning: `${whenHidden} You can restore it from the moderation queue.`,
      },
      done: 'Hidden',
    },
    restore: hidden
      ? { label: `Restore ${targetType}`, icon: 'eye-outline', done: 'Restored' }
      : { label: 'Dismiss flags', icon: 'checkmark-circle-outline', done: 'Flags dismissed' },
    end: {
      label: `End ${targetType}`,
      icon: 'stop-circle-outline',
      confirm: { verb: 'End', warning: 'It leaves the map and shows as ended for everyone.' },
      done: 'Ended',
    },
    merge: {
      label: `Merge into another ${targetType}`,
      icon: 'git-merge-outline',
      done: isPlace ? 'Places merged' : 'Lines merged',
    },
    move: { label: 'Move place', icon: 'pin-outline', done: 'Place moved' },
    suspend: {
      label: `Suspend ${authorName}`,
      icon: 'person-remove-outline',
      confirm: {
        verb: 'Suspend',
        warning:
          'They can still read, but cannot post from any account of theirs until a moderator reinstates them.',
      },
      done: 'Account suspended',
    },
    reinstate: {
      label: `Reinstate ${authorName}`,
      icon: 'person-add-outline',
      done: 'Account reinstated',
    },
    undo: {
      label: `Undo all flags and reports by ${authorName}`,
      icon: 'arrow-undo-outline',
      confirm: {
        verb: 'Undo all',
        warning:
          'Their pending flags are dismissed, and lines hidden because of them come back. All their wait reports are hidden, and their asks withdrawn.',
      },
      done: 'Flags and reports undone',
    },
  };
  return words[action];
}
