// The sheet as plain shapes, in millimetres from the top left. Both the PDF and the SVG draw this list.

export type Point = readonly [x: number, y: number];

export type Shape =
  | {
      readonly kind: 'path';
      readonly points: readonly Point[];
      /** A stroke width, or 0 for a filled polygon. */
      readonly weight: number;
      readonly isClosed?: boolean;
      readonly dash?: number;
    }
  | { readonly kind: 'circle'; readonly center: Point; readonly radius: number; readonly weight: number }
  | TextShape;

export type TextShape = {
  readonly kind: 'text';
  readonly text: string;
  /** On the baseline. */
  readonly at: Point;
  readonly size: number;
  readonly anchor: 'start' | 'middle' | 'end';
  readonly isBold?: boolean;
  /** Set for the maker's own words, which may need other fonts and shrink to this width. */
  readonly fitWidth?: number;
};

export const FINE = 0.1;
export const REGULAR = 0.18;
export const HEAVY = 0.35;

export const line = (from: Point, to: Point, weight = REGULAR, dash?: number): Shape => ({
  kind: 'path',
  points: [from, to],
  weight,
  dash,
});

export const upright = (x: number, top: number, bottom: number, weight = REGULAR, dash?: number): Shape =>
  line([x, top], [x, bottom], weight, dash);

export const polygon = (points: readonly Point[], weight: number): Shape => ({
  kind: 'path',
  points,
  weight,
  isClosed: true,
});

export const label = (text: string, at: Point, size: number, style: Partial<TextShape> = {}): Shape => ({
  kind: 'text',
  text,
  at,
  size,
  anchor: 'start',
  ...style,
});

/** Enlarges a shape about the origin, then moves it. */
export function placed(shape: Shape, scale: number, [left, top]: Point): Shape {
  const move = ([x, y]: Point): Point => [left + x * scale, top + y * scale];
  switch (shape.kind) {
    case 'path':
      return { ...shape, points: shape.points.map(move) };
    case 'circle':
      return { ...shape, center: move(shape.center), radius: shape.radius * scale };
    case 'text':
      return {
        ...shape,
        at: move(shape.at),
        size: shape.size * scale,
        fitWidth: shape.fitWidth && shape.fitWidth * scale,
      };
  }
}
