import assert from 'node:assert/strict';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { CliProcess, runCli, type CliResult } from '../../server/testing/cliProcess';
import { Client } from '../../server/testing/client';

export const HEAP_CAP_MB = 256;

const PROGRAM = [
  process.execPath,
  `--max-old-space-size=${HEAP_CAP_MB}`,
  '--expose-gc',
  `--require=${resolve('faults/support/probe.cjs')}`,
  'bin/nyc-line-tracker.mjs',
];

export interface Memory extends NodeJS.MemoryUsage {
  peakRss: number;
}

/** A built server that can be killed and started again. Each start takes a free port. */
export class Instance {
  process!: CliProcess;
  /** Empty while it is down, so that nothing is sent to a port that may have changed hands. */
  url = '';
  readonly guest = this.as(undefined);

  constructor(private readonly settings: Record<string, string>) {}

  as(token: string | undefined): Client {
    return new Client(() => this.url, token);
  }

  launch(): void {
    this.process = new CliProcess(['serve', '--port', '0'], {
      program: PROGRAM,
      env: this.settings,
    });
    void this.process.exited.then(() => (this.url = ''));
  }

  async start(): Promise<void> {
    this.launch();
    this.url = await this.process.url();
  }

  async kill(): Promise<void> {
    await this.process.stop('SIGKILL');
  }

  async stop(): Promise<void> {
    assert.equal(
      await this.process.stop(),
      0,
      `The server did not stop well: ${this.process.stderr}`,
    );
  }

  /** Measured after a full garbage collection. */
  async memory(): Promise<Memory> {
    this.process.child.send('memory');
    const [memory] = await once(this.process.child, 'message');
    return memory as Memory;
  }
}

export function command(settings: Record<string, string>, ...args: string[]): Promise<CliResult> {
  return runCli(args, { program: PROGRAM, env: settings });
}

export function megabytes(bytes: number): number {
  return Math.round(bytes / 2 ** 20);
}
