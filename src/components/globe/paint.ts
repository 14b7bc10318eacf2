import { colors } from '../../../components/theme';
import { maxBy } from '../../utils/collections';
import { contrastOf } from '../../utils/globe/contrast';
import type { LineStyle } from '../../utils/globe/scene';
import type { BallColors } from '../../utils/project/ballColors';
import { LINE_STYLES, RING_HOLE, type Pen } from './lineStyles';

/** How a globe is coloured. Without `ball` it is the plain one. */
export type Paint = { readonly ball?: string; readonly pens: Record<LineStyle, Pen> };

export const PLAIN_PAINT: Paint = { pens: LINE_STYLES };

/** What WCAG asks of a drawing. */
const LEAST_CONTRAST = 3;
/** In px, on each side of a line. */
const EDGING = 0.9;
const WRAP_EDGING = 2.5;

/** The ball in a colorway's threads. A line that would be lost on the base gets a pale or dark edge. */
export function paintOf({ ballColor = colors.panel, lineColor, obiColor = lineColor }: BallColors): Paint {
  const edgeColor = maxBy([colors.white, colors.ink], (color) => contrastOf(color, ballColor));
  const edged = (pen: Pen, edging: number): Pen => ({
    ...pen,
    casing: { color: edgeColor, width: pen.width + 2 * edging },
  });
  const legible = (style: LineStyle, thread: string | undefined): Pen => {
    const pen = { ...LINE_STYLES[style], ...(thread && { color: thread }) };
    return contrastOf(pen.color, ballColor) < LEAST_CONTRAST ? edged(pen, EDGING) : pen;
  };
  return {
    ball: ballColor,
    pens: {
      ...LINE_STYLES,
      kept: legible('kept', lineColor),
      added: legible('added', lineColor),
      keptEdge: legible('keptEdge', lineColor),
      addedEdge: legible('addedEdge', lineColor),
      obi: legible('obi', obiColor),
      obiEdge: legible('obiEdge', obiColor),
      temporary: legible('temporary', obiColor),
      sixWay: { ...LINE_STYLES.sixWay, color: edgeColor },
      fourWay: { ...LINE_STYLES.fourWay, color: edgeColor, core: { color: ballColor, width: RING_HOLE } },
      // Always edged, because a thread may have its colour.
      wrap: edged(LINE_STYLES.wrap, WRAP_EDGING),
    },
  };
}
