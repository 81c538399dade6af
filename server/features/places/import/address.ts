import { wordsOf } from '../../../search';
import { plainNumber, tidy, titleCase } from './tidyText';

export interface AddressParts {
  readonly houseNumber: string;
  /** The street, or a whole address. */
  readonly street: string;
  readonly borough: string;
}

/** Each borough by its name, county, City Planning code and MTA code. */
const BOROUGHS = new Map(
  Object.entries({
    Manhattan: ['manhattan', 'new york', '1', 'm', 'mn'],
    Bronx: ['bronx', 'the bronx', '2', 'bx'],
    Brooklyn: ['brooklyn', 'kings', '3', 'bk'],
    Queens: ['queens', '4', 'q', 'qn'],
    'Staten Island': ['staten island', 'richmond', '5', 'si'],
  }).flatMap(([borough, spellings]) => spellings.map((spelling) => [spelling, borough] as const)),
);

/** The 57 of "West 57 Street", but not the house number of "25 Avenue B" or "4 St Marks Place". */
const NUMBERED_STREET =
  /\b\d+(?= (?:street|st|avenue|ave|av|road|rd|place|pl|drive|dr)\.?(?:,|$))/i;
const ordinalRules = new Intl.PluralRules('en', { type: 'ordinal' });
const ORDINAL_ENDINGS: Record<string, string> = { one: 'st', two: 'nd', few: 'rd' };

/** "351", "WEST   57 STREET" and "1" give "351 West 57th Street, Manhattan". No street, no address. */
export function formatAddress(parts: AddressParts): string {
  // The state's food-store file pads streets with "#".
  const lines = parts.street.split(',').map((line) => tidy(line.replace(/#+(?=\s|$)/g, '')));
  let street = titleCase(lines.filter(Boolean).join(', '));
  if (!street) return '';

  const borough = BOROUGHS.get(wordsOf(plainNumber(parts.borough)).join(' '));
  let houseNumber = titleCase(tidy(plainNumber(parts.houseNumber)));
  street = street.replace(NUMBERED_STREET, ordinal);
  if (borough === 'Queens') houseNumber = houseNumber.replace(/^(\d{2,3})(\d\d)$/, '$1-$2');

  const address = houseNumber ? `${houseNumber} ${street}` : street;
  return borough && !address.includes(`, ${borough}`) ? `${address}, ${borough}` : address;
}

function ordinal(number: string): string {
  return number + (ORDINAL_ENDINGS[ordinalRules.select(Number(number))] ?? 'th');
}
