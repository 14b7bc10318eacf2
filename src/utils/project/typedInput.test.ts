import * as fc from 'fast-check';
import { english } from '../../../testing/words';
import { formatLength } from '../length/formatLength';
import { parseLength } from '../length/parseLength';
import { UNITS } from '../length/units';
import { describeInputProblem } from '../words/inputProblem';
import { readCircumference, readHex, readName, readNote, readReading, unlessUnchanged } from './typedInput';

const errorOf = ({ problem }) => problem && describeInputProblem(problem, english);

test.each([
  '70.5',
  '70,5',
  ' 70.5 ',
  '70.5 mm',
  '70.5MM',
  '7.05 cm',
  '７０．５',
  '７０。５',
  '7,05㎝',
  '070.50',
  '70½',
  '7.05センチ',
  '70.5\u00A0mm',
])('“%s” is 70.5 mm', (text) => expect(readReading(text)).toEqual({ value: 70.5 }));

test.each([
  '70.5.1',
  '7e1',
  '-3',
  'abc',
  '7 0',
  '7²',
  '91/2',
  '9 1/0 in',
  '3 ft',
  '.',
  '0',
  '1000.1',
  '1,000',
  '9'.repeat(100000),
])('bad reading %# gets an error', (text) =>
  expect(errorOf(readReading(text))).toMatch(/^(Enter a length|A reading must|1,000 could).*\.$/),
);

test('an emptied reading is missing, not zero', () => expect(readReading('  ')).toEqual({ value: null }));

test('every way to write a length gives exactly the same number', () => {
  const fullWidth = (text) =>
    text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10000 }), (tenths) => {
      const [inMm, inCm] = [(tenths / 10).toFixed(1), `${(tenths / 100).toFixed(2)} cm`];
      for (const text of [inMm, inMm.replace('.', ','), inCm, fullWidth(inCm)])
        expect(readReading(text)).toEqual({ value: Number(inMm) });
    }),
  );
});

test('no text makes the parser throw or give a negative or endless length', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[-\d.,e cm]{0,8}$/)), (text) => {
      const parsed = parseLength(text);
      expect(parsed.kind !== 'length' || (Number.isFinite(parsed.valueMm) && parsed.valueMm >= 0)).toBe(true);
    }),
  );
});

test('a circumference runs from 100 to 1000 with one decimal, and 23 is probably centimetres', () => {
  expect(['100', '1000', '32.75 cm'].map((text) => readCircumference(text))).toEqual([
    { value: 100 },
    { value: 1000 },
    { value: 327.5 },
  ]);
  expect(errorOf(readCircumference('23'))).toBe('Did you mean 23 cm (230 mm)? Or 23 in (584.2 mm)?');
  for (const text of ['23 mm', '2', '1000.1', '327.25'])
    expect(errorOf(readCircumference(text))).toContain('100 to 1000 mm');
});

test.each(['9 1/2 in', '9.5"', '9½ in', '9-1/2”', '９．５インチ', '9 16/32 inches'])(
  '“%s” is 241.3 mm in any unit',
  (text) => expect(UNITS.map((unit) => readCircumference(text, unit).value)).toEqual([241.3, 241.3, 241.3]),
);

test('a bare number is in the maker’s unit', () => {
  expect(UNITS.map((unit) => readReading('9 1/2', unit).value)).toEqual([9.5, 95, 241.3]);
  expect(readCircumference('15 3/4', 'in')).toEqual({ value: 400.1 });
});

test('a length too small to be a circumference may be a core’s diameter', () => {
  expect(errorOf(readCircumference('6 cm'))).toMatch(
    /^Is that the diameter\? A ball 6 cm across is about 19 cm round.*wrapped ball/,
  );
  expect(errorOf(readCircumference('3', 'in'))).toMatch(/3 in across is about 9 3\/8 in round/);
});

test('whatever a box shows in any unit is read back to within half its tape’s step, and unchanged text exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 9990 }), fc.constantFrom(...UNITS), (tenths, unit) => {
      const text = formatLength(tenths / 10, 'typed', unit);
      expect(Math.abs(readReading(text, unit).value - tenths / 10)).toBeLessThanOrEqual(
        unit === 'in' ? 0.402 : 0,
      );
      expect(unlessUnchanged(tenths / 10, readReading)(text, unit)).toEqual({ value: tenths / 10 });
    }),
  );
});

test('names and notes are counted in characters', () => {
  expect(readName(` ${'🌸'.repeat(60)} `)).toEqual({ value: '🌸'.repeat(60) });
  for (const text of [' ', '\u200B', '\u2060\u3164 \uFE0F', 'x'.repeat(61)])
    expect(errorOf(readName(text))).toContain('1 to 60');
  expect(errorOf(readNote('🌸'.repeat(5000)))).toBeUndefined();
  expect(errorOf(readNote('x'.repeat(5001)))).toContain('5000');
});

test('a colour is read in either case, with or without #', () => {
  expect(['1f2f54', ' #1F2F54', '#fa0'].map((text) => readHex(text).value)).toEqual([
    '#1F2F54',
    '#1F2F54',
    '#FFAA00',
  ]);
  expect(errorOf(readHex('#12345'))).toContain('#1F2F54');
});
