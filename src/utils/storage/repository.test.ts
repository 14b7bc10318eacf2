import backupV1 from '../../../testing/cases/backup-v1.json';
import storageV1 from '../../../testing/cases/storage-v1.json';
import { sampleProject } from '../../../testing/sampleProject';
import { range } from '../collections';
import { loadCorrection } from './printerCorrection';
import { clearAudit, saveNote, setFields, setStep } from '../project/edits';
import { createMemoryStore } from './memoryStore';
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
  await expect(projectStore.edit(kiku.id, setFields({ name: 'Lost' }))).rejects.toThrow('Storage is full');
  expect(projectStore.getState().projects).toEqual([kiku]);
  expect(await open(disk).get(kiku.id)).toEqual(kiku);
});

test('a project over 1 MB is not saved', async () => {
  const disk = await diskWith(kiku);
  const grow = (project) => range(75).reduce((so) => saveNote('糸'.repeat(5000))(so), project);
  await expect(open(disk).update(kiku.id, grow)).rejects.toThrow('1 MB');
  expect(await open(disk).get(kiku.id)).toEqual(kiku);
});

test('a merge gives new ids only on conflict', async () => {
  const disk = await diskWith(kiku);
  await open(disk).merge([kiku, hana]);
  const [kept, copy, added] = (await open(disk).list()).projects;
  expect([kept, added]).toEqual([kiku, hana]);
  const withoutIds = (project) =>
    JSON.parse(JSON.stringify(project, (key, value) => (key === 'id' ? undefined : value)));
  expect(withoutIds(copy)).toEqual(withoutIds(kiku));
  for (const { id } of [kiku, ...kiku.measurements, ...kiku.notes, ...kiku.colorways])
    expect(JSON.stringify(copy)).not.toContain(id);
});

/** Counts every write, each key of a removal too, and goes wrong at the one numbered `failAt`. */
function faultyStore(disk, failAt, fault) {
  let writes = 0;
  function write(apply) {
    const turn = writes++;
    const isApplied = {
      fails: turn !== failAt,
      'fails but caches': true,
      dies: turn < failAt,
      'dies just after': turn <= failAt,
    }[fault];
    if (isApplied) apply();
    if (fault.startsWith('dies') ? turn >= failAt : turn === failAt) throw new Error('Simulated');
  }
  return {
    ...createMemoryStore(disk),
    set: async (key, value) => write(() => disk.set(key, value)),
    remove: async (keys) => keys.forEach((key) => write(() => disk.delete(key))),
    hasFaulted: () => writes > failAt,
  };
}

describe.each(['fails', 'fails but caches', 'dies', 'dies just after'])(
  'with a store that %s at each write in turn',
  (fault) => {
    test.each([
      ['replaceAll', [kiku, hana], ['Hana', 'Tsuru']],
      ['merge', [kiku, hana], ['Hana', 'Hana', 'Kiku', 'Tsuru']],
      ['merge', [], ['Hana', 'Tsuru']],
    ])('%s leaves wholly the old data or wholly the new (case %#)', async (action, old, newNames) => {
      const oldNames = old.map((project) => project.name).sort();
      const outcomes = new Set();
      for (let failAt = 0, hasFaulted = true; hasFaulted; failAt++) {
        const disk = await diskWith(...old);
        const store = faultyStore(disk, failAt, fault);
        const isReported = await createRepository(store)
          [action]([hana, tsuru])
          .then(
            () => true,
            () => false,
          );
        hasFaulted = store.hasFaulted();
        const names = await namesOn(disk);
        const allowed =
          fault === 'dies just after' && !isReported
            ? [oldNames, newNames]
            : [isReported ? newNames : oldNames];
        expect(allowed).toContainEqual(names);
        outcomes.add(names.join());
        await open(disk).replaceAll([tsuru]);
        expect([await namesOn(disk), disk.size]).toEqual([['Tsuru'], 2]);
      }
      expect(outcomes.size).toBe(2);
    });
  },
);

describe('damaged data', () => {
  test.each([
    '{"version":1,"proj',
    'null',
    JSON.stringify({ version: 2, project: kiku }),
    JSON.stringify({ version: 1, project: { ...kiku, division: 'C12' } }),
  ])('hides no other project and is never overwritten or dropped (case %#)', async (text) => {
    const disk = await diskWith(kiku, hana);
    disk.set(`temari:0:${kiku.id}`, text);
    await expect(open(disk).update(kiku.id, clearAudit)).rejects.toThrow();
    await expect(open(disk).save(kiku)).rejects.toThrow('damaged');
    await open(disk).merge([kiku]);
    expect(await namesOn(disk)).toEqual(['Hana', 'Kiku']);
    expect((await open(disk).list()).damaged).toEqual([{ id: kiku.id, text }]);
  });

  test('a row that cannot be read at all is listed as damaged, and stops a merge', async () => {
    const store = createMemoryStore(await diskWith(kiku, hana));
    const repository = createRepository({
      ...store,
      get: (key) => (key.endsWith(kiku.id) ? Promise.reject(new Error('Row too big')) : store.get(key)),
    });
    expect(await repository.list()).toEqual({ projects: [hana], damaged: [{ id: kiku.id, text: null }] });
    await expect(repository.merge([tsuru])).rejects.toThrow('damaged');
  });

  test('without a readable head, one generation still opens and two are left untouched', async () => {
    const disk = new Map();
    await open(disk).replaceAll([kiku]);
    disk.set('temari:head', '{"vers');
    expect(await namesOn(disk)).toEqual(['Kiku']);
    disk.set('temari:0:old', 'text');
    const before = new Map(disk);
    await expect(open(disk).list()).rejects.toThrow('damaged');
    await expect(open(disk).replaceAll([hana])).rejects.toThrow('damaged');
    expect(disk).toEqual(before);
  });
});
