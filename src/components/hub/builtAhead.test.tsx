import { screen } from '@testing-library/react-native';
import { press, renderApp, tap } from '../../../testing/renderApp';
import { sampleProject } from '../../../testing/sampleProject';
import { writeBackup } from '../../utils/backup/writeBackup';
import * as scenes from '../../utils/globe/mapScene';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const complete = sampleProject('Kiku', 'C8');

test('the hub waits behind the list unseen, and lets the screen sleep until it opens', async () => {
  const { device } = await renderApp([complete]);
  expect(screen.getByTestId('globe', { includeHiddenElements: true })).not.toBeVisible();
  expect(device.awakeCount).toBe(0);
  await press(/Kiku/);
  expect(screen.getByTestId('globe')).toBeVisible();
  expect(device.awakeCount).toBe(1);
});

test('an import that completes the waiting project neither ticks nor offers the Audited stage', async () => {
  const { device } = await renderApp([{ ...complete, pairs: [] }]);
  device.pickedText = Buffer.from(writeBackup([complete], complete.createdAt).bytes).toString();
  for (const control of ['menu-open', 'backup-open', 'backup-import', 'import-replace', 'dialog-confirm'])
    await tap(control);
  await press('Back');
  await press(/Kiku/);
  await tap('tab-audit');
  expect(screen.getByTestId('audit-status')).toHaveTextContent('Complete');
  expect(screen.queryByTestId('dialog-confirm')).toBeNull();
  expect(device.ticks).toEqual([]);
});

test('a hub that cannot be built leaves the list working, and fails only when it is opened', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const mapScene = jest.spyOn(scenes, 'mapScene').mockImplementation(() => {
    throw new Error('No map');
  });
  await renderApp([complete]);
  expect(mapScene).toHaveBeenCalled();
  expect(screen.getByTestId('project-card')).toBeVisible();
  await press(/Kiku/);
  expect(screen.getByText('Something went wrong')).toBeVisible();
});
