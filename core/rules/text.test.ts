import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { singleLineText, userText } from '../contract/fields';
import { mentionKey, mentionKeysIn } from './mentions';
import { areSimilarTitles } from './similarTitle';
import { cleanText, textLength } from './text';

describe("users' text", () => {
  const schema = userText({ min: 1, max: 5 });

  it('is measured in code points, after composing and trimming', () => {
    expect(['  cafe\u0301 ', '🥐🥐'].map(textLength)).toEqual([4, 2]);
    expect(schema.parse('🥐🥐🥐🥐🥐')).toBe('🥐🥐🥐🥐🥐');
  });

  it.each(['', '   ', '\u200b\u200b', '\u3164', 'a\u0000b', 'a\ud83d', 'sixsix'])(
    'refuses %j',
    (text) => {
      expect(schema.safeParse(text).success).toBe(false);
    },
  );

  it('keeps line breaks in a message but not in a title', () => {
    expect(schema.parse('a\nb')).toBe('a\nb');
    expect(singleLineText({ min: 1, max: 5 }).parse('a\n\n b')).toBe('a b');
  });

  it('loses direction overrides, but not the joiners that emoji and Persian need', () => {
    expect(cleanText('\u202e rotaredoM\u202c\u2067')).toBe('rotaredoM');
    for (const text of ['👨‍👩‍👧', 'علی\u200cرضا']) expect(cleanText(text)).toBe(text);
  });

  it('is cleaned for good in one pass', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary' }),
        (text) => cleanText(cleanText(text)) === cleanText(text),
      ),
      { seed: 2 },
    );
  });
});

describe('similar titles', () => {
  it.each([
    ['croissant drop!', true],
    ['Line for croissants', true],
    ['Crossant drop', true],
    ['CRÖISSANT DROP', true],
    ['Sneaker drop', false],
    ['Restroom', false],
    ['The line', false],
  ])('"Croissant drop" and "%s": %s', (title, isSimilar) => {
    expect(areSimilarTitles('Croissant drop', title)).toBe(isSimilar);
  });

  it('always match themselves, and agree both ways round', () => {
    const titles = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1 }),
      fc.constantFrom('The line', '🥐🥐🥐'),
    );
    fc.assert(
      fc.property(
        titles,
        titles,
        (a, b) => areSimilarTitles(a, a) && areSimilarTitles(a, b) === areSimilarTitles(b, a),
      ),
      { seed: 8 },
    );
  });
});

it.each([
  ['thanks @Early Bagel 12!', true],
  ['EARLY  BAGEL 12, is it moving?', true],
  ['early bagel 123', false],
  ['nearly bagel 12', false],
  ['early bagel', false],
])('"%s" mentions Early Bagel 12: %s', (message, isMention) => {
  expect(mentionKeysIn(message).includes(mentionKey('Early Bagel 12'))).toBe(isMention);
});
