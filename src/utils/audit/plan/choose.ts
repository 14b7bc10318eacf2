import { maxBy, sum } from '../../collections';
import type { AuditRow, Pin } from '../../divisions/definition';
import { dot, magnitude, tangentToward } from '../../geometry/vector';
import type { Evidence, Observation } from '../evidence';
import { worstLeftMm, type Offsets } from './offsets';

/** Pins are brought this far inside the tolerance, which leaves room for the error of the estimate. */
const MARGIN_MM = 0.6;
/** No hand makes a shorter move well. */
const SHORTEST_MOVE_MM = 0.75;
/** A flagged row is the pins' doing, and would be flagged again, if they account for this share of its limit. */
const PINS_SHARE_OF_ROW = 0.7;

export const moveLimitOf = ({ toleranceMm }: Evidence): number =>
  Math.max(SHORTEST_MOVE_MM, toleranceMm - MARGIN_MM);

/** How much a pin's offset lengthens a row that ends at it. */
function stretchBy(pin: Pin, { path }: AuditRow, offsets: Offsets): number {
  const ahead = path[0] === pin ? path[1] : path[path.length - 2];
  const offset = offsets.get(pin);
  return offset ? -dot(offset, tangentToward(pin.point, ahead.point)) : 0;
}

/** The pin to move for the sake of a flagged row, if reading it again is unlikely to clear it. */
function culpritOf({ row, deviationMm, limitMm }: Observation, offsets: Offsets): Pin | undefined {
  const blameOf = (pin: Pin): number => Math.sign(deviationMm) * stretchBy(pin, row, offsets);
  if (sum(row.pins.map(blameOf)) < PINS_SHARE_OF_ROW * limitMm) return undefined;
  const pin = maxBy(row.pins, blameOf);
  return magnitude(offsets.get(pin) ?? [0, 0, 0]) >= SHORTEST_MOVE_MM ? pin : undefined;
}

/** The fewest pins that put the ball right, the worst first: those that are well off, then one for each row left flagged. */
export function pinsToMove(offsets: Offsets, flagged: readonly Observation[], evidence: Evidence): Pin[] {
  const limitMm = moveLimitOf(evidence);
  const chosen: Pin[] = [];
  const worstFirst = [...offsets]
    .map(([pin, offset]) => ({ pin, offMm: magnitude(offset) }))
    .sort((a, b) => b.offMm - a.offMm);
  for (const { pin, offMm } of worstFirst) {
    // Far from N, small errors all lean one way, which does the pattern no harm.
    if (offMm <= limitMm || (offMm <= evidence.toleranceMm && worstLeftMm(offsets, chosen) <= limitMm)) break;
    chosen.push(pin);
  }
  for (const observation of flagged) {
    if (observation.row.pins.some((pin) => chosen.includes(pin))) continue;
    const culprit = culpritOf(observation, offsets);
    if (culprit) chosen.push(culprit);
  }
  return chosen;
}

/** The rows still to be read before a pin may be moved: the rest of its required rows, at the last stage that has any read. */
export function rowsAwaited(pin: Pin, { observations, blankRows }: Evidence): AuditRow[] {
  const stage = observations.filter(({ row }) => row.pins.includes(pin)).pop()?.row.stage;
  return blankRows.filter((row) => row.isRequired && row.stage === stage && row.pins.includes(pin));
}
