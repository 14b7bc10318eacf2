import { memoize } from '../collections';
import type { DivisionDef } from '../divisions/definition';
import { finalCirclesOf } from '../divisions/wraps';
import { fromSpherical, isSameAxis, NORTH, type Vector } from '../geometry/vector';
import { facing } from './orientation';
import { circlePaths, dotsPath, PATH_UNITS_PER_PX } from './paths';
import { projectionOf } from './projection';

/** Path data for the near side of a finished ball. `obi` is there even if the division keeps none. */
export type Thumbnail = {
  readonly lines: string;
  readonly obi: string;
  readonly keepsObi: boolean;
  readonly centers: string;
};

/** The ball is centered on the origin, and has this radius in path units. */
export const THUMBNAIL_RADIUS = 1000;

/** From high enough to count the lines at the pole, and off every line of every division. */
const VIEW = { orientation: facing(fromSpherical(0.9, 0.2)), zoom: 1 };

export const thumbnailOf = memoize((division: DivisionDef): Thumbnail => {
  const projection = {
    ...projectionOf(VIEW, { width: 0, height: 0 }),
    radius: THUMBNAIL_RADIUS / PATH_UNITS_PER_PX,
  };
  const circles = finalCirclesOf(division);
  const pathOf = (normals: Vector[]): string =>
    normals.map((normal) => circlePaths(projection, normal)[0]).join('');
  const centers = division.isCombination ? division.centers : division.poles;
  return {
    lines: pathOf(circles.filter((normal) => !isSameAxis(normal, NORTH))),
    obi: pathOf([NORTH]),
    keepsObi: circles.some((normal) => isSameAxis(normal, NORTH)),
    centers: dotsPath(
      projection,
      centers.map((pin) => pin.point),
    ),
  };
});
