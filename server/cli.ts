import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { description, version } from '../package.json';
import { addAccountCommand } from './commands/account';
import { addBackupCommands } from './commands/backup';
import { addDemoCommand } from './commands/demo';
import { addModeratorCommand } from './commands/moderator';
import { addPlacesCommand } from './commands/places';
import { addServeCommand } from './commands/serve';
import { OperatorError } from './operatorError';

// This file runs from server/ or, bundled, from dist/: either is one step below the package.
const webRoot = fileURLToPath(new URL('../dist/web', import.meta.url));

const program = new Command('nyc-line-tracker').description(description).version(version);
addServeCommand(program, webRoot);
addDemoCommand(program, webRoot);
addPlacesCommand(program);
addModeratorCommand(program);
addAccountCommand(program);
addBackupCommands(program);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
