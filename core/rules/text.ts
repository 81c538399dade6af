const VISIBLE = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\u2800]/u;
// Control characters other than tabs and line breaks, and halves of a broken surrogate pair.
const UNSTORABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;
// These can make text read backwards, and reach into whatever is shown after it.
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
const APOSTROPHES = /['`‘’ʼ´＇]/g;
/** Letters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd' };

/** The form in which users' text is stored and measured. */
export function cleanText(text: string): string {
  return text.replace(DIRECTION_OVERRIDES, '').normalize('NFC').trim();
}

/** Length in code points, so that a form's counter and the server's limit agree. */
export function textLength(text: string): number {
  return Array.from(cleanText(text)).length;
}

export function isReadable(text: string): boolean {
  return VISIBLE.test(text) && !UNSTORABLE.test(text);
}

/** Without case, accents or apostrophes: the form in which text is compared. */
export function foldText(text: string): string {
  const bare = text.replace(APOSTROPHES, '');
  if (!/[^ -~]/.test(bare)) return bare.toLowerCase();
  return bare
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}
