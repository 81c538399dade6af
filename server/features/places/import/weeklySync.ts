import { DAY, HOUR } from '../../../../core/time/durations';
import type { AppContext } from '../../../context';
import { syncTask } from './importTasks';

const JOB = 'syncPlaces';
const SYNC_EVERY = 7 * DAY;
const RETRY_AFTER = 6 * HOUR;

/** The next time is kept in the database, so restarts do not repeat a sync and one instance does it. */
export async function syncPlacesWeekly(context: AppContext): Promise<void> {
  const { config, clock, db, log } = context;
  if (config.PLACES_SYNC !== 'weekly') return;
  const now = clock.now();
  const dueAt = now + RETRY_AFTER;
  const claimed = await db
    .insertInto('jobTimes')
    .values({ job: JOB, dueAt })
    .onConflict((conflict) =>
      conflict.column('job').doUpdateSet({ dueAt }).where('jobTimes.dueAt', '<=', now),
    )
    .returning('job')
    .executeTakeFirst();
  if (!claimed) return;

  await syncTask.run(context, { baseUrl: config.OPEN_DATA_URL }, (line) => log.info(line.trim()));
  await db
    .updateTable('jobTimes')
    .set({ dueAt: now + SYNC_EVERY })
    .where('job', '=', JOB)
    .execute();
}
