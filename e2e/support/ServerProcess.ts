import { once } from 'node:events';
import { join } from 'node:path';
import {
  CliProcess,
  QUICK_START_FLAG,
  runCli,
  type CliOptions,
} from '../../server/testing/cliProcess';
import { createTestDatabase, type TestDatabase } from '../../server/testing/testDatabase';

const ROOT = join(__dirname, '../..');
const BUILT = [process.execPath, QUICK_START_FLAG, 'bin/nyc-line-tracker.mjs'];

interface ServerChoice {
  command?: 'serve' | 'demo';
  /** More environment variables, read when the server starts. */
  settings?: Record<string, string>;
}

/** The real server in a process of its own, with an empty database and a clock that can be moved on. */
export class ServerProcess {
  url = '';
  private shiftMs = 0;
  private cli!: CliProcess;
  private database!: TestDatabase;

  constructor(private readonly choice: ServerChoice) {}

  async start(): Promise<void> {
    const { command = 'serve', settings } = this.choice;
    this.database = await createTestDatabase();
    const NODE_OPTIONS = `--require ${JSON.stringify(join(__dirname, 'shiftClock.cjs'))}`;
    const options = this.optionsWith({ NODE_OPTIONS, LOG_LEVEL: 'error', ...settings });
    this.cli = new CliProcess([command, '--port', '0'], options);
    this.cli.child.stderr?.pipe(process.stderr);
    this.url = await this.cli.read(/(http:\/\/127\.0\.0\.1:\d+)\//);
  }

  async stop(): Promise<void> {
    await this.cli.stop('SIGKILL');
    await this.database.remove();
  }

  /** Runs one of the operator's commands on this server's data. */
  async run(...command: string[]): Promise<void> {
    const { code, stderr } = await runCli(command, this.optionsWith({}));
    if (code !== 0) throw new Error(stderr);
  }

  now(): number {
    return Date.now() + this.shiftMs;
  }

  async advance(durationMs: number): Promise<void> {
    this.cli.child.send(durationMs);
    [this.shiftMs] = await once(this.cli.child, 'message');
  }

  /** The next code printed for this address. */
  async signInCode(email: string): Promise<string> {
    const lead = `Sign-in code for ${email}: `;
    const code = await this.cli.read(new RegExp(`${lead.replace(/\W/g, '\\$&')}(\\d+)\n`));
    this.cli.stdout = this.cli.stdout.replace(lead + code, '');
    return code;
  }

  private optionsWith(settings: Record<string, string>): CliOptions {
    const env = { ...this.database.settings, ...settings };
    return { program: BUILT, cwd: ROOT, env };
  }
}
