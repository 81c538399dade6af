import { expect, it } from 'vitest';
import { type EndedReport, learnSellOut } from './sellOut';
import { at, said, SATURDAY } from './testing/sampleReports';
import { dayStart } from './wallClock';

const daysBefore = (count: number) => Array.from({ length: count }, (_, index) => index - count);
const claim = (day: number, hour: number, reporter: string, soldOut = true): EndedReport => ({
  minute: at(day, hour),
  reporter,
  soldOut,
});
const seconded = (day: number, hour = 11.5, soldOut = true) =>
  ['ann', 'bo'].map((reporter) => claim(day, hour, reporter, soldOut));

/** The line had a wait of 40 at nine on each of the days. */
const sellOutOn = (today: number, days: number[], endings: EndedReport[]) =>
  learnSellOut(
    days.map((day) => said(at(day, 9), 40)),
    endings,
    dayStart(at(today, 8)),
  );

it('names the usual time, and when the last to be served on an early day had joined', () => {
  const days = daysBefore(5);
  const endings = days.flatMap((day, index) => seconded(day, [11.5, 11, 12.5, 10, 11.5][index]));
  expect(sellOutOn(0, days, endings)).toEqual({
    by: '11:30',
    joinBy: '10:20',
    dayCount: 5,
    text: 'Usually sells out by 11:30 am. Join by 10:20 am',
  });
});

it('says nothing of two days, of a line that mostly lasts, or of one that only closes', () => {
  const [week, fortnight] = [daysBefore(7), daysBefore(14)];
  expect(
    sellOutOn(
      0,
      [-2, -1],
      [-2, -1].flatMap((day) => seconded(day)),
    ),
  ).toBeNull();
  expect(
    sellOutOn(
      0,
      fortnight,
      daysBefore(6).flatMap((day) => seconded(day)),
    ),
  ).toBeNull();
  expect(
    sellOutOn(
      0,
      week,
      week.flatMap((day) => seconded(day, 17, false)),
    ),
  ).toBeNull();
});

it('takes three people at their word, but not one on every day, nor a claim that a wait followed', () => {
  const days = daysBefore(3);
  expect(
    sellOutOn(
      0,
      days,
      days.map((day) => claim(day, 11, `person ${day}`)),
    )?.by,
  ).toBe('11:00');
  expect(
    sellOutOn(
      0,
      days,
      days.map((day) => claim(day, 11, 'ann')),
    ),
  ).toBeNull();
  expect(
    sellOutOn(
      0,
      days,
      days.map((day) => claim(day, 8, `person ${day}`)),
    ),
  ).toBeNull();
});

it('tells a weekday from the rest, once it has been seen three times', () => {
  const days = daysBefore(21);
  const isSaturday = (day: number) => (day + 21) % 7 === SATURDAY;
  const endings = (keep: (day: number) => boolean) =>
    days.filter(keep).flatMap((day) => seconded(day));
  expect(sellOutOn(SATURDAY, days, endings(isSaturday))?.dayCount).toBe(3);
  expect(sellOutOn(0, days, endings(isSaturday))).toBeNull();
  expect(
    sellOutOn(
      SATURDAY,
      days,
      endings((day) => !isSaturday(day)),
    ),
  ).toBeNull();
});
