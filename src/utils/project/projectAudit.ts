import { evaluateAudit, type Audit } from '../audit/evaluate';
import type { Readings } from '../audit/readings';
import type { RowKind } from '../divisions/definition';
import type { Project } from './schema';

export function readingsOf({ division, circumferenceMm, toleranceMm, measurements }: Project): Readings {
  const values: Partial<Record<RowKind, (number | null)[]>> = {};
  for (const { kind, index, valueMm } of measurements) (values[kind] ??= [])[index] = valueMm;
  return { division, circumferenceMm, toleranceMm, ...values };
}

/** A project is never changed in place, so the card, the hub and the Audit tab can share one evaluation. */
const audits = new WeakMap<Project, Audit>();

export function auditOf(project: Project): Audit {
  const known = audits.get(project);
  if (known) return known;
  const confirmed: boolean[] = [];
  for (const pair of project.pairs) confirmed[pair.pairIndex] = pair.confirmed;
  const audit = evaluateAudit(readingsOf(project), confirmed);
  audits.set(project, audit);
  return audit;
}
