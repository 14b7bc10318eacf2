import { FINE, HEAVY, polygon, REGULAR, upright, type Point, type Shape } from './shapes';

const TARGET_RADIUS = 0.75;
/** Wide enough to go round a pin target where the two coincide. */
const DIAMOND_REACH = 1.35;

/** The only circle on the sheet. Its band's centre line completes the cross. */
export const pinTarget = ([x, y]: Point): Shape[] => [
  { kind: 'circle', center: [x, y], radius: TARGET_RADIUS, weight: REGULAR },
  upright(x, y - 2 * TARGET_RADIUS, y + TARGET_RADIUS, FINE),
];

export const setupMark = ([x, y]: Point): Shape[] => [
  polygon(
    [
      [x - DIAMOND_REACH, y],
      [x, y - DIAMOND_REACH],
      [x + DIAMOND_REACH, y],
      [x, y + DIAMOND_REACH],
    ],
    REGULAR,
  ),
  upright(x, y - DIAMOND_REACH, y + DIAMOND_REACH, FINE),
];

/** Half a diamond on each side of the centre line. Both pairs close only when position and angle are right. */
export const registrationMarks = ([x, y]: Point, side: -1 | 1): Shape[] =>
  [y - 1.35, y + 1.35].map((middle) =>
    polygon(
      [
        [x, middle - 0.9],
        [x + side, middle],
        [x, middle + 0.9],
      ],
      0,
    ),
  );

export const cutLine = (x: number, top: number, bottom: number): Shape => upright(x, top, bottom, HEAVY);

export const landingLine = (x: number, top: number, bottom: number): Shape =>
  upright(x, top, bottom, REGULAR, 0.6);
