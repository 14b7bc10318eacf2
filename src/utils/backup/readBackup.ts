import * as z from 'zod/mini';
import { sum } from '../collections';
import { checkProject, firstViolation, valueAt, type Violation } from '../project/checkProject';
import * as fields from '../project/fields';
import { MAX_BACKUP_BYTES, MAX_NAME_CHARACTERS, MAX_PROJECT_BYTES } from '../project/limits';
import type { Project } from '../project/schema';
import type { PickedFile } from '../services';
import { isOversized, toDocument } from '../storage/document';
import { firstCharacters } from '../text';
import { BACKUP_FORMAT, BACKUP_VERSION, CHILD_LISTS } from './backupFormat';
import { readJson } from './readJson';
import { BackupRefusal, type BackupProblem } from './refusal';
import { tidied } from './tidy';

const envelope = fields.objectOf({
  format: fields.oneOf([BACKUP_FORMAT]),
  version: fields.oneOf([BACKUP_VERSION]),
  exportedAt: fields.date,
  projects: fields.listOf(z.unknown()),
});

/** Project, colorways, colorway, slots, slot. */
const PROJECT_DEPTH = 5;
/** No entry of a list is stored in fewer bytes than this. */
const MIN_ENTRY_BYTES = 30;
const QUOTED_CHARACTERS = 45;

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

/** A list or an object is only hinted at, since it may be nested without end. */
function quote(value: unknown): string | null {
  if (value === undefined) return null;
  if (typeof value === 'object' && value !== null) return Array.isArray(value) ? '[…]' : '{…}';
  return firstCharacters(JSON.stringify(value), QUOTED_CHARACTERS);
}

const badField = (violation: Violation, source: unknown): BackupProblem => ({
  code: 'field',
  violation,
  found: quote(valueAt(source, violation.path)),
});

/** What only a backup can get wrong: whose child is whose, and ids that stand twice in the file. */
function* ownershipViolations(project: Project, source: unknown, seenIds: Set<string>): Generator<Violation> {
  const claim = (id: string): boolean => seenIds.size < seenIds.add(id).size;
  if (!claim(project.id)) yield { path: ['id'], rule: 'usedOnce' };
  for (const list of CHILD_LISTS) {
    for (const [at, child] of project[list].entries()) {
      if ('id' in child && !claim(child.id)) yield { path: [list, at, 'id'], rule: 'usedOnce' };
      const path = [list, at, 'projectId'];
      if (valueAt(source, path) !== project.id) yield { path, rule: 'ownerId', id: project.id };
    }
  }
}

function readProject(source: unknown, at: number, seenIds: Set<string>): Project {
  function refuse(problem: BackupProblem): BackupRefusal {
    const typedName = valueAt(source, ['name']);
    const name = typeof typedName === 'string' ? firstCharacters(typedName, MAX_NAME_CHARACTERS) : null;
    return new BackupRefusal({ ...problem, project: { position: at + 1, name } });
  }

  if (isPlainlyOversized(source)) throw refuse({ code: 'projectTooLarge' });
  const checked = checkProject(tidied(source, PROJECT_DEPTH));
  if ('violation' in checked) throw refuse(badField(checked.violation, source));
  if (isOversized(toDocument(checked.project))) throw refuse({ code: 'projectTooLarge' });
  const [violation] = ownershipViolations(checked.project, source, seenIds);
  if (violation) throw refuse(badField(violation, source));
  return checked.project;
}

function checkSize(size: number): void {
  if (size > MAX_BACKUP_BYTES) throw new BackupRefusal({ code: 'fileTooLarge' });
}

/** Gives every project of a backup, or throws a refusal that names the first thing wrong. */
export async function readBackup(file: PickedFile): Promise<Project[]> {
  checkSize(file.size ?? 0);
  const bytes = await file.read();
  checkSize(bytes.length);
  const source = readJson(bytes);
  const parsed = envelope.safeParse(tidied(source, 1));
  if (!parsed.success) throw new BackupRefusal(badField(firstViolation(parsed.error), source));
  const seenIds = new Set<string>();
  return parsed.data.projects.map((project, at) => readProject(project, at, seenIds));
}
