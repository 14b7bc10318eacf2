import type { RowKind } from '../../divisions/definition';
import { TURN } from '../../geometry/vector';
import type { Evidence, Observation } from '../evidence';
import type { Cause } from './cause';
import { sparseOf } from './sparse';

const MISREAD_MM = 8;
/** The metal end of a tape, or the blank before its zero. */
const ZERO_OFF_MM = 4;

/** A reading that is off by a centimetre or by a decimal place is a `typo`, much likelier than any other error. */
const CHARGES = { typo: 6, misreading: 12, tapeZero: 9, chords: 9 };
const CENTIMETRE_MM = 10;
/** How near a mended typo must come to the expected length: twice the scatter of an ordinary row. */
const TYPO_MATCH_MM = 1.8;
/** A slipped decimal place is plain even where the length is this far off. */
const DECIMAL_MATCH_SHARE = 0.25;

/** The shortfall of a chord is known exactly, so its amount has to be near 1. */
const CHORD_AMOUNTS = [0.7, 1.3] as const;
/** Calipers may be used for any of the lengths between two pins, or for all. */
const CALIPER_USES: readonly (readonly RowKind[])[] = [['segment'], ['height'], ['edge']];

function isTypo({ valueMm, expectedMm, deviationMm }: Observation): boolean {
  if (Math.abs(Math.abs(deviationMm) - CENTIMETRE_MM) < TYPO_MATCH_MM) return true;
  return [valueMm * 10, valueMm / 10].some(
    (meantMm) => Math.abs(meantMm / expectedMm - 1) < DECIMAL_MATCH_SHARE,
  );
}

const misread = (observation: Observation, at: number): Cause => ({
  kind: 'reading',
  row: observation.row,
  terms: [{ error: { at: [at], by: [Math.max(MISREAD_MM, Math.abs(observation.deviationMm))] } }],
  charge: isTypo(observation) ? CHARGES.typo : CHARGES.misreading,
});

const wrongZero = ({ observations }: Evidence): Cause => ({
  kind: 'tape-zero',
  terms: [{ error: sparseOf(observations.map(() => ZERO_OFF_MM)) }],
  charge: CHARGES.tapeZero,
});

function straightAcross(rows: readonly RowKind[], { observations, circumferenceMm }: Evidence): Cause {
  const diameterMm = (2 * circumferenceMm) / TURN;
  const error = sparseOf(
    observations.map(({ row, expectedMm }) =>
      rows.includes(row.kind) ? diameterMm * Math.sin(expectedMm / diameterMm) - expectedMm : 0,
    ),
  );
  return { kind: 'chords', rows, terms: [{ error }], charge: CHARGES.chords, within: CHORD_AMOUNTS };
}

/** The slips of measuring, which leave the ball as it is. */
export const tapeCauses = (evidence: Evidence): Cause[] => [
  ...evidence.observations.map(misread),
  wrongZero(evidence),
  ...CALIPER_USES.map((rows) => straightAcross(rows, evidence)),
];
