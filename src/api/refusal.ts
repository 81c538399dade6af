import { ZodError } from 'zod';
import {
  type ErrorCode,
  ERRORS,
  fieldErrors,
  invalidFields,
  Refusal,
  type RefusalBody,
} from '../../core/contract/errors';

/** The server's refusal, or one the app gives when it cannot reach or understand the server. */
export type ApiRefusal = Omit<RefusalBody, 'code'> & {
  code: ErrorCode | 'NO_CONNECTION' | 'OUTDATED';
};

export const NO_CONNECTION: ApiRefusal = { code: 'NO_CONNECTION', message: 'No connection' };
export const OUTDATED: ApiRefusal = { code: 'OUTDATED', message: 'Update the app to use this' };
export const UNEXPECTED: ApiRefusal = { code: 'INTERNAL', message: ERRORS.INTERNAL[1] };

export function isRefusal(value: unknown): value is ApiRefusal {
  if (typeof value !== 'object' || value === null || value instanceof Error) return false;
  const { code, message } = value as Partial<ApiRefusal>;
  return typeof code === 'string' && typeof message === 'string';
}

/** Turns a query's error, or whatever a rule, schema or `unwrap` threw, into a refusal to show. */
export function toRefusal(error: unknown): ApiRefusal {
  if (error instanceof Refusal) return error.body;
  if (error instanceof ZodError) return invalidFields(fieldErrors(error)).body;
  return isRefusal(error) ? error : UNEXPECTED;
}

/** Why a request failed, if it did. */
export const refusalOf = (error: unknown): ApiRefusal | null => (error ? toRefusal(error) : null);

/** What was asked for does not exist. VALIDATION means a link whose id was cut short or mistyped. */
export const isGone = (refusal: ApiRefusal | null): boolean =>
  refusal?.code === 'NOT_FOUND' || refusal?.code === 'VALIDATION';
