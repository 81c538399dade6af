import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { createEmptyDataDir } from '../../server/testing/emptyDataDir';

const ROOT = join(__dirname, '../..');

const programs = {
  built: ['bin/nyc-line-tracker.mjs'],
  source: ['--import', 'tsx', 'server/cli.ts'],
};

interface ServerChoice {
  program: keyof typeof programs;
  command?: 'serve' | 'demo';
  /** More environment variables, read when the server starts. */
  settings?: Record<string, string>;
}

/** The real server in a process of its own, with an empty database and a clock that can be moved on. */
export class ServerProcess {
  url = '';
  private shiftMs = 0;
  private child!: ChildProcess;
  private output: string[] = [];
  private readonly events = new EventEmitter();
  private readonly dataDir = createEmptyDataDir();

  constructor(private readonly choice: ServerChoice) {}

  async start(): Promise<void> {
    const { program, command = 'serve', settings } = this.choice;
    const preload = ['--require', join(__dirname, 'shiftClock.cjs')];
    this.child = spawn(
      process.execPath,
      [...preload, ...programs[program], command, '--port', '0'],
      {
        cwd: ROOT,
        // Nothing else is inherited, so a developer's own database or mail server is never used.
        env: { PATH: process.env.PATH, DATA_DIR: this.dataDir, LOG_LEVEL: 'error', ...settings },
        stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
      },
    );
    createInterface(this.child.stdout!).on('line', (line) => {
      this.output.push(line);
      this.events.emit('output');
    });
    this.child.on('exit', () => this.events.emit('output'));
    this.url = await this.read((line) => /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0]);
  }

  async stop(): Promise<void> {
    if (this.isRunning()) {
      this.child.kill('SIGKILL');
      await once(this.child, 'exit');
    }
    rmSync(this.dataDir, { recursive: true, force: true });
  }

  /** Runs one of the operator's commands on this server's data. */
  async run(...command: string[]): Promise<void> {
    await promisify(execFile)(process.execPath, [...programs[this.choice.program], ...command], {
      cwd: ROOT,
      env: { PATH: process.env.PATH, DATA_DIR: this.dataDir },
    });
  }

  now(): number {
    return Date.now() + this.shiftMs;
  }

  async advance(durationMs: number): Promise<void> {
    this.child.send(durationMs);
    [this.shiftMs] = await once(this.child, 'message');
  }

  /** The next code printed for this address. */
  signInCode(email: string): Promise<string> {
    const lead = `Sign-in code for ${email}: `;
    return this.read((line) => (line.startsWith(lead) ? line.slice(lead.length) : undefined));
  }

  private isRunning(): boolean {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  /** Waits for a line of output that `pick` makes something of, and uses that line up. */
  private async read(pick: (line: string) => string | undefined): Promise<string> {
    for (;;) {
      const index = this.output.findIndex(pick);
      if (index !== -1) return pick(this.output.splice(index, 1)[0]!)!;
      if (!this.isRunning()) throw new Error(`The server exited:\n${this.output.join('\n')}`);
      await once(this.events, 'output');
    }
  }
}
