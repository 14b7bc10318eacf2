import { checkProject, pathName, valueAt } from '../project/checkProject';
import { MAX_PROJECT_BYTES } from '../project/limits';
import type { Project } from '../project/schema';
import { firstCharacters, utf8Bytes } from '../text';
import { StorageFailure } from './storageFailure';

export const STORAGE_VERSION = 1;

/** On iOS a value that shrinks below 1,024 characters loses its file before the manifest is written. */
const MIN_DOCUMENT_LENGTH = 1100;

/** What stands at a project's key. `text` is null when storage cannot even read the row. */
export type StoredDocument = { readonly id: string } & (
  | { readonly state: 'whole'; readonly text: string; readonly project: Project }
  | { readonly state: 'newer'; readonly text: string }
  | { readonly state: 'damaged'; readonly text: string | null }
);

export const toDocument = (project: Project): string =>
  JSON.stringify({ version: STORAGE_VERSION, project }).padEnd(MIN_DOCUMENT_LENGTH);

/** UTF-8 takes at most three bytes for each UTF-16 unit, so most documents need no encoding. */
export const isOversized = (document: string): boolean =>
  document.length * 3 > MAX_PROJECT_BYTES && utf8Bytes(document).length > MAX_PROJECT_BYTES;

/** Throws unless the project could be read back. */
export function storableDocument(project: Project): string {
  const checked = checkProject(project);
  if ('violation' in checked)
    throw new StorageFailure({ code: 'invalid', field: pathName(checked.violation.path) });
  const document = toDocument(checked.project);
  if (isOversized(document)) throw new StorageFailure({ code: 'tooLarge' });
  return document;
}

/** The fields of a stored JSON object. Anything else has none. */
export function fieldsOf(text: string | null): Record<string, unknown> {
  try {
    return Object(JSON.parse(text ?? '{}'));
  } catch {
    return {};
  }
}

export const isNewerVersion = (version: unknown): boolean =>
  typeof version === 'number' && version > STORAGE_VERSION;

export function readDocument(id: string, text: string | null): StoredDocument {
  const damaged = { id, text, state: 'damaged' } as const;
  if (text === null) return damaged;
  const { version, project } = fieldsOf(text);
  if (isNewerVersion(version)) return { id, text, state: 'newer' };
  if (version !== STORAGE_VERSION) return damaged;
  const checked = checkProject(project);
  if ('project' in checked)
    return checked.project.id === id ? { id, text, state: 'whole', ...checked } : damaged;
  // The format grows by new enum values. A value that is missing, or of the wrong type, is damage.
  const { violation } = checked;
  const isNewValue =
    violation.rule === 'oneOf' && typeof valueAt(project, violation.path) === typeof violation.values[0];
  return isNewValue ? { id, text, state: 'newer' } : damaged;
}

export const projectsIn = (documents: readonly StoredDocument[]): Project[] =>
  documents.flatMap((document) => (document.state === 'whole' ? document.project : []));

/** The project's name as far as it can be made out, or else the start of its id. */
export const nameIn = (document: StoredDocument): string =>
  document.state === 'whole'
    ? document.project.name
    : (/"name":"([^"]{1,60})"/.exec(document.text ?? '')?.[1] ?? firstCharacters(document.id, 8));
