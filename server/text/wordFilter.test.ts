import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { disguises } from './testing/disguises';
import { ruling } from './testing/ruling';

describe('the word filter', () => {
  it.each([
    [
      'refused',
      'refused',
      ['f4ggot', 'xXn1ggerXx', 'go home, wetbacks', 'fag!', 'Fag69', 'k i k e'],
    ],
    ['refused', 'reviewed', ['blowjob line', 'what a cunt', 'sluts']],
    ['refused', 'allowed', ['fuuuck', 'f*ck', 'f.u.c.k', 'motherfucker', '5h1t', 'shitttt']],
    ['refused', 'allowed', ['bullshit wait', 'shitty', 'b!tch', 'a$$hole', 'pissed off']],
    ['reviewed', 'reviewed', ["Dick's", 'The Cock & Bull', 'mole negro', 'Museum of Sex']],
    [
      'allowed',
      'allowed',
      ['Gowanus', 'Dyker Heights', '455 7th Avenue', 'Fu Zhou', 'FA6090', 'Fukuoka'],
    ],
    ['allowed', 'allowed', ['spicy cumin lamb', 'shiitake', 'pissaladière', 'Negroni', 'mangga']],
    ['allowed', 'allowed', ['Scunthorpe', 'Fagin', 'Siriporn', 'Ngọc Bích', 'The Beanery']],
    ['allowed', 'allowed', ['(until 5)', "who're you", 'Pakistani', 'flame retardant', '排队']],
  ])('in a title: %s, in chat: %s, for %j', (inTitle, inChat, texts) => {
    for (const text of texts) {
      expect([text, ruling({ title: text }), ruling({ text })]).toEqual([text, inTitle, inChat]);
    }
  });

  it('reads no word into the id of a shared link', () => {
    fc.assert(
      fc.property(
        fc.uuid(),
        (id) => ruling({ text: `https://example.com/app/line/${id}` }) === 'allowed',
      ),
      { seed: 1, numRuns: 500, examples: [['0b1e2c3d-faa6-4a55-8b00-0123456789ab']] },
    );
  });

  it.each(['fuck', 'bitch', 'faggot'])('sees "%s" through any disguise', (word) => {
    fc.assert(
      fc.property(disguises(word), (title) => ruling({ title: `The ${title} line` }) === 'refused'),
      { seed: 1 },
    );
  });
});
