import type { Command } from 'commander';
import type { User } from '../../core/contract/account';
import { setRole } from '../features/account/editAccount';
import { configFrom, readEmail, withDatabaseOptions, type Flags } from './options';
import type { Task } from '../task';
import { runTask } from './tasks';

export const setRoleTask: Task<{ email: string; role: User['role'] }> = {
  name: 'moderator',
  opening: 'migrate',
  async run(context, { email, role }, print) {
    await setRole(context, email, role);
    print(`${email} is ${role === 'moderator' ? 'now' : 'no longer'} a moderator.`);
  },
};

const CHANGES = [
  ['add', 'moderator', 'make an existing account a moderator'],
  ['remove', 'user', "take an account's moderator role away"],
] as const;

export function addModeratorCommand(program: Command): void {
  const moderator = program.command('moderator').description("change an account's role");
  for (const [name, role, description] of CHANGES) {
    withDatabaseOptions(moderator.command(`${name} <email>`))
      .description(description)
      .action((address: string, flags: Flags) =>
        runTask(configFrom(flags), setRoleTask, { email: readEmail(address), role }),
      );
  }
}
