import type { Forecast } from '../../../core/contract/forecast';
import { forecastLine } from '../../../core/forecast/lineForecast';
import type { AppContext } from '../../context';
import { findLine } from '../../records/lines/lineStore';
import type { Viewer } from '../../records/people/viewer';

export async function loadForecast(
  context: AppContext,
  id: string,
  viewer: Viewer | null,
): Promise<Forecast> {
  const line = await findLine(context, id, viewer);
  const now = context.clock.now();
  const habits = await context.forecasts.habitsOf(line, now);
  const outlook = await context.forecasts.outlookOf(line, habits, now);
  const { headlineMin } = context.liveMap.pinOf(line, now);
  return forecastLine(habits, outlook, headlineMin, now);
}
