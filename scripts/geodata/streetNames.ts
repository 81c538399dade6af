const INITIALISMS = /^(FDR|JFK|LGA|LIRR|RFK|NY|NYC|VA|PS|HS|SI|SIR|QBCC|TAS|BQE|LIE)$/;
const MINOR_WORDS = /^(OF|THE|AND|AT)$/;
const NOT_A_CORNER =
  /NON.?PUBLIC|NOT A STOP|LAYOVER|\b(EXIT|RAMP|OPP|BUS|TERMINAL|ENTRANCE)\b|[()#]/;

/** The feeds spell one street several ways; these bring them to the form on the street sign. */
const SPELLINGS: [RegExp, string][] = [
  [/^AVE?(NUE)? OF (THE )?AMERICAS$/, '6 AV'],
  [/^AVE? ([A-Z])$/, 'AVENUE $1'],
  [/(\d)(ST|ND|RD|TH)\b/, '$1'],
  [/(.) AVE(NUE)?\b/, '$1 AV'],
  [/ STREET\b/, ' ST'],
  [/ ROAD\b/, ' RD'],
  [/ LA(NE)?$/, ' LN'],
  [/ BL$/, ' BLVD'],
  [/ PY$/, ' PKWY'],
  [/ (EXP|EP)\.?$/, ' EXPWY'],
  [/^(E|W|N|S)(?:AST|EST|ORTH|OUTH) (\d|HOUSTON)/, '$1 $2'],
  [/ AV S$/, ' AV SOUTH'],
  [/^W BROADWAY$/, 'WEST BROADWAY'],
  [/^SAINT /, 'ST '],
  [/^DE KALB /, 'DEKALB '],
];

function capitalize(word: string, position: number): string {
  if (INITIALISMS.test(word)) return word;
  if (position > 0 && MINOR_WORDS.test(word)) return word.toLowerCase();
  return word
    .toLowerCase()
    .replace(/(?<=^|^mc|^o'|^de(?=kalb)|-)[a-z]/g, (letter) => letter.toUpperCase());
}

function streetName(raw: string): string {
  return SPELLINGS.reduce(
    (name, [spelling, standard]) => name.replace(spelling, standard),
    raw.trim().replace(/\s+/g, ' '),
  )
    .split(' ')
    .map(capitalize)
    .join(' ');
}

/** "5 AV/W 42 ST" is a stop on 5 Av at W 42 St. Null when the name is not a street corner. */
export function parseCorner(stopName: string): { on: string; at: string } | null {
  const name = stopName.toUpperCase();
  const [on, at, ...more] = name.split('/').map(streetName);
  if (!on || !at || more.length > 0 || at.endsWith(on) || NOT_A_CORNER.test(name)) return null;
  return { on, at };
}
