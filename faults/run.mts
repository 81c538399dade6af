// The fault suite: see docs/operations.md. Everything it starts listens on 127.0.0.1 only.
import { setTimeout as sleep } from 'node:timers/promises';
import { Argument, Command } from 'commander';
import { MINUTE, SECOND } from '../core/time/durations';
import { deadMail } from './scenarios/deadMail';
import { failingWrites, fullDisk } from './scenarios/fullDisk';
import { kills } from './scenarios/kills';
import { malformed } from './scenarios/malformed';
import { outages } from './scenarios/outages';
import { secondProcess } from './scenarios/secondProcess';
import { soak } from './scenarios/soak';
import { Lab } from './support/lab';
import { Random } from './support/random';
import { SIZES, type Scenario } from './support/scenario';

const SCENARIOS: Record<string, Scenario> = {
  'kills-embedded': kills('embedded'),
  'kills-postgres': kills('PostgreSQL'),
  outages,
  'second-process': secondProcess,
  'failing-writes': failingWrites,
  'full-disk': fullDisk,
  'dead-mail': deadMail,
  malformed,
  soak,
};
/** It mounts a tmpfs, which many CI containers forbid. */
const NOT_IN_SHORT = 'full-disk';

const program = new Command('npm run faults --')
  .addArgument(new Argument('[scenarios...]', 'default: all').choices(Object.keys(SCENARIOS)))
  .option('--short', 'the same checks at a size that suits CI')
  .option('--seed <seed>', 'another sequence of inputs and kill times', '1')
  .parse();
const { short: isShort = false, seed } = program.opts<{ short?: boolean; seed: string }>();
const size = isShort ? SIZES.short : SIZES.full;
const isChosen = (name: string): boolean =>
  program.args.length > 0 ? program.args.includes(name) : !isShort || name !== NOT_IN_SHORT;

async function timeLimit(): Promise<never> {
  await sleep((isShort ? 5 : 180) * MINUTE);
  throw new Error('The scenario did not finish');
}

const lab = await Lab.open(size.users);
let closing: Promise<void> | undefined;
const leave = async (code: number): Promise<never> => {
  await (closing ??= lab.close());
  process.exit(code);
};
process.once('SIGINT', () => leave(130)).once('SIGTERM', () => leave(143));

let failures = 0;
for (const [name, scenario] of Object.entries(SCENARIOS)) {
  if (closing || !isChosen(name)) continue;
  const started = performance.now();
  try {
    const run = { lab, size, isShort, random: new Random(`${seed} ${name}`) };
    const summary = await Promise.race([scenario(run), timeLimit()]);
    console.log(
      `ok    ${name} (${Math.round((performance.now() - started) / SECOND)} s): ${summary}`,
    );
  } catch (error) {
    failures += 1;
    console.error(`FAIL  ${name}:`, error, lab.serverLogs());
  }
  await lab.killServers();
}
await leave(failures > 0 ? 1 : 0);
