import moment from 'moment';
import type { SellOut } from '../contract/forecast';
import { median } from '../rules/median';
import { MINUTE } from '../time/durations';
import { groupBy } from './groupBy';
import type { WaitReport } from './voices';
import { dayStart, HALF_HOUR_MIN, MINUTES_PER_WEEK } from './wallClock';

/** A visible report that said the line had ended. Lists of them run oldest first. */
export interface EndedReport extends Pick<WaitReport, 'minute' | 'reporter'> {
  soldOut: boolean;
}

/** In minutes since its day began. */
interface SoldOutDay {
  soldOutAt: number;
  /** When the last people to be served had joined. */
  lastJoinAt: number;
}

const LEAST_DAYS = 3;
const STEP_MIN = 5;
const WAITS_BEFORE_THE_END = 3;

/**
 * When the line usually sells out on days like the one that begins at `until`, judged by that
 * weekday where it has sold out often enough, and otherwise by every day.
 */
export function learnSellOut(
  waits: readonly WaitReport[],
  endings: readonly EndedReport[],
  until: number,
): SellOut | null {
  const waitsByDay = groupBy(waits, ({ minute }) => dayStart(minute));
  const soldOut = findSoldOutDays(waitsByDay, endings);
  const soldOutAmong = (days: number[]): SoldOutDay[] =>
    days.flatMap((day) => soldOut.get(day) ?? []);
  const isRare = (days: number[]): boolean =>
    days.length >= LEAST_DAYS && 2 * soldOutAmong(days).length < days.length;

  const everyDay = [...waitsByDay.keys()];
  const weekdays = everyDay.filter((day) => (until - day) % MINUTES_PER_WEEK === 0);
  const alike = soldOutAmong(weekdays).length >= LEAST_DAYS ? weekdays : everyDay;
  const days = soldOutAmong(alike);
  if (days.length < LEAST_DAYS || isRare(alike) || isRare(weekdays)) return null;

  // Joining by the earlier time would have been soon enough on three of those days in four.
  const by = quantile(
    days.map((day) => day.soldOutAt),
    1 / 2,
  );
  const joinBy = quantile(
    days.map((day) => day.lastJoinAt),
    1 / 4,
  );
  return word(
    until + STEP_MIN * Math.ceil(by / STEP_MIN),
    until + STEP_MIN * Math.floor(joinBy / STEP_MIN),
    days.length,
  );
}

/**
 * A day sold out when a second person said that it had ended, or when no wait followed the claim.
 * Each person is taken at their word alone only once.
 */
function findSoldOutDays(
  waitsByDay: Map<number, WaitReport[]>,
  endings: readonly EndedReport[],
): Map<number, SoldOutDay> {
  const days = new Map<number, SoldOutDay>();
  const believed = new Set<EndedReport['reporter']>();
  for (const [day, claims] of groupBy(endings, ({ minute }) => dayStart(minute))) {
    const waits = waitsByDay.get(day) ?? [];
    const lastWaitAt = waits.at(-1)?.minute ?? day;
    const seconded = claims.find((claim) => claim.soldOut && isSeconded(claim, claims));
    const claim =
      seconded ??
      claims.find((one) => one.soldOut && one.minute >= lastWaitAt && !believed.has(one.reporter));
    if (!claim) continue;
    if (!seconded) believed.add(claim.reporter);

    const lastWaits = waits.filter(({ minute }) => minute <= claim.minute);
    const waitMin = median(lastWaits.slice(-WAITS_BEFORE_THE_END).map((wait) => wait.waitMin));
    const soldOutAt = claim.minute - day;
    days.set(day, { soldOutAt, lastJoinAt: soldOutAt - Math.max(STEP_MIN, waitMin ?? 0) });
  }
  return days;
}

function isSeconded(claim: EndedReport, claims: readonly EndedReport[]): boolean {
  return claims.some(
    ({ reporter, minute }) =>
      reporter !== claim.reporter && Math.abs(minute - claim.minute) <= HALF_HOUR_MIN,
  );
}

function quantile(values: number[], share: number): number {
  return values.sort((a, b) => a - b)[Math.floor(share * values.length)] ?? NaN;
}

function word(by: number, joinBy: number, dayCount: number): SellOut {
  // Wall minutes count from a midnight, so read as UTC they show the time on the wall.
  const show = (minute: number, format: string): string =>
    moment.utc(minute * MINUTE).format(format);
  return {
    by: show(by, 'HH:mm'),
    joinBy: show(joinBy, 'HH:mm'),
    dayCount,
    text: `Usually sells out by ${show(by, 'h:mm a')}. Join by ${show(joinBy, 'h:mm a')}`,
  };
}
