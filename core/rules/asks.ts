import type { Ask } from '../contract/asks';
import type { Pin } from '../contract/lines';
import { MINUTE } from '../time/durations';
import { inNewYork } from '../time/newYork';
import { FRESH_WINDOW } from './estimate';
import { distanceMeters, type Point } from './geo';
import { describeDoubt, describeEnding } from './headlineWords';
import { formatWait } from './waitWords';

export const ASK_LIFETIME = 90 * MINUTE;
/** Two spots this close are taken for the same crowd. */
export const SAME_CROWD_M = 50;
export const QUIET_AFTER = 20 * MINUTE;

/** What an ask is about. */
export type AskSubject = Pick<Ask, 'lat' | 'lon' | 'lineId' | 'placeId'>;

/** True for "What's that line?", and false for "How long is it now?". */
export function isAboutSpot({ placeId }: Pick<Ask, 'placeId'>): boolean {
  return placeId === null;
}

export function isAskOpen({ closesAt }: Pick<Ask, 'closesAt'>, now: number): boolean {
  return now < Date.parse(closesAt);
}

export function isSameCrowd(one: Point, other: Point): boolean {
  return distanceMeters(one, other) <= SAME_CROWD_M;
}

/** The nearest of the open asks that already puts this question. */
export function findAskToJoin<Open extends AskSubject>(
  open: readonly Open[],
  subject: AskSubject,
): Open | undefined {
  return open
    .filter((ask) => isSameQuestion(ask, subject))
    .sort((one, other) => distanceMeters(one, subject) - distanceMeters(other, subject))[0];
}

function isSameQuestion(one: AskSubject, other: AskSubject): boolean {
  if (one.lineId && other.lineId) return one.lineId === other.lineId;
  return one.placeId === other.placeId && (!isAboutSpot(one) || isSameCrowd(one, other));
}

/** Whether a line's news is old enough for asking to be worth someone's trouble. */
export function isQuiet(pin: Pick<Pin, 'status' | 'lastReportAt'>, now: number): boolean {
  return pin.status !== 'hidden' && now - Date.parse(pin.lastReportAt) >= QUIET_AFTER;
}

/** What the askers are told. It gives its time, since it may be read much later. */
export function wordAnswer(ask: Pick<Ask, 'placeId'>, pin: Pin, now: number): string {
  const opening = isAboutSpot(ask) ? "That's the line you asked about" : 'You asked how long it is';
  return `${opening}. ${describeWait(pin, now)}`;
}

function describeWait(pin: Pin, now: number): string {
  if (pin.status === 'ended') return pin.endedReason ? describeEnding(pin, now) : 'It has ended';
  const time = inNewYork(Date.parse(pin.lastReportAt)).format('h:mm a');
  const doubt = describeDoubt(pin);
  if (pin.headlineMin === null) return doubt ?? `No reports since ${time}`;
  return [`${formatWait(pin.headlineMin)} as of ${time}`, doubt].filter(Boolean).join('. ');
}

/** An answer is news for as long as a report is fresh, unless the wait that it quotes has gone. */
export function isAnswerCurrent(
  answer: { createdAt: number; waitMin: number | null },
  pin: Pick<Pin, 'headlineMin'>,
  now: number,
): boolean {
  const isOvertaken = (answer.waitMin === null) !== (pin.headlineMin === null);
  return !isOvertaken && now - answer.createdAt <= FRESH_WINDOW;
}
