import { SECOND } from '../../../core/time/durations';
import { configApi } from '../../api/config';
import { clockCompared } from '../../api/signals';
import { onServerEvent } from '../../api/socket';
import { steadyNow } from '../../utils/steadyNow';
import { stopAll } from '../../utils/stopAll';
import type { Service } from '../store';
import { selectClockOffset, selectServerNow } from './clock';
import { gapFound } from './connection';

/** A push can be held up for seconds, so only a larger difference shows that a clock has jumped. */
const JUMP_MS = 30 * SECOND;
const CHECK_EVERY_MS = 10 * SECOND;

/** Puts the offset right when the device's clock or the server's jumps. Answers do the fine tuning. */
export const followClock: Service = ({ dispatch, getState, subscribe }) => {
  const askServer = (): unknown =>
    dispatch(
      configApi.endpoints.getConfig.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
  const aheadBy = (time: string): number => Date.parse(time) - selectServerNow(getState());

  function compare(serverNow: string): void {
    if (Math.abs(aheadBy(serverNow)) < JUMP_MS) return;
    dispatch(clockCompared(Date.parse(serverNow) - Date.now()));
  }

  let lastFutureTime: string | undefined;
  function doubt(pastTime: string): void {
    if (aheadBy(pastTime) < JUMP_MS || pastTime === lastFutureTime) return;
    lastFutureTime = pastTime;
    askServer();
  }

  // The device's clock drifts from the steady one only when it is set, or after the device has slept.
  let origin = Date.now() - steadyNow();
  const check = setInterval(() => {
    const previous = origin;
    origin = Date.now() - steadyNow();
    if (Math.abs(origin - previous) >= JUMP_MS) askServer();
  }, CHECK_EVERY_MS);

  // After a jump back, what the app holds may be dated in the future.
  let offsetMs = selectClockOffset(getState());
  function refetchAfterJumpBack(): void {
    const previous = offsetMs;
    offsetMs = selectClockOffset(getState());
    if (previous - offsetMs >= JUMP_MS) dispatch(gapFound());
  }

  return stopAll([
    onServerEvent('hello', ({ now }) => compare(now)),
    onServerEvent('line', (line) => ('now' in line ? compare(line.now) : doubt(line.lastReportAt))),
    subscribe(refetchAfterJumpBack),
    () => clearInterval(check),
  ]);
};
