import type { AuditRow, DivisionDef, RowKind } from '../divisions/definition';
import { rowsOfKind } from '../divisions/rows';
import { divisionOf } from '../divisions/table';
import { auditOf } from './projectAudit';
import type { Project } from './schema';

/** One thing that the audit asks for: a row's length, or the tick of the opposite pair with this index. */
export type Check = AuditRow | number;

export const isPair = (check: Check): check is number => typeof check === 'number';

/** In the order of work. */
export const checksOf = ({ rows, oppositePairs }: DivisionDef): Check[] => [...rows, ...oppositePairs.keys()];

export const isRow = (
  row: Pick<AuditRow, 'kind' | 'index'>,
  other: Pick<AuditRow, 'kind' | 'index'>,
): boolean => row.kind === other.kind && row.index === other.index;

export function emptyChecks(project: Project): Check[] {
  const { verdicts, pairs } = auditOf(project);
  return [
    ...verdicts.flatMap(({ row, valueMm }) => (valueMm === null ? [row] : [])),
    ...pairs.flatMap((isConfirmed, pairIndex) => (isConfirmed ? [] : [pairIndex])),
  ];
}

/** What a moved pin has outdated, and has not been checked again. */
export function outdatedChecks(project: Project): Check[] {
  const rows = project.measurements.filter((row) => row.outdated);
  const pairs = project.pairs.filter((pair) => pair.outdated);
  return emptyChecks(project).filter((check) =>
    isPair(check) ? pairs.some((pair) => pair.pairIndex === check) : rows.some((row) => isRow(row, check)),
  );
}

export const firstCheck = (project: Project): Check | null =>
  outdatedChecks(project)[0] ?? emptyChecks(project)[0] ?? null;

/** Where a step of the checklist leads: the first empty row of that section's stage. */
export function firstCheckIn(section: RowKind, project: Project): Check {
  const [start] = rowsOfKind(divisionOf(project.division), section);
  return emptyChecks(project).find((check) => !isPair(check) && check.stage === start.stage) ?? start;
}

/**
 * The next empty check. After a move it leads through the outdated ones and no others.
 * From the end it goes round again, but not to an optional row, which was skipped on purpose.
 */
export function nextCheck(current: Check, project: Project): Check | null {
  const order = checksOf(divisionOf(project.division));
  const outdated = outdatedChecks(project);
  const open = (outdated.length > 0 ? outdated : emptyChecks(project)).filter((check) => check !== current);
  return (
    open.find((check) => order.indexOf(check) > order.indexOf(current)) ??
    open.find((check) => isPair(check) || check.isRequired || outdated.includes(check)) ??
    null
  );
}
