import * as fc from 'fast-check';
import { checkPrint } from './printCheck';

const sheet = { circumferenceMm: 400, toleranceMm: 2, paper: 'a4', scale: 1 };

test('a ruler within 0.5 mm is good, and the result says how fine the check is', () => {
  expect(checkPrint(199.5, sheet)).toMatchObject({
    isGood: true,
    detail: expect.stringContaining('to about 1 mm'),
  });
  expect(checkPrint(199.4, sheet).isGood).toBe(false);
});

test('on a large ball the tolerance is the tighter limit, and the check admits to being too coarse', () => {
  const large = { ...sheet, circumferenceMm: 1000 };
  expect(checkPrint(200.5, large).headline).toBe('This strip is 2.5 mm long; do not use it.');
  expect(checkPrint(200, large).detail).toContain('coarser than your 2 mm tolerance');
});

test.each([
  [192, 'a4', '16 mm short', 'Fit to page'],
  [188, 'a4', '24 mm short', 'fitted to US Letter'],
  [194.5, 'letter', '11 mm short', 'fitted to A4'],
  [206, 'a4', '12 mm long', 'borderless'],
  [141, 'a4', '118 mm short', 'cannot be corrected'],
])('%d on %s is %s: %s', (measured, paper, effect, cause) => {
  const { headline, detail } = checkPrint(measured, { ...sheet, paper });
  expect(headline).toBe(`This strip is ${effect}; do not use it.`);
  expect(detail).toContain(cause);
});

test('errors up to 10% can be corrected, and the 50 mm line is not taken for the ruler', () => {
  expect([179.5, 180, 220, 220.5].map((measured) => checkPrint(measured, sheet).correction !== null)).toEqual(
    [false, true, true, false],
  );
  expect(checkPrint(50, sheet)).toBeNull();
});

test('a correction makes the printer true, also on top of an earlier one', () => {
  const factor = fc.integer({ min: 905, max: 1095 }).map((thousandths) => thousandths / 1000);
  fc.assert(
    fc.property(factor, factor, (printer, scale) => {
      const { isGood, correction } = checkPrint(200 * printer * scale, { ...sheet, scale });
      expect(printer * (isGood ? scale : correction)).toBeCloseTo(1, isGood ? 2 : 10);
    }),
  );
});
