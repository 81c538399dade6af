import type { Generated } from 'kysely';
import type { CaseCause, FlagReason } from '../../../core/contract/moderation';
import type { TargetType } from '../../../core/contract/targets';

export interface Flags {
  targetType: TargetType;
  targetId: string;
  id: Generated<string>;
  personId: string;
  reason: FlagReason;
  createdAt: number;
  resolvedAt: number | null;
}

/** Items that await a moderator, and items that a moderator hid. */
export interface ModerationCases {
  targetType: TargetType;
  targetId: string;
  /** `held` is both: hidden until a moderator decides. */
  state: 'pending' | 'held' | 'hidden';
  cause: CaseCause | null;
  /** How the item read each time that it was put before the moderators, oldest first. */
  wordings: Generated<string[]>;
  flagCount: number;
  openedAt: number;
}

export interface Blocks {
  id: string;
  userId: string;
  blockedId: string;
  createdAt: number;
}
