import * as fc from 'fast-check';
import { english, englishIn } from '../../../testing/words';
import { parseLength } from '../length/parseLength';
import { describePrintCheck } from '../words/printCheck';
import { checkPrint } from './printCheck';

const PLAIN = { circumferenceMm: 400, toleranceMm: 2, paper: 'a4', stampedScale: 1, presentScale: 1 };
const CORRECTED = 200 / 192;

function checked(measuredMm, changes = {}, words = english) {
  const sheet = { ...PLAIN, ...changes };
  const check = checkPrint(measuredMm, sheet);
  return { ...check, ...describePrintCheck(check, sheet, words) };
}

test('a ruler within 0.5 mm is good, and the result says how fine the check is', () => {
  expect(checked(199.5)).toMatchObject({ headline: 'Good to use.', remedy: null });
  expect(checked(199.5).detail).toContain('to about 1 mm');
  expect(checked(199.4).isGood).toBe(false);
});

test('on a large ball the tolerance is the tighter limit, and the check admits to being too coarse', () => {
  const large = { circumferenceMm: 1000 };
  expect(checked(200.5, large).headline).toBe('This strip is 2.5 mm too long; do not use it.');
  expect(checked(200, large).detail).toContain('coarser than your 2 mm tolerance');
});

test('a print that fails inside the tolerance says why', () => {
  expect(checked(199).headline).toBe('This strip is 2 mm too short; do not use it.');
  expect(checked(199).detail).toMatch(/within your 2 mm tolerance, but a true ruler reads within 0.5 mm/);
  expect(checked(198).detail).not.toContain('within your');
});

test.each([
  [192, 'a4', '16 mm too short', 'Fit to page'],
  [188, 'a4', '24 mm too short', 'fitted to US Letter'],
  [194.5, 'letter', '11 mm too short', 'fitted to A4'],
  [208, 'a4', '16 mm too long', 'borderless'],
  [141, 'a4', '118 mm too short', 'over 10% cannot be corrected'],
])('%d on %s is %s: %s', (measured, paper, effect, cause) => {
  const { headline, detail } = checked(measured, { paper });
  expect(headline).toBe(`This strip is ${effect}; do not use it.`);
  expect(detail).toContain(cause);
});

test('a bad 50 mm line fails the print and asks for the ruler, and a good one says how little it proves', () => {
  expect(checked(48)).toMatchObject({
    headline: 'This strip is 16 mm too short; do not use it.',
    detail: expect.stringContaining('measure the 200 mm ruler'),
    remedy: { code: 'measureRuler' },
  });
  expect(checked(50)).toMatchObject({ headline: 'The 50 mm line is right.', tone: 'caution' });
  expect(checked(50).detail).toMatch(/about 4 mm.*measure the 200 mm ruler too/);
  expect(checked(50, { circumferenceMm: 200 })).toMatchObject({ headline: 'Good to use.', tone: 'pass' });
});

test('errors up to 10% can be corrected, and a length near neither line is not judged', () => {
  const remedies = [179.5, 180, 220, 220.5].map((measured) => checked(measured).remedy.code);
  expect(remedies).toEqual(['tooFar', 'correct', 'correct', 'tooFar']);
  expect([0, 5, 19.2, 20, 1920].map((measured) => checkPrint(measured, PLAIN))).toEqual(Array(5).fill(null));
});

test.each([
  ['the old sheet again', 192, 1, { code: 'alreadyCorrected' }],
  ['an old sheet that is true', 200, 1, { code: 'reset', scale: 1 }],
  ['a stamped sheet that is true', 200, CORRECTED, null],
  ['a stamped sheet from a printer that is now true', 208.5, CORRECTED, { code: 'reset', scale: 1 }],
  [
    'a stamped sheet that is still short',
    192,
    CORRECTED,
    { code: 'correct', scale: expect.closeTo(1.085, 3) },
  ],
])('with a correction set, measuring %s', (_, measured, stampedScale, remedy) => {
  expect(checked(measured, { stampedScale, presentScale: CORRECTED }).remedy).toEqual(remedy);
});

test('whichever sheet is measured, Print is true once the remedy is taken', () => {
  const factor = fc.integer({ min: 905, max: 1095 }).map((thousandths) => thousandths / 1000);
  fc.assert(
    fc.property(factor, factor, fc.boolean(), (printer, presentScale, isStamped) => {
      const stampedScale = isStamped ? presentScale : 1;
      const { remedy } = checked(200 * printer * stampedScale, { stampedScale, presentScale });
      expect(Math.abs(200 * printer * (remedy?.scale ?? presentScale) - 200)).toBeLessThan(0.501);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['7 7/8', 400, /^Good to use.*15\u00A03\/4 in strip to about 0.04 in/],
  ['7 9/16', 400, /5\/8 in too short.*resize the sheet to 104.1%/],
  ['7 27/32', 100, /0.02 in too short.*within your 0.08 in tolerance/],
  ['1 7/8', 400, /3\/4 in too short.*measure the 7\u00A07\/8 in ruler/],
])('%s inches on a %d mm ball is answered in inches', (typed, circumferenceMm, answer) => {
  const { headline, detail } = checked(
    parseLength(typed, 'in').valueMm,
    { circumferenceMm },
    englishIn('in'),
  );
  expect(`${headline} ${detail}`).toMatch(answer);
  expect(headline + detail).not.toContain('mm');
});

test('from half size to 141%, a line read off an inch rule is known for itself, and corrects to 0.25%', () => {
  const readOff = (lengthMm) => parseLength(`${Math.round((lengthMm / 25.4) * 32) / 32}`, 'in').valueMm;
  for (let percent = 50; percent <= 141; percent++) {
    const [ruler, line] = [2, 0.5].map((mm) => checkPrint(readOff(mm * percent), PLAIN));
    expect([ruler.isLongLine, line?.isLongLine ?? false]).toEqual([true, false]);
    expect(ruler.isGood).toBe(percent === 100);
    if (percent !== 100 && Math.abs(percent - 100) < 10)
      expect(Math.abs(ruler.remedy.scale * percent - 100)).toBeLessThan(0.25);
  }
});
