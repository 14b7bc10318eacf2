import * as fc from 'fast-check';
import additions from '../../../testing/cases/backup-v1-additions.json';
import backupV1 from '../../../testing/cases/backup-v1.json';
import { createMemoryStore } from '../../../testing/memoryStore';
import { sampleProject } from '../../../testing/sampleProject';
import { range } from '../collections';
import { english } from '../../../testing/words';
import { saveNote } from '../project/childEdits';
import { createRepository } from '../storage/repository';
import { describeFailure } from '../words/failure';
import { readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

const clean = JSON.stringify(backupV1, null, 2);
const inWords = (error) => Promise.reject(new Error(describeFailure(error, english)));
const read = (content) =>
  readBackup({ size: null, read: async () => new Uint8Array(Buffer.from(content)) }).catch(inWords);

/** The backup with the field at a dotted path set, or with undefined removed. */
function edited(path, value) {
  const backup = JSON.parse(clean);
  const keys = path.split('.');
  keys.slice(0, -1).reduce((parent, key) => parent[key], backup)[keys.at(-1)] = value;
  return JSON.stringify(backup);
}

test('the version 1 fixture imports, and exports again with identical fields', async () => {
  const { bytes } = writeBackup(await read(clean), backupV1.exportedAt);
  expect(Buffer.from(bytes).toString()).toBe(`${clean}\n`);
});

test('the additions to version 1 pass through import, storage and export with every field', async () => {
  const store = createMemoryStore();
  await createRepository(store).replaceAll(await read(JSON.stringify(additions)));
  const { projects } = await createRepository(store).list();
  expect(JSON.parse(Buffer.from(writeBackup(projects, additions.exportedAt).bytes))).toEqual(additions);
  const [s12, s16, c8] = projects;
  expect([s12.division, s12.possibleMove.pins]).toEqual(['S12', ['E4']]);
  expect(new Set(s12.measurements.map(({ kind }) => kind))).toEqual(
    new Set(['girth', 'pole', 'height', 'segment']),
  );
  expect(s16).toMatchObject({
    division: 'S16',
    circumferenceMm: 412.5,
    checklist: [{ circumferenceMm: 400 }],
  });
  expect(c8).toMatchObject({ mapWrap: 2, mapColorway: true, measurements: [{ outdated: true }, {}] });
  expect(c8.pairs.filter((pair) => pair.outdated)).toHaveLength(1);
});

test('any text in a name or note survives the round trip', async () => {
  const text = fc
    .string({ unit: 'binary', minLength: 1, maxLength: 60 })
    .filter((typed) => typed.trim() === typed);
  await fc.assert(
    fc.asyncProperty(text, text, async (name, note) => {
      const projects = [saveNote(note)(sampleProject(name, 'S4'))];
      expect(await read(writeBackup(projects, backupV1.exportedAt).bytes)).toEqual(projects);
    }),
    { seed: 10, numRuns: 30 },
  );
});

const reversedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['a byte-order mark', `\uFEFF${clean}`],
  ['UTF-16LE', Buffer.from(`\uFEFF${clean}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${clean}`, 'utf16le').swap16()],
  ['CRLF', clean.replaceAll('\n', '\r\n')],
  ['another key order and no spacing', JSON.stringify(backupV1, reversedKeys)],
  ['an unknown key', edited('projects.0.notes.0.mood', 'calm')],
  ['a division in lower case', edited('projects.0.division', 'c10')],
  ['a division in full-width letters', edited('projects.0.division', 'Ｃ１０')],
  ['an index in full-width digits', edited('projects.0.measurements.3.index', '３')],
  ['a slot key in upper case', edited('projects.0.colorways.0.slots.0.key', 'BASEWRAP')],
  ['a colour in lower case', edited('projects.0.colorways.0.slots.0.hex', '#1f2f54')],
  [
    'every number in quotes',
    JSON.stringify(backupV1, (_, value) => (typeof value === 'number' ? String(value) : value)),
  ],
  ['a date with an offset', edited('projects.0.createdAt', '2027-01-03T18:30:00+09:00')],
  ['a date with a space', edited('projects.0.createdAt', '2027-01-03 09:30:00.000Z')],
  ['a date with a short offset', edited('projects.0.createdAt', '2027-01-03T04:30-0500')],
])('%s gives the same result as the clean file', async (_, content) => {
  expect(await read(content)).toEqual(await read(clean));
});

const [first] = backupV1.projects;
test.each([
  ['format', 'other', /^format must be "temari-plan", but it is "other"/],
  ['version', 2, /^version must be 1, but it is 2/],
  [
    'projects.1.division',
    'C12',
    /^Project 2 \(“Practice ball”\): division must be one of S4, S6, S8, S10, S12, S16, C8, C10, but it is "C12"/,
  ],
  ['projects.0.circumferenceMm', 99, /菊の手まり.*circumferenceMm must be 100 to 1000/],
  ['projects.0.toleranceMm', 1.2, /toleranceMm must be one of 1, 1.5/],
  ['projects.0.archived', 'no', /archived must be true or false/],
  ['projects.0.notes', undefined, /notes must be a list.*missing/],
  ['projects.0.createdAt', '2027-02-30T09:30:00Z', /createdAt must be an ISO date/],
  ['projects.0.createdAt', '2027-01-03T09:30:00', /createdAt must be an ISO date and time with a zone/],
  ['projects.0.colorways.0.slots.2.hex', 'red', /colorways\[0\].slots\[2\].hex must be a colour/],
  ['projects.0.measurements.3.valueMm', 0, /measurements\[3\].valueMm must be above 0/],
  ['projects.0.measurements.3.valueMm', undefined, /measurements\[3\].valueMm must be .* missing/],
  ['projects.0.measurements.3.index', 4, /measurements\[3\].index must be 0 to 3/],
  ['projects.0.measurements.9.index', '1 cm', /index must be a whole number from 0, but it is "1 cm"/],
  ['projects.1.measurements.0.kind', 'edge', /measurements\[0\].index .* S8 has no edge rows/],
  ['projects.0.measurements.3.index', 2, /measurements\[3\].index must be used only once/],
  ['projects.0.pairs.5.pairIndex', 6, /pairs\[5\].pairIndex must be 0 to 5/],
  [
    'projects.0.colorways.1',
    { ...first.colorways[0], id: 'other' },
    /colorways\[1\].chosen must be true for one colorway at most/,
  ],
  ['projects.1', first, /^Project 2 .*: id must be used only once/],
  ['projects.1.notes.0.id', first.notes[0].id, /notes\[0\].id must be used only once/],
  ['projects.1.notes.0.projectId', first.id, /notes\[0\].projectId must be this project’s id/],
  ['projects.1', null, /^Project 2: it must be an object/],
])('a bad %s is refused by name (case %#)', async (path, value, message) => {
  await expect(read(edited(path, value))).rejects.toThrow(message);
});

test.each([
  [clean.replace('"division": "C10"', '"division": “C10”'), /not valid JSON at line 9\b/],
  [clean.replace('"version": 1,', '"version": 1,,').replaceAll('\n', '\r\n'), /at line 3\b/],
  ['[]', /The file must be a Temari Planning backup/],
  ['', /empty/],
  [Buffer.from('{"name":"café"}', 'latin1'), /Save it again as UTF-8/],
])('a file that is no backup says why (case %#)', async (content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

test('100,000 nested arrays as a name are refused like any bad name', async () => {
  const nested = '['.repeat(100_000) + ']'.repeat(100_000);
  await expect(read(clean.replace('"Practice ball"', nested))).rejects.toThrow(
    'Project 2: name must be 1 to 60 characters long, but it is […].',
  );
});

test('a name of only U+200B, which the first release allowed, still imports', async () => {
  expect((await read(edited('projects.0.name', '\u200B')))[0].name).toBe('\u200B');
});

test('a file over 20 MB is refused unread, and a project over 1 MB by name', async () => {
  const readFile = jest.fn();
  await expect(readBackup({ size: 21e6, read: readFile }).catch(inWords)).rejects.toThrow('20 MB');
  expect(readFile).not.toHaveBeenCalled();
  await expect(read(Buffer.alloc(21e6))).rejects.toThrow('20 MB');
  const notes = range(75).map((at) => ({ ...first.notes[0], id: `note-${at}`, text: '糸'.repeat(5000) }));
  await expect(read(edited('projects.0.notes', notes))).rejects.toThrow(/菊の手まり.*1 MB/);
  await expect(read(edited('projects.0.notes', Array(50000).fill({})))).rejects.toThrow(/菊の手まり.*1 MB/);
});

test('any value in any field is either read or refused with the project’s position', async () => {
  const paths = Object.keys(first).flatMap((key) => [
    key,
    ...Object.keys(first[key][0] ?? {})
      .filter(() => Array.isArray(first[key]))
      .map((field) => `${key}.0.${field}`),
  ]);
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...paths), fc.jsonValue(), async (path, value) => {
      const outcome = await read(edited(`projects.0.${path}`, value)).then(
        (projects) => `read ${projects.length}`,
        (error) => error.message,
      );
      expect(outcome).toMatch(/^read 2$|^Project 1\b.* must be /s);
    }),
    { seed: 10 },
  );
});
