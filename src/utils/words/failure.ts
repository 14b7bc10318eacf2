import { BackupRefusal } from '../backup/refusal';
import { StorageFailure } from '../storage/storageFailure';
import { describeBackupProblem } from './backupProblem';
import type { Words } from './words';

/** Says why something failed. An error that the app did not raise is quoted as it is. */
export function describeFailure(error: unknown, words: Words): string {
  if (error instanceof BackupRefusal) return describeBackupProblem(error.problem, words);
  if (error instanceof StorageFailure) {
    const { problem } = error;
    return problem.code === 'invalid'
      ? words.t('storage.failure.invalid', { field: problem.field })
      : words.t(`storage.failure.${problem.code}`);
  }
  return error instanceof Error ? error.message : String(error);
}
