import { LIMITS } from '../../../../core/contract/limits';
import {
  type EndedReason,
  type Report,
  reportContentSchema,
  type ReportCorrection,
} from '../../../../core/contract/reports';

/** "Shorter" and "Longer" move this far from the wait, and never less than one step. */
const NUDGE_SHARE = 1 / 3;

export interface ReportDraft {
  waitMin: number | null;
  ended: boolean;
  endedReason: EndedReason | null;
  /** As typed. */
  people: string;
  note: string;
}

/** The nearest wait that can be reported. */
export function reportableWait(minutes: number): number {
  const step = LIMITS.waitStepMin;
  return Math.min(LIMITS.waitMin, Math.max(0, Math.round(minutes / step) * step));
}

/** Where each answer to "Still 30 min?" sets the dial. */
export function answersTo(minutes: number): Record<'shorter' | 'yes' | 'longer', number> {
  const yes = reportableWait(minutes);
  const nudge = reportableWait(Math.max(LIMITS.waitStepMin, yes * NUDGE_SHARE));
  return { shorter: reportableWait(yes - nudge), yes, longer: reportableWait(yes + nudge) };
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
