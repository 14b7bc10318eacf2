import { median, sum } from '../../collections';
import type { RowKind } from '../../divisions/definition';
import { TURN } from '../../geometry/vector';
import type { Evidence, Observation } from '../evidence';
import type { Cause } from './cause';
import { sparseOf } from './sparse';

const MISREAD_MM = 8;
/** The metal end of a tape, or the blank before its zero. */
const ZERO_OFF_MM = 4;
const LEAST_ZERO_OFF_MM = 0.5;
/** Their rows add up to the same wherever the pins stand. */
const CLOSED_SECTIONS: readonly RowKind[] = ['girth', 'pole', 'segment'];

/** A reading that is off by a centimetre or by a decimal place is a `typo`, much likelier than any other error. */
const CHARGES = { typo: 5, misreading: 12, tapeZero: 9, chords: 9 };
const CENTIMETRE_MM = 10;
/** A mended typo is as near its expected length as a pin's scatter and a reading's allow. */
const CENTIMETRE_AMOUNTS = [0.81, 1.25] as const;
/** A slipped decimal place is plain even where the length is this far off. */
const DECIMAL_MATCH_SHARE = 0.25;

/** The shortfall of a chord is known exactly, so its amount has to be near 1. */
const CHORD_AMOUNTS = [0.7, 1.3] as const;
/** Calipers may be used for any of the lengths between two pins, or for all. */
const CALIPER_USES: readonly (readonly RowKind[])[] = [['segment'], ['height'], ['edge']];

function misread({ row, valueMm, expectedMm, deviationMm }: Observation, at: number): Cause[] {
  const byError = (errorMm: number, charge: number): Cause => ({
    kind: 'reading',
    row,
    terms: [{ error: { at: [at], by: [errorMm] } }],
    charge,
  });
  const isDecimalSlip = [valueMm * 10, valueMm / 10].some(
    (meantMm) => Math.abs(meantMm / expectedMm - 1) < DECIMAL_MATCH_SHARE,
  );
  const any = byError(
    Math.max(MISREAD_MM, Math.abs(deviationMm)),
    isDecimalSlip ? CHARGES.typo : CHARGES.misreading,
  );
  // Other slips may add to the row, so the centimetre is sought in what they leave of it.
  const centimetre = {
    ...byError(Math.sign(deviationMm) * CENTIMETRE_MM, CHARGES.typo),
    within: CENTIMETRE_AMOUNTS,
  };
  return Math.abs(deviationMm) > CENTIMETRE_MM / 3 ? [any, centimetre] : [any];
}

/** A wrong zero spares no section. By the mean a misplaced pin cannot hide it, and by the median a misreading cannot. */
function wrongZero({ observations }: Evidence): Cause[] {
  const sections = CLOSED_SECTIONS.map((kind) =>
    observations.filter(({ row }) => row.kind === kind).map(({ deviationMm }) => deviationMm),
  ).filter((section) => section.length > 0);
  const isOff = (way: number) => (section: number[]) =>
    [sum(section) / section.length, median(section)].some((offMm) => way * offMm >= LEAST_ZERO_OFF_MM);
  const way = [1, -1].find((sign) => sections.every(isOff(sign)));
  if (!way || sections.length === 0) return [];
  const error = sparseOf(observations.map(() => way * ZERO_OFF_MM));
  return [{ kind: 'tape-zero', terms: [{ error }], charge: CHARGES.tapeZero, within: [0, Infinity] }];
}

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
  ...evidence.observations.flatMap(misread),
  ...wrongZero(evidence),
  ...CALIPER_USES.map((rows) => straightAcross(rows, evidence)),
];
