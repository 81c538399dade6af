import { Refusal } from '../../../core/contract/errors';

/** The signed-in person behind a request or a socket. */
export interface Viewer {
  id: string;
  personId: string;
  displayName: string;
  isModerator: boolean;
  suspended: boolean;
  blockedIds: ReadonlySet<string>;
  tokenHash: string;
}

/**
 * `anyone` answers guests too, and treats a dead token as a guest's. `member` needs a session.
 * `contributor` also needs an account that is not suspended.
 */
export type Access = 'anyone' | 'member' | 'contributor' | 'moderator';

export function requireAccess(viewer: Viewer | null, access: Exclude<Access, 'anyone'>): Viewer {
  if (!viewer) throw new Refusal('UNAUTHENTICATED');
  if (access !== 'member' && viewer.suspended) {
    throw new Refusal('FORBIDDEN', { message: 'This account is suspended' });
  }
  if (access === 'moderator' && !viewer.isModerator) throw new Refusal('FORBIDDEN');
  return viewer;
}

export function isAuthor(viewer: Viewer | null, authorId: string | null): boolean {
  return viewer !== null && viewer.id === authorId;
}

export function requireAuthor(viewer: Viewer, authorId: string | null): void {
  if (!isAuthor(viewer, authorId))
    throw new Refusal('FORBIDDEN', { message: 'Only its author can do that' });
}

/** Hidden things stay visible to their author and to moderators. */
export function seesHidden(viewer: Viewer | null, authorId: string | null): boolean {
  return isAuthor(viewer, authorId) || viewer?.isModerator === true;
}

export function hasBlocked(viewer: Viewer | null, authorId: string | null): boolean {
  return authorId !== null && viewer?.blockedIds.has(authorId) === true;
}
