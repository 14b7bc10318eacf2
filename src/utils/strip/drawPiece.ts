import type { Band, Feature } from './bands';
import { paperLength, type Piece } from './pieces';
import { FINE, label, line, REGULAR, upright, type Point, type Shape } from './shapes';
import { cutLine, landingLine, registrationMarks } from './symbols';

const REGISTRATION_OFFSET_MM = 2.6;
const LABEL_CLEARANCE_MM = 4;

/** `joinBefore` numbers the join at the piece's left end; the one at its right end has the next number. */
export function drawPiece(band: Band, piece: Piece, [left, middle]: Point, joinBefore: number): Shape[] {
  const { halfWidth } = band;
  const [top, bottom] = [middle - halfWidth, middle + halfWidth];
  const right = left + paperLength(piece);
  const spotOf = (atMm: number): Point => [left + atMm - piece.from, middle];
  const within = (features: readonly Feature[], clearance: number): Shape[] =>
    features
      .filter(
        ({ atMm }) => atMm >= piece.from + clearance && atMm <= piece.to - (piece.hasTab ? clearance : 0),
      )
      .flatMap((feature) => feature.draw(spotOf(feature.atMm)));
  const join = (number: number, x: number, side: -1 | 1): Shape[] => [
    ...registrationMarks([x, middle], REGISTRATION_OFFSET_MM, side),
    label(`J${number}`, [x + side * 1.6, middle - 1.2], 2.4, { anchor: side < 0 ? 'end' : 'start' }),
  ];
  const [landing] = spotOf(piece.to);
  const tab = (): Shape[] => [
    landingLine(landing, top, bottom),
    ...join(joinBefore + 1, landing, -1),
    label('glue', [(landing + right) / 2, middle - 1.2], 2.4, { anchor: 'middle' }),
  ];
  const isFirst = piece.from === band.startMm;
  return [
    line([left, top], [right, top], REGULAR),
    line([left, bottom], [right, bottom], REGULAR),
    line([left, middle], [right, middle], FINE),
    upright(right, top, bottom),
    ...(isFirst ? [upright(left, top, bottom)] : [cutLine(left, top, bottom), ...join(joinBefore, left, 1)]),
    ...(piece.hasTab ? tab() : []),
    ...within(band.marks, 0),
    ...within(band.ticks, 0),
    ...within(band.tickLabels, LABEL_CLEARANCE_MM),
  ];
}
