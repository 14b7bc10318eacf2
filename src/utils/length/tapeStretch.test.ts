import * as fc from 'fast-check';
import { judgeRows } from '../audit/evaluate';
import { DIVISION_CODES } from '../divisions/table';
import { TOLERANCES_MM } from '../project/limits';
import { toHalfMm } from './decimal';
import { marksToCover, tapeStretch } from './tapeStretch';

test('the keys run in half millimetres to an outlier on both sides, whatever the ball and tolerance', () => {
  const tenths = fc.integer({ min: 1000, max: 10000 });
  fc.assert(
    fc.property(
      fc.constantFrom(...DIVISION_CODES),
      tenths,
      fc.constantFrom(...TOLERANCES_MM),
      (division, size, toleranceMm) => {
        const ball = { division, circumferenceMm: size / 10, toleranceMm };
        for (const { row, expectedMm, limitMm } of judgeRows(ball).filter(({ row }) => row.index === 0)) {
          const marks = tapeStretch(expectedMm, marksToCover(limitMm));
          const isOutlier = (value) =>
            judgeRows({ ...ball, [row.kind]: [value] }).some((verdict) => verdict.isOutlier);
          expect([marks[0], marks.at(-1)].map(isOutlier)).toEqual([true, true]);
          expect(marks.map((mark, at) => mark - at / 2)).toEqual(marks.map(() => toHalfMm(marks[0])));
        }
      },
    ),
  );
});
