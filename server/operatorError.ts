/** A failure that the person running the command can mend. Its message is the whole report. */
export class OperatorError extends Error {}

/** The `code` of a Node or PostgreSQL error. */
export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
