const NUMBER_NAMES = [
  'first one',
  'second two',
  'third three',
  'fourth four',
  'fifth five',
  'sixth six',
  'seventh seven',
  'eighth eight',
  'ninth nine',
  'tenth ten',
  'eleventh eleven',
  'twelfth twelve',
];

/** Each entry lists spellings of one word. "st" stands in two, so "street" is never "saint". */
const GROUPS = [
  'street st',
  'saint st',
  'avenue ave av',
  'boulevard blvd',
  'road rd',
  'place pl',
  'drive dr',
  'lane ln',
  'court ct',
  'terrace ter',
  'parkway pkwy',
  'highway hwy',
  'expressway expy',
  'turnpike tpke',
  'plaza plz',
  'square sq',
  'broadway bway',
  'east e',
  'west w',
  'north n',
  'south s',
  'and n',
  'fort ft',
  'mount mt',
  'heights hts',
  'center centre ctr',
  'building bldg',
  'theater theatre',
  'brothers bros',
  'company co',
  'delicatessen deli',
  'barbecue barbeque bbq',
  'donut donuts doughnut doughnuts',
  'restroom restrooms bathroom bathrooms toilet toilets wc',
  ...NUMBER_NAMES.map((names, index) => `${names} ${index + 1}`),
].map((group) => group.split(' '));

/** Shorter beginnings would stand for too many words. */
const MIN_BEGINNING = 3;

const synonyms = new Map<string, string[]>();
const synonymsByBeginning = new Map<string, string[]>();

function extend(table: Map<string, string[]>, key: string, words: string[]): void {
  table.set(key, [...new Set([...(table.get(key) ?? []), ...words])]);
}

for (const group of GROUPS) {
  for (const word of group) {
    extend(synonyms, word, group);
    for (let length = MIN_BEGINNING; length < word.length; length++) {
      extend(synonymsByBeginning, word.slice(0, length), group);
    }
  }
}

export const SYNONYMS: readonly string[] = [...synonyms.keys()];

/** Every spelling of a word, itself included. */
export function spellingsOf(word: string): readonly string[] {
  return synonyms.get(word) ?? [word];
}

/** What a half-typed word may abbreviate to: "aven" gives "ave". */
export function spellingsOfBeginning(beginning: string): readonly string[] {
  return synonymsByBeginning.get(beginning) ?? [];
}
