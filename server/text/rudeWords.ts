import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';
import { bareLetters } from './bareLetters';

/** An ambiguous word is also a name, a dish or an ordinary word. */
export type Rudeness = 'slur' | 'explicit' | 'swearing' | 'ambiguous';

export interface RudeWord {
  word: string;
  rudeness: Rudeness;
}

const list = (words: string): string[] => words.trim().split(/\s+/);

/** Words that the library lacks. */
const ADDED = list(`
  asshole beaner cocksucker coon dickhead faggot gook paki raghead raped retarded spic towelhead wetback
`);

/** Named as in the library's English list. Whatever else it holds is sexually explicit. */
const GRADES: [Rudeness, string[]][] = [
  [
    'slur',
    list(`
      abeed africoon arabush beaner boonga chingchong fag faggot gook kike nigger paki raghead
      towelhead tranny wetback
    `),
  ],
  [
    'swearing',
    list('arse ass asshole bastard bitch bollocks dickhead fuck piss shit turd twat wank'),
  ],
  [
    'ambiguous',
    list(`
      abo anal anus boob chink cock coon cum dick dyke hooker negro prick pussy rape raped retard
      retarded scat semen sex spastic spic tit
    `),
  ],
];

/** Innocent words hold spellings shorter than this ("Scunthorpe"), so those count only as whole words. */
const TELLING_LENGTH = 6;
/** These are short, and yet in no innocent word. */
const UNMISTAKABLE = /fuck|bitch|n[i1]gg/;

/** What may stand around a word that is still that word. */
const PREFIX = /^(big|bull|dip|dumb|horse|jack)?$/;
const PLURAL = /^[sz]?$/;
const ENDING = /^([sz]|ed|ers?|ing?|t?y|bag|face|head|hole|show)?$/;
/** With another ending, a slur or an ambiguous word is most often innocent: Fagin, spicy, cumin. */
const SUFFIXES: Record<Rudeness, RegExp> = {
  slur: PLURAL,
  explicit: ENDING,
  swearing: ENDING,
  ambiguous: PLURAL,
};

/** Names and words that the library takes for a rude spelling. */
const INNOCENT = list('beanery bich niggard');

/** The id in a shared link spells a word only by chance. */
const HEX_ID = /\b[\da-f][\da-f-]{15,}\b/g;

const dataset = new DataSet<{ originalWord: string }>().addAll(englishDataset);
for (const word of ADDED) {
  dataset.addPhrase((phrase) =>
    phrase.setMetadata({ originalWord: word }).addPattern(parseRawPattern(word)),
  );
}
const { blacklistedTerms, whitelistedTerms = [] } = dataset.build();
const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...INNOCENT],
});

/** The rude words in a text, through look-alike letters, digits, repeats and s p a c i n g. */
export function findRudeWords(written: string): RudeWord[] {
  const text = toPlainWords(written);
  return matcher.getAllMatches(text).flatMap((match): RudeWord | [] => {
    const entry = dataset.getPayloadWithPhraseMetadata(match).phraseMetadata?.originalWord ?? '';
    const rudeness = GRADES.find(([, words]) => words.includes(entry))?.[0] ?? 'explicit';
    const found = text.slice(match.startIndex, match.endIndex + 1);
    const rest = text.slice(match.endIndex + 1);
    // "455 7th Avenue" and "FA6090" hold numbers and not spellings, and "Fu" is a name.
    const isNumber = !/\p{L}/u.test(found) || (/\d$/.test(found) && /^\d/.test(rest));
    if (isNumber || found.length < 3) return [];

    const [before = ''] = /\p{L}*$/u.exec(text.slice(0, match.startIndex)) ?? [];
    const [after = ''] = /^\p{L}*/u.exec(rest) ?? [];
    const isWhole = PREFIX.test(before) && SUFFIXES[rudeness].test(withoutRepeats(found, after));
    const isTelling = found.length >= TELLING_LENGTH || UNMISTAKABLE.test(found);
    const counts = isWhole || (isTelling && rudeness !== 'ambiguous');
    return counts ? { word: before + found + after, rudeness } : [];
  });
}

/** The library would read the "(" of "(until" as a "c", and the "!" that ends a word as an "i". */
function toPlainWords(text: string): string {
  return bareLetters(text)
    .toLowerCase()
    .replace(HEX_ID, ' ')
    .replace(/[(/_]|!(?!\p{L})/gu, ' ')
    .replace(/(?<![\p{L}'’])\p{L}(?:[ .*-]\p{L}(?!\p{L})){2,}/gu, (spaced) =>
      spaced.replace(/\P{L}/gu, ''),
    );
}

/** A match ends at the first of a run of one letter, and the rest of that run is no suffix. */
function withoutRepeats(found: string, after: string): string {
  const last = found.at(-1);
  return Array.from(after).every((letter) => letter === last) ? '' : after;
}
