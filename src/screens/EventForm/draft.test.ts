import type { EventDetail } from '../../../core/contract/events';
import { SKIPPED_TIME } from '../../utils/wallTime';
import { changesTo } from '../shared/writing/changesTo';
import { draftErrors, draftOf, parseDraft } from './draft';

const id = '7b0c8f0e-52a4-4c5e-9a57-0d2f6f1c9a11';
const place = { id, name: 'Corner Lot', address: '', lat: 40.754, lon: -73.984, kind: '' };

/** It starts in the second of that night's two 1:30s. */
const event: EventDetail = {
  id,
  title: 'Night market',
  type: 'popup',
  place,
  startAt: '2027-11-07T06:30:00.000Z',
  endAt: '2027-11-07T08:00:41.000Z',
  description: null,
  expectedLine: false,
  status: 'past',
  isOwner: true,
  version: 1,
};

test("mending a past event's title leaves its exact times and its place alone", () => {
  const request = parseDraft({ ...draftOf(event), title: 'Late market' }, Date.parse('2027-12-01'));
  expect(changesTo(event, request)).toEqual({ title: 'Late market' });
});

test.each([
  ['2027-03-14 02:30', '2027-03-14 05:00', { startAt: SKIPPED_TIME }],
  ['2027-03-14 01:00', '2027-03-14 02:00', { endAt: SKIPPED_TIME }],
  ['2027-03-14 01:55', '2027-03-14 03:00', {}],
  ['2027-03-14 12:00', '2027-03-14 12:00', { endAt: 'The end must be after the start' }],
  ['2027-02-27 12:00', '2027-02-28 12:00', { endAt: 'The end is in the past' }],
  ['2027-09-01 12:00', '2027-09-01 13:00', { startAt: 'The start can be at most 180 days ahead' }],
  ['2027-03-14 12:00', '2027-07-14 12:00', { endAt: 'An event can last at most 90 days' }],
])('from %s to %s', (from, to, errors) => {
  const wallTime = (text: string) => ({ day: text.slice(0, 10), clock: text.slice(11) });
  const draft = { ...draftOf(event), start: wallTime(from), end: wallTime(to) };
  expect(draftErrors(draft, Date.parse('2027-03-01T17:00Z'))).toEqual(errors);
});

test('a place outside the city is refused beside the place', () => {
  const where = { point: { lat: 40.735, lon: -74.04 }, name: 'Hoboken' };
  expect(draftErrors({ ...draftOf(event), where }, 0)).toEqual({
    place: 'The app covers New York City only',
  });
});
