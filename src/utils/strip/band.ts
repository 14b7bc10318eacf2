import type { Shape } from './shapes';

// A band is drawn in its own millimetres: x from its zero mark, y from its centre line.

/** 5 mm in all. A wider band stands off a small ball. */
export const HALF_WIDTH = 2.5;

/** A line of text along a band. */
export type Lane = { readonly baseline: number; readonly size: number };
export const UPPER_LANE: Lane = { baseline: -0.6, size: 2.1 };
export const LOWER_LANE: Lane = { baseline: 1.95, size: 2.1 };
/** Small enough to pass under the pin targets. */
export const EDGE_LANE: Lane = { baseline: 2.1, size: 1.5 };

export type Feature = { readonly atMm: number; readonly shapes: readonly Shape[] };

/** A length of paper to cut out, before it is split into pieces. */
export type Band = {
  readonly startMm: number;
  readonly endMm: number;
  /** Joins keep clear of these. */
  readonly marks: readonly Feature[];
  readonly ticks: readonly Feature[];
  /** Left out where a join would cut them. */
  readonly tickLabels: readonly Feature[];
  /** Where the project's name may go. */
  readonly lanes: readonly Lane[];
  /** Pieces are numbered from 1. */
  readonly captionOf: (number: number, total: number) => string;
};

export const captionKey = (number: number, total: number): 'whole' | 'firstPiece' | 'piece' =>
  total === 1 ? 'whole' : number === 1 ? 'firstPiece' : 'piece';
