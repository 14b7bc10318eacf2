import { maxBy } from '../../collections';
import type { Pin } from '../../divisions/definition';
import { neighboursOf } from '../../divisions/pins';
import {
  angleBetween,
  cross,
  dot,
  isSameAxis,
  isSamePoint,
  magnitude,
  poleOf,
  scale,
  tangentToward,
  type Vector,
} from '../../geometry/vector';
import { isHeightRead, type Evidence } from '../evidence';
import type { Move, Tape, Target } from '../findings';
import { axesOf } from '../model/place';
import type { Offsets } from './offsets';

/** A sideways part this small is lost in the making of a move. */
const NEGLIGIBLE_MM = 0.6;

/** What speaks for or against measuring from a pin, each as the error in millimetres that it is worth. */
const MERITS = {
  /** N is the reference, and the easiest pin to find. */
  north: 0.6,
  /** For each radian of tape. */
  distance: -0.5,
  /** Lying straight ahead, so that the length shows the move. */
  ahead: 0.3,
  /** It is right only once its own move is made. */
  movedEarlier: -3,
  movedLater: -100,
};
/** Two tapes fix a point well only if they cross at over 30°. */
const LEAST_SINE = 0.5;

export type Plan = { readonly pins: readonly Pin[]; readonly offsets: Offsets; readonly radiusMm: number };

function meritOf(
  anchor: Pin,
  pin: Pin,
  moveMm: Vector,
  { pins, offsets }: Plan,
  { division }: Evidence,
): number {
  const toward = tangentToward(pin.point, anchor.point);
  const merit =
    MERITS.distance * angleBetween(pin.point, anchor.point) +
    (MERITS.ahead * dot(toward, moveMm)) / magnitude(moveMm) +
    (anchor === division.poles[0] ? MERITS.north : 0);
  if (pins.includes(anchor))
    return merit + (pins.indexOf(anchor) < pins.indexOf(pin) ? MERITS.movedEarlier : MERITS.movedLater);
  const offset = offsets.get(anchor);
  return merit - (offset ? Math.abs(dot(offset, tangentToward(anchor.point, pin.point))) : NEGLIGIBLE_MM);
}

/** An obi pin may be measured from any other, so that one good pin can set the rest and errors do not add up. */
function anchorsOf(pin: Pin, { division }: Evidence): Pin[] {
  const candidates = division.obiPins.includes(pin)
    ? [...division.poles, ...division.obiPins]
    : neighboursOf(pin, division);
  return candidates.filter((anchor) => !isSameAxis(anchor.point, pin.point));
}

function targetOf(pin: Pin, moveMm: Vector, plan: Plan, evidence: Evidence): Target {
  const { poles, obiPins } = evidence.division;
  const tapeFrom = (anchor: Pin): Tape => ({
    from: anchor.label,
    lengthMm: plan.radiusMm * angleBetween(anchor.point, pin.point),
  });
  if (pin === poles[1]) return { by: 'routes', tapes: [tapeFrom(poles[0])] };

  const anchors = anchorsOf(pin, evidence);
  const best = (among: readonly Pin[]): Pin =>
    maxBy(among, (anchor) => meritOf(anchor, pin, moveMm, plan, evidence));
  if (obiPins.includes(pin) && !isHeightRead(pin, evidence))
    return { by: 'obi', tapes: [tapeFrom(best(anchors.filter((anchor) => obiPins.includes(anchor))))] };

  const pole = poles[isSamePoint(poleOf(pin.point), poles[0].point) ? 0 : 1];
  if (pin !== pole && Math.abs(dot(moveMm, axesOf(pin)[0])) < NEGLIGIBLE_MM)
    return { by: 'line', tapes: [tapeFrom(pole)] };

  const first = best(anchors);
  const towardFirst = tangentToward(pin.point, first.point);
  const second = best(
    anchors.filter(
      ({ point }) => magnitude(cross(towardFirst, tangentToward(pin.point, point))) > LEAST_SINE,
    ),
  );
  return { by: 'two-pins', tapes: [tapeFrom(first), tapeFrom(second)] };
}

/** The move of one of the plan's pins, which are to be moved in their order. */
export function moveOf(pin: Pin, plan: Plan, evidence: Evidence): Move {
  const moveMm = scale(plan.offsets.get(pin) as Vector, -1);
  return { pin: pin.label, moveMm, target: targetOf(pin, moveMm, plan, evidence) };
}
