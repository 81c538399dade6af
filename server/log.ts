import { destination, pino, type Logger } from 'pino';
import type { Config } from './config';
import { errorCode } from './operatorError';

/** JSON lines on standard error. */
export function createLogger(level: Config['LOG_LEVEL']): Logger {
  return pino({ level, serializers: { err: describeError } }, destination({ dest: 2, sync: true }));
}

// Database and mail errors carry the values involved in extra fields, so those are left out.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, code: errorCode(error), message: error.message, stack: error.stack };
}
