import { act, fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import { inkedPng } from '../../../testing/fonts';
import { createMemoryStore } from '../../../testing/memoryStore';
import { openTab, press, renderApp, settle, tap, type } from '../../../testing/renderApp';
import { sampleProject } from '../../../testing/sampleProject';
import { loadCorrection } from '../../utils/storage/printerCorrection';
import { saveSettings } from '../../utils/storage/settings';
import { loadStartingPaper } from '../../utils/storage/startingPaper';

jest.useFakeTimers();

const HIDDEN = { includeHiddenElements: true };
const pdfPage = () => screen.getByTestId('strip-pdf', HIDDEN);
const base64Of = (bytes) => Buffer.from(bytes).toString('base64');
const sheetTexts = () =>
  screen
    .getByTestId('strip-artwork', HIDDEN)
    .findAllByType(SvgText)
    .map((text) => text.props.children);
const layOut = (element, width, height) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { width, height } } });

async function openStrip(name = 'Kiku', services = {}) {
  const store = services.store ?? createMemoryStore();
  const app = await renderApp([sampleProject(name, 'C10', 400)], { ...services, store });
  await openTab(name, 'strip');
  layOut(screen.getByTestId('strip-preview'), 800, 600);
  await tap('paper-a4');
  return { ...app, store };
}

async function measure(length) {
  await press('Check my print');
  await type('print-check-length', length);
}

async function correctFor(length) {
  await measure(length);
  await press('Correct for this printer');
}

test('check 7: two pieces with matching joins; the preview, Print and Share get the same bytes', async () => {
  const { device } = await openStrip();
  expect(sheetTexts().filter((text) => /^J\d|^50 mm|piece 2/.test(text))).toEqual([
    '50 mm',
    'J1',
    'Marking strip, piece 2 of 2',
    'J1',
  ]);
  await tap('strip-print');
  await tap('strip-share');
  expect([...device.printed, device.shared[0].bytes].map(base64Of)).toEqual(
    Array(2).fill(pdfPage().props.base64),
  );
  await act(() => pdfPage().props.onRendered(pdfPage().props.base64));
  expect(screen.queryByTestId('strip-artwork', HIDDEN)).toBeNull();
});

test('a cancelled print says nothing, and an unavailable printer or share sheet says so', async () => {
  const { device } = await openStrip();
  device.outcome = 'cancelled';
  await tap('strip-print');
  expect([device.printed.length, device.shared.length]).toEqual([1, 0]);
  expect(screen.queryByText(/unavailable|Printed/)).toBeNull();
  device.outcome = 'unavailable';
  await tap('strip-share');
  expect(screen.getByText(/Sharing is unavailable/)).toBeVisible();
  await tap('strip-print');
  expect(screen.getByText(/Printing is unavailable/)).toBeVisible();
});

test('with no print dialog, Print hands over the corrected preview, and Share says that it is true size', async () => {
  const { device } = await openStrip('Kiku', { print: async () => 'unavailable' });
  const trueSize = pdfPage().props.base64;
  await correctFor('192');
  expect(sheetTexts()).toContain('CORRECTED to 104.2% for one printer only');
  await tap('strip-print');
  expect(screen.getByText(/as a file, corrected to 104.2%/)).toBeVisible();
  await press('Share true size');
  expect(screen.getByText(/That file is true size/)).toBeVisible();
  expect(device.shared.map(({ name, bytes }) => [name, base64Of(bytes)])).toEqual([
    ['temari-C10-corrected-104-2-Kiku.pdf', pdfPage().props.base64],
    ['temari-C10-Kiku.pdf', trueSize],
  ]);
});

test('a second reading corrects nothing until the maker says which sheet it is from', async () => {
  const { store } = await openStrip();
  const correctButton = () => screen.queryByRole('button', { name: 'Correct for this printer' });
  await correctFor('192');
  await measure('192');
  expect([screen.queryByTestId('print-check-result'), correctButton()]).toEqual([null, null]);
  await tap('print-check-stamp-none');
  expect(screen.getByTestId('print-check-result')).toHaveTextContent(/already corrected/);
  expect(correctButton()).toBeNull();
  await tap('print-check-stamp-other');
  expect(screen.getByText(/Print a new one/)).toBeVisible();
  expect(correctButton()).toBeNull();
  await tap('print-check-stamp-present');
  await press('Correct for this printer');
  expect(await loadCorrection(store, 'a4')).toBeCloseTo(1.085, 3);
  await press('Undo');
  expect(screen.getByTestId('calibration-notice')).toHaveTextContent(/104.2%/);
});

test('the check takes either line, and a correction that cannot be saved is explained and kept on offer', async () => {
  const { store } = await openStrip();
  await measure('48');
  expect(screen.getByTestId('print-check-result')).toHaveTextContent(
    /16 mm too short.*measure the 200 mm ruler/,
  );
  expect(screen.queryByRole('button', { name: 'Correct for this printer' })).toBeNull();
  await type('print-check-length', '19.2');
  expect(screen.getByText(/fits neither line/)).toBeVisible();
  await type('print-check-length', '19.2 cm');
  jest.spyOn(store, 'set').mockRejectedValueOnce(new Error('QuotaExceededError'));
  await press('Correct for this printer');
  expect(screen.getByText(/^Not saved. Storage is full/)).toBeVisible();
  expect(screen.getByTestId('calibration-notice')).not.toHaveTextContent(/Print is corrected/);
  await press('Correct for this printer');
  expect(screen.getByTestId('calibration-notice')).toHaveTextContent(/Print is corrected to 104.2%/);
});

test('in inches the check names the inch ruler, and takes its length with no slash', async () => {
  const store = createMemoryStore();
  await saveSettings(store, { unit: 'in' });
  await openStrip('Kiku', { store });
  expect(screen.getByTestId('calibration-notice')).toHaveTextContent(/Measure the 7 7\/8 in/);
  await measure('7');
  expect(screen.queryByTestId('print-check-result')).toBeNull();
  await press('7/8');
  expect(screen.getByTestId('print-check-result')).toHaveTextContent(/Good to use/);
  await press('9/16');
  await press('Correct for this printer');
  expect(await loadCorrection(store, 'a4')).toBeCloseTo(7.874 / 7.5625, 3);
});

test('the paper chosen last is offered for the next project', async () => {
  const { store } = await openStrip();
  await tap('paper-letter');
  expect(await loadStartingPaper(store, 'GB')).toBe('letter');
});

test.each([
  ['is printed as the device draws it', inkedPng({ left: 20, right: 80, top: 8, bottom: 17 })],
  ['that the device fails to draw is reported', undefined],
])('a Korean name %s', async (_, png) => {
  const { device } = await openStrip('테마리 국화');
  const canvas = await screen.findByTestId('text-canvas', HIDDEN);
  expect(canvas.findByType(SvgText).props.children.props.children).toBe('테마리 국화');
  canvas.findByType(Svg).instance.toDataURL = (report) => png && report(png);
  layOut(canvas, 500, 80);
  await settle(5000);
  await tap('strip-print');
  expect(Buffer.from(device.printed[0]).includes('/Subtype /Image')).toBe(png !== undefined);
  expect(screen.queryAllByText(/could not draw the name/)).toHaveLength(png ? 0 : 1);
});

test('fully zoomed on a dense screen, the preview is at most 4096 physical pixels wide', async () => {
  const density = jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  await openStrip();
  for (let step = 0; step < 4; step++) await press('Zoom in');
  expect(StyleSheet.flatten(screen.getByTestId('strip-preview').props.style).width).toBe(1365);
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
  density.mockRestore();
});
