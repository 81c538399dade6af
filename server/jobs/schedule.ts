import { MINUTE, SECOND } from '../../core/time/durations';
import type { AppContext } from '../context';
import { announceLiveEvents } from '../features/events/eventAlerts';
import { learnSavedLines } from '../features/forecast/savedLines';
import { syncPlacesWeekly } from '../features/places/import/weeklySync';
import { eraseExpired } from './eraseExpired';
import { followClock } from './followClock';
import { guardDiskSpace } from './guardDiskSpace';
import { tidyEmbedded } from './tidyEmbedded';

interface Job {
  every: number;
  run(context: AppContext): void | Promise<void>;
}

/** Every instance runs every job, so each must be safe to run twice at once. */
const JOBS: Record<string, Job> = {
  followClock: { every: SECOND, run: followClock },
  markUnusualWaits: { every: SECOND, run: ({ secondOpinions }) => secondOpinions.catchUp() },
  sendWaitingAlerts: { every: SECOND, run: ({ alerts }) => alerts.drain() },
  guardDiskSpace: { every: SECOND, run: guardDiskSpace },
  announceLiveEvents: { every: 5 * SECOND, run: announceLiveEvents },
  learnSavedLines: { every: MINUTE, run: learnSavedLines },
  sweepAsks: { every: MINUTE, run: ({ openAsks }) => openAsks.sweep() },
  eraseExpired: { every: MINUTE, run: eraseExpired },
  syncPlaces: { every: MINUTE, run: syncPlacesWeekly },
  tidyEmbedded: { every: MINUTE, run: tidyEmbedded },
};

export interface Jobs {
  /** Runs every job now, in order, for a caller that has moved the clock. */
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

export function startJobs(context: AppContext): Jobs {
  const running = new Map<string, Promise<void>>();

  const timers = Object.entries(JOBS).map(([name, job]) =>
    setInterval(() => {
      if (running.has(name) || !context.changes.isInStep) return;
      const run = Promise.resolve(context)
        .then(job.run)
        .catch((err) => context.log.error({ err, job: name }, 'A job failed'))
        .finally(() => running.delete(name));
      running.set(name, run);
    }, job.every),
  );

  return {
    async runAll() {
      for (const [name, job] of Object.entries(JOBS)) {
        await running.get(name);
        await job.run(context);
      }
    },
    async stop() {
      timers.forEach(clearInterval);
      await Promise.all(running.values());
    },
  };
}
