import { hasTypedText, startDraft, withPlace } from './draft';

const placeOf = (kind: string) => ({ id: '1', name: 'Corner', address: '', lat: 0, lon: 0, kind });

test('a place suggests its category, unless one is chosen', () => {
  expect(startDraft({ place: placeOf('food') }).category).toBe('food');
  expect(startDraft({ place: placeOf('food'), category: 'popup' }).category).toBe('popup');
  expect(
    ['bagels, pretzels', 'museum', 'station', ''].map(
      (kind) => startDraft({ place: placeOf(kind) }).category,
    ),
  ).toEqual(['food', 'attraction', 'other', 'other']);
});

test('a suggested title follows the place and is not worth a warning, unlike a typed one', () => {
  const draft = startDraft({ place: placeOf('food') });
  const deli = { place: { ...placeOf('food'), name: 'Ko' } };
  expect([draft.title, withPlace(draft, deli).title]).toEqual(['Corner', 'Line at Ko']);
  expect(hasTypedText(draft)).toBe(false);

  const typed = withPlace({ ...draft, title: 'Bagels' }, deli);
  expect([typed.title, hasTypedText(typed)]).toEqual(['Bagels', true]);
});

test('another place replaces a suggested category, but not a chosen one', () => {
  const draft = startDraft({ place: placeOf('food') });
  const restroom = { place: placeOf('restroom') };
  expect(withPlace(draft, restroom).category).toBe('restroom');
  expect(withPlace({ ...draft, isCategoryChosen: true }, restroom).category).toBe('food');
});
