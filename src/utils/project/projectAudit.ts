import { evaluateAudit, type Audit } from '../audit/evaluate';
import { rowCount, type Readings, type RowKind } from '../divisions/rows';
import { divisionOf } from '../divisions/division';
import type { Project } from './schema';

export function readingsOf({ division, circumferenceMm, toleranceMm, measurements }: Project): Readings {
  const blank = (kind: RowKind): (number | null)[] =>
    new Array(rowCount(divisionOf(division), kind)).fill(null);
  const values = { pole: blank('pole'), segment: blank('segment'), edge: blank('edge') };
  for (const { kind, index, valueMm } of measurements) values[kind][index] = valueMm;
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
