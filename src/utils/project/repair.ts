import { assess, type Assessment } from '../audit/assess';
import { movesOf, type Finding } from '../audit/findings';
import { readingOf, type Readings } from '../audit/readings';
import { upsert } from '../collections';
import type { AuditRow, Pin } from '../divisions/definition';
import { rowAt } from '../divisions/rows';
import { divisionOf } from '../divisions/table';
import { isRow, outdatedChecks } from './checks';
import { now, setReading, type Edit } from './edits';
import { auditOf } from './projectAudit';
import type { Project } from './schema';

// Once a pin has moved, every reading that names it is false, and advice drawn from those would do harm.

const assessments = new WeakMap<Readings, Assessment>();

export function assessmentOf(readings: Readings): Assessment {
  if (!assessments.has(readings)) assessments.set(readings, assess(readings));
  return assessments.get(readings) as Assessment;
}

export const pinsMovedBy = (findings: readonly Finding[]): string[] => [
  ...new Set(findings.flatMap(movesOf).map((move) => move.pin)),
];

const namesAny = (pins: readonly Pin[], labels: readonly string[]): boolean =>
  pins.some((pin) => labels.includes(pin.label));

/** The readings of these pins that were not retyped since the advice to move them. */
function olderReadings(
  labels: readonly string[],
  { measurements, possibleMove, division }: Project,
): Project['measurements'] {
  return measurements.filter(
    (row) =>
      row.valueMm !== null &&
      namesAny(rowAt(divisionOf(division), row.kind, row.index).pins, labels) &&
      !possibleMove?.retyped.some((retyped) => isRow(retyped, row)),
  );
}

export const denyMove: Edit = ({ possibleMove, ...project }) => project;

/** Empties the readings and pair ticks that moving these pins outdates. */
export const confirmMove =
  (labels: readonly string[]): Edit =>
  (project) => {
    const older = olderReadings(labels, project);
    const { oppositePairs } = divisionOf(project.division);
    return {
      ...denyMove(project),
      measurements: project.measurements.map((row) =>
        older.includes(row) ? { ...row, valueMm: null, outdated: true, updatedAt: now() } : row,
      ),
      pairs: project.pairs.map((pair) =>
        pair.confirmed && namesAny(oppositePairs[pair.pairIndex], labels)
          ? { ...pair, confirmed: false, outdated: true }
          : pair,
      ),
    };
  };

/** The outdated checks stay empty, and advice no longer waits for them. */
export const stopWaiting: Edit = (project) => ({
  ...project,
  measurements: project.measurements.map(({ outdated, ...row }) => row),
  pairs: project.pairs.map(({ outdated, ...pair }) => pair),
});

/** The pins that the advice on screen would move, in any finding that touches this row. */
function advisedPins(row: AuditRow, project: Project): string[] {
  if (outdatedChecks(project).length > 0) return [];
  const { findings } = assessmentOf(auditOf(project).readings);
  return pinsMovedBy(findings.filter((finding) => namesAny(row.pins, pinsMovedBy([finding]))));
}

/**
 * Sets a reading. One that replaces `previous` on a pin that the maker was told to move may mean that
 * the pin has moved, so that is noted until the maker says, or has retyped all of the pin's rows.
 */
export const enterReading =
  (row: AuditRow, valueMm: number | null, previous: number | null): Edit =>
  (project) => {
    const { kind, index } = row;
    const entered = setReading(kind, index, valueMm)(project);
    const { possibleMove } = project;
    if (!possibleMove && (previous === null || previous === valueMm)) return entered;
    const isStored = readingOf(row, auditOf(project).readings) === previous;
    const pins =
      possibleMove?.pins ?? advisedPins(row, isStored ? project : setReading(kind, index, previous)(project));
    if (!namesAny(row.pins, pins)) return entered;
    const retyped = upsert(possibleMove?.retyped ?? [], { kind, index }, () => ({ kind, index }));
    const noted = { ...entered, possibleMove: { pins, retyped } };
    return olderReadings(pins, noted).length > 0 ? noted : denyMove(entered);
  };
