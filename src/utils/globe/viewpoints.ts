import type { Pin, Waypoint, Wrap } from '../divisions/definition';
import { circleThrough } from '../geometry/circles';
import { EPSILON } from '../geometry/precision';
import {
  anyPerpendicular,
  cross,
  isPerpendicular,
  magnitude,
  midpoint,
  mix,
  normalize,
  NORTH,
  scale,
  type Vector,
} from '../geometry/vector';
import { HOME_POINT } from './orientation';

// A viewpoint is the point of the ball that faces the maker.

const upward = (normal: Vector): Vector => scale(normal, normal[2] < -EPSILON ? -1 : 1);

/** Shows the wrap's first two pins in front, and its circle as an open ellipse. */
export function viewpointOfWrap({ route, normal }: Wrap): Vector {
  return normalize(mix(midpoint(route[0].point, route[1].point), 1, upward(normal), 0.75));
}

/** A little to one side of a pin, so that its opposite shows through the ball beside it. */
export function viewpointOfPin({ point }: Pin): Vector {
  const east = anyPerpendicular(point);
  return normalize(mix(point, 1, mix(east, 1, cross(point, east), 1), 0.22));
}

/** Faces a short path. A long one is seen where it meets the obi, from one side so that it curves. */
export function viewpointOfPath(path: readonly Waypoint[]): Vector {
  const [first, second] = path.map(({ point }) => point);
  if (path.length === 2) return midpoint(first, second);
  const onObi = isPerpendicular(first, NORTH) ? first : second;
  return normalize(mix(mix(onObi, 1, NORTH, 0.2), 1, upward(circleThrough(first, second)), 0.3));
}

/** Leans from the home view toward each group of points. A group spread evenly round the ball pulls nowhere. */
export function viewpointOfGroups(groups: readonly (readonly Waypoint[])[]): Vector {
  const pulls = groups
    .map((group) => group.reduce((total: Vector, { point }) => mix(total, 1, point, 1), [0, 0, 0]))
    .filter((total) => magnitude(total) > EPSILON)
    .map(normalize);
  return normalize(pulls.reduce((total, pull) => mix(total, 1, pull, 1.4 / pulls.length), HOME_POINT));
}
