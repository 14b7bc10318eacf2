import { checkProject, pathName } from '../project/checkProject';
import { MAX_PROJECT_BYTES } from '../project/limits';
import type { Project } from '../project/schema';
import { utf8Bytes } from '../text';

export const STORAGE_VERSION = 1;

/** On iOS a value that shrinks below 1,024 characters loses its file before the manifest is written. */
const MIN_DOCUMENT_LENGTH = 1100;

export const toDocument = (project: Project): string =>
  JSON.stringify({ version: STORAGE_VERSION, project }).padEnd(MIN_DOCUMENT_LENGTH);

/** UTF-8 takes at most three bytes for each UTF-16 unit, so most documents need no encoding. */
export const isOversized = (document: string): boolean =>
  document.length * 3 > MAX_PROJECT_BYTES && utf8Bytes(document).length > MAX_PROJECT_BYTES;

/** Throws unless the project could be read back. */
export function storableDocument(project: Project): string {
  const checked = checkProject(project);
  if ('violation' in checked) throw new Error(`${pathName(checked.violation.path)} is not valid.`);
  const document = toDocument(checked.project);
  if (isOversized(document)) throw new Error('A project can hold 1 MB at most. Delete some of its notes.');
  return document;
}

/** Gives null for anything that is not a whole, valid project with this id. */
export function fromDocument(document: string, id: string): Project | null {
  try {
    const { version, project } = JSON.parse(document);
    const checked = checkProject(project);
    return version === STORAGE_VERSION && 'project' in checked && checked.project.id === id
      ? checked.project
      : null;
  } catch {
    return null;
  }
}
