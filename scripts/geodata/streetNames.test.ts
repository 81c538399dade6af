import { expect, it } from 'vitest';
import { parseCorner } from './streetNames';

it.each([
  ['5 AV/W 42 ST', '5 Av', 'W 42 St'],
  ['kings hwy / e 35th street', 'Kings Hwy', 'E 35 St'],
  ['WEST HOUSTON ST/AVENUE OF THE AMERICAS', 'W Houston St', '6 Av'],
  ['AV A/SAINT MARKS  PL', 'Avenue A', 'St Marks Pl'],
  ['DE KALB AV/MCGUINNESS BL', 'DeKalb Av', 'McGuinness Blvd'],
  ["FDR DR/ST ANN'S AVE", 'FDR Dr', "St Ann's Av"],
])('reads %s as a corner', (stopName, on, at) => {
  expect(parseCorner(stopName)).toEqual({ on, at });
});

it.each(['ST GEORGE FERRY', 'ARTHUR KILL RD/1666 ARTHUR KILL RD', 'BAYCHESTER AV/THRUWAY EXIT'])(
  'finds no corner in %s',
  (stopName) => expect(parseCorner(stopName)).toBeNull(),
);
