import { fireEvent, screen } from '@testing-library/react-native';
import backupV1 from '../../testing/cases/backup-v1.json';
import { openTab, press, renderApp, settle, tap } from '../../testing/renderApp';
import { sampleProject } from '../../testing/sampleProject';
import { createMemoryStore } from '../utils/storage/memoryStore';
import * as checklist from '../utils/divisions/steps';

jest.useFakeTimers();

const kiku = sampleProject('Kiku', 'S4');
const hana = sampleProject('Hana', 'C8');
const textOf = (file) => Buffer.from(file.bytes).toString();

async function openBackup() {
  await tap('menu-open');
  await tap('backup-open');
}

test('check 9: a duplicate keeps notes and colorways, with an empty audit and stage Wrapped', async () => {
  const { stored } = await renderApp([{ ...kiku, stage: 'Ready' }]);
  await press('Duplicate');
  expect(screen.getAllByTestId('project-card')[0]).toHaveTextContent(/Kiku copy.*Incomplete.*Wrapped/);
  expect((await stored())[1]).toMatchObject({
    measurements: [],
    notes: [{ text: kiku.notes[0].text }],
    colorways: [{ name: 'Indigo and gold' }],
  });
});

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
  device.pickedText = textOf(device.shared[0]);
  await openBackup();
  await tap('backup-import');
  await tap('import-replace');
  await tap('dialog-confirm');
  expect(await stored()).toEqual([kiku, hana]);
});

test('check 11: a C12 is refused by field name, and the data is unchanged', async () => {
  const { device, stored } = await renderApp([kiku]);
  device.pickedText = JSON.stringify(backupV1).replace('"S8"', '"C12"');
  await openBackup();
  await tap('backup-import');
  expect(screen.getByTestId('import-error')).toHaveTextContent(/Practice ball.*division must be one of/);
  expect(await stored()).toEqual([kiku]);
});

test('check 12: an archived project moves under the toggle', async () => {
  await renderApp([kiku]);
  await press('Archive');
  expect(screen.queryByText('Kiku')).toBeNull();
  await tap('archived-toggle');
  expect(screen.getByText('Kiku')).toBeVisible();
});

test('a failed save shows an error and keeps the typed note and the stored project', async () => {
  const store = createMemoryStore();
  const { stored } = await renderApp([kiku], { store });
  await openTab('Kiku', 'notes');
  await press('Add note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Gold thread');
  jest.spyOn(store, 'set').mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Save note');
  expect(screen.getByText(/Not saved. Storage is full/)).toBeVisible();
  expect(await stored()).toEqual([kiku]);
  await press('Save note');
  expect((await stored())[0].notes[1].text).toBe('Gold thread');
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

test('a slot takes a typed colour, with the picker loaded beside it', async () => {
  const { stored } = await renderApp([kiku]);
  await openTab('Kiku', 'palette');
  await press(/Base wrap/);
  await settle();
  expect(screen.getByTestId('color-picker').children).toHaveLength(1);
  fireEvent.changeText(screen.getByLabelText('Hex colour'), 'a0b1c2');
  await tap('dialog-confirm');
  expect((await stored())[0].colorways[0].slots[0]).toEqual({ key: 'baseWrap', hex: '#A0B1C2' });
});

test('a render error shows a way back', async () => {
  await renderApp([kiku]);
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => undefined),
    jest.spyOn(checklist, 'checklistOf').mockImplementation(() => {
      throw new Error('Broken');
    }),
  ];
  await openTab('Kiku', 'checklist');
  spies.forEach((spy) => spy.mockRestore());
  await press('Back to projects');
  expect(screen.getByTestId('project-card')).toHaveTextContent(/Kiku/);
});
