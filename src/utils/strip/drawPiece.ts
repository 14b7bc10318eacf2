import { HALF_WIDTH, UPPER_LANE, type Band, type Feature } from './band';
import { nameplate } from './nameplate';
import { JOIN_REACH_MM, paperLength, TAB_MM, type Piece } from './pieces';
import { FINE, label, line, placed, REGULAR, upright, type Shape } from './shapes';
import type { Subject } from './subject';
import { cutLine, landingLine, registrationMarks } from './symbols';

const JOIN_LABEL_OFFSET_MM = 1.2;
const FIGURE_CLEARANCE_MM = 5;

/** From its top left corner. `joinBefore` numbers the join at its left end; the one at its right has the next number. */
export function drawPiece(subject: Subject, band: Band, piece: Piece, joinBefore: number): Shape[] {
  const { t } = subject.words;
  const { from, to, hasTab } = piece;
  const [top, bottom, end] = [-HALF_WIDTH, HALF_WIDTH, from + paperLength(piece)];
  const within = (features: readonly Feature[], clearance = 0): Shape[] =>
    features
      .filter(({ atMm }) => atMm >= from + clearance && atMm <= to - (hasTab ? clearance : 0))
      .flatMap((feature) => feature.shapes);
  const join = (number: number, x: number, side: -1 | 1): Shape[] => [
    ...registrationMarks([x, 0], side),
    label(t('sheet.join', { number }), [x + side * JOIN_LABEL_OFFSET_MM, UPPER_LANE.baseline], {
      size: 2,
      width: JOIN_REACH_MM - JOIN_LABEL_OFFSET_MM - 0.15,
      anchor: side < 0 ? 'end' : 'start',
    }),
  ];
  const tab = (): Shape[] => [
    landingLine(to, top, bottom),
    ...join(joinBefore + 1, to, -1),
    label(t('sheet.glue'), [to + TAB_MM / 2, UPPER_LANE.baseline], {
      size: UPPER_LANE.size,
      width: TAB_MM - 2,
      anchor: 'middle',
    }),
  ];
  const isFirst = from === band.startMm;
  const shapes = [
    line([from, top], [end, top], REGULAR),
    line([from, bottom], [end, bottom], REGULAR),
    line([from, 0], [end, 0], FINE),
    upright(end, top, bottom),
    ...(isFirst ? [upright(from, top, bottom)] : [cutLine(from, top, bottom), ...join(joinBefore, from, 1)]),
    ...(hasTab ? tab() : []),
    ...within(band.marks),
    ...within(band.ticks),
    ...within(band.tickLabels, FIGURE_CLEARANCE_MM),
  ];
  return placed([...shapes, ...nameplate(subject, piece, band.lanes, shapes)], [-from, HALF_WIDTH]);
}
