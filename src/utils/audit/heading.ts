import { maxBy } from '../collections';
import type { Pin } from '../divisions/definition';
import { neighboursOf } from '../divisions/pins';
import type { Division } from '../divisions/table';
import { EPSILON } from '../geometry/precision';
import { cross, dot, NORTH, tangentToward, TURN, type Vector } from '../geometry/vector';

/** Names a direction on the ball by the pins around it, to within an eighth of the gap between two of them. */
export function headingOf(pin: Pin, move: Vector, division: Division): string {
  const isAlongObi = division.obiPins.includes(pin) && Math.abs(dot(move, NORTH)) < EPSILON;
  const bearings = neighboursOf(pin, division).map((neighbour) => {
    const toward = tangentToward(pin.point, neighbour.point);
    const angle = Math.atan2(dot(cross(move, toward), pin.point), dot(move, toward));
    return { label: neighbour.label, angle: (angle + TURN) % TURN };
  });
  const left = maxBy(bearings, (bearing) => -bearing.angle);
  const right = maxBy(bearings, (bearing) => bearing.angle);
  const gap = left.angle + TURN - right.angle;
  const [near, share] = left.angle < gap / 2 ? [left, left.angle / gap] : [right, 1 - left.angle / gap];
  if (share < 1 / 8) return `${isAlongObi ? 'along the obi ' : ''}toward ${near.label}`;
  const [first, second] = bearings.filter((bearing) => bearing === left || bearing === right);
  const between = `toward the gap between ${first.label} and ${second.label}`;
  return share < 3 / 8 ? `${between}, nearer ${near.label}` : between;
}
