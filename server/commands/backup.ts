import { resolve } from 'node:path';
import type { Command } from 'commander';
import { backUp } from '../features/backup/backUp';
import { checkBackup, type Header } from '../features/backup/backupFile';
import { restore } from '../features/backup/restore';
import { configFrom, withDatabaseOptions, type Flags } from './options';
import type { Task } from '../task';
import { runTask } from './tasks';

export const backupTask: Task<{ path: string }> = {
  name: 'backup',
  opening: 'leave',
  async run(context, { path }, print) {
    print(`Backed up ${summarize(await backUp(context, path))} to ${path}.`);
  },
};

export const restoreTask: Task<{ path: string }> = {
  name: 'restore',
  opening: 'create',
  async run(context, { path }, print) {
    const header = await restore(context, path);
    print(`Restored ${summarize(header)}, as of ${header.createdAt}.`);
  },
};

export const backupTasks = [backupTask, restoreTask];

export function addBackupCommands(program: Command): void {
  withDatabaseOptions(program.command('backup <file>'))
    .description('write the whole database to one file, also while the server runs')
    .action((file: string, flags: Flags) =>
      runTask(configFrom(flags), backupTask, { path: resolve(file) }),
    );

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
