import { FINE, HEAVY, line, polygon, REGULAR, upright, type Point, type Shape } from './shapes';

export const pinTarget = ([x, y]: Point): Shape[] => [
  { kind: 'circle', center: [x, y], radius: 1.2, weight: REGULAR },
  line([x - 1.6, y], [x + 1.6, y], FINE),
  upright(x, y - 1.6, y + 1.6, FINE),
];

/** A diamond wide enough to go round a pin target where the two coincide. */
export const setupMark = ([x, y]: Point): Shape[] => [
  polygon(
    [
      [x - 2.3, y],
      [x, y - 2.3],
      [x + 2.3, y],
      [x, y + 2.3],
    ],
    REGULAR,
  ),
  upright(x, y - 2.3, y + 2.3, FINE),
];

/** Half a diamond on each side of the centre line. Both pairs close only when position and angle are right. */
export const registrationMarks = ([x, y]: Point, offset: number, side: -1 | 1): Shape[] =>
  [y - offset, y + offset].map((middle) =>
    polygon(
      [
        [x, middle - 1],
        [x + side * 1.2, middle],
        [x, middle + 1],
      ],
      0,
    ),
  );

export const cutLine = (x: number, top: number, bottom: number): Shape => upright(x, top, bottom, HEAVY);

export const landingLine = (x: number, top: number, bottom: number): Shape =>
  upright(x, top, bottom, REGULAR, 0.6);
