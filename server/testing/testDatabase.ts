import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { createEmptyDataDir } from './emptyDataDir';

/** A PostgreSQL server on which tests may create databases. Without it they use the embedded one. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export interface TestDatabase {
  settings: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const DATA_DIR = POSTGRES_URL ? await mkdtemp(join(tmpdir(), 'nlt-test-')) : createEmptyDataDir();
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!POSTGRES_URL) return { settings: { DATA_DIR }, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    settings: { DATA_DIR, DATABASE_URL: new URL(`/${name}`, POSTGRES_URL).href },
    async remove() {
      await administer(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
