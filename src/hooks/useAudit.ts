import { useMemo } from 'react';
import { diagnose } from '../utils/audit/diagnose';
import type { Audit } from '../utils/audit/evaluate';
import type { Finding } from '../utils/audit/findings';
import type { Readings } from '../utils/audit/readings';
import { auditOf, readingsOf } from '../utils/project/projectAudit';
import { useOpenProject } from './useProject';

export type AuditView = {
  readonly audit: Audit;
  readonly readings: Readings;
  readonly findings: readonly Finding[];
};

export function useAudit(): AuditView {
  const project = useOpenProject((open) => open);
  return useMemo(() => {
    const audit = auditOf(project);
    const readings = readingsOf(project);
    return { audit, readings, findings: diagnose(readings, audit.verdicts) };
  }, [project]);
}
