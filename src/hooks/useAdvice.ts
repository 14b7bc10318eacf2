import { useDeferredValue } from 'react';
import type { Assessment } from '../utils/audit/assess';
import type { Finding } from '../utils/audit/findings';
import { outdatedChecks } from '../utils/project/checks';
import { auditOf, type ProjectAudit } from '../utils/project/projectAudit';
import { assessmentOf } from '../utils/project/repair';
import type { Project } from '../utils/project/schema';
import { useOpenProject } from './useProject';

/** What the readings have to say, or why they cannot be trusted yet. */
export type AdviceState =
  | { readonly kind: 'question'; readonly pins: readonly string[] }
  | { readonly kind: 'waiting'; readonly count: number }
  | { readonly kind: 'ready'; readonly audit: ProjectAudit; readonly assessment: Assessment };

type Basis = { readonly audit: ProjectAudit; readonly pins?: readonly string[]; readonly count: number };

const basisOf = (project: Project): Basis => ({
  audit: auditOf(project),
  pins: project.possibleMove?.pins,
  count: outdatedChecks(project).length,
});

function adviceOn({ audit, pins, count }: Basis): AdviceState {
  if (pins) return { kind: 'question', pins };
  if (count > 0) return { kind: 'waiting', count };
  return { kind: 'ready', audit, assessment: assessmentOf(audit.readings) };
}

/** The advice for the readings as they stand. */
export const useAdviceNow = (): AdviceState => adviceOn(useOpenProject(basisOf));

/** It follows an edit, and the first render, by a moment, so that the search for causes never delays a row. */
export function useAdvice(): AdviceState | null {
  const basis = useDeferredValue<Basis | null>(useOpenProject(basisOf), null);
  return basis && adviceOn(basis);
}

const NONE: readonly Finding[] = [];

export const findingsOf = (advice: AdviceState | null): readonly Finding[] =>
  advice?.kind === 'ready' ? advice.assessment.findings : NONE;
