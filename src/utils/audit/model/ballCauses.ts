import { median, sum } from '../../collections';
import { isHeightRead, type Evidence } from '../evidence';
import { SIZE } from './ball';
import { slotTerm, type Cause } from './cause';
import { egg } from './egg';
import { sparseOf } from './sparse';

/** Wrapping adds about this much to a circumference that was measured too early. */
const SIZE_OFF_MM = 10;
/** An obi a little off its place is as good as full length. It takes 11° to make it this much short. */
const OBI_SHORT_SHARE = 0.02;

const CHARGES = { circumference: 5, obiHeight: 9 };

/** Girths and routes say which way the size is off, whatever the short rows may suggest. */
function waysOfSize({ observations }: Evidence): Cause['within'] {
  const long = observations.filter(({ row }) => row.kind === 'girth' || row.kind === 'pole');
  const offsMm = long.map(({ deviationMm }) => deviationMm);
  const ways = offsMm.length > 0 ? [sum(offsMm), median(offsMm)] : [-1, 1];
  return [Math.min(...ways) < 0 ? -Infinity : 0, Math.max(...ways) > 0 ? Infinity : 0];
}

function wrongSize(evidence: Evidence): Cause {
  // A circumference that was mistyped can be off by any amount, and then most rows say so.
  const stretch = median(
    evidence.observations.map(({ deviationMm, expectedMm }) => deviationMm / expectedMm),
  );
  const typicalMm = Math.abs(stretch) * evidence.circumferenceMm;
  const terms = [slotTerm(SIZE, Math.max(SIZE_OFF_MM, typicalMm))];
  return { kind: 'circumference', terms, charge: CHARGES.circumference, within: waysOfSize(evidence) };
}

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
