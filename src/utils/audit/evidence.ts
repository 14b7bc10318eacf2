import type { AuditRow, Pin } from '../divisions/definition';
import { divisionOf, type Division } from '../divisions/table';
import { judgeRows } from './evaluate';
import type { Readings } from './readings';

const USUAL_TAPE_STEP_MM = 0.5;
/** This many whole millimetres, and no half, show that the maker reads to the millimetre. */
const READINGS_TO_TELL_STEP = 6;

export type Observation = {
  readonly row: AuditRow;
  readonly valueMm: number;
  readonly expectedMm: number;
  /** Unrounded. */
  readonly deviationMm: number;
  readonly limitMm: number;
  readonly isOutlier: boolean;
};

export type Evidence = {
  readonly division: Division;
  readonly circumferenceMm: number;
  readonly toleranceMm: number;
  readonly tapeStepMm: number;
  /** The filled rows that tell of the ball as it is. Every vector over rows in the engine is in this order. */
  readonly observations: readonly Observation[];
  /** The filled rows whose pins have since been taken out: a C10's base segments. */
  readonly earlier: readonly Observation[];
  readonly blankRows: readonly AuditRow[];
  readonly stage: AuditRow['stage'];
  readonly pinsOnBall: readonly Pin[];
};

/** The first edge that is read shows that the base is finished. */
export const stageOf = ({ edge = [] }: Readings): AuditRow['stage'] =>
  edge.some((valueMm) => typeof valueMm === 'number') ? 'centers' : 'base';

function tapeStepOf(readings: Readings, observations: readonly Observation[]): number {
  const stepMm = readings.tapeStepMm ?? USUAL_TAPE_STEP_MM;
  const isToWholeMm =
    observations.length >= READINGS_TO_TELL_STEP &&
    observations.every(({ valueMm }) => Number.isInteger(valueMm));
  return isToWholeMm ? Math.max(1, stepMm) : stepMm;
}

export function evidenceOf(readings: Readings): Evidence {
  const division = divisionOf(readings.division);
  const verdicts = judgeRows(readings);
  const filled = verdicts.flatMap(({ row, valueMm, expectedMm, limitMm, isOutlier }) =>
    valueMm === null
      ? []
      : [{ row, valueMm, expectedMm, deviationMm: valueMm - expectedMm, limitMm, isOutlier }],
  );
  const stage = stageOf(readings);
  const pinsOnBall = stage === 'centers' ? division.centers : [...division.poles, ...division.obiPins];
  const isCurrent = ({ row }: Observation): boolean => row.pins.every((pin) => pinsOnBall.includes(pin));
  return {
    division,
    circumferenceMm: readings.circumferenceMm,
    toleranceMm: readings.toleranceMm,
    tapeStepMm: tapeStepOf(readings, filled),
    observations: filled.filter(isCurrent),
    earlier: filled.filter((observation) => !isCurrent(observation)),
    blankRows: verdicts.filter(({ valueMm }) => valueMm === null).map(({ row }) => row),
    stage,
    pinsOnBall,
  };
}

/** The blank rows that would still tell something about the ball as it is now. */
export const rowsToCome = ({ blankRows, stage }: Evidence): AuditRow[] =>
  blankRows.filter((row) => row.stage === stage);

/** Whether a row that is read runs from this pin to a pole. Segments alone cannot see its height. */
export const isHeightRead = (pin: Pin, { observations, division }: Evidence): boolean =>
  observations.some(
    ({ row }) => row.pins.includes(pin) && row.pins.some((end) => division.poles.includes(end)),
  );
