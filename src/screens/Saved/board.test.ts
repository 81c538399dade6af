import type { Pin } from '../../../core/contract/lines';
import type { SavedItem } from '../../../core/contract/saved';
import { arrange, narrow, summarize, usefulFilters } from './board';

let saves = 0;

function saved(id: string, pin: Partial<Pin> | null, note: string | null = null) {
  const line = pin && {
    id,
    title: id,
    placeName: 'Caffè Panna',
    category: 'food',
    status: 'active',
    headlineMin: 30,
    rough: false,
    ratingCount: 0,
    worthItCount: 0,
    lat: 0,
    lastReportAt: new Date(0).toISOString(),
    ...pin,
  };
  const createdAt = new Date(++saves).toISOString();
  return {
    targetType: 'line',
    targetId: id,
    line: line ?? undefined,
    note,
    createdAt,
  } as SavedItem;
}

const items = [
  saved('none', { headlineMin: 0, lat: 3, ratingCount: 4, worthItCount: 1 }),
  saved('long', { headlineMin: 60, lat: 1, ratingCount: 4, worthItCount: 4 }, "Joe's favorite"),
  saved('rough', { headlineMin: 5, rough: true, lat: 2, category: 'restroom' }),
  saved('stale', { status: 'stale', headlineMin: 5 }),
  saved('ended', { status: 'ended', headlineMin: null }),
  saved('gone', null),
];

test.each([
  ['wait', ['none', 'rough', 'long']],
  ['distance', ['long', 'rough', 'none']],
  ['verdict', ['long', 'rough', 'none']],
  ['saved', ['rough', 'long', 'none']],
] as const)('sorting by %s stays within the sections, with what is gone last', (sort, live) => {
  expect(arrange(items, sort, ({ lat }) => lat)).toEqual([
    { key: 'live', data: live },
    { key: 'quiet', data: ['stale'] },
    { key: 'ended', data: ['ended', 'gone'] },
  ]);
});

test('a search needs every word, in the title, place or note, whatever its accents', () => {
  const found = (...view: [Parameters<typeof narrow>[1], string]) =>
    narrow(items, ...view).map(({ targetId }) => targetId);
  expect(found('all', ' joe’s  CAFFE')).toEqual(['long']);
  expect(found('restroom', 'panna')).toEqual(['rough']);
  expect(found('restroom', 'joes')).toEqual([]);
});

test('only filters that narrow the board are offered', () => {
  expect(usefulFilters(items)).toEqual(['all', 'food', 'restroom']);
  expect(usefulFilters(items.slice(0, 2))).toEqual([]);
});

test('the summary calls no rough or stale wait the shortest', () => {
  expect(summarize(items)).toBe('3 live now · shortest 0 min');
  expect(summarize(items.slice(1))).toBe('2 live now · shortest 60 min');
  expect(summarize(items.slice(3))).toBe('Nothing live right now');
});
