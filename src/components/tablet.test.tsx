import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform, TextInput } from 'react-native';
import { openTab, press, renderApp, settle, tap, type } from '../../testing/renderApp';
import { sampleProject } from '../../testing/sampleProject';
import { setReading } from '../utils/project/edits';
import { TAB_NAMES } from './routes';

jest.useFakeTimers();

const lacksOne = setReading('segment', 3, null)(sampleProject('Kiku', 'S4', 400));
const dialogWindow = () => screen.UNSAFE_getByType(Modal);
const onIos = Platform.OS === 'ios' ? test : () => undefined;

test('two dialogs are shown one after the other, in one window', async () => {
  await renderApp([lacksOne]);
  await openTab('Kiku', 'audit');
  await type('audit-input-segment-3', '100');
  await tap('stage-chip');
  fireEvent(screen.getByTestId('audit-input-segment-3', { includeHiddenElements: true }), 'blur');
  await settle();
  expect(screen.getByText('Workshop stage')).toBeVisible();
  expect(screen.queryByText('Set to Audited')).toBeNull();
  await tap('dialog-cancel');
  expect(screen.getByText('Set to Audited')).toBeVisible();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

onIos('a dialog waits until iOS has closed the last one', async () => {
  await renderApp();
  await tap('menu-open');
  act(() => dialogWindow().props.onShow());
  await tap('dialog-cancel');
  await tap('menu-open');
  expect(dialogWindow().props.visible).toBe(false);
  act(() => dialogWindow().props.onDismiss());
  expect(screen.getByTestId('backup-open')).toBeVisible();
});

test('Back asks about a note that is unsaved on another tab, above the tabs', async () => {
  await renderApp([lacksOne]);
  await openTab('Kiku', 'notes');
  await press('Add note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Gold');
  await tap('tab-measurements');
  await press('Back');
  expect(screen.getByText('Discard the unsaved note?')).toBeVisible();
  await tap('dialog-confirm');
  expect(screen.getByTestId('project-card')).toBeVisible();
});

test('a toast shows inside an open dialog’s window, and is read out', async () => {
  await renderApp([lacksOne]);
  await press('Duplicate');
  await tap('menu-open');
  expect(within(dialogWindow()).getByText('Added “Kiku copy”.')).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Added “Kiku copy”.');
});

onIos('only a swipe from the edge goes back, so a drag of the globe cannot', async () => {
  await renderApp([lacksOne]);
  await openTab('Kiku', 'map');
  const hub = screen.root.findAll((node) => node.props.screenId?.startsWith('Hub'))[0];
  expect(hub.props.fullScreenSwipeEnabled).toBe(false);
});

onIos('an iPad gets the keyboard that stays docked, and a tap selects the whole reading', async () => {
  const isPad = jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(true);
  TextInput.prototype.setSelection = jest.fn();
  await renderApp([lacksOne]);
  await openTab('Kiku', 'audit');
  const box = screen.getByTestId('audit-input-pole-0');
  expect([box.props.keyboardType, box.props.inputMode]).toEqual(['numbers-and-punctuation', undefined]);
  fireEvent(box, 'focus');
  expect(TextInput.prototype.setSelection).toHaveBeenCalledWith(0, '200'.length);
  isPad.mockRestore();
});

test('the screen stays awake on Map, Audit and Checklist only', async () => {
  const { device } = await renderApp([lacksOne]);
  await press(/Kiku/);
  const awake = {};
  for (const tab of TAB_NAMES.filter((name) => name !== 'strip')) {
    await tap(`tab-${tab}`);
    awake[tab] = device.awakeCount;
  }
  expect(awake).toEqual({ map: 1, measurements: 0, audit: 1, checklist: 1, palette: 0, notes: 0 });
});
