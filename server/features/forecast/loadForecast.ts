import type { Forecast } from '../../../core/contract/forecast';
import { forecastLine } from '../../../core/forecast/lineForecast';
import { noLaterThan } from '../../../core/forecast/wallClock';
import type { AppContext } from '../../context';
import type { Viewer } from '../../records/people/viewer';
import { findLine } from '../../records/lines/lineStore';
import { toPin } from '../../records/lines/pin';
import { loadHabits } from '../../records/forecasts/habitStore';
import { readWaits } from '../../records/forecasts/readWaits';

export async function loadForecast(
  context: AppContext,
  id: string,
  viewer: Viewer | null,
): Promise<Forecast> {
  const line = await findLine(context, id, viewer);
  const now = context.clock.now();
  const habits = await loadHabits(context.db, line, now);
  // On a day with more reports than one page holds, the earlier ones no longer sway the forecast.
  const today = { from: noLaterThan(habits.until), to: now, pages: 1 };
  const reports = await readWaits(context.db, line.id, today);
  const { estimateMin } = toPin(line, now);
  return forecastLine(habits, { reports, endedAt: line.endedAt, estimateMin }, now);
}
