const MEGABYTE = 1024 * 1024;

export const MIN_CIRCUMFERENCE_MM = 100;
export const MAX_LENGTH_MM = 1000;
export const MAX_NAME_CHARACTERS = 60;
export const MAX_NOTE_CHARACTERS = 5000;
/** Android writes a row of over 2 MB but can never read it back. */
export const MAX_PROJECT_BYTES = MEGABYTE;
export const MAX_BACKUP_BYTES = 20 * MEGABYTE;

export const TOLERANCES_MM = [1, 1.5, 2, 2.5, 3] as const;
export const DEFAULT_TOLERANCE_MM = 2;
