import { fieldErrors, invalidFields, Refusal } from '../../../core/contract/errors';
import { LIMITS } from '../../../core/contract/limits';
import { type NewLine, newLineSchema } from '../../../core/contract/lines';
import { isInsideCity } from '../../../core/rules/cityLimit';
import type { Point } from '../../../core/rules/geo';
import { textLength } from '../../../core/rules/text';
import type { LineWords } from '../../component/line/LineFields';
import type { RootStackParams } from '../../types/navigation';
import { type PlaceChoice, pointOf, toWhere } from '../shared/places/placeChoice';
import { suggestCategory, suggestTitle } from './suggestions';

export interface LineDraft extends LineWords, Pick<NewLine, 'askId' | 'peopleCount'> {
  where: PlaceChoice | null;
  waitMin: number | null;
  /** The category came from the user, so another place leaves it alone. */
  isCategoryChosen: boolean;
}

const contentSchema = newLineSchema.omit({ lat: true, lon: true });

export function isTitleSuggested({ where, title }: LineDraft): boolean {
  return !!where && 'place' in where && title === suggestTitle(where.place);
}

const typedTitle = (draft: LineDraft): string => (isTitleSuggested(draft) ? '' : draft.title);

/** Choosing a place also fills in the title and the category, unless the user has. */
export function withPlace(draft: LineDraft, where: PlaceChoice | null): LineDraft {
  const place = where && 'place' in where ? where.place : undefined;
  return {
    ...draft,
    where,
    title: typedTitle(draft) || (place ? suggestTitle(place) : ''),
    category: draft.isCategoryChosen ? draft.category : place && suggestCategory(place),
  };
}

export function startDraft({
  place,
  point,
  placeName = '',
  category,
  ask,
}: RootStackParams['NewLine'] = {}): LineDraft {
  const where = (place && { place }) ?? (point && { point, name: placeName }) ?? null;
  const blank = { where: null, title: '', description: '', waitMin: null };
  const answer = ask && { askId: ask.id, peopleCount: ask.peopleCount };
  return withPlace(
    { ...blank, ...answer, category, isCategoryChosen: category !== undefined },
    where,
  );
}

export function hasTypedText(draft: LineDraft): boolean {
  const { description, where } = draft;
  const placeName = where && 'name' in where ? where.name : '';
  return `${typedTitle(draft)}${description}${placeName}`.trim() !== '';
}

/** When the wait goes to an existing line, the description becomes its note, or else a chat message. */
export function splitDescription(description: string): { note?: string; message?: string } {
  const text = description.trim();
  if (text === '') return {};
  return textLength(text) <= LIMITS.note.max ? { note: text } : { message: text };
}

export function draftErrors({ where, ...fields }: LineDraft): Record<string, string> {
  const { error } = contentSchema.safeParse({ ...fields, ...(where && toWhere(where)) });
  return {
    ...(error && fieldErrors(error)),
    ...(!where && { place: 'Choose a place, or drop a pin' }),
    ...(fields.waitMin === null && { waitMin: 'Choose a wait' }),
  };
}

/** The request without the reporter's position, and where the line is. Throws if it would be refused. */
export function parseDraft(draft: LineDraft): { content: Omit<NewLine, keyof Point>; at: Point } {
  const { where, ...fields } = draft;
  if (where && !isInsideCity(pointOf(where))) throw new Refusal('OUTSIDE_CITY');
  const errors = draftErrors(draft);
  if (!where || Object.keys(errors).length > 0) throw invalidFields(errors);
  return { content: contentSchema.parse({ ...fields, ...toWhere(where) }), at: pointOf(where) };
}
