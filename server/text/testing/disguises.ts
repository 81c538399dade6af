import fc from 'fast-check';

const INVISIBLE = ['\u200b', '\u200d', '\u2060', '\u00ad', '\ufe0f', '\u0301'];

/** The word in mixed case, with look-alike letters and invisible characters. */
export function disguises(word: string) {
  const twins: Record<string, string> = { o: 'оο0', a: 'аａ', e: 'еé', c: 'с', i: 'і1', t: '𝐭' };
  const letters = Array.from(word, (letter) =>
    fc.tuple(
      fc.constantFrom(letter, letter.toUpperCase(), ...(twins[letter] ?? '')),
      fc.constantFrom('', '', ...INVISIBLE),
    ),
  );
  return fc.tuple(...letters).map((parts) => parts.flat().join(''));
}
