import type { Line, NewLine } from '../../../core/contract/lines';
import { useCreateLineMutation, useEditLineMutation } from '../../api/lines';
import { useCorrectReportMutation } from '../../api/reports';
import { correctableReport } from '../shared/lines/CorrectionSheet';
import { changesTo } from '../shared/writing/changesTo';
import { useCreateOnce } from '../shared/writing/useCreateOnce';

/** Makes the form's one line. If an earlier try was stored after all, that line is amended. */
export function useCreateLine(): (newLine: NewLine) => Promise<Line> {
  const [createLine] = useCreateLineMutation();
  const [editLine] = useEditLineMutation();
  const [correctReport] = useCorrectReportMutation();
  const createOnce = useCreateOnce();

  async function amend(lineId: string, newLine: NewLine): Promise<Line> {
    const { title, category, description, placeId, place, waitMin, lat, lon, notDuplicate } =
      newLine;
    let line = await editLine({ lineId, title, category, description }).unwrap();
    const move = changesTo(line, { placeId, place });
    if (move.placeId ?? move.place) {
      line = await editLine({ lineId, ...move, lat, lon, notDuplicate }).unwrap();
    }
    const report = correctableReport(line, Date.parse(line.now));
    if (!report || report.waitMin === waitMin) return line;
    return correctReport({ reportId: report.id, waitMin }).unwrap();
  }

  return (newLine) =>
    createOnce({
      create: (id) => createLine({ ...newLine, id }).unwrap(),
      amend: (id) => amend(id, newLine),
    });
}
