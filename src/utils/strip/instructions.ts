import { label, placed, stacked, type Block } from './shapes';
import type { Subject } from './subject';
import { BODY, paragraph } from './typography';

const INDENT = 4;
const GUTTER = 6;

/** In the checklist's order, in two columns. */
export function instructions({ division, words: { t } }: Subject, hasJoins: boolean, width: number): Block {
  const steps = [
    ...(hasJoins ? (['cutJoins', 'glue'] as const) : (['cut'] as const)),
    ...(['poles', 'obi', 'obiPins'] as const),
    ...(division.gaugeMark ? [division.gaugeMark.sets] : []),
  ];
  const columnWidth = (width - GUTTER) / 2;
  const blocks = steps.map((step, at): Block => {
    const { height, shapes } = paragraph(t(`sheet.step.${step}`), columnWidth - INDENT);
    const number = t('sheet.step.number', { number: at + 1 });
    return {
      height,
      shapes: [
        label(number, [0, BODY], { size: BODY, width: INDENT - 0.5, isBold: true }),
        ...placed(shapes, [INDENT, 0]),
      ],
    };
  });
  const half = Math.ceil(blocks.length / 2);
  const [left, right] = [stacked(blocks.slice(0, half), 0.4), stacked(blocks.slice(half), 0.4)];
  return {
    height: Math.max(left.height, right.height),
    shapes: [...left.shapes, ...placed(right.shapes, [columnWidth + GUTTER, 0])],
  };
}
