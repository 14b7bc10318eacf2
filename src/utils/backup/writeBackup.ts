import { MAX_BACKUP_BYTES } from '../project/limits';
import type { Project } from '../project/schema';
import type { OutgoingFile } from '../services';
import { utf8Bytes } from '../text';
import { BACKUP_FORMAT, BACKUP_VERSION, CHILD_LISTS } from './backupFormat';
import { BackupRefusal } from './refusal';

function withProjectIds(project: Project): object {
  const withOwner = (child: object): object => ({
    ...('id' in child && { id: child.id }),
    projectId: project.id,
    ...child,
  });
  return {
    ...project,
    ...Object.fromEntries(CHILD_LISTS.map((list) => [list, project[list].map(withOwner)])),
  };
}

/** The day on the maker's own calendar. */
function localDay(iso: string): string {
  const date = new Date(iso);
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

export function writeBackup(
  projects: readonly Project[],
  exportedAt: string,
  title = 'backup',
): OutgoingFile {
  const oldestFirst = [...projects].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    projects: oldestFirst.map(withProjectIds),
  };
  const bytes = utf8Bytes(`${JSON.stringify(backup, null, 2)}\n`);
  // A file that Import would refuse is no backup.
  if (bytes.length > MAX_BACKUP_BYTES) throw new BackupRefusal({ code: 'exportTooLarge' });
  return { name: `temari-${title}-${localDay(exportedAt)}.json`, mimeType: 'application/json', bytes };
}
