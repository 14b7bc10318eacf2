import type { Violation } from '../project/checkProject';

/** Why a file was not imported, or a backup not written. */
export type BackupProblem = {
  /** The project at fault, counted from 1. */
  readonly project?: { readonly position: number; readonly name: string | null };
} & (
  | { readonly code: 'fileTooLarge' | 'exportTooLarge' | 'projectTooLarge' | 'notText' | 'empty' }
  | { readonly code: 'notJson'; readonly line: number }
  /** `found` is a short form of the field's JSON, or null where the field is missing. */
  | { readonly code: 'field'; readonly violation: Violation; readonly found: string | null }
);

export class BackupRefusal extends Error {
  constructor(readonly problem: BackupProblem) {
    super(problem.code);
  }
}
