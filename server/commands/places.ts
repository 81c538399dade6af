import { resolve } from 'node:path';
import { type Command, Option } from 'commander';
import * as z from 'zod';
import type { NamedColumns } from '../features/places/import/columns';
import { OPEN_DATA_URL } from '../features/places/import/openData';
import { importTask, syncTask } from '../features/places/import/importTasks';
import { OperatorError } from '../operatorError';
import { configFrom, withDatabaseOptions, type Flags } from './options';
import { runTask } from './tasks';

export const placeTasks = [importTask, syncTask];

const baseUrlSchema = z.url({ protocol: /^https?$/ });

export function addPlacesCommand(program: Command): void {
  const places = program.command('places').description('add places to search');

  withDatabaseOptions(places.command('import <files...>'))
    .description('import CSV files, gzipped or not; flags name the columns that are not recognised')
    .option('--name <column>', "the place's name")
    .option('--lat <column>', 'latitude, in decimal degrees')
    .option('--lon <column>', 'longitude, in decimal degrees')
    .addOption(
      new Option('--point <column>', 'both at once: "POINT (lon lat)" or "lat, lon"').conflicts([
        'lat',
        'lon',
      ]),
    )
    .option('--address <column>', 'street address')
    .option('--kind <column>', 'what the place is, such as "bakery"')
    .action((files: string[], { data, databaseUrl, ...columns }: Flags & NamedColumns) => {
      const paths = files.map((file) => resolve(file));
      return runTask(configFrom({ data, databaseUrl }), importTask, { paths, columns });
    });

  withDatabaseOptions(places.command('sync'))
    .description("download and import the city's restaurants, restrooms and landmarks")
    .addOption(
      new Option('--base-url <url>', 'address of NYC Open Data')
        .env('OPEN_DATA_URL')
        .default(OPEN_DATA_URL),
    )
    .action(({ baseUrl, ...flags }: Flags & { baseUrl: string }) => {
      if (!baseUrlSchema.safeParse(baseUrl).success) {
        throw new OperatorError(`The base URL "${baseUrl}" must start with http:// or https://.`);
      }
      return runTask(configFrom(flags), syncTask, { baseUrl });
    });
}
