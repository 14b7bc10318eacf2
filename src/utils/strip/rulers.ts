import type { Unit } from '../length/units';
import type { Words } from '../words/words';
import { ticksAlong } from './graduation';
import { FINE, label, line, placed, REGULAR, upright, type Block, type Shape } from './shapes';
import { BODY } from './typography';

// Both lengths fall on a mark of an inch rule too, to 0.03 mm: 7 7/8 and 1 31/32 in. So the inch ruler
// is the same line as the metric one, and no reading can be taken for the other's. A ruler of whole
// inches could not promise that, as a shrunken 200 mm ruler passes for a 6, 7 or 8 inch one.
export const RULER_MM = 200;
export const CALIBRATION_LINE_MM = 50;

const NAME_WIDTH = 16;
const RULER_Y = 5.3;
const LINE_DROP = 5.6;
/** What a second scale takes under the ruler. */
const LOWER_SCALE_HEIGHT = 2.4;
const FIGURE_SIZE = 2.2;
/** Ticks are cut to fit a 5 mm band. Here an inch's six lengths have room to differ more. */
const TICK_SCALE: Record<Unit, number> = { mm: 1, cm: 1, in: 1.45 };

/** One stroke with fine end ticks, so that its length is the distance between them. */
const measure = (lengthMm: number, y: number, below = 1.2): Shape[] => [
  line([0, y], [lengthMm, y], REGULAR),
  upright(0, y - 2.4, y + below, FINE),
  upright(lengthMm, y - 2.4, y + below, FINE),
];

export function rulers({ t, length, unit }: Words, width: number): Block {
  const name = (lengthMm: number, y: number, inUnit: Unit): Shape =>
    label(length(lengthMm, 'fine', inUnit), [lengthMm + 2, y], {
      size: inUnit === unit ? 3.2 : BODY,
      width: NAME_WIDTH,
      isBold: inUnit === unit,
    });
  const scale = (inUnit: Unit, side: -1 | 1): Shape[] =>
    ticksAlong(RULER_MM, inUnit)
      .slice(1)
      .flatMap(({ atMm, length: plain, isWhole }) => {
        const reach = plain * TICK_SCALE[inUnit];
        const tick = upright(atMm, RULER_Y, RULER_Y + side * reach, FINE);
        const y = side < 0 ? RULER_Y - reach - 0.7 : RULER_Y + reach + FIGURE_SIZE;
        const style = { size: FIGURE_SIZE, width: 8, anchor: 'middle' } as const;
        return isWhole ? [tick, label(length(atMm, 'fineFigure', inUnit), [atMm, y], style)] : [tick];
      });

  const hasTwoScales = unit === 'in';
  const lineY = RULER_Y + LINE_DROP + (hasTwoScales ? LOWER_SCALE_HEIGHT : 0);
  const lineNames = hasTwoScales ? [unit, 'mm' as const] : [unit];
  const adviceLeft = CALIBRATION_LINE_MM + lineNames.length * (NAME_WIDTH + 2) + 2;
  return {
    height: lineY + 1.2,
    shapes: [
      ...measure(RULER_MM, RULER_Y, hasTwoScales ? 2.4 : undefined),
      name(RULER_MM, RULER_Y + (hasTwoScales ? -0.7 : 0.4), unit),
      ...scale(unit, -1),
      ...(hasTwoScales ? [name(RULER_MM, RULER_Y + 3, 'mm'), ...scale('mm', 1)] : []),
      ...measure(CALIBRATION_LINE_MM, lineY),
      ...lineNames.flatMap((inUnit, at) =>
        placed([name(CALIBRATION_LINE_MM, lineY + 0.4, inUnit)], [at * (NAME_WIDTH + 2), 0]),
      ),
      label(t('sheet.calibration'), [adviceLeft, lineY + 0.4], { size: BODY, width: width - adviceLeft }),
    ],
  };
}
