/** A failure that the person running the command can mend. Its message is the whole report. */
export class OperatorError extends Error {}

/** The `code` of a Node or PostgreSQL error. */
export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

/** What went wrong, to end a sentence with. A failure to reach any of several addresses has only a code. */
export function reasonOf(error: unknown): string {
  return (error as Partial<Error> | null)?.message || errorCode(error) || String(error);
}
