import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import backupV1 from '../../testing/cases/backup-v1.json';
import { createMemoryStore } from '../../testing/memoryStore';
import { press, renderApp, settle, tap } from '../../testing/renderApp';
import { sampleProject } from '../../testing/sampleProject';
import { writeBackup } from '../utils/backup/writeBackup';
import { toDocument } from '../utils/storage/document';
import { keyOf } from '../utils/storage/generations';

jest.useFakeTimers();

const kiku = sampleProject('Kiku', 'S4');
const hana = sampleProject('Hana', 'C8');
const textOf = (file) => Buffer.from(file.bytes).toString();
const backupOf = (...projects) => textOf(writeBackup(projects, kiku.createdAt));
const namesIn = (projects) => projects.map(({ name }) => name);

async function openBackup() {
  await tap('menu-open');
  await tap('backup-open');
}

async function choose(device, text) {
  device.pickedText = text;
  await openBackup();
  await tap('backup-import');
}

async function launchWith(entries) {
  const disk = new Map(entries);
  const app = await renderApp([], { store: createMemoryStore(disk) });
  await settle();
  return { ...app, disk };
}

test('check 10: export, delete both, and Replace restores identical fields', async () => {
  const { device, stored } = await renderApp([kiku, hana]);
  await openBackup();
  await tap('backup-export');
  await press('Back');
  for (let left = 2; left > 0; left--) {
    await press('Delete');
    await tap('dialog-confirm');
  }
  expect(await stored()).toEqual([]);
  await choose(device, textOf(device.shared[0]));
  await tap('import-replace');
  expect(screen.getByText('There is nothing on this device to delete.')).toBeVisible();
  await tap('dialog-confirm');
  expect(await stored()).toEqual([kiku, hana]);
});

test('check 11: a C12 is refused by field name, and the data is unchanged', async () => {
  const { device, stored } = await renderApp([kiku]);
  await choose(device, JSON.stringify(backupV1).replace('"S8"', '"C12"'));
  expect(screen.getByTestId('import-error')).toHaveTextContent(/Practice ball.*division must be one of/);
  expect(await stored()).toEqual([kiku]);
});

test('the preview counts what is already here, and Merge names its copy', async () => {
  const { device, stored } = await renderApp([kiku]);
  await choose(device, backupOf(kiku, hana));
  expect(screen.getByText(/^1 is already here/)).toBeVisible();
  await tap('import-merge');
  expect(screen.getByText('Imported 2 projects.')).toBeVisible();
  expect(namesIn(await stored())).toEqual(['Kiku', 'Kiku (imported)', 'Hana']);
});

test('a refusal, the preview and the result of an import are each read out', async () => {
  const lastHeard = () => AccessibilityInfo.announceForAccessibility.mock.lastCall[0];
  const { device } = await renderApp();
  await choose(device, '');
  expect(lastHeard()).toBe('Nothing was imported\nThe file is empty.');
  device.pickedText = backupOf(hana);
  await tap('backup-import');
  expect(lastHeard()).toMatch(/^This backup holds 1 project/);
  await tap('import-merge');
  expect(lastHeard()).toBe('Imported 1 project.');
});

test('undoing a deletion never overwrites the same project imported since', async () => {
  const { device, stored } = await renderApp([kiku]);
  await press('Delete');
  await tap('dialog-confirm');
  await choose(device, backupOf({ ...kiku, name: 'Kiku, later' }));
  await tap('import-merge');
  await press('Undo');
  expect(screen.getByText(/Another stored project has this id/)).toBeVisible();
  expect(namesIn(await stored())).toEqual(['Kiku, later']);
});

test('Backup shows the date of the last export, and a cancel is no export', async () => {
  const { device } = await renderApp([kiku]);
  jest.setSystemTime(new Date(2031, 4, 17, 12));
  await openBackup();
  device.outcome = 'cancelled';
  await tap('backup-export');
  expect(screen.getByText('Last export: never')).toBeVisible();
  device.outcome = 'done';
  await tap('backup-export');
  expect(screen.getByText(/Last export: .*17.*2031/)).toBeVisible();
});

test.each([
  ['projects in storage that may be erased', [kiku], false, true],
  ['persistent storage', [kiku], true, false],
  ['no projects', [], false, false],
])('the list warns, or not, with %s', async (_, projects, isPersistent, isWarned) => {
  await renderApp(projects, { isStoragePersistent: async () => isPersistent });
  expect(screen.queryByText('This browser may erase your projects.') !== null).toBe(isWarned);
});

test('storage that cannot be listed never looks empty, blocks Export and Import, and can be retried', async () => {
  const store = createMemoryStore();
  jest.spyOn(store, 'keys').mockRejectedValueOnce(new Error('Locked'));
  await renderApp([], { store });
  expect(screen.queryByText('No projects yet')).toBeNull();
  await openBackup();
  expect(screen.getByTestId('backup-export')).toBeDisabled();
  expect(screen.getByTestId('backup-import')).toBeDisabled();
  await press('Retry');
  expect(screen.getByTestId('backup-import')).toBeEnabled();
});

test('with an unreadable head and two generations, the maker gets everything out and carries on', async () => {
  const { device, stored } = await launchWith([
    ['temari:head', '{"vers'],
    [keyOf(1, kiku.id), toDocument(kiku)],
    [keyOf(2, hana.id), toDocument(hana)],
  ]);
  expect(screen.getByTestId('project-card')).toHaveTextContent(/Hana/);
  expect(screen.getByText(/outside your list: “Kiku”/)).toBeVisible();
  await press('Export these');
  expect(namesIn(JSON.parse(textOf(device.shared[0])).projects)).toEqual(['Kiku']);
  await press('Add to my projects');
  expect(await stored()).toEqual([hana, kiku]);
  expect(screen.queryByText(/found in storage/)).toBeNull();
});

test('a newer release’s project is said to need it, has no Delete, and outlives Replace', async () => {
  const text = JSON.stringify({ version: 2, project: kiku });
  const { device, disk } = await launchWith([[keyOf(0, kiku.id), text]]);
  expect(screen.getByText('“Kiku” needs a newer release')).toBeVisible();
  expect(screen.queryByText(/^Delete$|damaged|No projects yet/)).toBeNull();
  await choose(device, backupOf(hana));
  await tap('import-replace');
  expect(screen.getByText('It keeps 1 project that needs a newer release.')).toBeVisible();
  await tap('dialog-confirm');
  expect([...disk.values()]).toContain(text);
});

test('under a newer release’s head the data can still be taken out', async () => {
  const entries = [
    ['temari:head', '{"version":2}'],
    [keyOf(0, kiku.id), toDocument(kiku)],
  ];
  const { device } = await launchWith(entries);
  expect(screen.getByText(/A newer release saved this data/)).toBeVisible();
  await press('Export raw text');
  expect(Object.entries(JSON.parse(textOf(device.shared[0])))).toEqual(entries);
});

test('deleting a damaged project can be undone', async () => {
  const [key, text] = [keyOf(0, kiku.id), toDocument(kiku).slice(0, 200)];
  const { disk } = await launchWith([[key, text]]);
  await press('Delete');
  await tap('dialog-confirm');
  expect(disk.has(key)).toBe(false);
  await press('Undo');
  expect(disk.get(key)).toBe(text);
  expect(screen.getByText('A project is damaged and cannot be opened')).toBeVisible();
});
