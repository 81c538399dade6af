import { startDraft, withPlace } from './draft';

const placeOf = (kind: string) => ({ id: '1', name: 'Corner', address: '', lat: 0, lon: 0, kind });

test('a place suggests its category, unless one is chosen or its kind tells none', () => {
  expect(startDraft({ place: placeOf('food') }).category).toBe('food');
  expect(startDraft({ place: placeOf('food'), category: 'popup' }).category).toBe('popup');
  expect(startDraft({ place: placeOf('station') }).category).toBeUndefined();
});

test('another place replaces a suggested category, but not a chosen one', () => {
  const draft = startDraft({ place: placeOf('food') });
  const restroom = { place: placeOf('restroom') };
  expect(withPlace(draft, restroom).category).toBe('restroom');
  expect(withPlace({ ...draft, isCategoryChosen: true }, restroom).category).toBe('food');
});
