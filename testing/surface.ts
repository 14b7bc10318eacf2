// The surface of a simulated ball, and the chance that goes into marking it.

export type Point = number[];
export type Random = () => number;
/** Along each bulge's axis the radius is longer by its share. The mean girth stays `circumferenceMm`. */
export type Surface = { circumferenceMm: number; bulges: { axis: Point; share: number }[] };

const STEPS_PER_ARC = 8;

/** The Park–Miller generator. */
export function seededRandom(seed: number): Random {
  let state = (seed * 7919 + 104729) % 2147483647;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

export const between = (min: number, max: number, random: Random): number => min + random() * (max - min);

/** Gaussian, with this standard deviation. */
export const scatterOf = (size: number, random: Random): number =>
  size * Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());

export const scatterIn3d = (size: number, random: Random): Point =>
  [0, 1, 2].map(() => scatterOf(size, random));

export const inner = (a: Point, b: Point): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export const outer = (a: Point, b: Point): Point =>
  [0, 1, 2].map((at) => a[(at + 1) % 3] * b[(at + 2) % 3] - a[(at + 2) % 3] * b[(at + 1) % 3]);

export const plus = (a: Point, b: readonly number[], factor: number): Point =>
  a.map((value, at) => value + factor * b[at]);

export const resized = (a: Point, size: number): Point => plus([0, 0, 0], a, size / Math.sqrt(inner(a, a)));

/** The part of `direction` that lies along the ball at `point`, made `sizeMm` long. */
export const tangent = (point: Point, direction: Point, sizeMm: number): Point =>
  resized(plus(direction, point, -inner(direction, point)), sizeMm);

export const radiusOf = ({ circumferenceMm }: Surface): number => circumferenceMm / (2 * Math.PI);

export const stepFrom = (point: Point, stepMm: readonly number[], surface: Surface): Point =>
  resized(plus(point, stepMm, 1 / radiusOf(surface)), 1);

export const angleOf = (a: Point, b: Point): number => Math.acos(Math.min(1, inner(a, b)));

/** The length of tape between two points, added up piece by piece. */
export function arcOn(surface: Surface, from: Point, to: Point): number {
  const angle = angleOf(from, to);
  const heading = tangent(from, to, 1);
  let swell = 0;
  for (const { axis, share } of surface.bulges) {
    for (let step = 0.5; step < STEPS_PER_ARC; step++) {
      const turned = (angle * step) / STEPS_PER_ARC;
      const along = inner(from, axis) * Math.cos(turned) + inner(heading, axis) * Math.sin(turned);
      swell += (share * (along ** 2 - 1 / 3)) / STEPS_PER_ARC;
    }
  }
  return angle * radiusOf(surface) * (1 + swell);
}

/** The point near `start` at which both misses are zero, by Newton's method. */
export function pointWhere(start: Point, missesAt: (point: Point) => number[], surface: Surface): Point {
  let point = start;
  for (let pass = 0; pass < 3; pass++) {
    const across = tangent(point, [0.1, 0.2, 0.3], 0.01);
    const ways = [across, outer(point, across)];
    const [first, second] = missesAt(point);
    const [[a, c], [b, d]] = ways.map((way) => {
      const misses = missesAt(stepFrom(point, way, surface));
      return [misses[0] - first, misses[1] - second];
    });
    const amounts = [b * second - d * first, c * first - a * second].map((value) => value / (a * d - b * c));
    point = stepFrom(point, plus(plus([0, 0, 0], ways[0], amounts[0]), ways[1], amounts[1]), surface);
  }
  return point;
}
