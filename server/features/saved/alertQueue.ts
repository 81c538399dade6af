import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Logger } from 'pino';

/**
 * The saved lines that have changed, worked through after the reporter has been answered. It need
 * not survive a crash: the database holds how far each line's savers have been alerted.
 */
export class AlertQueue {
  private readonly lineIds = new Set<string>();
  private draining: Promise<void> | null = null;
  private isStopped = false;

  constructor(
    private readonly alertSavers: (lineId: string) => Promise<void>,
    private readonly log: Logger,
  ) {}

  add(lineId: string): void {
    this.addForLater(lineId);
    void this.drain();
  }

  /** Leaves the line for the next drain, which a job starts each second. */
  addForLater(lineId: string): void {
    this.lineIds.add(lineId);
  }

  /** Settles when the queue is empty, or at a failure, which leaves the line for the next call. */
  drain(): Promise<void> {
    return (this.draining ??= this.work());
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.draining;
  }

  private async work(): Promise<void> {
    await nextTurn();
    for (const lineId of this.lineIds) {
      if (this.isStopped) break;
      this.lineIds.delete(lineId);
      try {
        await this.alertSavers(lineId);
      } catch (err) {
        this.lineIds.add(lineId);
        this.log.error({ err }, 'Alerts could not be stored');
        break;
      }
      await nextTurn();
    }
    this.draining = null;
  }
}
