import { likelyMeaning } from './likelyMeaning';

test.each([
  [5.8, 58.1, 'mm', { valueMm: 58, unit: 'cm' }],
  [705, 70.5, 'mm', { valueMm: 70.5, unit: 'mm' }],
  [2.75, 70.5, 'mm', { valueMm: 69.85, unit: 'in' }],
  [705, 70.5, 'cm', { valueMm: 70.5, unit: 'mm' }],
  [147.32, 58.1, 'in', { valueMm: 58, unit: 'cm' }],
  [76, 70.5, 'mm', null],
  [40, 70.5, 'mm', null],
])('%d mm where %d is expected, typed in %s, probably meant %j', (valueMm, expectedMm, unit, meaning) =>
  expect(likelyMeaning(valueMm, expectedMm, unit)).toEqual(meaning),
);
