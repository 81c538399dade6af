import type { Line } from '../../../core/contract/lines';
import type { NewReport } from '../../../core/contract/reports';
import { reportsApi } from '../../api/reports';
import { reportedInLine, selectLineTimer } from '../reviews/lineTimer';
import type { AppThunk } from '../store';

/** Rejects if the report is refused. A report on the line being timed also answers its prompt. */
export function reportWait(report: NewReport & { lineId: string }): AppThunk<Promise<Line>> {
  return async (dispatch, getState) => {
    const { initiate } = reportsApi.endpoints.reportWait;
    const line = await dispatch(initiate(report, { track: false })).unwrap();
    if (selectLineTimer(getState())?.lineId === line.id) {
      dispatch(reportedInLine({ waitMin: report.waitMin ?? 0, at: Date.parse(line.now) }));
    }
    return line;
  };
}
