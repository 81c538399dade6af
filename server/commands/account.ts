import { Option, type Command } from 'commander';
import { PROVIDER_NAMES, type Provider } from '../../core/contract/identity';
import type { Db } from '../db/tables';
import { OperatorError } from '../operatorError';
import { findPerson } from '../records/people/people';
import type { Task } from '../task';
import { deleteAccount } from '../workflows/deleteAccount/deleteAccount';
import { configFrom, readEmail, withDatabaseOptions, type Flags } from './options';
import { runTask } from './tasks';

interface Deletion {
  email: string;
  provider?: Provider;
  messages?: boolean;
}

export const deleteAccountTask: Task<Deletion> = {
  name: 'account delete',
  opening: 'migrate',
  async run(context, deletion, print) {
    const { email, provider, messages } = deletion;
    const kind = provider ? `${PROVIDER_NAMES[provider]} account` : 'account';
    const [account, ...others] = await findAccounts(context.db, deletion);
    if (!account) throw new OperatorError(`${email} has no ${kind}.`);
    if (others.length > 0) throw new OperatorError(`${email} has more than one ${kind}.`);
    await deleteAccount(context, account, messages ? 'delete' : 'keep');
    print(`The ${kind} of ${email} is deleted.`);
  },
};

export function addAccountCommand(program: Command): void {
  const account = program.command('account').description('act for someone who cannot sign in');
  withDatabaseOptions(account.command('delete <email>'))
    .description('delete an account, as its owner can in the app')
    .addOption(
      new Option('--provider <name>', 'the account that signs in this way').choices(
        Object.keys(PROVIDER_NAMES),
      ),
    )
    .option('--messages', 'delete its chat messages too')
    .action((address: string, { provider, messages, ...flags }: Flags & Partial<Deletion>) =>
      runTask(configFrom(flags), deleteAccountTask, {
        email: readEmail(address),
        provider,
        messages,
      }),
    );
}

/** An Apple or Google account keeps no address, so it is found through its person. */
async function findAccounts(db: Db, { email, provider }: Deletion): Promise<{ id: string }[]> {
  const users = db.selectFrom('users').select('users.id');
  if (!provider) return users.where('email', '=', email).execute();
  return users
    .innerJoin('identities', 'identities.userId', 'users.id')
    .where('provider', '=', provider)
    .where('personId', '=', await findPerson(db, { email }))
    .execute();
}
