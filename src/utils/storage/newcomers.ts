import { v4 as newId } from 'uuid';
import { copyName } from '../project/copyName';
import { withIds } from '../project/edits';
import type { Project } from '../project/schema';
import { projectsIn, type StoredDocument } from './document';

const idsIn = ({ id, measurements, colorways, notes }: Project): string[] => [
  id,
  ...[...measurements, ...colorways, ...notes].map((child) => child.id),
];

/**
 * Readies projects to stand beside `residents` and each other. An id that is taken is replaced, and a copy
 * that would bear a name already in use gets `suffix`. A project that clashes with none is unchanged.
 */
export function fitBeside(
  residents: readonly StoredDocument[],
  newcomers: readonly Project[],
  suffix: string,
): Project[] {
  const projects = projectsIn(residents);
  const ids = new Set([...residents.map(({ id }) => id), ...projects.flatMap(idsIn)]);
  const names = new Set(projects.map(({ name }) => name));
  const awaitedNames = newcomers.map(({ name }) => name);
  return newcomers.map((project) => {
    const isCopy = ids.has(project.id) && names.has(project.name);
    const name = isCopy ? copyName(project.name, suffix, [...names, ...awaitedNames]) : project.name;
    const fitted = { ...withIds(project, (id) => (ids.has(id) ? newId() : id)), name };
    names.add(name);
    for (const id of idsIn(fitted)) ids.add(id);
    return fitted;
  });
}
