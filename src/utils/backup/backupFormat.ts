export const BACKUP_FORMAT = 'temari-plan';
export const BACKUP_VERSION = 1;
export const CHILD_LISTS = ['measurements', 'pairs', 'checklist', 'colorways', 'notes'] as const;
