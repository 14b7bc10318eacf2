import { maxBy } from '../collections';
import type { AuditRow, Pin } from '../divisions/definition';
import { baseLinks, neighboursOf, partnersOf } from '../divisions/pins';
import type { Division } from '../divisions/table';
import { cross, dot, tangentToward, TURN, type Vector } from '../geometry/vector';

/** A direction on the ball, by the labels of the pins around it. */
export type Heading =
  | { readonly kind: 'toward'; readonly near: string }
  | {
      readonly kind: 'gap' | 'gapNearer';
      readonly first: string;
      readonly second: string;
      readonly near: string;
    };

/** Right to within an eighth of the gap between two neighbours. It names only pins that are on the ball at `stage`. */
export function headingOf(pin: Pin, move: Vector, division: Division, stage: AuditRow['stage']): Heading {
  const neighbours =
    stage === 'base' ? partnersOf(pin, baseLinks(division.obiPins)) : neighboursOf(pin, division);
  const bearings = neighbours.map((neighbour) => {
    const toward = tangentToward(pin.point, neighbour.point);
    const angle = Math.atan2(dot(cross(move, toward), pin.point), dot(move, toward));
    return { label: neighbour.label, angle: (angle + TURN) % TURN };
  });
  const left = maxBy(bearings, (bearing) => -bearing.angle);
  const right = maxBy(bearings, (bearing) => bearing.angle);
  const gap = left.angle + TURN - right.angle;
  const [near, share] = left.angle < gap / 2 ? [left, left.angle / gap] : [right, 1 - left.angle / gap];
  if (share < 1 / 8) return { kind: 'toward', near: near.label };
  const [first, second] = bearings.filter((bearing) => bearing === left || bearing === right);
  return {
    kind: share < 3 / 8 ? 'gapNearer' : 'gap',
    first: first.label,
    second: second.label,
    near: near.label,
  };
}
