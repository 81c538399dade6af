import { LIMITS } from '../../../core/contract/limits';
import type { Pin } from '../../../core/contract/lines';
import { type NewReport, newReportSchema } from '../../../core/contract/reports';

export interface ReportDraft {
  waitMin: number | null;
  ended: boolean;
  /** As typed. */
  people: string;
  note: string;
}

/** Starts at the wait on show, so that confirming it takes one tap. */
export function draftFor({ estimateMin }: Pin): ReportDraft {
  const step = LIMITS.waitStepMin;
  const waitMin = estimateMin === null ? null : Math.round(estimateMin / step) * step;
  return { waitMin, ended: false, people: '', note: '' };
}

/** The fields that have something typed in them. */
export function typedIn({ people, note }: ReportDraft): { peopleCount?: number; note?: string } {
  return {
    ...(people.trim() !== '' && { peopleCount: Number(people) }),
    ...(note.trim() !== '' && { note }),
  };
}

/** The report as if made at the line itself. Throws a ZodError that names the faulty fields. */
export function parseDraft(draft: ReportDraft, { lat, lon }: Pin): NewReport {
  const { waitMin, ended, people, note } = draft;
  return newReportSchema.parse({
    waitMin: ended ? null : waitMin,
    peopleCount: people.trim() === '' ? null : Number(people),
    ended,
    note,
    lat,
    lon,
  });
}
