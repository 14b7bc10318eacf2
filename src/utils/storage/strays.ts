import { v4 as newId } from 'uuid';
import type { KeyValueStore } from '../services';
import { storableDocument } from './document';
import type { DocumentReader, KeyedDocument } from './documentReader';
import { keyOf, type Survey } from './generations';
import { fitBeside } from './newcomers';
import { removeKeys, writeOrRestore } from './writeKey';

// A stray is a document outside the current generation that no import record accounts for. It may be
// a leftover, or the only copy of a project behind a wrong head, so the maker decides.

export type Contents = {
  readonly current: readonly KeyedDocument[];
  readonly strays: readonly KeyedDocument[];
  /** Strays whose very text is in the current generation too. */
  readonly duplicates: readonly KeyedDocument[];
};

export async function readContents(reader: DocumentReader, found: Survey): Promise<Contents> {
  const outside = await reader.readAll(found.strays);
  const current = await reader.readAll(found.current);
  const texts = new Map(current.map(({ id, text }) => [id, text]));
  const isDuplicate = ({ id, text }: KeyedDocument): boolean => text !== null && texts.get(id) === text;
  return {
    current,
    strays: outside.filter((stray) => !isDuplicate(stray)),
    duplicates: outside.filter(isDuplicate),
  };
}

/** Moves one at a time, which needs room for only one more document. */
export async function moveStraysIn(
  store: KeyValueStore,
  generation: number,
  { current, strays }: Contents,
  suffix: string,
): Promise<void> {
  const residents = [...current];
  for (const stray of strays) {
    if (stray.text === null) continue;
    let moved = stray;
    if (stray.state === 'whole') {
      const [project] = fitBeside(residents, [stray.project], suffix);
      moved = { ...stray, id: project.id, text: storableDocument(project), project };
    } else if (residents.some(({ id }) => id === stray.id)) moved = { ...stray, id: newId() };
    await writeOrRestore(store, keyOf(generation, moved.id), moved.text, null);
    await removeKeys(store, [stray.key]);
    residents.push(moved);
  }
}
