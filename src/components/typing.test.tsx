import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { createMemoryStore } from '../../testing/memoryStore';
import { enterReading, openTab, press, renderApp, settle, submit, tap, type } from '../../testing/renderApp';
import { sampleProject } from '../../testing/sampleProject';
import { setReading } from '../utils/project/edits';

jest.useFakeTimers();

const shown = (testId) => screen.getByTestId(testId);
const A_SECOND = 1000;
const ROUTE = 'audit-input-pole-0';
const failing = setReading('pole', 0, 204)(sampleProject('Kiku', 'S4', 400));

async function open(tab, overrides) {
  const { stored, device } = await renderApp([failing], overrides);
  await openTab('Kiku', tab);
  const project = async () => (await stored())[0];
  const reading = async (at) => (await project()).measurements[at].valueMm;
  return { project, reading, device };
}

async function typeSlowly(testId, ...texts) {
  for (const text of texts) {
    await type(testId, text);
    await settle(A_SECOND);
  }
}

const goToBackground = () =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

test('199, a pause, then 5: the 204 from before stands, and the box shows it', async () => {
  const { reading } = await open('audit');
  await typeSlowly(ROUTE, '199');
  await enterReading('pole-0', '1995');
  expect(await reading(0)).toBe(204);
  expect(shown(ROUTE)).toHaveDisplayValue('204');
  expect(shown('audit-row-pole-0')).toHaveTextContent(/at most 1000 mm. “1995” is not saved.*still 204/);
  expect(shown('audit-status')).toHaveTextContent('Failing');
  expect(screen.queryByTestId('dialog-confirm')).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringContaining('“1995”'));
});

test('an emptied box, a pause, then 1005: the reading is kept', async () => {
  const { reading } = await open('audit');
  await typeSlowly('audit-input-segment-0', '');
  expect(await reading(4)).toBe(100);
  await enterReading('segment-0', '1005');
  expect(await reading(4)).toBe(100);
});

test('half a number is saved neither by a pause nor by the background, and shows no verdict', async () => {
  const { reading, device } = await open('audit');
  for (const text of ['20', '200，']) {
    await typeSlowly(ROUTE, text);
    await goToBackground();
    expect(await reading(0)).toBe(204);
    expect(within(shown('audit-row-pole-0')).queryByText('Outlier')).toBeNull();
  }
  expect(device.ticks).toEqual([]);
});

test('a whole number survives the background, a tab change and Back', async () => {
  const { reading } = await open('audit');
  await type(ROUTE, '205.5');
  await goToBackground();
  expect(await reading(0)).toBe(205.5);
  await type(ROUTE, '206');
  await tap('tab-notes');
  expect(await reading(0)).toBe(206);
  await tap('tab-audit');
  await type(ROUTE, '199');
  await press('Back');
  expect(await reading(0)).toBe(199);
});

test('120, a pause, then 0: the project stays 400 mm, and the error goes once the form is saved', async () => {
  const { project } = await open('measurements');
  await typeSlowly('bench-circumference', '120', '1200');
  expect(screen.getByText(/must be 100 to 1000 mm/)).toBeVisible();
  expect((await project()).circumferenceMm).toBe(400);
  await tap('project-edit');
  await tap('project-save');
  expect(shown('bench-circumference')).toHaveDisplayValue('400');
  expect(screen.queryByText(/must be 100 to 1000 mm/)).toBeNull();
});

test('410 and then the pencil at once: the form shows 410, and has nothing to discard', async () => {
  await open('measurements');
  await type('bench-circumference', '410');
  await tap('project-edit');
  expect(shown('field-circumference')).toHaveDisplayValue('410');
  await press('Back');
  expect(shown('bench-pole')).toHaveTextContent('205 mm');
});

test.each([
  ['at Next', 0],
  ['in a pause', A_SECOND],
])('a write that fails %s is tried again by Next, and its error goes', async (_, wait) => {
  const store = createMemoryStore();
  const { reading } = await open('audit', { store });
  const set = jest.spyOn(store, 'set').mockRejectedValue(new Error('Locked'));
  await type(ROUTE, '205');
  await (wait ? settle(wait) : submit(ROUTE));
  expect(shown('audit-row-pole-0')).toHaveTextContent(/could not be saved.*still 204/);
  set.mockRestore();
  await submit(ROUTE);
  expect(await reading(0)).toBe(205);
  expect(shown('audit-row-pole-0')).not.toHaveTextContent(/saved/);
});

test('Next in the row that the focus has moved on to also tries the failed write again', async () => {
  const store = createMemoryStore();
  const { reading } = await open('audit', { store });
  const set = jest.spyOn(store, 'set').mockRejectedValue(new Error('Locked'));
  await enterReading('pole-0', '205');
  await enterReading('pole-1', '201');
  set.mockRestore();
  await enterReading('pole-2', '199');
  expect(await Promise.all([0, 1, 2].map(reading))).toEqual([205, 201, 199]);
  expect(screen.queryByText(/could not be saved/)).toBeNull();
});
