import { expect, it } from 'vitest';
import { isInsideCity } from '../../core/rules/cityLimit';
import acrossCityLine from './acrossCityLine.json';
import { bundledPlaces, crossStreets } from './bundledPlaces';
import queuePlaces from './queuePlaces.json';

it('has at least 150 places to queue at, in all five boroughs', () => {
  const boroughs = new Set(queuePlaces.map(({ address }) => address.split(', ').at(-1)));
  expect(queuePlaces.length).toBeGreaterThanOrEqual(150);
  expect(boroughs).toEqual(new Set(['Manhattan', 'Brooklyn', 'Queens', 'Bronx', 'Staten Island']));
});

it('puts nothing outside the city but the places meant to be there', () => {
  expect(bundledPlaces.filter((place) => !isInsideCity(place))).toEqual(acrossCityLine);
});

it('tells every place apart by name and address', () => {
  const keys = bundledPlaces.map(({ name, address }) => `${name}, ${address}`);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

it('writes every corner as two streets in ordinary capitals', () => {
  const unreadable = crossStreets.filter(
    ([name]) => !/^\S.* & \S/.test(name) || /[A-Z]{5}|\/| {2}/.test(name),
  );
  expect(unreadable).toEqual([]);
});
