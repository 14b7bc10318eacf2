import { isHeightRead, type Evidence } from '../evidence';
import { SHAPE, SIZE } from './ball';
import { slotTerm, type Cause } from './cause';
import { sparseOf } from './sparse';

/** Wrapping adds about this much to a circumference that was measured too early. */
const SIZE_OFF_MM = 10;
/** Each term of an egg's shape, as a share of C. Its girths then differ by about 4%. */
const EGG_SHARE = 0.03;
/** An obi a little off its place is as good as full length. It takes 11° to make it this much short. */
const OBI_SHORT_SHARE = 0.02;

const CHARGES = { circumference: 5, roundness: 4, obiHeight: 9 };

function wrongSize({ observations }: Evidence): Cause {
  // A circumference that was mistyped can be off by any amount, and then most rows say so.
  const impliedMm = observations.map(({ row, deviationMm }) => (deviationMm * row.share[1]) / row.share[0]);
  const typicalMm = impliedMm.sort((a, b) => a - b)[Math.floor(impliedMm.length / 2)];
  const terms = [slotTerm(SIZE, Math.max(SIZE_OFF_MM, Math.abs(typicalMm)))];
  return { kind: 'circumference', terms, charge: CHARGES.circumference };
}

const egg = ({ circumferenceMm }: Evidence): Cause => ({
  kind: 'roundness',
  terms: SHAPE.map((slot) => slotTerm(slot, EGG_SHARE * circumferenceMm)),
  charge: CHARGES.roundness,
});

/** Too high or too low, an obi is a smaller circle. */
function unseenObi(evidence: Evidence): Cause[] {
  const { division, observations } = evidence;
  if (division.obiPins.some((pin) => isHeightRead(pin, evidence))) return [];
  const error = sparseOf(
    observations.map(({ row, expectedMm }) => (row.kind === 'segment' ? -OBI_SHORT_SHARE * expectedMm : 0)),
  );
  return [{ kind: 'obi-height', terms: [{ error }], charge: CHARGES.obiHeight, within: [0, Infinity] }];
}

/** The slips that concern the whole ball. */
export const ballCauses = (evidence: Evidence): Cause[] => [
  wrongSize(evidence),
  egg(evidence),
  ...unseenObi(evidence),
];
