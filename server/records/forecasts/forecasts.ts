import { LRUCache } from 'lru-cache';
import type { WaitRange } from '../../../core/contract/forecast';
import type { Habits } from '../../../core/forecast/habits';
import { outlookFor, type Outlook } from '../../../core/forecast/outlook';
import { splitReports } from '../../../core/forecast/pastReports';
import { noLaterThan, toWallMinute } from '../../../core/forecast/wallClock';
import { isCrowded, playReports } from '../../../core/rules/lineState';
import type { Db } from '../../db/tables';
import type { LineRow } from '../lines/pin';
import { editionAt, loadHabits } from './habitStore';
import { readHistory } from './readHistory';

const LINES_IN_MEMORY = 1000;

interface Learned {
  historyVersion: number;
  edition: string;
  habits: Habits;
}

interface Heard {
  version: number;
  minute: number;
  endedAt: number | null;
  habits: Habits;
  outlook: Promise<Outlook>;
}

/** Each line's forecast, worked out once for everyone who asks. Call it outside a transaction. */
export class Forecasts {
  private readonly learned = new LRUCache<string, Learned>({ max: LINES_IN_MEMORY });
  private readonly learning = new Map<string, Promise<Habits>>();
  private readonly heard = new LRUCache<string, Heard>({ max: LINES_IN_MEMORY });

  constructor(private readonly db: Db) {}

  /** Whoever finds them outdated learns them again. Meanwhile the others get the last ones. */
  async habitsOf(line: LineRow, now: number): Promise<Habits> {
    const { id, historyVersion } = line;
    const edition = editionAt(now);
    const last = this.learned.get(id);
    if (last?.edition === edition && last.historyVersion >= historyVersion) return last.habits;
    const underWay = this.learning.get(id);
    if (underWay) return last?.habits ?? underWay;

    const learning = loadHabits(this.db, line, now).finally(() => this.learning.delete(id));
    this.learning.set(id, learning);
    const habits = await learning;
    this.learned.set(id, { historyVersion, edition, habits });
    return habits;
  }

  outlookOf(line: LineRow, habits: Habits, now: number): Promise<Outlook> {
    const { id, version, endedAt } = line;
    const minute = toWallMinute(now);
    const last = this.heard.get(id);
    // A crowded line's reports are heard once a minute.
    if (last?.habits === habits && last.minute === minute) {
      if (last.version >= version || (isCrowded(line) && last.endedAt === endedAt))
        return last.outlook;
    }

    const outlook = this.hearToday(line, habits, now);
    outlook.catch(() => this.heard.delete(id));
    this.heard.set(id, { version, minute, endedAt, habits, outlook });
    return outlook;
  }

  private async hearToday(line: LineRow, habits: Habits, now: number): Promise<Outlook> {
    // On a day with more reports than one page holds, the earlier ones no longer sway the forecast.
    const today = { from: noLaterThan(habits.until), to: now, pages: 1 };
    const { run } = playReports(line, await readHistory(this.db, line.id, today), now);
    const { waits } = splitReports(run);
    const endedAt = line.endedAt === null ? null : toWallMinute(line.endedAt);
    return remembering(outlookFor(habits, waits, toWallMinute(now), endedAt));
  }
}

function remembering(outlook: Outlook): Outlook {
  const ranges = new Map<number, WaitRange | null>();
  return (minute) => {
    if (!ranges.has(minute)) ranges.set(minute, outlook(minute));
    return ranges.get(minute) ?? null;
  };
}
