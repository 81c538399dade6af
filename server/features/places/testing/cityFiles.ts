import { join } from 'node:path';

/** The public data sets that the real-data tests and the benchmark read. */
export function cityFiles(folder = '../shared/data'): string[] {
  return [
    'dohmh-restaurants-2019.csv.gz',
    'dohmh-inspections-2025-sample.csv',
    'public-restrooms-2024.csv',
    'points-of-interest-2025.csv.gz',
    'retail-food-stores-statewide.csv.gz',
    'mta-subway-stations.csv',
  ].map((name) => join(folder, name));
}
