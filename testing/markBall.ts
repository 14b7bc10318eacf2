import {
  idealBall,
  layoutOf,
  lengthOn,
  movePin,
  onEquator,
  rowsOf,
  type Ball,
  type Code,
} from './simulateBall';
import {
  between,
  inner,
  outer,
  plus,
  pointWhere,
  radiusOf,
  resized,
  scatterIn3d,
  tangent,
  type Point,
  type Random,
} from './surface';

// Ordinary hands mark an uneven ball in the checklist's order. Each pin is set by tape from the ones before it,
// so an early error is carried into the later pins.

export const CODES: Code[] = ['S4', 'S6', 'S8', 'S10', 'S12', 'S16', 'C8', 'C10'];

/** Each slip, and the divisions on which it can be made. */
export const SLIPS = {
  none: CODES,
  'one pin': CODES,
  'many pins': CODES,
  'far pin': CODES,
  'S carried': CODES,
  'obi high': CODES.filter((code) => code !== 'C10'),
  'obi drift': CODES.filter((code) => layoutOf(code).segments > 4 && code !== 'C10'),
  'ring short': ['C10'],
  egg: CODES,
  size: CODES,
  typo: CODES,
  calipers: ['C8', 'C10'],
  'tape zero': CODES,
} satisfies Record<string, Code[]>;
export type Slip = keyof typeof SLIPS;

export const slipsOn = (code: Code): Slip[] =>
  (Object.keys(SLIPS) as Slip[]).filter((slip) => (SLIPS[slip] as Code[]).includes(code));

/** In each direction. */
const PLACING_MM = 0.5;
/** How much girths differ, as a share of C. */
const [USUAL_SPREAD, EGG_SPREAD] = [
  [0, 0.006],
  [0.025, 0.045],
] as const;

/** A girth through a bulge gains half its share over one that goes round it. */
function bulgesOf([least, most]: readonly [number, number], random: Random): Ball['bulges'] {
  const axis = resized(scatterIn3d(1, random), 1);
  const share = 2 * between(least, most, random);
  return [
    { axis, share },
    { axis: tangent(axis, scatterIn3d(1, random), 1), share: share * random() },
  ];
}

const withPin = (ball: Ball, label: string, point: Point): Ball => ({
  ...ball,
  pins: { ...ball.pins, [label]: point },
});

export const placePin = (ball: Ball, label: string, point: Point, scatterMm: number, random: Random): Ball =>
  movePin(withPin(ball, label, point), label, scatterIn3d(scatterMm, random));

/** Slides from `start` along the great circle through `toward`, until the miss is zero. */
export function slide(ball: Ball, start: Point, toward: Point, missAt: (point: Point) => number): Point {
  const normal = outer(start, toward);
  return pointWhere(start, (point) => [missAt(point), inner(point, normal)], ball);
}

/** Places round the obi at equal lengths of tape, each longer by `extraMm`. */
function spotsOn(ball: Ball, extraMm: number): Point[] {
  const { segments } = layoutOf(ball.code);
  const stepMm = lengthOn(ball, rowsOf(ball.code)[0].path) / segments + extraMm;
  const spots = [onEquator(0)];
  for (let at = 1; at < segments; at++) {
    const last = spots[at - 1];
    spots.push(
      slide(ball, onEquator(at / segments), last, (point) => lengthOn(ball, [last, point]) - stepMm),
    );
  }
  return spots;
}

function knock(ball: Ball, count: number, leastMm: number, mostMm: number, random: Random): Ball {
  const labels = Object.keys(layoutOf(ball.code).centers).filter((label) => label !== 'N');
  return Array.from({ length: count }).reduce<Ball>((so) => {
    const [label] = labels.splice(Math.floor(random() * labels.length), 1);
    return movePin(
      so,
      label,
      tangent(so.pins[label], scatterIn3d(1, random), between(leastMm, mostMm, random)),
    );
  }, ball);
}

export function markBall(code: Code, circumferenceMm: number, slips: readonly Slip[], random: Random): Ball {
  const amountOf = (slip: Slip, least: number, most: number): number =>
    slips.includes(slip) ? between(least, most, random) : 0;
  const { segments, centers } = layoutOf(code);
  let ball: Ball = {
    ...idealBall(code, circumferenceMm),
    bulges: bulgesOf(slips.includes('egg') ? EGG_SPREAD : USUAL_SPREAD, random),
  };
  const place = (label: string, point: Point): Ball =>
    (ball = placePin(ball, label, point, PLACING_MM, random));

  const southOff = tangent(centers.S, scatterIn3d(1, random), amountOf('S carried', 3, 7) / radiusOf(ball));
  place('S', resized(plus(centers.S, southOff, 1), 1));
  const highMm = amountOf('obi high', 4, 10);
  const spots = spotsOn(ball, amountOf('obi drift', 5, 9) / (segments - 1));
  spots.forEach((spot, at) => {
    const missAt = (point: Point): number =>
      lengthOn(ball, ['N', point]) - lengthOn(ball, [point, 'S']) + 2 * highMm;
    place(`E${at + 1}`, slide(ball, spot, centers.N, missAt));
  });

  if (code === 'C10') {
    const edgeMm = radiusOf(ball) * Math.atan(2) - amountOf('ring short', 3, 5);
    spots.forEach((spot, at) => {
      const [ring, pole] = at % 2 === 0 ? ['U', 'N'] : ['L', 'S'];
      const missAt = (point: Point): number => lengthOn(ball, [pole, point]) - edgeMm;
      place(`${ring}${at + 1}`, slide(ball, ball.pins[`E${at + 1}`], ball.pins[pole], missAt));
      // The obi pin is gone. Its segments are now read between the wrapped lines, which lie evenly.
      ball = withPin(ball, `E${at + 1}`, spot);
    });
  }
  if (slips.includes('one pin')) ball = knock(ball, 1, 3, 7, random);
  if (slips.includes('many pins')) ball = knock(ball, Math.floor(between(3, 6, random)), 2.5, 6, random);
  return slips.includes('far pin') ? knock(ball, 1, 10, 20, random) : ball;
}

/** How far the worst center is from a perfect marking that is turned to fit the pins best. */
export function worstPinMm(ball: Ball): number {
  const pairs = Object.entries(layoutOf(ball.code).centers).map(([label, place]) => [
    place,
    ball.pins[label],
  ]);
  // Every layout is symmetric enough for the three turns to be fitted one by one.
  const turn = [0, 1, 2].map(
    (axis) =>
      pairs.reduce((total, [place, pin]) => total + outer(place, pin)[axis], 0) /
      pairs.reduce((total, [place]) => total + 1 - place[axis] ** 2, 0),
  );
  const misses = pairs.map(([place, pin]) => plus(pin, resized(plus(place, outer(turn, place), 1), 1), -1));
  return radiusOf(ball) * Math.max(...misses.map((miss) => Math.hypot(...miss)));
}
