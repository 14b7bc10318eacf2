import { evaluateAudit, type Audit } from '../audit/evaluate';
import type { Readings } from '../audit/readings';
import type { RowKind } from '../divisions/definition';
import { tapeStepOf } from '../length/units';
import type { Project } from './schema';

export type ProjectAudit = Audit & { readonly readings: Readings };

function readingsOf({ division, circumferenceMm, toleranceMm, measurements }: Project): Readings {
  const values: Partial<Record<RowKind, (number | null)[]>> = {};
  for (const { kind, index, valueMm } of measurements) (values[kind] ??= [])[index] = valueMm;
  const tapeStepMm = tapeStepOf(measurements.flatMap((row) => row.valueMm ?? []));
  return { division, circumferenceMm, toleranceMm, tapeStepMm, ...values };
}

const AUDITED_FIELDS = ['division', 'circumferenceMm', 'toleranceMm', 'pairs'] as const;
const audits = new WeakMap<Project['measurements'], { project: Project; audit: ProjectAudit }>();

/** The same object until something that it depends on is edited, so it can be a store's selector. */
export function auditOf(project: Project): ProjectAudit {
  const known = audits.get(project.measurements);
  if (known && AUDITED_FIELDS.every((field) => known.project[field] === project[field])) return known.audit;
  const confirmed: boolean[] = [];
  for (const pair of project.pairs) confirmed[pair.pairIndex] = pair.confirmed;
  const readings = readingsOf(project);
  const audit = { ...evaluateAudit(readings, confirmed), readings };
  audits.set(project.measurements, { project, audit });
  return audit;
}
