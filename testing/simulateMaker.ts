import { diagnose } from '../src/utils/audit/diagnose';
import { movesOf, type Finding, type Move } from '../src/utils/audit/findings';
import { CODES, markBall, placePin, slide, slipsOn, worstPinMm, type Slip } from './markBall';
import {
  idealBall,
  lengthOn,
  readingsBy,
  rowsOf,
  type Ball,
  type Code,
  type Row,
  type SimulatedReadings,
} from './simulateBall';
import { angleOf, between, outer, pointWhere, scatterOf, stepFrom, type Point, type Random } from './surface';

// A maker who audits a ball and does what the advice says, setting each pin by the tape lengths that it gives.

export type Habits = { toleranceMm?: number; tapeStepMm?: number; readingMm?: number };
export type Bench = {
  ball: Ball;
  readings: SimulatedReadings & Habits;
  slips: readonly Slip[];
  /** Faults of measuring, which last until the advice names them. */
  method: { usesCalipers: boolean; zeroOffMm: number };
  random: Random;
};
export type Outcome = { isRight: boolean; isHarmed: boolean; pinsMoved: number };

const ROUNDS = 3;
const READING_MM = 0.4;
/** Of a pin that is set again with care, in each direction. */
const RESETTING_MM = 0.35;

const toStep = (lengthMm: number, stepMm: number): number =>
  Number((Math.round(lengthMm / stepMm) * stepMm).toFixed(2));

function read(
  { kind, path }: Row,
  { ball, method, random }: Omit<Bench, 'readings'>,
  habits: Habits,
): number {
  let lengthMm = lengthOn(ball, path);
  if (method.usesCalipers && kind === 'edge') {
    const half = angleOf(ball.pins[path[0] as string], ball.pins[path[1] as string]) / 2;
    lengthMm *= Math.sin(half) / half;
  }
  const errorMm = method.zeroOffMm + scatterOf(habits.readingMm ?? READING_MM, random);
  return toStep(lengthMm + errorMm, habits.tapeStepMm ?? 0.5);
}

/** A ball of 200 to 450 mm that is marked with these slips, and its first audit. */
export function benchOf(code: Code, slips: readonly Slip[], random: Random, given: Habits = {}): Bench {
  const eitherWay = (slip: Slip, least: number, most: number): number =>
    slips.includes(slip) ? between(least, most, random) * (random() < 0.5 ? -1 : 1) : 0;
  const habits = { tapeStepMm: random() < 0.5 ? 0.5 : 1, ...given };
  const circumferenceMm = Math.round(between(200, 450, random));
  const ball = markBall(code, circumferenceMm + eitherWay('size', 6, 15), slips, random);
  const method = { usesCalipers: slips.includes('calipers'), zeroOffMm: eitherWay('tape zero', 2, 5) };
  const bench = { ball, slips, method, random };
  const readings = { ...readingsBy(ball, (row) => read(row, bench, habits)), circumferenceMm, ...habits };
  if (slips.includes('typo')) {
    const rows = rowsOf(code);
    const { kind, index } = rows[Math.floor(random() * rows.length)];
    const meantMm = readings[kind][index];
    readings[kind][index] = [meantMm / 10, meantMm * 10, meantMm + 10][Math.floor(random() * 3)];
  }
  return { ...bench, readings };
}

/** Where the tape lengths of a move lead, as they are shown: to half a millimetre. */
function placeOf({ pin, moveMm, target }: Move, ball: Ball): Point {
  const { N: north, [pin]: now } = ball.pins;
  const missesAt = (point: Point): number[] =>
    target.tapes.map(({ from, lengthMm }) => lengthOn(ball, [from, point]) - toStep(lengthMm, 0.5));
  if (target.by === 'routes') return north.map((value) => -value);
  if (target.by === 'two-pins') return pointWhere(stepFrom(now, moveMm, ball), missesAt, ball);
  return slide(ball, now, target.by === 'line' ? north : outer(north, now), (point) => missesAt(point)[0]);
}

function flaggedRows({ ball, readings }: Bench): Row[] {
  const ideal = idealBall(ball.code, readings.circumferenceMm);
  return rowsOf(ball.code).filter(({ kind, index, path }) => {
    const limitMm = readings.toleranceMm * (kind === 'girth' ? 2 : 1);
    return Math.abs(readings[kind][index] - lengthOn(ideal, path)) >= limitMm + 0.05;
  });
}

/** Does as one finding says, and gives the rows that are then to be read again. */
function obey(finding: Finding, bench: Bench): Row[] {
  const rows = rowsOf(bench.ball.code);
  switch (finding.kind) {
    case 'reading':
      return rows.filter(({ kind, index }) => kind === finding.row && index === finding.index);
    case 'circumference':
      bench.readings.circumferenceMm = toStep(finding.impliedMm, 0.5);
      return [];
    case 'chords':
      bench.method.usesCalipers = false;
      return rows.filter(({ kind }) => finding.rows.includes(kind));
    case 'tape-zero':
      bench.method.zeroOffMm = 0;
      return rows;
    case 'unexplained':
      return flaggedRows(bench);
    default:
      return movesOf(finding).flatMap((move) => {
        bench.ball = placePin(bench.ball, move.pin, placeOf(move, bench.ball), RESETTING_MM, bench.random);
        return rows.filter(({ path }) => path.includes(move.pin));
      });
  }
}

/**
 * A ball ends right if every row passes and every pin is truly within the tolerance, or if it is an egg and is called one.
 * It is harmed if a round leaves its worst pin a millimetre worse and beyond the tolerance, or its size worse, or moves N.
 */
function followAdvice(bench: Bench): Outcome {
  const { readings } = bench;
  const sizeErrorMm = (): number => Math.abs(readings.circumferenceMm - bench.ball.circumferenceMm);
  const outcome = { isHarmed: false, pinsMoved: 0 };
  for (let round = 0; round < ROUNDS; round++) {
    const findings = diagnose(readings);
    if (findings.length === 0) break;
    if (findings.some(({ kind }) => kind === 'roundness'))
      return { ...outcome, isRight: bench.slips.includes('egg') };
    const [worstMm, sizeMm] = [worstPinMm(bench.ball), sizeErrorMm()];
    for (const row of findings.flatMap((finding) => obey(finding, bench)))
      readings[row.kind][row.index] = read(row, bench, readings);
    const moves = findings.flatMap(movesOf);
    outcome.pinsMoved += moves.length;
    outcome.isHarmed ||=
      worstPinMm(bench.ball) > Math.max(worstMm + 1, readings.toleranceMm) ||
      sizeErrorMm() > sizeMm + 3 ||
      moves.some(({ pin }) => pin === 'N');
  }
  return {
    ...outcome,
    isRight: flaggedRows(bench).length === 0 && worstPinMm(bench.ball) <= readings.toleranceMm,
  };
}

export type Score = { balls: number; right: number; harmed: number; pinsMoved: number };

/** The outcomes of `each` balls of every division on which all of these slips can be made. */
export const outcomesOf = (
  slips: readonly Slip[],
  each: number,
  random: Random,
  habits?: Habits,
): Outcome[] =>
  CODES.filter((code) => slips.every((slip) => slipsOn(code).includes(slip))).flatMap((code) =>
    Array.from({ length: each }, () => followAdvice(benchOf(code, slips, random, habits))),
  );

export function scoreOf(outcomes: readonly Outcome[]): Score {
  const mean = (field: keyof Outcome): number =>
    outcomes.reduce((total, outcome) => total + Number(outcome[field]), 0) / outcomes.length;
  return {
    balls: outcomes.length,
    right: mean('isRight'),
    harmed: mean('isHarmed'),
    pinsMoved: mean('pinsMoved'),
  };
}
