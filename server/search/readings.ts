import { type Area, areaNamed } from './areas';
import { CHINESE_KINDS } from './synonyms';
import { FILLER_WORDS } from './words';

/** One way to read a query: the words to look for, and where. */
export interface Reading {
  readonly terms: readonly string[];
  readonly area?: Area | undefined;
}

const MAX_AREA_WORDS = 3;
const MIN_JOINED_LENGTH = 3;

/** What people type around a place's name or address. Each pattern is replaced by its first group. */
const PADDING = [
  // An ordinal cut from its number: "5 th ave", "3 rd street".
  /(\d) (?:th|nd|(?:st|rd)(?= (?:st|street|ave?|avenue|pl|place|rd|road|dr|drive)\b))\b/g,
  /^(?:(?:how (?:long|busy)|where|what) is |wheres |whats |is (?:there )?|donde (?:esta|hay) )()(?:the |an? |el |la |un |una )?/,
  /^(?:the )?(?:lines?|queue|wait(?: time)?|fila|cola|nearest|closest|best|public|directions)(?: (?:at|for|outside|to|en|de|para))? ()/,
  / (?:lines?|queue|wait(?: time)?|hours|menu|busy|crowded|open|today|tonight|(?:right |open )?now|near (?:me|here)|nearby|cerca(?: de mi)?|publicos?)$()/,
  / (?:(?:new york (?:city )?|nyc |ny )*(?:new york(?: city)?|nyc|ny|1[01]\d{3}))$()/,
  // A unit: "suite 1", "2nd floor", or a bare "#4b" after the street.
  / (?:(?:\d+|ground|first|second|third) (?:floor|fl)$|(?:suite|ste|apt|apartment|unit|floor|fl|room|rm) (?:\d\w*|\w\d*)\b)()/g,
  /(\d .* (?:st|street|ave?|avenue|blvd|boulevard|rd|road|pl|place|broadway|concourse|pkwy|parkway)) [a-z]?\d{1,4}[a-z]?$/,
  new RegExp(`(?:^| )(?:${[...FILLER_WORDS, 'near', 'by', 'en'].join('|')})(?= |$)()`, 'g'),
  // Chinese has no spaces, so "附近的厕所" (a restroom nearby) is one word.
  new RegExp(`\\p{Script=Han}*?(${CHINESE_KINDS.join('|')})\\p{Script=Han}*`, 'u'),
];

/**
 * Ever shorter readings of a query, each without one more thing that may be no part of a name. They
 * come one at a time because the words may belong after all: "line at the high line".
 */
export function* shortenings(terms: readonly string[]): Generator<Reading> {
  let reading: Reading | undefined = { terms };
  while ((reading = withoutPadding(reading) ?? withoutClosingArea(reading))) yield reading;
}

function withoutPadding({ terms, area }: Reading): Reading | undefined {
  const text = terms.join(' ');
  for (const pattern of PADDING) {
    const shorter = text.replace(pattern, '$1').trim();
    if (shorter && shorter !== text) return { terms: shorter.split(' '), area };
  }
  return undefined;
}

function withoutClosingArea({ terms, area }: Reading): Reading | undefined {
  if (area?.centre) return undefined;
  for (let length = Math.min(MAX_AREA_WORDS, terms.length - 1); length > 0; length--) {
    const named = areaNamed(terms.slice(-length));
    if (named) return { terms: terms.slice(0, -length), area: named };
  }
  return undefined;
}

/** "williamsburg smorgasburg". It is a last resort, since so many names begin with an area. */
export function withoutOpeningArea({ terms, area }: Reading): Reading | undefined {
  if (area?.centre) return undefined;
  for (let length = Math.min(MAX_AREA_WORDS, terms.length - 1); length > 0; length--) {
    const named = areaNamed(terms.slice(0, length));
    if (named) return { terms: terms.slice(length), area: named };
  }
  return undefined;
}

/** The terms without a kind of place at either end: "pizza lucali", "joes ice cream". */
export function withoutKind(
  terms: readonly string[],
  isKind: (terms: readonly string[]) => boolean,
): string[][] {
  const found: string[][] = [];
  for (let length = 1; length <= 2 && length < terms.length; length++) {
    if (isKind(terms.slice(-length))) found.push(terms.slice(0, -length));
    if (isKind(terms.slice(0, length))) found.push(terms.slice(length));
  }
  return found;
}

/** The terms with one space added or removed, wherever that yields known words. */
export function respacings(
  terms: readonly string[],
  isKnown: (word: string) => boolean,
): string[][] {
  const found: string[][] = [];
  terms.forEach((term, at) => {
    const next = terms[at + 1];
    const joined = term + (next ?? '');
    if (next && joined.length >= MIN_JOINED_LENGTH && isKnown(joined))
      found.push(terms.toSpliced(at, 2, joined));
    for (let cut = 1; cut < term.length; cut++) {
      const halves = [term.slice(0, cut), term.slice(cut)];
      if (halves.every(isKnown)) found.push(terms.toSpliced(at, 1, ...halves));
    }
  });
  return found;
}
