import { EPSILON } from '../geometry/precision';
import { mm, toPlaces } from '../length/decimal';
import { PAPER_SIZES, type Paper } from './paper';

export const RULER_MM = 200;
/** As finely as a steel rule can be read. */
const READING_STEP_MM = 0.5;
const MAX_PRINTER_ERROR = 0.1;

export type PrintCheck = {
  readonly isGood: boolean;
  readonly headline: string;
  readonly detail: string;
  /** The artwork scale that would make this printer true, where that is allowed. */
  readonly correction: number | null;
};

export type PrintedSheet = { circumferenceMm: number; toleranceMm: number; paper: Paper; scale: number };

export const isCorrectable = (scale: number): boolean =>
  Math.abs(1 / scale - 1) <= MAX_PRINTER_ERROR + EPSILON;

function likelyCause(printerScale: number, paper: Paper): string {
  const own = PAPER_SIZES[paper];
  const other = PAPER_SIZES[paper === 'a4' ? 'letter' : 'a4'];
  const fittedToOther = Math.min(other.widthMm / own.widthMm, other.heightMm / own.heightMm);
  if (Math.abs(printerScale - fittedToOther) <= 0.004) {
    return `Likely cause: this ${own.name} sheet was fitted to ${other.name} paper. Choose the paper that is in the printer.`;
  }
  if (Math.abs(printerScale - 1) <= 0.01) return 'Likely cause: the printer’s paper feed is slightly off.';
  if (printerScale > 1) return 'Likely cause: borderless printing or Fill page enlarged the sheet.';
  if (printerScale >= 0.85) return 'Likely cause: Fit to page is on. Choose 100% or Actual size.';
  return 'Likely cause: portrait orientation, smaller paper or several pages to a sheet.';
}

/** Judges a print by the measured length of its 200 mm ruler. Gives null for a length that cannot be that ruler's. */
export function checkPrint(measuredMm: number, sheet: PrintedSheet): PrintCheck | null {
  const { circumferenceMm, toleranceMm } = sheet;
  if (measuredMm < RULER_MM * 0.4 || measuredMm > RULER_MM * 1.5) return null;
  const rulerError = mm(measuredMm).minus(RULER_MM);
  const stripError = rulerError.times(circumferenceMm).div(RULER_MM);

  if (rulerError.abs().lte(READING_STEP_MM) && stripError.abs().lte(toleranceMm)) {
    const doubtMm = toPlaces(mm(circumferenceMm).times(READING_STEP_MM).div(RULER_MM), 1);
    const caution =
      doubtMm > toleranceMm
        ? ` That is coarser than your ${toleranceMm} mm tolerance, so measure the joined strip too.`
        : '';
    const detail = `Reading the ruler to ${READING_STEP_MM} mm checks this ${circumferenceMm} mm strip to about ${doubtMm} mm.${caution}`;
    return { isGood: true, headline: 'Good to use.', detail, correction: null };
  }

  const correction = (sheet.scale * RULER_MM) / measuredMm;
  const cause =
    sheet.scale === 1
      ? likelyCause(1 / correction, sheet.paper)
      : 'The present correction does not suit this print. Measure only a sheet stamped CORRECTED.';
  return {
    isGood: false,
    headline: `This strip is ${toPlaces(stripError.abs(), 1)} mm ${stripError.isNegative() ? 'short' : 'long'}; do not use it.`,
    detail: isCorrectable(correction) ? cause : `${cause} An error over 10% cannot be corrected here.`,
    correction: isCorrectable(correction) ? correction : null,
  };
}

export const formatScale = (scale: number): string => `${toPlaces(scale * 100, 1)}%`;
