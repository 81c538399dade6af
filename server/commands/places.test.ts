import { Command } from 'commander';
import { afterEach, beforeAll, expect, it, vi } from 'vitest';
import { scratchFiles } from '../features/places/testing/files';
import { startPortal } from '../features/places/testing/portal';
import { ok } from '../testing/client';
import { useCity } from '../testing/testCity';
import { addPlacesCommand, placeTasks } from './places';
import { acceptTasks } from './tasks';

const city = useCity();
const file = scratchFiles();
beforeAll(() => acceptTasks(city.context, placeTasks));
afterEach(() => vi.restoreAllMocks());

/** Runs a command beside the running server: through it if embedded, else as a second client. */
async function places(...args: string[]): Promise<string> {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  const { DATA_DIR, DATABASE_URL } = city.database.settings;
  const database = DATABASE_URL ? ['--database-url', DATABASE_URL] : ['--data', DATA_DIR];
  const program = new Command();
  addPlacesCommand(program);
  await program.parseAsync(['places', ...args, ...database], { from: 'user' });
  return log.mock.calls.join('\n');
}

async function search(q: string) {
  return (await ok(city.guest.get(`/places?q=${q}`))).places;
}

it('imports by named columns, and the running server finds the place', async () => {
  const path = file('Shop;Spot\nZebu Tea;40,72 -73,99');
  await expect(places('import', path)).rejects.toThrow('name the columns with --name');
  expect(await places('import', path, '--name', 'Shop', '--point', 'Spot')).toContain(
    '1 place added',
  );
  await expect.poll(() => search('zebu'), { timeout: 20_000 }).toMatchObject([{ lat: 40.72 }]);
});

it('syncs from the base URL it is given', async () => {
  const portal = await startPortal((_, response) =>
    response.end('name,lat,lon\nOkapi,40.72,-73.99'),
  );
  expect(await places('sync', '--base-url', portal.url)).toContain(
    'Restaurants: 1 row, 1 place added',
  );
  await expect.poll(() => search('okapi'), { timeout: 20_000 }).toHaveLength(1);
  await expect(places('sync', '--base-url', 'portal')).rejects.toThrow('must start with http');
});
