import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../../core/time/durations';
import type { LineRow } from '../../records/lines/pin';

/** A line with fewer recent reports is written about as fast as any other. */
export const MANY_REPORTS = 500;
const PAUSE = SECOND / 2;

/**
 * A line's row is written whole, so each write costs more as reports pile up. Once they have, a
 * report goes ahead at once and those that follow within a pause share the next write.
 */
export class WritePacer {
  private readonly pauses = new Map<string, Promise<unknown>>();

  async waitForTurn(line: Pick<LineRow, 'id' | 'recentReports'> | undefined): Promise<void> {
    if (!line || line.recentReports.length < MANY_REPORTS) return;
    await this.pauses.get(line.id);
    if (this.pauses.has(line.id)) return;
    const pause = sleep(PAUSE).then(() => this.pauses.delete(line.id));
    this.pauses.set(line.id, pause);
  }
}
