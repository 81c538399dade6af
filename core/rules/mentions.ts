import { LIMITS } from '../contract/limits';

const WORD_CHARACTER = /[\p{L}\p{N}\p{M}]/u;

export function mentionKey(text: string): string {
  return text.toLowerCase().replaceAll('’', "'").replace(/\s+/g, ' ');
}

/**
 * Every stretch of a message that could be a display name: one that neither starts nor ends inside
 * a word. Looking these up costs the same however many people are in the chat.
 */
export function mentionKeysIn(message: string): string[] {
  const characters = Array.from(mentionKey(message));
  const isWordAt = characters.map((character) => WORD_CHARACTER.test(character));
  const { min, max } = LIMITS.displayName;
  const keys = new Set<string>();
  for (let start = 0; start < characters.length; start += 1) {
    if (isWordAt[start - 1] || characters[start] === ' ') continue;
    for (let end = start + min; end <= Math.min(start + max, characters.length); end += 1) {
      if (!isWordAt[end]) keys.add(characters.slice(start, end).join(''));
    }
  }
  return [...keys];
}
