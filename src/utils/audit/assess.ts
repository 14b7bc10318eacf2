import { maxBy } from '../collections';
import { magnitude } from '../geometry/vector';
import { evidenceOf, isHeightRead, rowsToCome, type Evidence } from './evidence';
import { movesOf, type Finding } from './findings';
import { explain } from './fit/explain';
import { readingVarianceOf, type Hand } from './model/hands';
import type { Readings } from './readings';
import { report, wrongScale, type Report } from './report';

export type Assessment = {
  readonly findings: readonly Finding[];
  /** How near to its place every pin is. Null unless the readings fix every pin and are not in doubt. */
  readonly withinMm: number | null;
  /** The pin with the longest move, if it is farther from its place than the tolerance. */
  readonly pinBeyondTolerance: { readonly pin: string; readonly offMm: number } | null;
  /** The division has height rows, and some are blank. */
  readonly isObiUnchecked: boolean;
  readonly hasOutliers: boolean;
};

/** The worst of a dozen pins is misjudged by about this many times the scatter of a reading. */
const WORST_ERROR_IN_READINGS = 1.5;
/** A tape on a soft ball cannot vouch for less. */
const FINEST_CLAIM_MM = 1;

function fixesEveryPin(evidence: Evidence): boolean {
  const { poles, centers } = evidence.division;
  return (
    rowsToCome(evidence).every((row) => row.pins.length === 0) &&
    centers.every((pin) => poles.includes(pin) || isHeightRead(pin, evidence))
  );
}

function withinMmOf({ findings, offsets }: Report, hand: Hand, evidence: Evidence): number | null {
  const isInDoubt = hand.name === 'shaky' || findings.some((finding) => movesOf(finding).length === 0);
  if (!offsets || isInDoubt || !fixesEveryPin(evidence)) return null;
  const errorMm = WORST_ERROR_IN_READINGS * Math.sqrt(readingVarianceOf(hand, evidence));
  return Math.max(FINEST_CLAIM_MM, Math.hypot(Math.max(...[...offsets.values()].map(magnitude)), errorMm));
}

function pinBeyond(toleranceMm: number, findings: readonly Finding[]): Assessment['pinBeyondTolerance'] {
  const beyond = findings
    .flatMap(movesOf)
    .map(({ pin, moveMm }) => ({ pin, offMm: magnitude(moveMm) }))
    .filter(({ offMm }) => offMm > toleranceMm);
  return beyond.length > 0 ? maxBy(beyond, ({ offMm }) => offMm) : null;
}

/** What is wrong with a ball and how good it is, from as many readings as there are. */
export function assess(readings: Readings): Assessment {
  const evidence = evidenceOf(readings);
  const facts = {
    isObiUnchecked: evidence.blankRows.some(({ kind }) => kind === 'height'),
    hasOutliers: [...evidence.observations, ...evidence.earlier].some(({ isOutlier }) => isOutlier),
  };
  const mistyped = wrongScale(evidence);
  if (evidence.observations.length === 0 || mistyped.length > 0)
    return { findings: mistyped, withinMm: null, pinBeyondTolerance: null, ...facts };

  const explanation = explain(evidence);
  const result = report(explanation, evidence);
  return {
    findings: result.findings,
    withinMm: withinMmOf(result, explanation.hand, evidence),
    pinBeyondTolerance: pinBeyond(evidence.toleranceMm, result.findings),
    ...facts,
  };
}
