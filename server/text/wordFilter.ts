import { invalidFields } from '../../core/contract/errors';
import { findRudeWords, type Rudeness } from './rudeWords';

/** The fields of a write that strangers will read. A place picked by its id is never judged. */
export interface PublicText {
  displayName?: string;
  title?: string;
  place?: { name: string; address?: string | null };
  description?: string | null;
  note?: string | null;
  text?: string | null;
}

type Ruling = 'refuse' | 'review' | 'allow';

/** Names and titles are put in front of everyone, on the map and in alerts. */
const IN_NAMES: Record<Rudeness, Ruling> = {
  slur: 'refuse',
  explicit: 'refuse',
  swearing: 'refuse',
  ambiguous: 'review',
};
const IN_PROSE: Record<Rudeness, Ruling> = { ...IN_NAMES, explicit: 'review', swearing: 'allow' };

/** Throws a field error for each field that is refused. Otherwise says if a moderator should look. */
export function filterWords(written: PublicText): Exclude<Ruling, 'refuse'> {
  const fields = [
    ['displayName', written.displayName, IN_NAMES],
    ['title', written.title, IN_NAMES],
    ['place.name', written.place?.name, IN_NAMES],
    ['place.address', written.place?.address, IN_NAMES],
    ['description', written.description, IN_PROSE],
    ['note', written.note, IN_PROSE],
    ['text', written.text, IN_PROSE],
  ] as const;

  const errors: Record<string, string> = {};
  let needsReview = false;
  for (const [field, text, rulings] of fields) {
    for (const { word, rudeness } of text ? findRudeWords(text) : []) {
      if (rulings[rudeness] === 'refuse') errors[field] ??= `“${word}” is not allowed here`;
      if (rulings[rudeness] === 'review') needsReview = true;
    }
  }
  if (Object.keys(errors).length > 0) throw invalidFields(errors);
  return needsReview ? 'review' : 'allow';
}
