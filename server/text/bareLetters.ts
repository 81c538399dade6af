const UNSEEN = /[\p{M}\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]/gu;

/** Text as a reader takes it in: plain letters for styled ones, with no accents or invisible characters. */
export function bareLetters(text: string): string {
  return text.normalize('NFKD').replace(UNSEEN, '');
}
