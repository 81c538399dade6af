import type { Line } from '../../../core/contract/lines';
import type { NewReport } from '../../../core/contract/reports';
import { reportsApi } from '../../api/reports';
import { confirmTimer } from '../../utils/lineTimer';
import { selectLineTimer, timerStarted } from '../reviews/lineTimer';
import type { AppThunk } from '../store';

/** Rejects if the report is refused. A report on the line being timed also keeps its timer trusted. */
export function reportWait(report: NewReport & { lineId: string }): AppThunk<Promise<Line>> {
  return async (dispatch, getState) => {
    const { initiate } = reportsApi.endpoints.reportWait;
    const line = await dispatch(initiate(report, { track: false })).unwrap();
    const timer = selectLineTimer(getState());
    if (timer?.lineId === line.id) {
      dispatch(timerStarted(confirmTimer(timer, report.waitMin ?? 0, Date.parse(line.now))));
    }
    return line;
  };
}
