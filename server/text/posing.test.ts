import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { posesAsAuthority } from './posing';
import { disguises } from './testing/disguises';

describe('a display name', () => {
  it.each([
    ...['Moderator', 'Mοderator', 'M o d e r a t o r', 'ᴍᴏᴅᴇʀᴀᴛᴏʀ', 'Мoderator Sam', 'rnoderator'],
    ...['ADMIN', 'Adm1n', 'Admin1', 'AdminSam', 'Sam [mod]', 'NYC Staff', '$upport'],
    ...['Nyc Line Tracker', 'Former  user', 'You', 'you.', 'Sam (you)', 'Y\u200bou'],
    ...['Corner Bakery (Official)', 'cornerbakeryofficial', 'Corner Bakery ✓'],
  ])('cannot be %j', (name) => expect(posesAsAuthority(name)).toBe(true));

  it.each([
    ...['👨‍👩‍👧‍👦', 'علی\u200cرضا', '王小明', 'Дмитрий', 'Σοφία', 'Nguyễn Văn An', 'שרה', 'प्रिया'],
    ...['You Chen', 'Young', 'Stafford', 'Modesto', 'Badminton Bo', 'Md Rahman', 'McDonald'],
    ...['Unofficial taster', 'Officially hungry', 'Patient Pigeon 12'],
  ])('can be %j', (name) => expect(posesAsAuthority(name)).toBe(false));

  it.each(['moderator', 'official', 'admin', 'you'])('cannot be "%s" in any disguise', (word) => {
    fc.assert(fc.property(disguises(word), posesAsAuthority), { seed: 1 });
  });
});
