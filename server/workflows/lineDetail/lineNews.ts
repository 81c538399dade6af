import { LIMITS } from '../../../core/contract/limits';
import type { LineUpdate } from '../../../core/contract/lines';
import type { AppContext } from '../../context';
import type { LineRow } from '../../records/lines/pin';
import { toLine, viewLine } from '../../records/lines/presentLine';
import type { Viewer } from '../../records/people/viewer';
import { loadVerdict } from '../../records/reviews/tallies';

/** What has happened to a line since one of its versions, ready to be told to anyone. */
export interface LineNews {
  /** Whether this viewer wrote one of its reports or has blocked someone who did. */
  concerns: (viewer: Viewer) => boolean;
  toUpdate: (viewer: Viewer | null) => LineUpdate;
}

/** In place of a version: the copy held is unknown, so the whole list of reports is sent. */
export const NO_VERSION = 0;

export async function loadLineNews(
  context: AppContext,
  line: LineRow,
  heldVersion: number,
): Promise<LineNews> {
  await context.secondOpinions.renew(line);
  const view = await viewLine(context, line);
  const verdict = await loadVerdict(context.db, line, view.pin);

  const all = view.log.reports;
  const changed = all.filter(({ version }) => version > heldVersion);
  // More than a page would be thinned, and could lose a correction.
  const isWhole =
    heldVersion === NO_VERSION || heldVersion > line.version || changed.length > LIMITS.pageSize;
  const listed = isWhole ? all : changed;
  const removedReportIds = isWhole ? [] : changed.flatMap(({ id, hidden }) => (hidden ? id : []));
  const since = isWhole ? NO_VERSION : heldVersion;

  let authorIds: Set<string | null> | undefined;
  return {
    concerns(viewer) {
      authorIds ??= new Set(listed.map(({ userId }) => userId));
      return authorIds.has(viewer.id) || blocksAnyOf(viewer, authorIds);
    },
    toUpdate(viewer) {
      const { nextReportAt, ...shared } = toLine(view, viewer, listed);
      return { verdict, since, removedReportIds, ...shared, ...(viewer && { nextReportAt }) };
    },
  };
}

function blocksAnyOf({ blockedIds }: Viewer, userIds: ReadonlySet<string | null>): boolean {
  for (const blockedId of blockedIds) if (userIds.has(blockedId)) return true;
  return false;
}
