import { antipode, cross, isPerpendicular, isSamePoint, normalize, type Vector } from './vector';

// A great circle is given by the normal of its plane.

export type Crossing = { readonly point: Vector; readonly spokes: number };

export const circleThrough = (a: Vector, b: Vector): Vector => normalize(cross(a, b));

export function findCrossings(circles: readonly Vector[]): Crossing[] {
  const crossings: Crossing[] = [];
  circles.forEach((first, index) => {
    for (const second of circles.slice(0, index)) {
      const point = normalize(cross(first, second));
      if (crossings.some((known) => isSamePoint(known.point, point))) continue;
      const spokes = 2 * circles.filter((circle) => isPerpendicular(circle, point)).length;
      crossings.push({ point, spokes }, { point: antipode(point), spokes });
    }
  });
  return crossings;
}
