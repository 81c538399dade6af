import type { Pin } from '../../core/contract/lines';
import { timeLeft } from '../../core/inLine/timeLeft';
import { MINUTE } from '../../core/time/durations';
import { isQuietHour } from '../../core/time/newYork';
import type { OngoingMessage, PushButton, PushMessage } from '../types/platformPush';
import { formatClock } from './formatTime';
import { formatWait } from './formatWait';
import type { LineTimer } from './lineTimer';
import { answersTo } from './reportableWait';

export const PROMPT_ID = 'wait-prompt';
export const TIMER_ID = 'line-timer';

const PROMPT_LIFETIME = 30 * MINUTE;
const IN_LINE_PATH = 'in-line';
const ANSWER_PATH = /^line\/([\w-]+)\?report=(\d+)$/;

/** The line as last heard, with the wait that it will show when the prompt is due. */
type Known = Pick<Pin, 'estimateAt' | 'doubt'> & { waitMin: number | null };

/** A closed app cannot bring the figure up to date, so the prompt says when it was true. */
export function toPromptMessage(
  { lineId, title }: LineTimer,
  at: number,
  { waitMin, estimateAt, doubt }: Known,
): PushMessage {
  const common = {
    id: PROMPT_ID,
    channel: 'prompts',
    path: IN_LINE_PATH,
    silent: isQuietHour(at),
    lastsMs: PROMPT_LIFETIME,
  } as const;
  const question = 'How long for someone joining now?';
  if (waitMin === null || !estimateAt || doubt) return { ...common, title, body: question };

  const answers = answersTo(waitMin);
  const wait = answers.yes === 0 ? 'no line' : formatWait(answers.yes);
  const ids: PushButton[] = answers.yes === 0 ? ['yes', 'longer'] : ['shorter', 'yes', 'longer'];
  return {
    ...common,
    title: `Still ${wait}?`,
    body: `${title}: ${wait} at ${formatClock(estimateAt)}. ${question}`,
    buttons: ids.map((id) => ({ id, path: `line/${lineId}?report=${answers[id]}` })),
  };
}

/** The report that a prompt's button fills in. Null for any other path. */
export function readAnswer(path: string): { lineId: string; waitMin: number } | null {
  const [, lineId, waitMin] = ANSWER_PATH.exec(path) ?? [];
  return lineId ? { lineId, waitMin: Number(waitMin) } : null;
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
