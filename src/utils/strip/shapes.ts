import { emsOf } from './textWidth';

// The sheet as plain shapes, in millimetres from the top left. Both the PDF and the SVG draw this list.

export type Point = readonly [x: number, y: number];

export type PathShape = {
  readonly kind: 'path';
  readonly points: readonly Point[];
  /** A stroke width, or 0 for a filled polygon. */
  readonly weight: number;
  readonly isClosed?: boolean;
  /** Hides the lines under it. */
  readonly isOpaque?: boolean;
  readonly dash?: number;
};

export type CircleShape = {
  readonly kind: 'circle';
  readonly center: Point;
  readonly radius: number;
  readonly weight: number;
};

export type TextShape = {
  readonly kind: 'text';
  readonly text: string;
  /** On the baseline. */
  readonly at: Point;
  readonly size: number;
  /** The text shrinks to this width, so no name or language can run into its neighbour. */
  readonly width: number;
  readonly anchor: 'start' | 'middle' | 'end';
  readonly isBold?: boolean;
};

export type Shape = PathShape | CircleShape | TextShape;

/** A part of the sheet, drawn from its own top left corner. */
export type Block = { readonly height: number; readonly shapes: readonly Shape[] };

export const FINE = 0.1;
export const REGULAR = 0.18;
export const HEAVY = 0.35;

/** How far a text may reach above and below its baseline, in ems. */
export const ASCENT = 0.82;
export const DESCENT = 0.2;
export const ANCHOR_SHARE = { start: 0, middle: 0.5, end: 1 } as const;

export const line = (from: Point, to: Point, weight = REGULAR, dash?: number): Shape => ({
  kind: 'path',
  points: [from, to],
  weight,
  dash,
});

export const upright = (x: number, top: number, bottom: number, weight = REGULAR, dash?: number): Shape =>
  line([x, top], [x, bottom], weight, dash);

export const polygon = (points: readonly Point[], weight: number): PathShape => ({
  kind: 'path',
  points,
  weight,
  isClosed: true,
});

type TextStyle = Pick<TextShape, 'size' | 'width' | 'isBold'> & Partial<Pick<TextShape, 'anchor'>>;

export const label = (text: string, at: Point, style: TextStyle): TextShape => ({
  kind: 'text',
  text,
  at,
  anchor: 'start',
  ...style,
});

/** A label that claims no more of its width than it is likely to need. */
export const snugLabel = (text: string, at: Point, style: TextStyle): TextShape =>
  label(text, at, { ...style, width: Math.min(style.width, emsOf(text, style.isBold) * style.size) });

export type Box = {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
};

/** The room that a shape may take, less the width of its stroke. */
export function boxOf(shape: Shape): Box {
  if (shape.kind === 'text') {
    const { at, size, width, anchor } = shape;
    const left = at[0] - width * ANCHOR_SHARE[anchor];
    return { left, top: at[1] - ASCENT * size, right: left + width, bottom: at[1] + DESCENT * size };
  }
  const [points, reach] = shape.kind === 'path' ? [shape.points, 0] : [[shape.center], shape.radius];
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  return {
    left: Math.min(...xs) - reach,
    top: Math.min(...ys) - reach,
    right: Math.max(...xs) + reach,
    bottom: Math.max(...ys) + reach,
  };
}

/** Enlarges shapes about the origin, then moves them. */
export function placed(shapes: readonly Shape[], [left, top]: Point, scale = 1): Shape[] {
  const move = ([x, y]: Point): Point => [left + x * scale, top + y * scale];
  return shapes.map((shape) => {
    if (shape.kind === 'path') return { ...shape, points: shape.points.map(move) };
    if (shape.kind === 'circle')
      return { ...shape, center: move(shape.center), radius: shape.radius * scale };
    return { ...shape, at: move(shape.at), size: shape.size * scale, width: shape.width * scale };
  });
}

/** One block under another. */
export function stacked(blocks: readonly Block[], gap = 0): Block {
  let top = 0;
  const shapes = blocks.flatMap((block) => {
    const moved = placed(block.shapes, [0, top]);
    top += block.height + gap;
    return moved;
  });
  return { height: Math.max(0, top - gap), shapes };
}
