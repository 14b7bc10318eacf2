import { QUARTER } from '../globe/paths';
import type { CircleShape, PathShape, Point } from './shapes';

const POINTS_PER_MM = 72 / 25.4;

/** To a hundredth of a point, which is 0.004 mm. */
export const points = (lengthMm: number): number => Math.round(lengthMm * POINTS_PER_MM * 100) / 100;

/** Writes a spot on the sheet as the page's own coordinates, which run upward. */
export type Locate = (point: Point) => string;

export const locatorFor =
  (heightMm: number): Locate =>
  ([x, y]) =>
    `${points(x)} ${points(heightMm - y)}`;

function circleOutline({ center, radius }: CircleShape, at: Locate): string {
  const around = (right: number, down: number): string =>
    at([center[0] + right * radius, center[1] + down * radius]);
  const half = (side: number): string =>
    `${around(side, side * QUARTER)} ${around(side * QUARTER, side)} ${around(0, side)} c ` +
    `${around(-side * QUARTER, side)} ${around(-side, side * QUARTER)} ${around(-side, 0)} c`;
  return `${around(1, 0)} m ${half(1)} ${half(-1)} h`;
}

export const strokeOperators = (shape: PathShape | CircleShape): string =>
  `${points(shape.weight)} w [${shape.kind === 'path' && shape.dash ? points(shape.dash) : ''}] 0 d`;

export function outlineOperators(shape: PathShape | CircleShape, at: Locate): string {
  if (shape.kind === 'circle') return `${circleOutline(shape, at)} S`;
  const steps = shape.points.map((point, index) => `${at(point)} ${index === 0 ? 'm' : 'l'}`).join(' ');
  const outline = shape.isClosed ? `${steps} h` : steps;
  return shape.isOpaque ? `1 g ${outline} B 0 g` : `${outline} ${shape.weight === 0 ? 'f' : 'S'}`;
}
