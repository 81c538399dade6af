import {
  type EndedReason,
  type Report,
  reportContentSchema,
  type ReportCorrection,
} from '../../../../core/contract/reports';
import { reportableWait } from '../../../utils/reportableWait';

export interface ReportDraft {
  waitMin: number | null;
  ended: boolean;
  endedReason: EndedReason | null;
  /** As typed. */
  people: string;
  note: string;
}

export function draftAt(minutes: number | null): ReportDraft {
  const waitMin = minutes === null ? null : reportableWait(minutes);
  return { waitMin, ended: false, endedReason: null, people: '', note: '' };
}

export function draftOf({ waitMin, ended, endedReason, peopleCount, note }: Report): ReportDraft {
  return { waitMin, ended, endedReason, people: String(peopleCount ?? ''), note: note ?? '' };
}

/** The fields that have something typed in them. */
export function typedIn({ people, note }: ReportDraft): Partial<ReportDraft> {
  return { ...(people.trim() !== '' && { people }), ...(note.trim() !== '' && { note }) };
}

/** Throws a ZodError that names the faulty fields. */
export function parseContent(draft: ReportDraft): ReportCorrection {
  const { waitMin, ended, endedReason, people, note } = draft;
  return reportContentSchema.parse({
    waitMin: ended ? null : waitMin,
    peopleCount: people.trim() === '' ? null : Number(people),
    ended,
    endedReason: ended ? endedReason : null,
    note,
  });
}
