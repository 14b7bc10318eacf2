import { memoize, range } from '../collections';
import { pairName, ringOf, type Division, type DivisionCode, type PinPair } from './division';
import { fromSpherical, TURN, type Vector } from '../geometry/vector';

export const ROW_KINDS = ['pole', 'segment', 'edge'] as const;
export type RowKind = (typeof ROW_KINDS)[number];

/** What was measured on one ball. A missing value is null. */
export type Readings = {
  readonly division: DivisionCode;
  readonly circumferenceMm: number;
  readonly toleranceMm: number;
} & Readonly<Record<RowKind, readonly (number | null)[]>>;

export type Row = {
  readonly kind: RowKind;
  readonly index: number;
  readonly name: string;
  readonly ends: PinPair;
  /** Where a pole route crosses the obi. The two poles alone do not fix a path. */
  readonly via?: Vector;
};

function poleRoute({ obiPins, poles, segments }: Division, index: number): Row {
  const line = (index * segments) / 4;
  const crossing = Number.isInteger(line)
    ? obiPins[line].label
    : `mid ${pairName(ringOf(obiPins)[Math.floor(line)])}`;
  const via = fromSpherical(TURN / 4, (TURN * index) / 4);
  return { kind: 'pole', index, name: `N–S over ${crossing}`, ends: poles, via };
}

const between = (kind: RowKind, pairs: readonly PinPair[]): Row[] =>
  pairs.map((ends, index) => ({ kind, index, name: pairName(ends), ends }));

/** Every length that an audit asks for, in the order of entry. */
export const rowsOf = memoize((division: Division): readonly Row[] => [
  ...range(4).map((index) => poleRoute(division, index)),
  ...between('segment', ringOf(division.obiPins)),
  ...between('edge', division.edges),
]);

export const rowCount = (division: Division, kind: RowKind): number =>
  ({ pole: 4, segment: division.segments, edge: division.edges.length })[kind];

export const readingOf = (row: Row, readings: Readings): number | null =>
  readings[row.kind][row.index] ?? null;

export const rowAt = (division: Division, kind: RowKind, index: number): Row =>
  rowsOf(division).filter((row) => row.kind === kind)[index];
