import { mm, toPlaces } from '../length/decimal';
import { isCorrectable } from './correction';
import { otherPaperThan, PAPER_SIZES, type Paper } from './paper';
import { CALIBRATION_LINE_MM, RULER_MM } from './rulers';

/** As finely as a steel rule can be read. */
export const READING_STEP_MM = 0.5;

/** The lines that can be measured, and the readings that can be theirs. */
const LINES = [
  { lengthMm: CALIBRATION_LINE_MM, leastMm: 30, mostMm: 75, isLong: false },
  { lengthMm: RULER_MM, leastMm: 80, mostMm: 300, isLong: true },
];

export type MeasuredSheet = {
  readonly circumferenceMm: number;
  readonly toleranceMm: number;
  readonly paper: Paper;
  /** The correction stamped on the sheet that was measured, or 1. */
  readonly stampedScale: number;
  /** The correction that Print applies now, or 1. */
  readonly presentScale: number;
};

export type Cause = 'otherPaper' | 'feed' | 'enlarged' | 'fitToPage' | 'layout' | 'correction';

export type Remedy =
  | { readonly code: 'measureRuler' | 'tooFar' | 'alreadyCorrected' }
  | { readonly code: 'correct' | 'reset'; readonly scale: number };

export type PrintCheck = { readonly isLongLine: boolean; readonly remedy: Remedy | null } & (
  | { readonly isGood: true; /** How far off the whole strip could still be. */ readonly doubtMm: number }
  | {
      readonly isGood: false;
      /** Over the whole strip. Negative when it is too short. */
      readonly errorMm: number;
      /** Only the long ruler can tell causes apart. */
      readonly cause: Cause | null;
    }
);

function likelyCause(printerScale: number, { paper, stampedScale }: MeasuredSheet): Cause {
  if (stampedScale !== 1) return 'correction';
  const [own, other] = [PAPER_SIZES[paper], PAPER_SIZES[otherPaperThan(paper)]];
  const fittedToOther = Math.min(other.widthMm / own.widthMm, other.heightMm / own.heightMm);
  if (Math.abs(printerScale - fittedToOther) <= 0.004) return 'otherPaper';
  if (Math.abs(printerScale - 1) <= 0.01) return 'feed';
  if (printerScale > 1) return 'enlarged';
  return printerScale >= 0.85 ? 'fitToPage' : 'layout';
}

/** Judges a print by the measured length of either line. Gives null for a length that can be neither's. */
export function checkPrint(measuredMm: number, sheet: MeasuredSheet): PrintCheck | null {
  const { circumferenceMm, toleranceMm, stampedScale, presentScale } = sheet;
  const line = LINES.find(({ leastMm, mostMm }) => measuredMm >= leastMm && measuredMm <= mostMm);
  if (!line) return null;
  const overStrip = (lineErrorMm: number): number =>
    toPlaces(mm(lineErrorMm).times(circumferenceMm).div(line.lengthMm), 1);
  const errorAt = (scale: number): number =>
    toPlaces(mm(measuredMm).times(scale).div(stampedScale).minus(line.lengthMm), 6);
  /** Whether a sheet drawn at this scale would pass on the same printer. */
  const passesAt = (scale: number): boolean =>
    Math.abs(errorAt(scale)) <= READING_STEP_MM && Math.abs(overStrip(errorAt(scale))) <= toleranceMm;

  const correction = (stampedScale * line.lengthMm) / measuredMm;
  function remedy(): Remedy | null {
    if (passesAt(stampedScale) && passesAt(presentScale)) return null;
    if (!line?.isLong) return { code: 'measureRuler' };
    if (passesAt(presentScale)) return { code: 'alreadyCorrected' };
    if (passesAt(1)) return { code: 'reset', scale: 1 };
    return isCorrectable(correction) ? { code: 'correct', scale: correction } : { code: 'tooFar' };
  }

  const common = { isLongLine: line.isLong, remedy: remedy() };
  if (passesAt(stampedScale)) return { ...common, isGood: true, doubtMm: overStrip(READING_STEP_MM) };
  const cause = line.isLong ? likelyCause(1 / correction, sheet) : null;
  return { ...common, isGood: false, errorMm: overStrip(errorAt(stampedScale)), cause };
}
