import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { startPostgres, type Postgres } from '../../scripts/postgres';
import { parseConfig } from '../../server/config';
import { openDatabase } from '../../server/db/database';
import type { Db } from '../../server/db/tables';
import { generateDisplayName, nameColumns } from '../../server/records/people/users';
import { hashToken } from '../../server/records/people/sessions';
import { createLogger } from '../../server/log';
import { createEmptyDataDir } from '../../server/testing/emptyDataDir';
import { Instance } from './instance';

export type Engine = 'embedded' | 'PostgreSQL';

/** The setting that names a database. */
export type Store = { DATA_DIR: string } | { DATABASE_URL: string };

/** A database with signed-in users, of whom the first is a moderator. */
export interface City {
  store: Store;
  tokens: string[];
}

/** Makes the databases and servers that the scenarios break, and clears them away. */
export class Lab {
  private readonly instances: Instance[] = [];
  private embeddedTemplate?: { folder: string; tokens: string[] };

  private constructor(
    readonly folder: string,
    readonly postgres: Postgres,
    private readonly userCount: number,
  ) {}

  static async open(userCount: number): Promise<Lab> {
    return new Lab(await mkdtemp(join(tmpdir(), 'nlt-faults-')), await startPostgres(), userCount);
  }

  async emptyPostgres(): Promise<Store> {
    const name = `city_${randomUUID().slice(0, 8)}`;
    await withDatabase({ DATABASE_URL: this.postgres.url }, (db) =>
      sql`create database ${sql.id(name)}`.execute(db),
    );
    return { DATABASE_URL: new URL(`/${name}`, this.postgres.url).href };
  }

  async city(engine: Engine): Promise<City> {
    if (engine === 'embedded') return this.embeddedCity();
    const store = await this.emptyPostgres();
    return { store, tokens: await this.signUp(store) };
  }

  /** Copied from the first one made, so that the users are signed up only once. */
  async embeddedCity(parent = this.folder): Promise<City & { store: { DATA_DIR: string } }> {
    const folder = this.embeddedTemplate?.folder ?? createEmptyDataDir();
    this.embeddedTemplate ??= { folder, tokens: await this.signUp({ DATA_DIR: folder }) };
    const DATA_DIR = join(parent, randomUUID());
    await cp(folder, DATA_DIR, { recursive: true });
    return { store: { DATA_DIR }, tokens: this.embeddedTemplate.tokens };
  }

  async serve(store: Store, settings: Record<string, string> = {}): Promise<Instance> {
    const instance = new Instance({ ...store, ...settings });
    this.instances.push(instance);
    await instance.start();
    return instance;
  }

  /** The end of each server's log, to show beside a failure. */
  serverLogs(): string {
    return this.instances.map(({ process }) => `\n${process.stderr.slice(-3000)}`).join('');
  }

  async killServers(): Promise<void> {
    await Promise.all(this.instances.splice(0).map((instance) => instance.kill()));
  }

  async close(): Promise<void> {
    await this.killServers();
    await this.postgres.remove();
    for (const folder of [this.folder, this.embeddedTemplate?.folder])
      if (folder) await rm(folder, { recursive: true, force: true });
  }

  // Straight into the database: a sign-in code's slow hash would take minutes for this many.
  private async signUp(store: Store): Promise<string[]> {
    const now = Date.now();
    const people = Array.from({ length: this.userCount }, () => ({
      id: randomUUID(),
      token: randomUUID(),
    }));
    const users = people.map(({ id }, index) => ({
      id,
      personId: id,
      ...nameColumns(generateDisplayName()),
      role: index === 0 ? ('moderator' as const) : ('user' as const),
      createdAt: now,
    }));
    const sessions = people.map(({ id, token }) => ({
      userId: id,
      tokenHash: hashToken(token),
      lastUsedAt: now,
    }));
    await withDatabase(store, async (db) => {
      await db
        .insertInto('people')
        .values(people.map(({ id }) => ({ id })))
        .execute();
      await db.insertInto('users').values(users).execute();
      await db.insertInto('sessions').values(sessions).execute();
    });
    return people.map(({ token }) => token);
  }
}

/** Opens a database in this process. An embedded one must have no server running. */
export async function withDatabase<T>(store: Store, use: (db: Db) => Promise<T>): Promise<T> {
  const database = await openDatabase(parseConfig(store), createLogger('error'));
  return use(database.db).finally(() => database.close());
}
