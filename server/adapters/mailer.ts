import { createTransport } from 'nodemailer';
import { SECOND } from '../../core/time/durations';

export interface Mailer {
  sendSignInCode(email: string, code: string, validMinutes: number): Promise<void>;
}

/** Under the 10 seconds after which the app gives up and blames its own connection. */
const SMTP_PATIENCE = 7 * SECOND;

export function smtpMailer(url: string, from: string): Mailer {
  // Nodemailer would otherwise hold a connection to a dead mail server for minutes.
  const address = new URL(url);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(timeout)) address.searchParams.set(timeout, `${SMTP_PATIENCE}`);
  }
  const transport = createTransport(address.href);
  return {
    async sendSignInCode(email, code, validMinutes) {
      const sending = transport.sendMail({
        from,
        to: email,
        subject: `${code} is your Nyc Line Tracker code`,
        text: `Enter ${code} to sign in to Nyc Line Tracker. It works once, for ${validMinutes} minutes.\n\nIf you did not ask for it, ignore this message.\n`,
      });
      await withinPatience(sending);
    },
  };
}

/** Nodemailer times each step by itself, so a slow server could outlast any of its limits. */
function withinPatience(sending: Promise<unknown>): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const tooSlow = Object.assign(new Error('The mail server is too slow'), { code: 'ETIMEDOUT' });
    const timer = setTimeout(reject, SMTP_PATIENCE, tooSlow);
    sending.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** For a server with no mail server: whoever can read its terminal passes the code on. */
export const terminalMailer: Mailer = {
  async sendSignInCode(email, code) {
    process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
  },
};

/** Keeps each address's latest code, for the demo and for tests. */
export class MemoryMailer implements Mailer {
  readonly codes = new Map<string, string>();

  async sendSignInCode(email: string, code: string): Promise<void> {
    this.codes.set(email, code);
  }
}
