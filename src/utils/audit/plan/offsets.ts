import { maxBy, sum } from '../../collections';
import type { Pin } from '../../divisions/definition';
import { cross, dot, magnitude, mix, NORTH, scale, type Vector } from '../../geometry/vector';
import { isHeightRead, type Evidence } from '../evidence';
import { offsetOf, type Ball } from '../model/ball';
import { axesOf } from '../model/place';

/** How far each pin on the ball is from its place, as a tangent in millimetres. */
export type Offsets = ReadonlyMap<Pin, Vector>;

/** The same marking, judged against a pattern that is turned a little. `turn` is the axis, in millimetres of arc. */
const turnedBy = (offsets: Offsets, turn: Vector): Offsets =>
  new Map([...offsets].map(([pin, offset]) => [pin, mix(offset, 1, cross(turn, pin.point), -1)]));

/** The pattern may be turned about N at no cost, so it is turned to where the fewest pins have to move. */
function untwisted(offsets: Offsets, limitMm: number): Offsets {
  const ring = [...offsets]
    .map(([pin, offset]) => {
      const [east, north] = axesOf(pin);
      return {
        east: dot(offset, east),
        north: dot(offset, north),
        reach: magnitude(cross(NORTH, pin.point)),
      };
    })
    .filter(({ reach }) => reach > 0);
  const troubleAt = (twist: number): number =>
    sum(
      ring.map(
        ({ east, north, reach }) => Math.min(Math.hypot(east - twist * reach, north) / limitMm, 1) ** 2,
      ),
    );
  const twists = ring.map(({ east, reach }) => east / reach).sort((a, b) => a - b);
  const between = twists.slice(1).map((twist, at) => (twist + twists[at]) / 2);
  const best = maxBy([0, ...twists, ...between], (twist) => -troubleAt(twist));
  return turnedBy(offsets, scale(NORTH, best));
}

/** How far the worst pin would be from the pattern that fits best, N and all, once these pins are in place. */
export function worstLeftMm(offsets: Offsets, moved: readonly Pin[]): number {
  const left = [...offsets].map(([pin, offset]): [Pin, Vector] => [
    pin,
    moved.includes(pin) ? [0, 0, 0] : offset,
  ]);
  // A division is symmetric enough for the turn about each axis to be fitted alone.
  const turnAbout = (axis: number): number =>
    sum(left.map(([{ point }, offset]) => cross(point, offset)[axis])) /
    Math.max(1, sum(left.map(([{ point }]) => 1 - point[axis] ** 2)));
  return Math.max(
    ...[...turnedBy(new Map(left), [turnAbout(0), turnAbout(1), turnAbout(2)]).values()].map(magnitude),
  );
}

/** Leaves out what no row has measured: the height of an obi pin that has only its segments. */
function measuredPart(pin: Pin, offset: Vector, evidence: Evidence): Vector {
  if (!evidence.division.obiPins.includes(pin) || isHeightRead(pin, evidence)) return offset;
  const [east] = axesOf(pin);
  return scale(east, dot(offset, east));
}

export function offsetsOf(ball: Ball, evidence: Evidence, limitMm: number, holdsNorth: boolean): Offsets {
  const { division, pinsOnBall, observations } = evidence;
  const measured = pinsOnBall.filter((pin) => observations.some(({ row }) => row.pins.includes(pin)));
  const fitted = new Map(measured.map((pin) => [pin, offsetOf(pin, ball, division)]));
  const tilt = cross(NORTH, offsetOf(division.poles[0], ball, division));
  const held = untwisted(holdsNorth ? turnedBy(fitted, tilt) : fitted, limitMm);
  return new Map([...held].map(([pin, offset]) => [pin, measuredPart(pin, offset, evidence)]));
}
