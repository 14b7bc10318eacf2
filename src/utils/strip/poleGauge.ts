import { clamp } from '../collections';
import { baseLengths } from '../divisions/lengths';
import { lengthOf } from '../length/share';
import { captionKey, HALF_WIDTH, LOWER_LANE, UPPER_LANE, type Band, type Feature } from './band';
import { ticksAlong } from './graduation';
import { FINE, snugLabel, upright, type Point, type Shape } from './shapes';
import type { Subject } from './subject';
import { pinTarget, setupMark } from './symbols';
import { emsOf } from './textWidth';

const LEAD_MM = 4;
/** The ruler runs past the obi mark, which is a C8's edge. The least still lets a 1000 mm ball's gauge fit Letter. */
const TAIL_MM = { least: 4.5, most: 9.5 };
/** Blank paper past the ruler, for a name that has no room between the marks. */
const HANDLE_MM = { least: 20, most: 100 };
/** What the marks' own labels and the ball's size take of the room between two marks. */
const TAKEN_MM = 32;

/** A negative `roomMm` puts the label before the mark. */
function namedMark(text: string, atMm: number, symbol: (spot: Point) => Shape[], roomMm: number): Feature {
  const at: Point = [atMm + 1.3 * Math.sign(roomMm), UPPER_LANE.baseline];
  const anchor = roomMm < 0 ? 'end' : 'start';
  const name = snugLabel(text, at, { size: UPPER_LANE.size, width: Math.abs(roomMm), anchor, isBold: true });
  return { atMm, shapes: [...symbol([atMm, 0]), name] };
}

export function poleGauge({ name, division, circumferenceMm, words }: Subject, roomMm: number): Band {
  const { t, length, unit } = words;
  const { gaugeMark } = division;
  const obiMm = baseLengths(division, circumferenceMm).obi.toNumber();
  const markMm = gaugeMark ? lengthOf(gaugeMark.share, circumferenceMm).toNumber() : obiMm;
  const tailMm = LEAD_MM + obiMm + TAIL_MM.most <= roomMm ? TAIL_MM.most : TAIL_MM.least;
  const rulerEndMm = obiMm + tailMm;
  const nameMm = emsOf(name) * UPPER_LANE.size;
  const handleMm = nameMm + TAKEN_MM > markMm ? clamp(nameMm + 6, HANDLE_MM.least, HANDLE_MM.most) : 0;

  const marks = [
    namedMark(t('sheet.gauge.mark.pole'), 0, pinTarget, 6),
    ...(gaugeMark
      ? [namedMark(t(`sheet.gauge.mark.${gaugeMark.sets}`), markMm, pinTarget, markMm > obiMm * 0.6 ? -8 : 8)]
      : []),
    namedMark(t('sheet.gauge.mark.obi'), obiMm, setupMark, tailMm - 1.6),
  ];
  const ticks = ticksAlong(rulerEndMm, unit);
  const hasRoomForFigure = (atMm: number): boolean =>
    atMm < rulerEndMm - 4 && marks.every((mark) => mark.atMm < atMm - 1.2 || mark.atMm > atMm + 4.9);
  const summary = t(`sheet.gauge.marks.${gaugeMark?.sets ?? 'obi'}`, { markMm, obiMm });
  return {
    startMm: -LEAD_MM,
    endMm: Math.max(rulerEndMm, Math.min(rulerEndMm + handleMm, roomMm - LEAD_MM)),
    marks,
    ticks: ticks.map(({ atMm, length: reach }) => ({
      atMm,
      shapes: [upright(atMm, HALF_WIDTH - reach, HALF_WIDTH, FINE)],
    })),
    tickLabels: ticks
      .filter(({ atMm, isWhole }) => isWhole && hasRoomForFigure(atMm))
      .map(({ atMm }) => ({
        atMm,
        shapes: [snugLabel(length(atMm, 'fineFigure'), [atMm + 0.3, 1.6], { size: 1.8, width: 3.2 })],
      })),
    lanes: [UPPER_LANE, LOWER_LANE],
    captionOf: (number, total) =>
      t(`sheet.gauge.${captionKey(number, total)}`, { number, total, marks: summary }),
  };
}
