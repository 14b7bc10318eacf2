import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryStore } from '../../testing/memoryStore';
import { createProject, openTab, press, renderApp, settle, tap } from '../../testing/renderApp';
import { sampleProject } from '../../testing/sampleProject';
import { readBackup } from '../utils/backup/readBackup';
import * as lengths from '../utils/divisions/lengths';

jest.useFakeTimers();

const kiku = sampleProject('Kiku', 'S4');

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

test('a colorway can be duplicated, and a colour that is tried and cancelled is not kept', async () => {
  const { stored } = await renderApp([kiku]);
  await openTab('Kiku', 'palette');
  await press('Duplicate');
  await press(/Obi/);
  fireEvent.changeText(screen.getByLabelText('Hex colour'), '#123456');
  expect(screen.getAllByTestId('colorway')[0]).toHaveTextContent(/#123456/);
  await tap('dialog-cancel');
  const [original] = kiku.colorways;
  expect(screen.queryByText('#123456')).toBeNull();
  expect((await stored())[0].colorways).toEqual([
    original,
    { ...original, id: expect.any(String), name: 'Indigo and gold copy' },
  ]);
});

test('a card shares its own project alone, as a backup that imports', async () => {
  const { device } = await renderApp([{ ...sampleProject('Hana', 'C8'), archived: true }, kiku]);
  await tap('project-share');
  const [{ name, bytes }] = device.shared;
  expect([name, await readBackup({ size: null, read: async () => bytes })]).toEqual([
    'temari-Kiku.json',
    [kiku],
  ]);
});

test('a render error shows a way back', async () => {
  await renderApp([kiku]);
  await openTab('Kiku', 'map');
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => undefined),
    jest.spyOn(lengths, 'markingThread').mockImplementation(() => {
      throw new Error('Broken');
    }),
  ];
  await tap('tab-measurements');
  spies.forEach((spy) => spy.mockRestore());
  await press('Back to projects');
  expect(screen.getByTestId('project-card')).toHaveTextContent(/Kiku/);
});

test('Delete and Archive can be undone from their toasts', async () => {
  const { stored } = await renderApp([kiku]);
  await press('Delete');
  await tap('dialog-confirm');
  expect(await stored()).toEqual([]);
  await press('Undo');
  expect(await stored()).toEqual([kiku]);
  await press('Archive');
  await press('Undo');
  expect(screen.getByTestId('project-card')).toHaveTextContent(/Kiku/);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test.each([
  ['notes', 'notes'],
  ['palette', 'colorways'],
])('a deletion on the %s tab can be undone', async (tab, list) => {
  const { stored } = await renderApp([kiku]);
  await openTab('Kiku', tab);
  await press('Delete');
  await tap('dialog-confirm');
  expect((await stored())[0][list]).toEqual([]);
  await press('Undo');
  expect((await stored())[0][list]).toEqual(kiku[list]);
});

test('a project started while Archived is ticked is in sight on the way back', async () => {
  await renderApp();
  await tap('archived-toggle');
  await createProject('S4', '400');
  await press('Back');
  expect(screen.getByTestId('project-card')).toHaveTextContent(/Kiku/);
});

test('Save with nothing changed keeps the edit time, and a new division says what becomes of the stage', async () => {
  const ready = { ...kiku, stage: 'Ready' };
  const { stored } = await renderApp([ready]);
  await openTab('Kiku', 'measurements');
  await settle(60000);
  await tap('project-edit');
  await tap('project-save');
  expect(await stored()).toEqual([ready]);
  await tap('project-edit');
  await tap('division-S8');
  await tap('project-save');
  expect(screen.getByText('The stage goes back from Ready to Measured.')).toBeVisible();
  await tap('dialog-confirm');
  expect(screen.getByTestId('stage-chip')).toHaveTextContent(/Measured/);
});

test('a suggested colorway name is never one that is there', async () => {
  await renderApp([{ ...kiku, colorways: [{ ...kiku.colorways[0], name: 'Colorway 2' }] }]);
  await openTab('Kiku', 'palette');
  await press('Add colorway');
  expect(screen.getByLabelText('Colorway name')).toHaveDisplayValue('Colorway 3');
});

test('a name that looks like a placeholder or markup stays text', async () => {
  const name = '{{name}} $t(common.back) <b> $& $1';
  await renderApp([{ ...kiku, name }]);
  await press('Archive');
  expect(screen.getByText(`Archived “${name}”.`)).toBeVisible();
});
