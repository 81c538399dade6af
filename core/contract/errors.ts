import type { ZodError } from 'zod';
import type { Itinerary } from './itineraries';
import type { Pin } from './lines';

/** Every refusal, with its HTTP status and the sentence shown unless a better one is given. */
export const ERRORS = {
  VALIDATION: [400, 'Some of that is not valid'],
  WRONG_CODE: [400, 'That code is wrong or has expired'],
  BAD_IDENTITY: [400, 'That sign-in could not be confirmed. Try again'],
  UNAUTHENTICATED: [401, 'Sign in to continue'],
  FORBIDDEN: [403, 'You are not allowed to do that'],
  NOT_ELIGIBLE: [403, 'Report a wait here, or check in on an itinerary, to review this line'],
  NOT_FOUND: [404, 'That is no longer available'],
  DUPLICATE_LINE: [409, 'Is it this one?'],
  LINE_CLOSED: [409, 'This line ended more than a day ago'],
  LINE_ALREADY_ENDED: [409, 'This line has already ended'],
  ALREADY_REVIEWED: [409, 'You have already reviewed this line'],
  CONFLICT: [409, 'That was changed somewhere else'],
  TOO_LARGE: [413, 'That is too large to send'],
  TOO_FAR: [422, 'You need to be near this line to report'],
  OUTSIDE_CITY: [422, 'The app covers New York City only'],
  LIMIT_REACHED: [422, 'You have reached the limit'],
  RATE_LIMITED: [429, 'Too many tries. Wait a moment'],
  INTERNAL: [500, 'Something went wrong on our side. Try again'],
  UNAVAILABLE: [503, 'The service is unavailable. Try again shortly'],
} as const;

export type ErrorCode = keyof typeof ERRORS;

export interface RefusalBody {
  code: ErrorCode;
  message: string;
  /** Field name to message, for VALIDATION. Nested names are dotted: `place.name`. */
  fields?: Record<string, string>;
  /** For DUPLICATE_LINE. */
  candidates?: Pin[];
  /** For CONFLICT on an itinerary. */
  current?: Itinerary;
  /** For RATE_LIMITED; also sent as Retry-After. */
  retryAfterSec?: number;
}

/** An expected "no", thrown by a rule or a service and sent to the client as it is. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(code: ErrorCode, details: Partial<Omit<RefusalBody, 'code'>> = {}) {
    const [status, message] = ERRORS[code];
    super(details.message ?? message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export function invalidFields(fields: Record<string, string>): Refusal {
  const [message = ERRORS.VALIDATION[1]] = Object.values(fields);
  return new Refusal('VALIDATION', { message, fields });
}

/** The first message for each field, for a form or a VALIDATION refusal. */
export function fieldErrors(error: ZodError): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const issue of error.issues) fields[issue.path.join('.') || 'body'] ??= issue.message;
  return fields;
}
