export type StorageProblem =
  | { readonly code: 'full' | 'refused' | 'unreadable' | 'newerRelease' | 'tooLarge' }
  | { readonly code: 'gone' | 'idTaken' | 'unreadableRow' }
  | { readonly code: 'invalid'; readonly field: string };

export class StorageFailure extends Error {
  constructor(
    readonly problem: StorageProblem,
    cause?: unknown,
  ) {
    super(problem.code, { cause });
  }
}
