import * as fc from 'fast-check';
import { createMemoryStore } from '../../../testing/memoryStore';
import { sampleProject } from '../../../testing/sampleProject';
import { saveNote } from '../project/childEdits';
import { setFields } from '../project/edits';
import { createProjectStore } from './projectStore';
import { createRepository } from './repository';

const kiku = { ...sampleProject('Kiku', 'S4'), notes: [] };

/** Storage that refuses any text with "refused" in it. */
async function open() {
  const store = createMemoryStore();
  const other = createRepository(store);
  await other.save(kiku);
  const projectStore = createProjectStore({
    ...store,
    set: (key, value) =>
      value.includes('refused') ? Promise.reject(new Error('No')) : store.set(key, value),
  });
  await projectStore.reload();
  return { projectStore, other, shown: () => projectStore.getState().projects[0] };
}

const textsOf = (project) => project.notes.map((note) => note.text).sort();

test('an edit shows before it is written, and is stored with the ids that it showed', async () => {
  const { projectStore, other, shown } = await open();
  const writes = ['One', 'Two'].map((text) => projectStore.edit(kiku.id, saveNote(text)));
  const { notes } = shown();
  expect(textsOf(shown())).toEqual(['One', 'Two']);
  await Promise.all(writes);
  expect((await other.get(kiku.id)).notes).toEqual(notes);
});

test('whichever writes fail, the others stand, and memory ends as storage does', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.record({ fails: fc.boolean(), waits: fc.boolean() }), { maxLength: 8 }),
      async (edits) => {
        const { projectStore, other, shown } = await open();
        const outcomes = [];
        for (const [at, { fails, waits }] of edits.entries()) {
          const write = projectStore.edit(kiku.id, saveNote(fails ? 'refused' : `Note ${at}`));
          outcomes.push(write.then(() => true).catch(() => false));
          if (waits) await outcomes[at];
        }
        expect(await Promise.all(outcomes)).toEqual(edits.map(({ fails }) => !fails));
        expect(textsOf(shown())).toEqual(edits.flatMap(({ fails }, at) => (fails ? [] : `Note ${at}`)));
        expect(shown()).toEqual(await other.get(kiku.id));
      },
    ),
  ));

test('an edit keeps what another window wrote a moment before', async () => {
  const { projectStore, other, shown } = await open();
  await other.update(kiku.id, saveNote('Theirs'));
  await projectStore.edit(kiku.id, setFields({ name: 'Ours' }));
  expect(await other.get(kiku.id)).toMatchObject({ name: 'Ours', notes: [{ text: 'Theirs' }] });
  expect(textsOf(shown())).toEqual(['Theirs']);
});

test('undoing a failed edit does not bring back a project that was deleted meanwhile', async () => {
  const { projectStore } = await open();
  const removal = projectStore.remove(kiku.id);
  await expect(projectStore.edit(kiku.id, setFields({ name: 'Late' }))).rejects.toThrow('gone');
  await removal;
  expect(projectStore.getState().projects).toEqual([]);
});
