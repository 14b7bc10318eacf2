import * as z from 'zod/mini';
import { sum } from '../collections';
import type { PickedFile } from '../services';
import { firstCharacters } from '../text';
import { BACKUP_FORMAT, BACKUP_VERSION, CHILD_LISTS } from './backupFormat';
import { isOversized, toDocument } from '../storage/document';
import * as fields from '../project/fields';
import { MAX_BACKUP_BYTES, MAX_NAME_CHARACTERS, MAX_PROJECT_BYTES } from '../project/limits';
import { readJson } from './readJson';
import { checkProject, pathName, type FieldPath, type Problem, type Project } from '../project/schema';

const envelope = z.object(
  {
    format: fields.oneOf([BACKUP_FORMAT]),
    version: fields.number(`${BACKUP_VERSION}`, (version) => version === BACKUP_VERSION),
    exportedAt: fields.date,
    projects: z.array(z.unknown(), 'a list in [ ]'),
  },
  'a Temari Planning backup',
);

const valueAt = (source: unknown, path: FieldPath): unknown =>
  path.reduce((value, part) => (value as Record<PropertyKey, unknown> | null)?.[part], source);

/** No entry of a list is stored in fewer bytes than this. */
const MIN_ENTRY_BYTES = 30;

/** Cheap, so that a huge project is refused before each of its fields is checked. */
function isPlainlyOversized(source: unknown): boolean {
  const listAt = (owner: unknown, list: string): unknown[] =>
    [valueAt(owner, [list])].find(Array.isArray) ?? [];
  const lists = [
    ...CHILD_LISTS.map((list) => listAt(source, list)),
    ...listAt(source, 'colorways').map((colorway) => listAt(colorway, 'slots')),
  ];
  return sum(lists.map((list) => list.length)) * MIN_ENTRY_BYTES > MAX_PROJECT_BYTES;
}

function describe({ path, allowed }: Problem, source: unknown, whole: string): string {
  const value = valueAt(source, path);
  const found = value === undefined ? 'missing' : firstCharacters(JSON.stringify(value).slice(0, 100), 45);
  return path.length === 0
    ? `${whole} must be ${allowed}.`
    : `${pathName(path)} must be ${allowed}, but it is ${found}.`;
}

/** What only a backup can get wrong: whose child is whose, and ids that stand twice in the file. */
function* ownershipProblems(project: Project, source: unknown, seenIds: Set<string>): Generator<Problem> {
  const claim = (id: string): boolean => seenIds.size < seenIds.add(id).size;
  if (!claim(project.id)) yield { path: ['id'], allowed: 'used only once' };
  for (const list of CHILD_LISTS) {
    for (const [at, child] of project[list].entries()) {
      if ('id' in child && !claim(child.id)) yield { path: [list, at, 'id'], allowed: 'used only once' };
      const path = [list, at, 'projectId'];
      if (valueAt(source, path) !== project.id) yield { path, allowed: `this project’s id, ${project.id}` };
    }
  }
}

function readProject(source: unknown, position: number, seenIds: Set<string>): Project {
  const name = valueAt(source, ['name']);
  const title =
    typeof name === 'string' && name
      ? ` (“${firstCharacters(name.slice(0, 200), MAX_NAME_CHARACTERS)}”)`
      : '';
  const refuse = (reason: string): Error => new Error(`Project ${position + 1}${title}: ${reason}`);
  const tooLarge = (): Error => refuse('a project can hold 1 MB at most.');

  if (isPlainlyOversized(source)) throw tooLarge();
  const checked = checkProject(source);
  if ('problem' in checked) throw refuse(describe(checked.problem, source, 'it'));
  if (isOversized(toDocument(checked.project))) throw tooLarge();
  const [problem] = ownershipProblems(checked.project, source, seenIds);
  if (problem) throw refuse(describe(problem, source, 'it'));
  return checked.project;
}

function checkSize(size: number): void {
  if (size > MAX_BACKUP_BYTES) throw new Error('The file is over 20 MB, the most that a backup can be.');
}

/** Gives every project of a backup, or throws a message that names the first thing wrong. */
export async function readBackup(file: PickedFile): Promise<Project[]> {
  checkSize(file.size ?? 0);
  const bytes = await file.read();
  checkSize(bytes.length);
  const source = readJson(bytes);
  const parsed = envelope.safeParse(source);
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    throw new Error(describe({ path, allowed: message }, source, 'The file'));
  }
  const seenIds = new Set<string>();
  return parsed.data.projects.map((project, position) => readProject(project, position, seenIds));
}
