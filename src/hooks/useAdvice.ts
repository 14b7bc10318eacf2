import { useDeferredValue } from 'react';
import type { Assessment } from '../utils/audit/assess';
import type { Finding } from '../utils/audit/findings';
import { outdatedChecks } from '../utils/project/checks';
import { auditOf, type ProjectAudit } from '../utils/project/projectAudit';
import { assessmentOf } from '../utils/project/repair';
import { useOpenProject } from './useProject';

/** What the readings have to say, or why they cannot be trusted yet. */
export type AdviceState =
  | { readonly kind: 'question'; readonly pins: readonly string[] }
  | { readonly kind: 'waiting'; readonly count: number }
  | { readonly kind: 'ready'; readonly audit: ProjectAudit; readonly assessment: Assessment };

/** It follows an edit by a moment, so that the search for causes never delays a row's verdict. */
export function useAdvice(): AdviceState {
  const { audit, pins, count } = useDeferredValue(
    useOpenProject((project) => ({
      audit: auditOf(project),
      pins: project.possibleMove?.pins,
      count: outdatedChecks(project).length,
    })),
  );
  if (pins) return { kind: 'question', pins };
  if (count > 0) return { kind: 'waiting', count };
  return { kind: 'ready', audit, assessment: assessmentOf(audit.readings) };
}

const NONE: readonly Finding[] = [];

export const findingsOf = (advice: AdviceState): readonly Finding[] =>
  advice.kind === 'ready' ? advice.assessment.findings : NONE;
