import { revokeSession } from '../../api/auth';
import { retiredTokens } from '../../utils/platform/secureToken';

const read = async (): Promise<string[]> => (await retiredTokens.get())?.split(' ') ?? [];

/** Ends on the server each session that this device has left. What fails is tried at the next call. */
export async function endRetiredSessions(): Promise<void> {
  for (const token of await read()) {
    if (!(await revokeSession(token))) return;
    const remaining = (await read()).filter((other) => other !== token);
    await (remaining.length > 0 ? retiredTokens.set(remaining.join(' ')) : retiredTokens.clear());
  }
}

/** Keeps the token until the server has ended its session. */
export async function retireSession(token: string): Promise<void> {
  // If the keystore is locked the token cannot be kept, so the server is told just this once.
  await retiredTokens.set([...(await read()), token].join(' ')).catch(() => revokeSession(token));
  await endRetiredSessions();
}
