// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres';

const [command, ...args] = process.argv.slice(2);
if (!command) throw new Error('Name the command to run.');

const postgres = await startPostgres();
// Ctrl-C ends the command; this process stays to stop the database.
process.on('SIGINT', () => undefined);
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.remove();
process.exitCode = status ?? 1;
