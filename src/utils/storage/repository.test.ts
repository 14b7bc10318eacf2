import backupV1 from '../../../testing/cases/backup-v1.json';
import storageV1 from '../../../testing/cases/storage-v1.json';
import { createMemoryStore } from '../../../testing/memoryStore';
import { sampleProject } from '../../../testing/sampleProject';
import { range } from '../collections';
import { loadCorrection } from './printerCorrection';
import { clearAudit, setFields, setStep } from '../project/edits';
import { saveNote } from '../project/childEdits';
import { createRepository } from './repository';
import { createProjectStore } from './projectStore';
import { writeBackup } from '../backup/writeBackup';

const [kiku, hana, tsuru] = ['Kiku', 'Hana', 'Tsuru'].map((name) => sampleProject(name, 'S4'));
const open = (disk) => createRepository(createMemoryStore(disk));
const namesOn = async (disk) => (await open(disk).list()).projects.map((project) => project.name).sort();

async function diskWith(...projects) {
  const disk = new Map();
  for (const project of projects) await open(disk).save(project);
  return disk;
}

test('stored data of version 1 opens whole', async () => {
  const disk = new Map(Object.entries(storageV1));
  const { projects, damaged } = await open(disk).list();
  expect(damaged).toEqual([]);
  expect(JSON.parse(Buffer.from(writeBackup(projects, backupV1.exportedAt).bytes).toString())).toEqual(
    backupV1,
  );
  expect(await loadCorrection(createMemoryStore(disk), 'a4')).toBe(1.04);
});

test('each project is one document under temari:, never below the size at which iOS can lose it', async () => {
  const disk = await diskWith(kiku, { ...clearAudit(hana), colorways: [], notes: [] });
  expect([...disk.keys()]).toEqual(['temari:head', `temari:0:${kiku.id}`, `temari:0:${hana.id}`]);
  expect(disk.get(`temari:0:${hana.id}`).length).toBeGreaterThan(1024);
  expect(await open(disk).get(kiku.id)).toEqual(kiku);
  await open(disk).delete(kiku.id);
  expect(await namesOn(disk)).toEqual(['Hana']);
});

test('quick edits keep their order on a slow store, and a second window adds to them', async () => {
  const disk = await diskWith(kiku);
  const store = createMemoryStore(disk);
  let delay = 12;
  const slow = createRepository({
    ...store,
    set: (key, value) =>
      new Promise((done) => setTimeout(done, (delay -= 3))).then(() => store.set(key, value)),
  });
  await Promise.all(
    [setFields({ name: 'First' }), saveNote('Quick'), setFields({ name: 'Last' })].map((edit) =>
      slow.update(kiku.id, edit),
    ),
  );
  const result = await open(disk).update(kiku.id, setStep('south', true));
  expect([result.name, result.notes.length, result.checklist.length]).toEqual(['Last', 2, 2]);
});

test('a failed write keeps the previous value in memory and in the iOS cache', async () => {
  const disk = await diskWith(kiku);
  const store = createMemoryStore(disk);
  const projectStore = createProjectStore({
    ...store,
    set: (key, value) =>
      store.set(key, value).then(() => Promise.reject(new Error('database or disk is full'))),
  });
  await projectStore.reload();
  await expect(projectStore.edit(kiku.id, setFields({ name: 'Lost' }))).rejects.toThrow('full');
  expect(projectStore.getState().projects).toEqual([kiku]);
  expect(await open(disk).get(kiku.id)).toEqual(kiku);
});

test('a project over 1 MB is not saved', async () => {
  const disk = await diskWith(kiku);
  const grow = (project) => range(75).reduce((so) => saveNote('糸'.repeat(5000))(so), project);
  await expect(open(disk).update(kiku.id, grow)).rejects.toThrow('tooLarge');
  expect(await open(disk).get(kiku.id)).toEqual(kiku);
});

test('a merge gives new ids and a name of its own only to a project that is already here', async () => {
  const disk = await diskWith(kiku);
  await open(disk).merge([kiku, hana], ' copy');
  const [kept, copy, added] = (await open(disk).list()).projects;
  expect([kept, added]).toEqual([kiku, hana]);
  const withoutIds = (project) =>
    JSON.parse(JSON.stringify(project, (key, value) => (key === 'id' ? undefined : value)));
  expect(withoutIds(copy)).toEqual(withoutIds({ ...kiku, name: 'Kiku copy' }));
  for (const { id } of [kiku, ...kiku.measurements, ...kiku.notes, ...kiku.colorways])
    expect(JSON.stringify(copy)).not.toContain(id);
  await open(disk).merge([kiku], ' copy');
  expect(await namesOn(disk)).toEqual(['Hana', 'Kiku', 'Kiku copy', 'Kiku copy 2']);
});

test('an edit that changes nothing writes nothing, and one that does keeps the other parts', async () => {
  const store = createMemoryStore(await diskWith({ ...kiku, updatedAt: '2027-01-01T00:00:00.000Z' }));
  const projectStore = createProjectStore(store);
  await projectStore.reload();
  const before = projectStore.getState();
  const [set, keys] = [jest.spyOn(store, 'set'), jest.spyOn(store, 'keys')];
  await projectStore.edit(kiku.id, setFields({ name: 'Kiku', circumferenceMm: kiku.circumferenceMm }));
  expect(projectStore.getState()).toBe(before);
  expect(set).not.toHaveBeenCalled();
  for (const name of ['Once', 'Twice']) await projectStore.edit(kiku.id, setFields({ name }));
  const [after] = projectStore.getState().projects;
  expect(after.updatedAt).not.toBe(before.projects[0].updatedAt);
  expect(after.notes).toBe(before.projects[0].notes);
  expect(keys).not.toHaveBeenCalled();
});

test('a name of only U+200B, which the first release allowed, still opens', async () => {
  const stored = Object.entries(storageV1).map(([key, text]) => [
    key,
    text.replace('Practice ball', '\u200B'),
  ]);
  expect(await namesOn(new Map(stored))).toEqual(['\u200B', '菊の手まり']);
});

const documentWith = (fields, version = 1) => JSON.stringify({ version, project: { ...kiku, ...fields } });

test.each([
  ['damaged', '{"version":1,"proj'],
  ['damaged', ''],
  ['damaged', 'null'],
  ['damaged', documentWith({ division: undefined })],
  ['damaged', documentWith({ id: 'another' })],
  ['newer', documentWith({}, 2)],
  ['newer', '{"version":2,"ball":{}}'],
  ['newer', documentWith({ division: 'C12' })],
  ['newer', documentWith({ measurements: [{ ...kiku.measurements[0], kind: 'diagonal' }] })],
])('a %s document hides no other and is never overwritten or dropped (%#)', async (state, text) => {
  const disk = await diskWith(kiku, hana);
  disk.set(`temari:0:${kiku.id}`, text);
  await expect(open(disk).update(kiku.id, clearAudit)).rejects.toThrow();
  await expect(open(disk).save(kiku)).rejects.toThrow('idTaken');
  await open(disk).merge([kiku], ' copy');
  expect(await namesOn(disk)).toEqual(['Hana', 'Kiku']);
  expect((await open(disk).list())[state]).toMatchObject([{ id: kiku.id, text }]);
});

test('a newer release’s document outlives Delete and Replace', async () => {
  const disk = await diskWith(hana);
  const text = documentWith({}, 2);
  disk.set(`temari:0:${kiku.id}`, text);
  await expect(open(disk).delete(kiku.id)).rejects.toThrow('newerRelease');
  await open(disk).replaceAll([kiku]);
  expect(await open(disk).list()).toMatchObject({
    projects: [{ name: 'Kiku' }],
    newer: [{ id: kiku.id, text }],
  });
});

test('a row that cannot be read at all is listed as damaged, and stops a merge', async () => {
  const store = createMemoryStore(await diskWith(kiku, hana));
  const repository = createRepository({
    ...store,
    get: (key) => (key.endsWith(kiku.id) ? Promise.reject(new Error('Row too big')) : store.get(key)),
  });
  expect(await repository.list()).toMatchObject({ projects: [hana], damaged: [{ id: kiku.id, text: null }] });
  await expect(repository.merge([tsuru], ' copy')).rejects.toThrow('unreadableRow');
});
