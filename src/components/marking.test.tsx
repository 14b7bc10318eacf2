import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import {
  createProject,
  enterReading,
  openTab,
  press,
  renderApp,
  settle,
  tap,
  type,
} from '../../testing/renderApp';
import { sampleProject } from '../../testing/sampleProject';
import { setPair, setReading } from '../utils/project/edits';

jest.useFakeTimers();

const shown = (testId) => screen.getByTestId(testId);
const pdfPage = () => screen.getByTestId('strip-pdf', { includeHiddenElements: true });

test('checks 1 to 3: an empty app, an S8 and a C10', async () => {
  await renderApp();
  expect(screen.getByText('No projects yet')).toBeVisible();
  await createProject('S8', '400');
  await tap('tab-measurements');
  expect(['pole', 'obi', 'segment'].map((name) => shown(`bench-${name}`).props.children)).toEqual([
    '200 mm',
    '100 mm',
    '50 mm',
  ]);
  await tap('project-edit');
  await tap('division-C10');
  await tap('project-save');
  await tap('dialog-confirm');
  expect(shown('bench-edge')).toHaveTextContent('70.5 mm');
  expect(shown('bench-traditional')).toHaveTextContent(/^66.5 mm.*traditional reference.*3.8 mm short/);
});

test('checks 4 and 5: a C8 from Incomplete to Complete', async () => {
  const { device, stored } = await renderApp();
  await createProject('C8', '400');
  await tap('tab-audit');
  const count = (prefix) => screen.getAllByTestId(new RegExp(`^audit-${prefix}`)).length;
  expect(['row-pole', 'row-segment', 'row-edge', 'pair'].map(count)).toEqual([4, 4, 12, 3]);
  for (const { props } of screen.getAllByTestId(/^audit-input/)) {
    await enterReading(
      props.testID.replace('audit-input-', ''),
      props.testID.includes('pole') ? '200' : '100',
    );
  }
  await tap('audit-pair-0');
  await tap('audit-pair-1');
  expect(shown('audit-status')).toHaveTextContent('Incomplete');
  await tap('audit-pair-2');
  await tap('dialog-confirm');
  expect(shown('audit-status')).toHaveTextContent('Complete');
  expect([device.ticks, (await stored())[0].stage]).toEqual([['complete'], 'Audited']);
  if (Platform.OS === 'ios')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Audit Complete');
});

test('check 6: an edge 3 mm over fails at tolerance 2 and passes at 3', async () => {
  const { device } = await renderApp([sampleProject('Kiku', 'C10', 400)]);
  await openTab('Kiku', 'audit');
  expect(screen.queryByTestId('dialog-confirm')).toBeNull();
  await enterReading('edge-0', '73.5');
  expect(shown('audit-row-edge-0')).toHaveTextContent(/\+3\.0Outlier/);
  expect(shown('audit-status')).toHaveTextContent('Failing');
  await tap('project-edit');
  await tap('tolerance-3');
  await tap('project-save');
  await tap('dialog-cancel');
  expect(shown('audit-status')).toHaveTextContent('Complete');
  expect(device.ticks).toEqual(['outlier', 'complete']);
});

test('a half-typed value raises nothing, and a valid one survives the background, a tab change and Back', async () => {
  const { device, stored } = await renderApp([
    setPair(0, false)(setReading('pole', 0, null)(sampleProject('Kiku', 'C8', 400))),
  ]);
  const saved = async () => (await stored())[0].measurements[0].valueMm;
  await openTab('Kiku', 'audit');
  await type('audit-input-pole-0', '2');
  await settle(5000);
  expect([await saved(), device.ticks]).toEqual([null, []]);

  await type('audit-input-pole-0', '200.5');
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  expect(await saved()).toBe(200.5);
  await type('audit-input-pole-0', '201');
  await tap('tab-notes');
  expect(await saved()).toBe(201);
  await tap('tab-audit');
  await enterReading('pole-0', '1001');
  expect(shown('audit-row-pole-0')).toHaveTextContent(/at most 1000 mm.*still 201/);
  await type('audit-input-pole-0', '199');
  await press('Back');
  expect(await saved()).toBe(199);
});

test('the globe turns under a drag, and the switch is kept with the project', async () => {
  const { stored } = await renderApp([sampleProject('Kiku')]);
  await openTab('Kiku', 'map');
  fireEvent(shown('globe'), 'layout', { nativeEvent: { layout: { width: 600, height: 600 } } });
  await settle();
  const paths = () =>
    shown('globe')
      .findAllByType(Path)
      .map((path) => path.props.d);
  const before = paths();
  fireGestureHandler(
    getByGestureTestId('globe-pan'),
    [300, 300, 340, 380].map((x) => ({ x, y: 300, numberOfPointers: 1 })),
  );
  await settle(50);
  expect(paths()).not.toEqual(before);
  expect(paths().every((path) => path.startsWith('M'))).toBe(true);
  await tap('map-base');
  expect(shown('map-legend')).toHaveTextContent(/obi is temporary/);
  expect((await stored())[0].mapMode).toBe('base');
});

test('check 7: two pieces with matching joins; the preview, Print and Share get the same bytes', async () => {
  const { device } = await renderApp([sampleProject('Kiku', 'C10', 400)]);
  await openTab('Kiku', 'strip');
  await tap('paper-a4');
  const labels = screen
    .getByTestId('strip-artwork', { includeHiddenElements: true })
    .findAll((node) => node.type === 'RNSVGTSpan')
    .map((node) => node.props.content);
  expect(labels.filter((text) => /^J\d|^50 mm|piece 2/.test(text))).toEqual([
    '50 mm',
    'J1',
    'Marking strip, piece 2 of 2',
    'J1',
  ]);
  await tap('strip-print');
  await tap('strip-print');
  await tap('strip-share');
  expect(device.printed).toEqual([device.shared[0].bytes]);
  expect(pdfPage().props.base64).toBe(Buffer.from(device.printed[0]).toString('base64'));
  await act(() => pdfPage().props.onRendered(pdfPage().props.base64));
  expect(screen.queryByTestId('strip-artwork', { includeHiddenElements: true })).toBeNull();
});

test('a cancelled print says nothing, and an unavailable printer or share sheet says so', async () => {
  const { device } = await renderApp([sampleProject('Kiku', 'S4')]);
  await openTab('Kiku', 'strip');
  device.outcome = 'cancelled';
  await tap('strip-print');
  expect([device.printed.length, screen.queryByText(/unavailable|Printed/)]).toEqual([1, null]);
  device.outcome = 'unavailable';
  await tap('strip-share');
  expect(screen.getByText(/Sharing is unavailable/)).toBeVisible();
  await tap('strip-print');
  expect(screen.getByText(/Printing is unavailable/)).toBeVisible();
});
