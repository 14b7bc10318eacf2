import * as fc from 'fast-check';
import { judgeRows } from '../audit/evaluate';
import { DIVISION_CODES } from '../divisions/table';
import { TOLERANCES_MM } from '../project/limits';
import { marksToCover, tapeStretch } from './tapeStretch';
import { UNITS } from './units';

test('the keys run in the tape’s steps to an outlier on both sides, whatever the ball and tolerance', () => {
  const tenths = fc.integer({ min: 1000, max: 10000 });
  fc.assert(
    fc.property(
      fc.constantFrom(...DIVISION_CODES),
      tenths,
      fc.constantFrom(...TOLERANCES_MM),
      fc.constantFrom(...UNITS),
      (division, size, toleranceMm, unit) => {
        const ball = { division, circumferenceMm: size / 10, toleranceMm };
        for (const { row, expectedMm, limitMm } of judgeRows(ball).filter(({ row }) => row.index === 0)) {
          const marks = tapeStretch(expectedMm, marksToCover(limitMm, unit), unit);
          const isOutlier = (value) =>
            judgeRows({ ...ball, [row.kind]: [value] }).some((verdict) => verdict.isOutlier);
          expect([marks[0], marks.at(-1)].map(isOutlier)).toEqual([true, true]);
          const step = unit === 'in' ? 25.4 / 32 : 0.5;
          const first = Math.round(marks[0] / step);
          expect(marks).toEqual(marks.map((_, at) => expect.closeTo((first + at) * step, 1.9)));
        }
      },
    ),
  );
});
