import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { distanceMeters } from '../../core/rules/geo';
import type { Searchable } from './entries';
import { SearchIndex, type SearchOptions } from './searchIndex';

const HERE = { lat: 40.7, lon: -74 };

/** Each place lies farther from HERE than the one before. */
function indexOf(rows: string[], leads = (_: Searchable) => false) {
  const index = new SearchIndex<Searchable>();
  const places = rows.map((row, at) => {
    const [name = '', address = '', kind = ''] = row.split('|');
    const place = { name, address, kind, lat: HERE.lat + at / 1000, lon: HERE.lon };
    index.setLeading(index.add(place, place), leads(place));
    return place;
  });
  return (query: string, options: Partial<SearchOptions<Searchable>> = {}) =>
    index
      .search(query, { limit: 10, near: HERE, ...options })
      .items.map((place) => rows[places.indexOf(place)]);
}

describe('what search forgives', () => {
  const ROWS = [
    'Quill & Daughters Cafe|127 Orchard St',
    'Quill & Daughters|179 East Houston Street',
    "Marlowe's Delicatessen|205 W 145th St",
    'Café Señor Bør|136-21 Roosevelt Ave',
    'Pick-a-Pie|14 Fifth Avenue',
    'St. Marks Noodle Bar|9 W 14th St',
    'Shake Hut|1 Court Sq',
    'Shake Hut|691 8th Ave',
    'The Childrens Child Care|2 Bond St',
    '东方 Bakery|3407 Avenue S',
    '3407 Mercado|1 Ocean Pkwy',
  ];
  const search = indexOf(ROWS);

  it.each([
    ['marl', 2],
    ['marlowes deli', 2],
    ['MARLOWE’S', 2],
    ['marlwoes', 2],
    ['narlowes', 2],
    ['marlowes delcat', 2],
    ['cafe senor bor', 3],
    ['quill and daughters', 1],
    ['quill daughters', 1],
    ['daughters & quill', 1],
    ['quill & daughters café', 0],
    ['pickapie', 4],
    ['saint marks noodles', 5],
    ['shakehut', 6],
    ['sha ke hut', 6],
    ['the shake hut', 6],
    ['shake hut eighth avenue', 7],
    ['shake hut on 8 av', 7],
    ['shake hut burgers', 6],
    ['179 e houston st', 1],
    ['179 East Houston Street, New York, NY 10002', 1],
    ['13621 roosevelt aven', 3],
    ['14 5th ave', 4],
    ['w 14 st', 5],
    ['uhildrens child care', 8],
    ['179 e houston st suite 1', 1],
    ['179 e houston st #4b', 1],
    ['14 5 th ave', 4],
    ['line at marlowes', 2],
    ['how long is the line at pick a pie today', 4],
    ['pizza pick a pie', 4],
    ['going to marlowes tomorrow', 2],
    ['东方', 9],
    ['340', 10],
  ])('%s', (query, row) => {
    expect(search(query)[0]).toBe(ROWS[row]);
  });

  it('gives the nearest for a blank query with a position, and nothing without', () => {
    expect(search(' ', { limit: 2 })).toEqual(ROWS.slice(0, 2));
    expect(search('', { near: undefined })).toEqual([]);
  });

  it.each(['%', 'zzzzqq', 'zzzz qqqq'])('finds nothing for "%s"', (query) => {
    expect(search(query)).toEqual([]);
  });

  it('answers any text, and never repeats a place', () => {
    const word = fc.constantFrom(...ROWS.join(' ').split(/[ |]/));
    const query = fc.array(fc.oneof(word, fc.string({ unit: 'binary' })), { maxLength: 14 });
    fc.assert(
      fc.property(query, (words) => {
        const found = search(words.join(' '));
        expect(new Set(found).size).toBe(found.length);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('other words beside the name', () => {
  const [ASTORIA, WILLIAMSBURG] = [
    { lat: 40.7665, lon: -73.921 },
    { lat: 40.714, lon: -73.955 },
  ];
  const index = new SearchIndex<string>();
  const add = (name: string, kind: string, at = HERE, label = name) =>
    index.add(label, { name, kind, address: '1 Elm St', ...at });
  add('Shake Hut', 'hamburgers');
  add('Shake Hut', 'hamburgers', ASTORIA, 'in Astoria');
  add('Shake Hut', 'hamburgers', WILLIAMSBURG, 'in Brooklyn');
  add('Okapi', 'food');
  add('MV Scorpion Cafe', 'coffee');
  add('Lawn', 'restroom');
  add('The Fine Line', 'park');
  for (const owner of ['Ace', 'Bee', 'Cue', 'Dot']) add(`${owner} Pizza`, 'pizza');

  it.each([
    ['shake hut astoria', 'in Astoria', false],
    ['astoria shake hut', 'in Astoria', false],
    ['shake hut in williamsburg, brooklyn, ny', 'in Brooklyn', false],
    ['hamburgers in queens', 'in Astoria', false],
    ['shake hut staten island', 'Shake Hut', true],
    ['pizza okapi', 'Okapi', false],
    ['pizza tonight with okapi', 'Okapi', true],
    ['line at the fine line', 'The Fine Line', false],
    ['baño público', 'Lawn', false],
    ['厕所', 'Lawn', false],
    ['附近的洗手间', 'Lawn', false],
    ['shake hutt', 'Shake Hut', false],
    ['dmv', 'MV Scorpion Cafe', true],
    ['bank', undefined, true],
  ])('%s gives %s, weak: %s', (query, first, isWeak) => {
    const { items, weak } = index.search(query, { near: HERE });
    expect([items[0], weak]).toEqual([first, isWeak]);
  });

  it('forgets a removed entry, however it is looked for', () => {
    const entry = add('Quokka Pizza', 'pizza');
    index.setLeading(entry, true);
    index.remove(entry);
    for (const query of ['quokka', 'quoka', 'quokka menu zzz', 'pizza', 'elm st', ''])
      expect(
        index
          .search(query, { near: HERE, limit: 99 })
          .items.filter((item) => !item || item.startsWith('Quokka')),
      ).toEqual([]);
  });
});

describe('order', () => {
  it('puts an exact name before a longer, nearer one, and a name before a typo', () => {
    const rows = ['Jots Pizza', 'Famous Joes Pizza', "Joe's Pizza Bar", "Joe's Pizza"];
    expect(indexOf(rows)('joes pizza')).toEqual([rows[3], rows[2], rows[1]]);
    expect(indexOf(rows.slice(0, 2))('joes pizza')).toEqual([rows[1], rows[0]]);
  });

  it('weighs a slip in the last word against a longer name that the query begins', () => {
    const rows = ['Shake Shack', 'Shake Shake Karaoke'];
    expect(indexOf(rows)('shake shak')).toEqual(rows);
    expect(indexOf(rows.toReversed())('shake shak')).toEqual(rows.toReversed());
  });

  it('lists a kind by distance, whether the name says it or not', () => {
    const rows = ['Lawn||restroom', 'Ess||bagels, pretzels', 'Restroom||restroom', 'Bagel Hole'];
    const search = indexOf(rows);
    for (const query of ['restroom', 'bathrooms', 'toilet near me']) {
      expect(search(query)).toEqual([rows[0], rows[2]]);
    }
    expect(search('bagel')).toEqual([rows[1], rows[3]]);
  });

  it('lets a place lead its band, but not pass an exact name or a name with an address', () => {
    const rows = [
      'Bond Cafe',
      'Bond|1 Elm St',
      'Bond|live',
      'Old Bond Bar|live',
      'Pie|1 Bond St live',
    ];
    const found = indexOf(rows, ({ address }) => address.endsWith('live'))('bond');
    expect(found).toEqual([rows[2], rows[1], rows[3], rows[0], rows[4]]);
  });

  it('follows a place that starts to lead, stops and starts again', () => {
    const index = new SearchIndex<string>();
    const text = { ...HERE, name: 'Shake Hut', address: '1 Court Sq', kind: '' };
    index.add('near', text);
    const far = index.add('far', { ...text, lat: HERE.lat + 0.01 });
    for (const leads of [true, true, false, false, true]) {
      index.setLeading(far, leads);
      for (const query of ['sha', 'court']) {
        const found = index.search(query, { limit: 10, near: HERE }).items;
        expect(found).toEqual(leads ? ['far', 'near'] : ['near', 'far']);
      }
    }
  });

  it('finds a new word under a common beginning that was searched for before', () => {
    const index = new SearchIndex<string>();
    const text = { lat: HERE.lat + 0.01, lon: HERE.lon, address: '', kind: '' };
    for (let count = 0; count < 100; count++) index.add('old', { ...text, name: 'Shake Hut' });
    expect(index.search('sha', { limit: 1, near: HERE }).items).toEqual(['old']);
    index.add('new', { ...text, ...HERE, name: 'Shanty Hut' });
    expect(index.search('sha', { limit: 1, near: HERE }).items).toEqual(['new']);
  });

  it('prefers the shorter name when there is no position', () => {
    const rows = ['Quill Bar and Grill', 'Quill Bar'];
    expect(indexOf(rows)('qui', { near: undefined })).toEqual([rows[1], rows[0]]);
  });

  it('lists the branches of a chain nearest first', () => {
    const step = fc.integer({ min: 0, max: 50 });
    const point = fc
      .tuple(step, step)
      .map(([y, x]) => ({ lat: 40.7 + y / 500, lon: -74 + x / 500 }));
    fc.assert(
      fc.property(fc.array(point, { minLength: 1, maxLength: 60 }), point, (points, near) => {
        const index = new SearchIndex<number>();
        const meters = points.map((each) => distanceMeters(near, each));
        points.forEach((each, at) =>
          index.add(at, { ...each, name: 'Shake Hut', address: '', kind: '' }),
        );
        const nearest = meters.toSorted((a, b) => a - b).slice(0, 5);
        const found = index.search('shake', { limit: 5, near }).items;
        expect(found).toHaveLength(nearest.length);
        found.forEach((each, at) => expect(meters[each]).toBeLessThanOrEqual(nearest[at]! * 1.005));
      }),
      { seed: 1 },
    );
  });

  it('gives the same first results whatever the limit, so skipping far entries loses none', () => {
    const word = fc.constantFrom('the', 'bar', 'barn', 'bagel', 'st', 'stop', '5', 'deli');
    const text = (minLength: number) =>
      fc.array(word, { minLength, maxLength: 3 }).map((words) => words.join(' '));
    const row = fc
      .tuple(text(1), text(0), fc.constantFrom('', 'deli', 'bagels'))
      .map((parts) => parts.join('|'));
    fc.assert(
      fc.property(fc.array(row, { minLength: 20, maxLength: 40 }), text(1), (rows, query) => {
        const search = indexOf(rows, ({ lat }) => Math.round(lat * 1000) % 7 === 0);
        const near = { lat: 40.7152, lon: -74 };
        const all = search(query, { limit: 100, near });
        expect(search(query, { limit: 3, near })).toEqual(all.slice(0, 3));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
