import { BackupRefusal } from '../backup/refusal';
import { describeBackupProblem } from './backupProblem';
import type { Words } from './words';

/** Says why something failed. An error that the app did not raise is quoted as it is. */
export function describeFailure(error: unknown, words: Words): string {
  if (error instanceof BackupRefusal) return describeBackupProblem(error.problem, words);
  return error instanceof Error ? error.message : String(error);
}
