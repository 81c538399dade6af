/**
 * The city's points of interest give a facility type and a domain within it as numbers. These
 * words for them were inferred from the names that each code holds.
 */
const FACILITY_KINDS: Partial<Record<string, string>> = {
  '1': 'housing',
  '2': 'school',
  '3': 'culture',
  '3.2': 'library',
  '3.3': 'theater',
  '3.4': 'museum',
  '4': 'recreation',
  '4.1': 'park',
  '4.4': 'beach',
  '4.6': 'zoo',
  '4.9': 'playground',
  '4.11': 'pool',
  '4.12': 'garden',
  '5': 'social services',
  '6': 'transport',
  '6.2': 'ferry',
  '6.7': 'pier',
  '7': 'business',
  '7.2': 'store',
  '7.3': 'market',
  '7.4': 'hotel',
  '7.5': 'restaurant',
  '8': 'government',
  '8.2': 'courthouse',
  '8.3': 'post office',
  '8.4': 'consulate',
  '9': 'place of worship',
  '10': 'health care',
  '11': 'public safety',
  '12': 'waterside',
  '13': 'landmark',
};

const MAX_KIND_LENGTH = 40;

/** A short lower-case label, with commas between alternatives: "bagels, pretzels". */
export function kindOf(name: string, kind: string, subkind: string): string {
  if (/\b(?:comfort station|restrooms?)\b/i.test(name)) return 'restroom';
  if (/^\d+$/.test(kind)) {
    return (subkind && (FACILITY_KINDS[`${kind}.${subkind}`] ?? FACILITY_KINDS[kind])) || '';
  }
  const label = kind
    .toLowerCase()
    .replace(/ \(.*|, including.*|^not listed.*|^other$/, '')
    .replace(/ ?\/ ?/g, ', ');
  return label.length <= MAX_KIND_LENGTH ? label : '';
}
