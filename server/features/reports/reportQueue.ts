import type { Line } from '../../../core/contract/lines';
import type { AppContext } from '../../context';
import { GroupCommit } from '../../db/groupCommit';
import type { Created } from '../../http/api';
import type { Submission } from './draft';
import { fileFromMemory } from './fileFromMemory';
import { fileUnderLock } from './fileUnderLock';

type Lane = GroupCommit<Submission, Line | null>;

/** Files reports in groups: from memory where it can, and otherwise under their lines' locks. */
export class ReportQueue {
  private readonly lanes: [Lane, Lane];
  private readonly underLock: GroupCommit<Submission, Created<Line>>;

  /** On PostgreSQL, this process prepares one lane's group while the database writes the other's. */
  constructor(context: () => AppContext, hasOneConnection: boolean) {
    const lane = (): Lane => new GroupCommit((group) => fileFromMemory(context(), group));
    const first = lane();
    this.lanes = [first, hasOneConnection ? first : lane()];
    this.underLock = new GroupCommit((group) => fileUnderLock(context(), group));
  }

  async submit(submission: Submission): Promise<Created<Line>> {
    // A line keeps to one lane, so that the lanes never outdate each other's drafts.
    const { lineId } = submission;
    const lane = this.lanes[lineId.charCodeAt(lineId.length - 1) % 2 === 0 ? 0 : 1];
    const value = await lane.submit(submission);
    return value ? { isNew: true, value } : this.underLock.submit(submission);
  }
}
