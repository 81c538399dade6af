import type { Line } from '../../core/contract/lines';

/** Whether the user has reported on this line too recently to report again. */
export function isCoolingDown(
  line: Line | undefined,
  now: number,
): line is Line & { nextReportAt: string } {
  return !!line?.nextReportAt && Date.parse(line.nextReportAt) > now;
}
