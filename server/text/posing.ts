import unhomoglyph from 'unhomoglyph';
import { FORMER_USER } from '../../core/contract/account';
import { bareLetters } from './bareLetters';

/** Look-alikes that Unicode's own list leaves out, each above the letter that it stands for. */
const STAND_INS = 'ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘʀꜱᴛᴜᴠᴡʏᴢмт3457@$';
const STOOD_FOR = 'abcdefghijklmnoprstuvwyzmteastas';

/** One spelling for all that look alike, in any case. It is for comparing, not for reading. */
function skeleton(text: string): string {
  const plain = Array.from(text, (sign) => STOOD_FOR[STAND_INS.indexOf(sign)] ?? sign).join('');
  // A capital and its small letter can resemble different things: "I" is like "l", and "i" is not.
  return unhomoglyph(unhomoglyph(plain).toLowerCase()).replaceAll('i', 'l');
}

const wordsOf = (text: string): string[] => skeleton(text).match(/[\p{L}\p{N}]+/gu) ?? [];
const keysOf = (...titles: string[]): string[] => titles.map((title) => wordsOf(title).join(''));

const RESERVED_PARTS = keysOf(
  'moderator',
  'administrator',
  'official',
  'line tracker',
  FORMER_USER,
);
const HARMLESS_PARTS = new RegExp(keysOf('unofficial', 'officially').join('|'), 'g');
/** Real names hold these as parts: Stafford, Modesto. */
const RESERVED_WORDS = keysOf('admin', 'admins', 'mod', 'mods', 'staff', 'support', 'verified');
/** Real names hold these as words: You Chen. */
const RESERVED_NAMES = keysOf('you', 'system');
const VERIFIED_MARK = /[✓✔☑✅🗸🗹]/u;

/** Whether a display name could pass for staff, the app, the reader or a business's own account. */
export function posesAsAuthority(displayName: string): boolean {
  const name = bareLetters(displayName);
  // A digit or a capital may stand for a letter ("Adm1n"), or start another word ("Admin1").
  const parted = name.replace(/\d+|(?<=\p{Ll})(?=\p{Lu})/gu, ' ');
  const bracketed = name.match(/[([][^)\]]*/g) ?? [];
  return VERIFIED_MARK.test(name) || [name, parted, ...bracketed].map(wordsOf).some(isReserved);
}

function isReserved(words: string[]): boolean {
  const whole = words.join('');
  return (
    RESERVED_NAMES.includes(whole) ||
    RESERVED_WORDS.some((word) => word === whole || words.includes(word)) ||
    RESERVED_PARTS.some((part) => whole.replace(HARMLESS_PARTS, ' ').includes(part))
  );
}
