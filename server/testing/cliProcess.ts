import { spawn, type ChildProcess } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

/** Optimizing the embedded database's WebAssembly costs seconds that a test's short life never repays. */
export const QUICK_START_FLAG = '--liftoff-only';

/** How to run the command line, from the repository's root. */
export const FROM_SOURCE = [process.execPath, QUICK_START_FLAG, '--import', 'tsx', 'server/cli.ts'];

export interface CliOptions {
  program?: string[];
  env?: Record<string, string | undefined>;
  cwd?: string;
}

/** The command line in a process of its own. */
export class CliProcess {
  stdout = '';
  stderr = '';
  readonly child: ChildProcess;
  /** The exit code, or null after a signal. */
  readonly exited: Promise<number | null>;
  private hasExited = false;
  private readonly events = new EventEmitter();

  constructor(args: string[], { program = FROM_SOURCE, env, cwd }: CliOptions = {}) {
    const [command = '', ...leading] = program;
    this.child = spawn(command, [...leading, ...args], {
      cwd,
      // Nothing else is inherited, so a developer's own database or mail server is never used.
      env: { PATH: process.env.PATH, ...env },
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    });
    for (const stream of ['stdout', 'stderr'] as const) {
      this.child[stream]?.setEncoding('utf8').on('data', (text: string) => {
        this[stream] += text;
        this.events.emit('change');
      });
    }
    this.exited = once(this.child, 'close').then(([code]) => {
      this.hasExited = true;
      this.events.emit('change');
      return code as number | null;
    });
  }

  get isRunning(): boolean {
    return !this.hasExited;
  }

  /** The first group of `pattern`, once it has been printed. */
  async read(pattern: RegExp): Promise<string> {
    for (;;) {
      const found = pattern.exec(this.stdout)?.[1];
      if (found !== undefined) return found;
      if (this.hasExited) throw new Error(`The process exited:\n${this.stdout}${this.stderr}`);
      await once(this.events, 'change');
    }
  }

  /** The address of `serve`, once it is ready. */
  url(): Promise<string> {
    return this.read(/is at (http:\S+)\/app\//);
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.child.kill(signal);
    return this.exited;
  }
}

export interface CliResult {
  code: number | null;
  stdout: string;
  stderr: string;
}

export async function runCli(args: string[], options?: CliOptions): Promise<CliResult> {
  const cli = new CliProcess(args, options);
  const code = await cli.exited;
  return { code, stdout: cli.stdout, stderr: cli.stderr };
}
