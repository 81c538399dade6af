import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_DIGITS, type Session } from '../../../core/contract/account';
import { Refusal } from '../../../core/contract/errors';
import { KEPT_FOR } from '../../../core/rules/retention';
import { MINUTE, SECOND } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import { lockKey } from '../../db/sql';
import type { Db, Row } from '../../db/tables';
import { transact } from '../../db/transact';
import { errorCode } from '../../operatorError';
import { findOrCreateUser, loadUser } from '../../records/people/users';
import { startSession } from '../../records/people/sessions';
import { hasTryLeft, nextSendAt } from './codeLimits';

const CODE_LIFETIME = 10 * MINUTE;
export const CODE_MEMORY = KEPT_FOR.signInCode;

type SentCode = Row<'signInCodes'>;

/** Answers alike whether or not the address has an account. */
export async function sendCode(context: AppContext, email: string): Promise<void> {
  const code = `${randomInt(10 ** CODE_DIGITS)}`.padStart(CODE_DIGITS, '0');
  const salt = randomBytes(16).toString('hex');
  const now = context.clock.now();
  // Checked once before the costly hash, and again under the lock.
  refuseEarlySend(await recentCodes(context.db, email, now), now);
  const codeHash = (await hashCode(code, salt)).toString('hex');

  const { seq } = await transact(context, async ({ db }) => {
    await lockKey(db, `email:${email}`);
    refuseEarlySend(await recentCodes(db, email, now), now);
    return db
      .insertInto('signInCodes')
      .values({ email, salt, codeHash, createdAt: now })
      .returning('seq')
      .executeTakeFirstOrThrow();
  });

  try {
    await context.mailer.sendSignInCode(email, code, CODE_LIFETIME / MINUTE);
  } catch (error) {
    // The mail server's own words may quote the address.
    context.log.error({ code: errorCode(error) }, 'A sign-in code could not be sent');
    await context.db.deleteFrom('signInCodes').where('seq', '=', seq).execute();
    throw new Refusal('UNAVAILABLE', { message: 'We could not send the code. Try again shortly' });
  }
}

export async function signInWithCode(
  context: AppContext,
  email: string,
  code: string,
): Promise<Session> {
  const now = context.clock.now();
  const sent = await spendTry(context, email, now);
  if (!timingSafeEqual(await hashCode(code, sent.salt), Buffer.from(sent.codeHash, 'hex'))) {
    throw new Refusal('WRONG_CODE');
  }
  return transact(context, async ({ db }) => {
    const used = await db
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .returning('seq')
      .execute();
    if (!used.some(({ seq }) => seq === sent.seq)) throw new Refusal('WRONG_CODE');
    const userId = await findOrCreateUser(db, email, now);
    return { token: await startSession(db, userId, now), user: await loadUser(db, userId) };
  });
}

/** Counts the try before it is judged, so that guesses sent together are all counted. */
function spendTry(context: AppContext, email: string, now: number): Promise<SentCode> {
  return transact(context, async ({ db }) => {
    await lockKey(db, `email:${email}`);
    const codes = await recentCodes(db, email, now);
    const [latest] = codes;
    if (!latest || now - latest.createdAt > CODE_LIFETIME) throw new Refusal('WRONG_CODE');
    if (!hasTryLeft(codes)) {
      throw new Refusal('WRONG_CODE', { message: 'Too many wrong tries. Ask for a new code' });
    }
    await db
      .updateTable('signInCodes')
      .set({ tries: latest.tries + 1 })
      .where('seq', '=', latest.seq)
      .execute();
    return latest;
  });
}

function refuseEarlySend(codes: readonly SentCode[], now: number): void {
  const allowedAt = nextSendAt(codes);
  if (allowedAt <= now) return;
  const retryAfterSec = Math.ceil((allowedAt - now) / SECOND);
  const delay = retryAfterSec <= 60 ? `${retryAfterSec} s` : `${Math.ceil(retryAfterSec / 60)} min`;
  throw new Refusal('RATE_LIMITED', {
    message: `You can ask for another code in ${delay}`,
    retryAfterSec,
  });
}

/** Newest first. Only the newest can sign in. */
function recentCodes(db: Db, email: string, now: number): Promise<SentCode[]> {
  return db
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .where('createdAt', '>', now - CODE_MEMORY)
    .orderBy('seq', 'desc')
    .execute();
}

// A fast hash of six digits could be reversed at once by anyone who read the table.
function hashCode(code: string, salt: string): Promise<Buffer> {
  return promisify<string, string, number, Buffer>(scrypt)(code, salt, 32);
}
