const list = (words: string): ReadonlySet<string> => new Set(words.split(' '));

const PLACEHOLDER =
  /^(?:0+|n\/?a|nk[an]|nan|none|null|unknown|undefined|tbd|not (?:listed|applicable|available)|[^\p{L}\p{N}]*)$/iu;
const SMALL_WORDS = list('and at by de del for in of on the to');
/** A word without a vowel is taken for initials (CVS, KFC), but these are abbreviations. */
const ABBREVIATIONS = list(
  'st nd rd th pl dr ln ct sq ft mt mr mrs jr sr mc ng blvd plz hts ctr bldg ltd prk mkt',
);
const INITIALS = list(
  'ii iii iv vi vii viii ny nyc nyu nypd fdny dsny nypl nycha cuny usa us usta un lga mta lirr ' +
    'ymca ywca ihop amc abc ikea vip dmv ems',
);

/** One line of text with single spaces, or nothing for a placeholder such as "N/A". */
export function tidy(text: string): string {
  const line = text
    .replaceAll('\u0092', '’')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .replace(/[\u200b\ufeff\u00ad]/g, '')
    .trim()
    .normalize('NFC');
  return PLACEHOLDER.test(line) ? '' : line;
}

/** Undoes what a spreadsheet does to a house number or code: "1,007" and "1007.0" are "1007". */
export function plainNumber(text: string): string {
  const [, thousands = '', units] =
    /^(?:(\d{1,2})[,.\s](?=\d{3}))?(\d+)(?:[.,]0+)?$/.exec(text) ?? [];
  return units ? thousands + units : text;
}

/** Gives upper-case text the capitals of a sign. Text with its own capitals is left alone. */
export function titleCase(text: string): string {
  if (/\p{Ll}/u.test(text.replace(/\d(?:st|nd|rd|th)\b/g, ''))) return text;
  return text.replace(/[\p{L}\p{N}]+(?:['’]\p{L}+)*/gu, (word, at: number) => {
    const lower = word.toLowerCase();
    if (/\d/.test(word)) return /^\d+(?:st|nd|rd|th|['’]s)$/.test(lower) ? lower : word;
    if (SMALL_WORDS.has(lower) && text[at - 1] === ' ' && text[at + word.length] === ' ') {
      return lower;
    }
    const [stem = '', ...endings] = lower.split(/(?=['’])/);
    const ending = endings.join('');
    if (isInitials(stem, at)) {
      // O'Brien and L'Artusi, but Z's and I'm.
      const isElision = stem.length === 1 && ending.length > 3;
      return (
        stem.toUpperCase() + (isElision ? ending.charAt(0) + capital(ending.slice(1)) : ending)
      );
    }
    if (/^mc.{3}/.test(stem)) return `Mc${capital(stem.slice(2))}${ending}`;
    return capital(lower);
  });
}

function isInitials(word: string, at: number): boolean {
  // "IS 61" is a school; anywhere else the word is a verb.
  if (word === 'is') return at === 0;
  if (word.length === 1 || INITIALS.has(word)) return true;
  return /^[b-df-hj-np-tv-xz]+$/.test(word) && !ABBREVIATIONS.has(word);
}

function capital(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}
