import type { Project } from './schema';

const newestFirst = (a: Project, b: Project): number =>
  Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt);

/** The active or the archived projects, in the order of the list. */
export const listedIds = (projects: readonly Project[], archived: boolean): string[] =>
  projects
    .filter((project) => project.archived === archived)
    .sort(newestFirst)
    .map((project) => project.id);
