import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Command } from 'commander';
import { clusterIn } from '../db/embedded';
import { backUp } from '../features/backup/backUp';
import { checkBackup, type Header } from '../features/backup/backupFile';
import { restore } from '../features/backup/restore';
import { OperatorError } from '../operatorError';
import { configFrom, withDatabaseOptions, type Flags } from './options';
import type { Task } from '../task';
import { runTask } from './tasks';

const backupTask: Task<{ path: string }> = {
  name: 'backup',
  async run(context, { path }, print) {
    print(`Backed up ${summarize(await backUp(context, path))} to ${path}.`);
  },
};

const restoreTask: Task<{ path: string }> = {
  name: 'restore',
  async run(context, { path }, print) {
    const header = await restore(context, path);
    print(`Restored ${summarize(header)}, as of ${header.createdAt}.`);
  },
};

export const backupTasks = [backupTask, restoreTask];

export function addBackupCommands(program: Command): void {
  withDatabaseOptions(program.command('backup <file>'))
    .description('write the whole database to one file, also while the server runs')
    .action((file: string, flags: Flags) => {
      const config = configFrom(flags);
      // A mistyped folder would otherwise replace a good backup with an empty one.
      if (!config.DATABASE_URL && !existsSync(clusterIn(config.DATA_DIR))) {
        throw new OperatorError(`There is no database in ${config.DATA_DIR}.`);
      }
      return runTask(config, backupTask, { path: resolve(file) });
    });

  withDatabaseOptions(program.command('restore <file>'))
    .description('load a backup into an empty database of either kind')
    .action(async (file: string, flags: Flags) => {
      const config = configFrom(flags);
      const path = resolve(file);
      await checkBackup(path);
      await runTask(config, restoreTask, { path });
    });
}

function summarize({ tables }: Header): string {
  return `${tables.reduce((sum, { rows }) => sum + rows, 0).toLocaleString('en-US')} rows`;
}
