import { middlesOf } from '../divisions/pins';
import { finalCirclesOf } from '../divisions/wraps';
import { NORTH } from '../geometry/vector';
import { facing, HOME } from '../globe/orientation';
import { drawBall, TAG, type BallView } from './drawBall';
import { HEAVY, placed, REGULAR, type Block } from './shapes';
import type { Subject } from './subject';
import { heading, HEADING_HEIGHT } from './typography';

const GUTTER = 8;
const MAX_RADIUS = 27;

type TitledView = BallView & { readonly title: string; readonly note?: string };

/** A Simple ball has no base apart from its final map, so it is shown from two sides. */
function mapsOf({ division, words: { t } }: Subject): TitledView[] {
  const { keptCircles, temporaryCircles, addedWraps, poles, obiPins, centers } = division;
  const final = { title: t('sheet.drawing.final'), orientation: HOME, pins: centers };
  if (!division.isCombination) {
    const lines = [{ normals: finalCirclesOf(division), weight: REGULAR }];
    return [
      { ...final, lines },
      { title: t('sheet.drawing.above'), orientation: facing(NORTH), pins: centers, lines },
    ];
  }
  const kept = { normals: keptCircles, weight: REGULAR };
  return [
    {
      title: t('sheet.drawing.base'),
      note: temporaryCircles.length > 0 ? t('sheet.drawing.temporary') : undefined,
      orientation: HOME,
      pins: [...poles, ...obiPins],
      lines: [kept, { normals: temporaryCircles, weight: REGULAR, dash: 1 }],
    },
    {
      ...final,
      note: t('sheet.drawing.added'),
      minorPins: middlesOf(division),
      lines: [kept, { normals: addedWraps.map((wrap) => wrap.normal), weight: HEAVY }],
    },
  ];
}

/** Two line drawings side by side, as large as the room allows. */
export function maps(subject: Subject, width: number, height: number): Block {
  const ownWidth = (width - GUTTER) / 2;
  const radius = Math.min(MAX_RADIUS, ownWidth / 2 - TAG.x, (height - HEADING_HEIGHT) / 2 - TAG.y);
  const middle = HEADING_HEIGHT + TAG.y + radius;
  return {
    height: middle + radius + TAG.y,
    shapes: mapsOf(subject).flatMap((map, at) => {
      const left = at * (ownWidth + GUTTER);
      return [
        ...placed(heading(map.title, ownWidth, map.note).shapes, [left, 0]),
        ...placed(drawBall(map, radius), [left + ownWidth / 2, middle]),
      ];
    }),
  };
}
