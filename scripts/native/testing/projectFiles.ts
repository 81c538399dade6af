import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';

export const APP_ID = 'app.nyclinetracker';
export const LINK_SCHEME = 'nyclinetracker';

export const fromRoot = (...parts: string[]) =>
  path.join(import.meta.dirname, '../../..', ...parts);
export const read = (...parts: string[]) => readFileSync(fromRoot(...parts), 'utf8');
export const fontFiles = readdirSync(fromRoot('assets/fonts')).filter((name) =>
  name.endsWith('.ttf'),
);

/** The elements of an XML file with the given tag. Throws unless the file is well formed. */
export function elements(file: string, tag: string) {
  const onError = (_level: string, problem: string) => {
    throw new Error(`${file}: ${problem}`);
  };
  const document = new DOMParser({ onError }).parseFromString(read(file), 'text/xml');
  return Array.from(document.getElementsByTagName(tag));
}

/** What the first group of `pattern` captures anywhere in the device adapters. */
export function namedInAdapters(pattern: RegExp) {
  return readdirSync(fromRoot('src/utils/platform'))
    .filter((name) => !name.includes('.test.'))
    .flatMap((name) => [...read('src/utils/platform', name).matchAll(pattern)])
    .map((match) => match[1]!);
}
