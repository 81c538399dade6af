import { timeLeft } from '../../core/inLine/timeLeft';
import { MINUTE } from '../../core/time/durations';
import { isQuietHour } from '../../core/time/newYork';
import type { OngoingMessage, PushButton, PushMessage } from '../types/platformPush';
import { formatClock } from './formatTime';
import { formatWait } from './formatWait';
import type { LineTimer } from './lineTimer';

export const PROMPT_ID = 'wait-prompt';
export const TIMER_ID = 'line-timer';

const PROMPT_LIFETIME = 30 * MINUTE;
const IN_LINE_PATH = 'in-line';
const ANSWER_PATH = /^line\/([\w-]+)\?(shorter|yes|longer)=(\d+)$/;

export interface QuotedWait {
  waitMin: number;
  /** When it was last reported. */
  estimateAt: string;
}

/** A closed app cannot bring the figure up to date, so the prompt says when it was true. */
export function toPromptMessage(
  { lineId, title }: LineTimer,
  at: number,
  quoted: QuotedWait | null,
): PushMessage {
  const common = {
    id: PROMPT_ID,
    channel: 'prompts',
    path: IN_LINE_PATH,
    silent: isQuietHour(at),
    lastsMs: PROMPT_LIFETIME,
  } as const;
  const question = 'How long for someone joining now?';
  if (!quoted) return { ...common, title, body: question };

  const { waitMin, estimateAt } = quoted;
  const wait = waitMin === 0 ? 'no line' : formatWait(waitMin);
  const ids: PushButton[] = waitMin === 0 ? ['yes', 'longer'] : ['shorter', 'yes', 'longer'];
  return {
    ...common,
    title: `Still ${wait}?`,
    body: `${title}: ${wait} at ${formatClock(estimateAt)}. ${question}`,
    buttons: ids.map((id) => ({ id, path: `line/${lineId}?${id}=${waitMin}` })),
  };
}

/** What the path of a prompt's button says. Null for any other path. */
export function readAnswer(
  path: string,
): { lineId: string; button: PushButton; waitMin: number } | null {
  const [, lineId, button, waitMin] = ANSWER_PATH.exec(path) ?? [];
  return lineId ? { lineId, button: button as PushButton, waitMin: Number(waitMin) } : null;
}

/** `offsetMs` is how far the server's clock is ahead of the device's. */
export function toTimerMessage(timer: LineTimer, offsetMs: number): OngoingMessage {
  // A time of day stays true in the tray, as minutes left would not.
  const expected = timeLeft(timer, timer.startedAt);
  return {
    id: TIMER_ID,
    channel: 'timer',
    title: `In line: ${timer.title}`,
    body: expected
      ? `Likely through by ${formatClock(expected.latestAt)}`
      : 'Tap when you are through',
    path: IN_LINE_PATH,
    since: timer.startedAt - offsetMs,
    until: timer.trustedUntil - offsetMs,
  };
}
