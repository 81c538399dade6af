import { createTransport } from 'nodemailer';
import { SECOND } from '../../core/time/durations';

export interface Mailer {
  sendSignInCode(email: string, code: string, validMinutes: number): Promise<void>;
}

const SMTP_PATIENCE = 10 * SECOND;

export function smtpMailer(url: string, from: string): Mailer {
  // Nodemailer would otherwise keep a person waiting for minutes on a dead mail server.
  const address = new URL(url);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(timeout)) address.searchParams.set(timeout, `${SMTP_PATIENCE}`);
  }
  const transport = createTransport(address.href);
  return {
    async sendSignInCode(email, code, validMinutes) {
      await transport.sendMail({
        from,
        to: email,
        subject: `${code} is your Nyc Line Tracker code`,
        text: `Enter ${code} to sign in to Nyc Line Tracker. It works once, for ${validMinutes} minutes.\n\nIf you did not ask for it, ignore this message.\n`,
      });
    },
  };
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
