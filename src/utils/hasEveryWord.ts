import { foldText } from '../../core/rules/text';

type Texts = (string | null | undefined)[];

/** A test for whether some texts hold every word of a search between them, in any case or accent. */
export function hasEveryWord(search: string): (...texts: Texts) => boolean {
  const words = foldText(search).match(/\S+/g);
  if (!words) return () => true;
  return (...texts) => {
    const text = foldText(texts.join(' '));
    return words.every((word) => text.includes(word));
  };
}
