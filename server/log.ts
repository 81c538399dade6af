import { destination, pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';
import { errorCode } from './operatorError';

/** Held back while standard error cannot be written; lines beyond it are dropped. */
const MAX_BACKLOG_BYTES = 2 ** 20;

/** JSON lines, on standard error unless told otherwise. */
export function createLogger(level: Config['LOG_LEVEL'], output = standardError()): Logger {
  return pino({ level, serializers: { err: describeError } }, output);
}

function standardError(): DestinationStream {
  // A full disk under the log must not take the server down.
  return destination({ dest: 2, sync: true, maxLength: MAX_BACKLOG_BYTES }).on('error', () => {});
}

/** Database and mail errors carry the values involved in extra fields, so those are left out. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const code = errorCode(error);
  // JSON.parse and PostgreSQL's data exceptions quote the value in the message itself.
  const quotesInput = error instanceof SyntaxError || code?.startsWith('22');
  return {
    type: error.name,
    code,
    message: quotesInput ? undefined : error.message,
    stack: error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).trim(),
  };
}
