import { expect, test } from 'vitest';
import { compareCatalogs } from '../../scripts/compare-catalogs';

const SOURCE = { visit: { opens: '{{day}} at {{time}}' } };

test('placeholders may differ in order and format', () => {
  expect(compareCatalogs(SOURCE, { visit: { opens: '{{time, spanishTime}}, {{day}}' } })).toEqual(
    [],
  );
});

test.for([
  [{}, 'visit.opens is missing'],
  [{ opens: '{{day}} {{hora}}' }, 'visit.opens has placeholders [day, hora], expected [day, time]'],
  [{ opens: '{{day}} {{time}' }, 'visit.opens has placeholders [day], expected [day, time]'],
  [{ ...SOURCE.visit, closes: 'Cierra' }, 'visit.closes is not in the source catalog'],
])('%j is reported', ([visit, expected]) => {
  expect(compareCatalogs(SOURCE, { visit })).toEqual([expected]);
});
