import { v4 as newId } from 'uuid';
import { upsert } from '../collections';
import type { RowKind } from '../divisions/definition';
import type { Paper } from '../strip/paper';
import { copyName } from './copyName';
import { STAGES } from './enums';
import type { Project, ProjectSettings, Stage } from './schema';

/** An edit is applied to the project as it is stored at that moment, so it never undoes another. */
export type Edit = (project: Project) => Project;

export const now = (): string => new Date().toISOString();

export function createProject(settings: ProjectSettings, paper: Paper = 'a4'): Project {
  const createdAt = now();
  return {
    id: newId(),
    ...settings,
    stage: 'Wrapped',
    archived: false,
    mapMode: 'final',
    paper,
    createdAt,
    updatedAt: createdAt,
    measurements: [],
    pairs: [],
    checklist: [],
    colorways: [],
    notes: [],
  };
}

export const clearAudit: Edit = ({ possibleMove, ...project }) => ({
  ...project,
  measurements: [],
  pairs: [],
});

/** Brings back the readings and pair ticks of `before`, except where newer ones have been entered. */
export const restoreAudit =
  (before: Project): Edit =>
  (project) => {
    if (project.division !== before.division) return project;
    const measurements = project.measurements
      .filter((row) => row.valueMm !== null)
      .reduce(
        (rows, row) => upsert(rows, { kind: row.kind, index: row.index }, () => row),
        before.measurements,
      );
    const pairs = project.pairs
      .filter((pair) => pair.confirmed)
      .reduce((ticks, pair) => upsert(ticks, { pairIndex: pair.pairIndex }, () => pair), before.pairs);
    return { ...project, measurements, pairs, possibleMove: before.possibleMove };
  };

/** Gives the project and each of its children the id that `idFor` makes of its present one. */
export function withIds(project: Project, idFor: (id: string) => string): Project {
  const renamed = <T extends { id: string }>(item: T): T => ({ ...item, id: idFor(item.id) });
  return {
    ...renamed(project),
    measurements: project.measurements.map(renamed),
    colorways: project.colorways.map(renamed),
    notes: project.notes.map(renamed),
  };
}

export function duplicateProject(project: Project, suffix: string): Project {
  const createdAt = now();
  return {
    ...withIds(clearAudit(project), () => newId()),
    name: copyName(project.name, suffix),
    stage: 'Wrapped',
    createdAt,
    updatedAt: createdAt,
  };
}

export const isBefore = (stage: Stage, other: Stage): boolean =>
  STAGES.indexOf(stage) < STAGES.indexOf(other);

/** A ball that is to be divided anew is at most measured. */
export const stageForNewDivision = (stage: Stage): Stage => (isBefore(stage, 'Marked') ? stage : 'Measured');

const startOver: Edit = ({ mapWrap, ...project }) => ({
  ...clearAudit(project),
  checklist: [],
  stage: stageForNewDivision(project.stage),
});

/** A tick that does not record the size that it was made at was made at the present one. */
const stampTicks: Edit = (project) => ({
  ...project,
  checklist: project.checklist.map((tick) =>
    tick.done ? { ...tick, circumferenceMm: tick.circumferenceMm ?? project.circumferenceMm } : tick,
  ),
});

type Fields = ProjectSettings &
  Pick<Project, 'stage' | 'archived' | 'mapMode' | 'mapWrap' | 'mapColorway' | 'paper'>;

export const setFields =
  (fields: Partial<Fields>): Edit =>
  (project) => {
    const { division, circumferenceMm } = { ...project, ...fields };
    if (division !== project.division) return { ...startOver(project), ...fields };
    return { ...(circumferenceMm === project.circumferenceMm ? project : stampTicks(project)), ...fields };
  };

export const setReading =
  (kind: RowKind, index: number, valueMm: number | null): Edit =>
  (project) => ({
    ...project,
    measurements: upsert(project.measurements, { kind, index }, (old) => ({
      id: old?.id ?? newId(),
      kind,
      index,
      valueMm,
      updatedAt: now(),
    })),
  });

export const setPair =
  (pairIndex: number, confirmed: boolean): Edit =>
  (project) => ({
    ...project,
    pairs: upsert(project.pairs, { pairIndex }, () => ({ pairIndex, confirmed })),
  });

export const setStep =
  (stepKey: string, done: boolean): Edit =>
  (project) => {
    const tick = { stepKey, done, ...(done && { circumferenceMm: project.circumferenceMm }) };
    return { ...project, checklist: upsert(project.checklist, { stepKey }, () => tick) };
  };
