import type { AuditRow, RowKind } from '../divisions/definition';
import type { DivisionCode } from '../divisions/table';

/** What was measured on one ball. A value that is null or absent is missing. */
export type Readings = {
  readonly division: DivisionCode;
  readonly circumferenceMm: number;
  readonly toleranceMm: number;
  /** The finest mark on the tape. 0.5 mm unless given. */
  readonly tapeStepMm?: number;
} & Readonly<Partial<Record<RowKind, readonly (number | null)[]>>>;

export const readingOf = (row: AuditRow, readings: Readings): number | null =>
  readings[row.kind]?.[row.index] ?? null;
