import { range } from '../collections';
import type { Words } from '../words/words';
import { FINE, label, line, REGULAR, upright, type Block, type Shape } from './shapes';
import { tickLength } from './symbols';
import { BODY } from './typography';

export const RULER_MM = 200;
export const CALIBRATION_LINE_MM = 50;

const NAME_WIDTH = 16;
const [RULER_Y, LINE_Y] = [4.6, 10.6];

export function rulers({ t, length }: Words, width: number): Block {
  // One stroke with fine end ticks, so that its length is the distance between them.
  const ruler = (lengthMm: number, y: number): Shape[] => [
    line([0, y], [lengthMm, y], REGULAR),
    upright(0, y - 2.4, y + 1.2, FINE),
    upright(lengthMm, y - 2.4, y + 1.2, FINE),
    label(length(lengthMm, 'fine'), [lengthMm + 2, y + 0.4], { size: 3.2, width: NAME_WIDTH, isBold: true }),
  ];
  const inner = range(RULER_MM).slice(1);
  const figure = (x: number): Shape =>
    label(length(x, 'fineFigure'), [x, RULER_Y - 2.2], { size: 2.2, width: 8, anchor: 'middle' });
  const adviceLeft = CALIBRATION_LINE_MM + NAME_WIDTH + 4;
  return {
    height: LINE_Y + 1.2,
    shapes: [
      ...ruler(RULER_MM, RULER_Y),
      ...inner.map((x) => upright(x, RULER_Y - tickLength(x), RULER_Y, FINE)),
      ...inner.filter((x) => x % 10 === 0).map(figure),
      ...ruler(CALIBRATION_LINE_MM, LINE_Y),
      label(t('sheet.calibration'), [adviceLeft, LINE_Y + 0.4], { size: BODY, width: width - adviceLeft }),
    ],
  };
}
