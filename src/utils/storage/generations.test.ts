import * as fc from 'fast-check';
import { FAULTS, faultyStore } from '../../../testing/faultyStore';
import { createMemoryStore } from '../../../testing/memoryStore';
import { range } from '../collections';
import { createProject } from '../project/edits';
import { projectsIn, toDocument } from './document';
import { createRepository } from './repository';

const [kiku, hana, tsuru] = ['Kiku', 'Hana', 'Tsuru'].map((name) =>
  createProject({ name, division: 'S4', circumferenceMm: 100, toleranceMm: 2 }),
);
const open = (disk) => createRepository(createMemoryStore(disk));
const headAt = (generation) => JSON.stringify({ version: 1, generation });
const namesOf = (projects) => projects.map(({ name }) => name).sort();

const BAD_HEADS = [null, '', '{"vers', 'null', '[]', ...[-1, 1.5, '1', 1e21].map(headAt)];
const HEADS = [...range(5).map(headAt), headAt(99), ...BAD_HEADS];

function withHead(disk, head) {
  const copy = new Map(disk);
  if (head === null) copy.delete('temari:head');
  else copy.set('temari:head', head);
  return copy;
}

const diskOf = (head, generations) =>
  withHead(
    generations.flatMap((projects, generation) =>
      projects.map((project) => [`temari:${generation}:${project.id}`, toDocument(project)]),
    ),
    head,
  );

async function launch(disk) {
  const repository = open(disk);
  const listing = await repository.list();
  await repository.tidy();
  expect(await repository.list()).toEqual(listing);
  return listing;
}

/** Every version of a project in these tests has a size of its own. */
const versionsOf = (projects) =>
  new Set(projects.map((project) => project.name[0] + project.circumferenceMm));
const inSight = ({ projects, strays }) => [...projects, ...projectsIn(strays)];

test.each([3, 0])('two projects survive a head of %i', async (generation) => {
  const disk = diskOf(headAt(generation), [[], [kiku, hana]]);
  expect((await launch(disk)).projects).toEqual([kiku, hana]);
  expect(disk.get('temari:head')).toBe(headAt(1));
});

test('a head that storage cannot read hides nothing', async () => {
  const store = createMemoryStore(diskOf(headAt(1), [[], [kiku]]));
  const get = (key) => (key === 'temari:head' ? Promise.reject(new Error('Bad row')) : store.get(key));
  expect((await createRepository({ ...store, get }).list()).projects).toEqual([kiku]);
});

test('a head from a newer release stops every write', async () => {
  const disk = diskOf('{"version":2,"generation":0}', [[kiku]]);
  const before = new Map(disk);
  const repository = open(disk);
  for (const action of [repository.list, repository.tidy, () => repository.replaceAll([])])
    await expect(action()).rejects.toThrow('newerRelease');
  expect(disk).toEqual(before);
});

const anyGeneration = fc
  .tuple(fc.subarray([kiku, hana, tsuru]), fc.constantFrom(100, 200))
  .map(([projects, circumferenceMm]) => projects.map((project) => ({ ...project, circumferenceMm })));
const anyGenerations = fc.array(anyGeneration, { maxLength: 4 });

test.each(HEADS)('with the head %p, no set of generations loses or hides a project', async (head) => {
  await fc.assert(
    fc.asyncProperty(anyGenerations, async (generations) => {
      const disk = diskOf(head, generations);
      const all = versionsOf(generations.flat());
      const listing = await launch(disk);
      expect(versionsOf(inSight(listing))).toEqual(all);
      expect(listing.projects.length > 0).toBe(all.size > 0);

      await open(disk).merge([{ ...kiku, circumferenceMm: 300 }], ' copy');
      await open(disk).adoptStrays(' found');
      const { projects, strays } = await launch(disk);
      expect([versionsOf(projects), strays]).toEqual([new Set([...all, 'K300']), []]);
      expect(new Set(namesOf(projects)).size).toBe(projects.length);

      await open(disk).replaceAll([]);
      expect([inSight(await launch(disk)), [...disk.keys()]]).toEqual([[], ['temari:head']]);
    }),
    { seed: 10, numRuns: 40 },
  );
});

test('a crash at any write of a merge or an adoption, and then any head, loses nothing', async () => {
  const actions = fc.constantFrom(
    (repository) => repository.merge([{ ...hana, circumferenceMm: 300 }], ' copy'),
    (repository) => repository.adoptStrays(' found'),
    (repository) => repository.tidy(),
  );
  const heads = fc.constantFrom(...HEADS);
  await fc.assert(
    fc.asyncProperty(anyGenerations, heads, heads, actions, async (generations, head, laterHead, act) => {
      for (let failAt = 0, hasFaulted = true; hasFaulted; failAt++) {
        const disk = diskOf(head, generations);
        const store = faultyStore(disk, failAt, 'dies');
        await act(createRepository(store)).catch(() => undefined);
        hasFaulted = store.hasFaulted();
        for (const found of [withHead(disk, laterHead), disk]) {
          const versions = versionsOf(inSight(await launch(found)));
          expect([...versionsOf(generations.flat())].filter((kept) => !versions.has(kept))).toEqual([]);
        }
      }
    }),
    { seed: 10, numRuns: 100 },
  );
});

describe.each(FAULTS)('with a store that %s at each write in turn', (fault) => {
  test.each([
    ['replaceAll', [kiku, hana], [hana, tsuru], ['Hana', 'Tsuru']],
    ['replaceAll', [kiku, hana], [], []],
    ['merge', [kiku, hana], [hana, tsuru], ['Hana', 'Hana copy', 'Kiku', 'Tsuru']],
    ['merge', [], [hana, tsuru], ['Hana', 'Tsuru']],
  ])('%s leaves all the old or all the new, and no leftovers (%#)', async (action, old, file, newNames) => {
    const outcomes = new Set();
    for (let failAt = 0, hasFaulted = true; hasFaulted; failAt++) {
      const disk = diskOf(headAt(0), [old]);
      const store = faultyStore(disk, failAt, fault);
      const [{ status }] = await Promise.allSettled([createRepository(store)[action](file, ' copy')]);
      hasFaulted = store.hasFaulted();
      const names = namesOf((await launch(disk)).projects);
      const ifFailed = fault === 'dies just after' ? [namesOf(old), newNames] : [namesOf(old)];
      expect(status === 'fulfilled' ? [newNames] : ifFailed).toContainEqual(names);
      expect(disk.size).toBe(names.length + 1);
      outcomes.add(names.join());
    }
    expect(outcomes.size).toBe(2);
  });
});

test('of a killed merge that kept no record, exact copies go and the rest waits for the maker', async () => {
  const disk = diskOf(headAt(0), [
    [kiku, hana],
    [kiku, hana, tsuru],
  ]);
  const { projects, strays } = await launch(disk);
  expect([projects, projectsIn(strays), disk.size]).toEqual([[kiku, hana], [tsuru], 4]);
  await open(disk).replaceAll([kiku]);
  expect(inSight(await launch(disk))).toEqual([kiku, tsuru]);
  await open(disk).deleteStrays([strays[0].key]);
  expect([inSight(await launch(disk)), disk.size]).toEqual([[kiku], 2]);
});

test('a full store with a wrong head can still delete', async () => {
  const disk = diskOf(headAt(7), [[kiku, hana]]);
  const set = () => Promise.reject(new Error('QuotaExceededError'));
  await createRepository({ ...createMemoryStore(disk), set }).delete(kiku.id);
  expect((await launch(disk)).projects).toEqual([hana]);
});
