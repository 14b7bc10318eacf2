import { useMemo } from 'react';
import { useOpenProject } from '../context/OpenProjectContext';
import { diagnose } from '../utils/audit/diagnose';
import type { Audit } from '../utils/audit/evaluate';
import type { Finding } from '../utils/audit/findings';
import type { Readings } from '../utils/divisions/rows';
import { auditOf, readingsOf } from '../utils/project/projectAudit';

export type AuditView = {
  readonly audit: Audit;
  readonly readings: Readings;
  readonly findings: readonly Finding[];
};

export function useAudit(): AuditView {
  const project = useOpenProject();
  return useMemo(() => {
    const audit = auditOf(project);
    const readings = readingsOf(project);
    return { audit, readings, findings: diagnose(readings, audit.verdicts) };
  }, [project]);
}
