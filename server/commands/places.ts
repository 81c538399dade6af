import { resolve } from 'node:path';
import { type Command, Option } from 'commander';
import type { NamedColumns } from '../features/places/import/columns';
import { importTask, syncTask } from '../features/places/import/importTasks';
import { configFrom, withDatabaseOptions, type Flags } from './options';
import { runTask } from './tasks';

export const placeTasks = [importTask, syncTask];

type ImportFlags = Flags & { complete?: boolean };

const COMPLETE = [
  '--complete',
  'retire the places that are no longer listed, even if the list looks cut short',
] as const;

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
    .option(...COMPLETE)
    .action(
      (
        files: string[],
        { data, databaseUrl, complete, ...columns }: ImportFlags & NamedColumns,
      ) => {
        const paths = files.map((file) => resolve(file));
        return runTask(configFrom({ data, databaseUrl }), importTask, { paths, columns, complete });
      },
    );

  withDatabaseOptions(places.command('sync'))
    .description("download and import the city's restaurants, restrooms and landmarks")
    .option('--base-url <url>', 'address of NYC Open Data (OPEN_DATA_URL)')
    .option(...COMPLETE)
    .action((flags: ImportFlags) => {
      const config = configFrom(flags);
      return runTask(config, syncTask, { baseUrl: config.OPEN_DATA_URL, complete: flags.complete });
    });
}
