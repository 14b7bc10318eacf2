import { FINE, label, line, snugLabel, type Block } from './shapes';
import { wrap } from './textWidth';

export const BODY = 2.7;
const LEADING = 3.6;

export function paragraph(text: string, width: number): Block {
  const lines = wrap(text, BODY, width);
  return {
    height: lines.length * LEADING,
    shapes: lines.map((part, at) => label(part, [0, BODY + at * LEADING], { size: BODY, width })),
  };
}

export const HEADING_HEIGHT = 6;

/** A ruled heading, with a note at its right. */
export function heading(title: string, width: number, note?: string): Block {
  const named = snugLabel(title, [0, 2.8], { size: 3, width: note ? width * 0.4 : width, isBold: true });
  const noteStyle = { size: 2.4, width: width - named.width - 3, anchor: 'end' } as const;
  return {
    height: HEADING_HEIGHT,
    shapes: [
      named,
      ...(note ? [label(note, [width, 2.8], noteStyle)] : []),
      line([0, 4.1], [width, 4.1], FINE),
    ],
  };
}
