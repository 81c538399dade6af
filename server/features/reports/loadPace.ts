import { sql } from 'kysely';
import type { Pace } from '../../../core/contract/reports';
import { minutesPerPerson, type CountedReport } from '../../../core/inLine/linePace';
import type { AppContext } from '../../context';
import { memoryStart } from '../../records/forecasts/habitStore';
import { findLine } from '../../records/lines/lineStore';
import type { Viewer } from '../../records/people/viewer';

const REPORTS_READ = 30;

export async function loadPace(
  context: AppContext,
  id: string,
  viewer: Viewer | null,
): Promise<Pace> {
  const line = await findLine(context, id, viewer);
  const counted = await context.db
    .selectFrom('reports')
    .select(['personId', 'waitMin', 'peopleCount'])
    .where('lineId', '=', line.id)
    // Without parameters, so that the planner can match the partial index.
    .where(sql<boolean>`"peopleCount" > 0 and "waitMin" > 0 and not ended and not hidden`)
    .where('createdAt', '>=', memoryStart(context.clock.now()))
    .orderBy('createdAt', 'desc')
    .limit(REPORTS_READ)
    .$castTo<CountedReport>()
    .execute();
  return { minutesPerPerson: minutesPerPerson(counted) };
}
