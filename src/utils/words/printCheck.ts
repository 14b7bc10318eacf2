import { unbroken } from '../length/formatLength';
import { formatScale, MAX_PRINTER_ERROR } from '../strip/correction';
import { otherPaperThan } from '../strip/paper';
import { READING_STEP_MM, type MeasuredSheet, type PrintCheck, type Remedy } from '../strip/printCheck';
import { CALIBRATION_LINE_MM, RULER_MM } from '../strip/rulers';
import { sentences } from './names';
import type { Words } from './words';

export const LINE_LENGTHS = { rulerMm: RULER_MM, lineMm: CALIBRATION_LINE_MM };

export type PrintVerdict = {
  readonly tone: 'pass' | 'caution' | 'fail';
  readonly headline: string;
  readonly detail: string;
};

function describeRemedy(remedy: Remedy, { t }: Words): string {
  const percent = formatScale('scale' in remedy ? remedy.scale : MAX_PRINTER_ERROR);
  return t(`strip.check.remedy.${remedy.code}`, { ...LINE_LENGTHS, percent });
}

export function describePrintCheck(check: PrintCheck, sheet: MeasuredSheet, words: Words): PrintVerdict {
  const { t } = words;
  const { circumferenceMm, toleranceMm, paper } = sheet;
  const facts = { ...LINE_LENGTHS, circumferenceMm, toleranceMm, stepMm: READING_STEP_MM };
  const detailOf = (...parts: (string | false | null)[]): string =>
    sentences([...parts, check.remedy && describeRemedy(check.remedy, words)], words);

  if (check.isGood) {
    const isCoarse = check.doubtMm > toleranceMm;
    const isUnproven = isCoarse && !check.isLongLine;
    return {
      tone: isUnproven || check.remedy ? 'caution' : 'pass',
      headline: isUnproven ? t('strip.check.lineIsRight', facts) : t('strip.check.good'),
      detail: detailOf(
        t('strip.check.precision', { ...facts, doubtMm: check.doubtMm }),
        isCoarse &&
          !check.remedy &&
          t(isUnproven ? 'strip.check.coarseLine' : 'strip.check.coarseRuler', facts),
      ),
    };
  }
  const errorMm = Math.abs(check.errorMm);
  const isWithinTolerance = errorMm <= toleranceMm;
  // It is then compared with the tolerance, and may be less than the finest mark of an inch tape.
  const error = unbroken(words.length(errorMm, isWithinTolerance ? 'tolerance' : 'fine'));
  const papers = { paper: t(`sheet.paper.${paper}`), otherPaper: t(`sheet.paper.${otherPaperThan(paper)}`) };
  return {
    tone: 'fail',
    headline: t(check.errorMm < 0 ? 'strip.check.tooShort' : 'strip.check.tooLong', { error }),
    detail: detailOf(
      isWithinTolerance && t('strip.check.withinTolerance', facts),
      check.cause && t(`strip.check.cause.${check.cause}`, papers),
    ),
  };
}
