import { clamp, maxBy, memoize } from '../../collections';
import type { Pin } from '../../divisions/definition';
import {
  angleBetween,
  cross,
  dot,
  isSameAxis,
  isSamePoint,
  magnitude,
  NORTH,
  poleOf,
  scale,
  tangentToward,
  type Vector,
} from '../../geometry/vector';
import { isHeightRead, type Evidence } from '../evidence';
import type { Move, Tape, Target } from '../findings';
import { axesOf } from '../model/place';
import type { Offsets } from './offsets';

/** A sideways part is not worth a second tape if it is under the first figure, or under the second and a small share of the move. */
const NEGLIGIBLE_MM = [0.6, 1] as const;
const NEGLIGIBLE_SHARE = 0.3;

/** What speaks for or against measuring from a pin, each as the error in millimetres that it is worth. */
const MERITS = {
  /** N is the reference, and the easiest pin to find. */
  north: 0.6,
  /** For each radian of tape. */
  distance: -0.5,
  /** Lying straight ahead, so that the length shows the move. */
  ahead: 0.3,
  /** Of a second tape, crossing the first at a right angle. */
  square: 2,
  unmeasured: -0.6,
  /** It is right only once its own move is made, and passes on the error of that. */
  slidEarlier: -2,
  movedEarlier: -3,
  movedLater: -100,
};
/** Two tapes fix a point well only if they cross at over 30°. */
const LEAST_SINE = 0.5;

export type Plan = { readonly pins: readonly Pin[]; readonly offsets: Offsets; readonly radiusMm: number };

const moveMmOf = (pin: Pin, { offsets }: Plan): Vector => scale(offsets.get(pin) as Vector, -1);

const sidewaysMmOf = (pin: Pin, offsets: Offsets): number =>
  Math.abs(dot(offsets.get(pin) as Vector, axesOf(pin)[0]));

function staysOnLine(pin: Pin, offsets: Offsets): boolean {
  const negligibleMm = clamp(NEGLIGIBLE_SHARE * magnitude(offsets.get(pin) as Vector), ...NEGLIGIBLE_MM);
  return !isSameAxis(pin.point, NORTH) && sidewaysMmOf(pin, offsets) < negligibleMm;
}

function meritOf(anchor: Pin, pin: Pin, plan: Plan, evidence: Evidence): number {
  const { pins, offsets } = plan;
  const moveMm = moveMmOf(pin, plan);
  const toward = tangentToward(pin.point, anchor.point);
  const merit =
    MERITS.distance * angleBetween(pin.point, anchor.point) +
    (MERITS.ahead * dot(toward, moveMm)) / magnitude(moveMm) +
    (anchor === evidence.division.poles[0] ? MERITS.north : 0);
  if (pins.indexOf(anchor) > pins.indexOf(pin)) return merit + MERITS.movedLater;
  if (pins.includes(anchor))
    return merit + (staysOnLine(anchor, offsets) ? MERITS.slidEarlier : MERITS.movedEarlier);
  const offset = offsets.get(anchor);
  return (
    merit + (offset ? -Math.abs(dot(offset, tangentToward(anchor.point, pin.point))) : MERITS.unmeasured)
  );
}

const tapeBetween = (anchor: Pin, pin: Pin, { radiusMm }: Plan): Tape => ({
  from: anchor.label,
  lengthMm: radiusMm * angleBetween(anchor.point, pin.point),
});

const alongLine = (pin: Pin, plan: Plan, { division: { poles } }: Evidence): Target => ({
  by: 'line',
  tapes: [tapeBetween(poles[isSamePoint(poleOf(pin.point), NORTH) ? 0 : 1], pin, plan)],
});

function targetOf(pin: Pin, plan: Plan, evidence: Evidence): Target {
  const { poles, obiPins } = evidence.division;
  const tapeFrom = (anchor: Pin): Tape => tapeBetween(anchor, pin, plan);
  if (pin === poles[1]) return { by: 'routes', tapes: [tapeFrom(poles[0])] };

  // Any pin may be measured from, so that one good pin can set the rest and errors do not add up.
  const anchors = evidence.pinsOnBall.filter((anchor) => !isSameAxis(anchor.point, pin.point));
  const merit = (anchor: Pin): number => meritOf(anchor, pin, plan, evidence);
  if (obiPins.includes(pin) && !isHeightRead(pin, evidence))
    return {
      by: 'obi',
      tapes: [
        tapeFrom(
          maxBy(
            anchors.filter((anchor) => obiPins.includes(anchor)),
            merit,
          ),
        ),
      ],
    };

  if (staysOnLine(pin, plan.offsets)) return alongLine(pin, plan, evidence);

  const first = maxBy(anchors, merit);
  const sineOf = ({ point }: Pin): number =>
    magnitude(cross(tangentToward(pin.point, first.point), tangentToward(pin.point, point)));
  const second = maxBy(
    anchors.filter((anchor) => sineOf(anchor) > LEAST_SINE),
    (anchor) => merit(anchor) + MERITS.square * sineOf(anchor),
  );
  return { by: 'two-pins', tapes: [tapeFrom(first), tapeFrom(second)] };
}

const isSetTooEarly = (pin: Pin, { tapes }: Target, { pins }: Plan): boolean =>
  pins.slice(pins.indexOf(pin) + 1).some(({ label }) => tapes.some(({ from }) => from === label));

/** When each pin is to be moved: at 0, unless it has nothing sound to be measured from and must wait for others. */
export function turnsIn(plan: Plan, evidence: Evidence): (pin: Pin) => number {
  return memoize((pin: Pin): number => {
    const asFirst = {
      ...plan,
      pins: [pin, ...plan.pins.filter((other) => other !== evidence.division.poles[1] && other !== pin)],
    };
    return isSetTooEarly(pin, targetOf(pin, asFirst, evidence), asFirst)
      ? sidewaysMmOf(pin, plan.offsets)
      : 0;
  });
}

/** The move of one of the plan's pins, which are to be moved in their order. */
export function moveOf(pin: Pin, plan: Plan, evidence: Evidence): Move {
  const target = targetOf(pin, plan, evidence);
  // Where every other pin has yet to move, this one keeps its line and the others are set from it.
  const keepsLine = target.by === 'two-pins' && isSetTooEarly(pin, target, plan);
  return {
    pin: pin.label,
    moveMm: moveMmOf(pin, plan),
    target: keepsLine ? alongLine(pin, plan, evidence) : target,
  };
}
