import { expect } from '@playwright/test';
import { idealBall, measure, movePin, tangent } from '../testing/simulateBall';
import { test } from './fixtures';
import {
  button,
  confirm,
  createProject,
  enterReading,
  enterReadings,
  hesitate,
  tap,
  tapeKey,
  VIEWPORTS,
} from './maker';

const c10 = idealBall('C10', 327);
const nudged = (ball, pin, toward, sizeMm) =>
  movePin(ball, pin, tangent(c10.pins[pin], c10.pins[toward], sizeMm));

test('a misplaced pin is named and shown, and focusing a row turns the ball to it', async ({ page }) => {
  await createProject(page, 'C10', 327);
  await enterReadings(page, measure(nudged(c10, 'L6', 'S', -4)));
  await expect(page.getByTestId('audit-findings')).toContainText(/Move L6.* 4 mm.*toward S/);
  const globe = page.getByTestId('audit-globe');
  await button(page, 'Show on the ball').click();
  await expect(globe.getByText('L6')).toBeVisible();
  await tap(page, 'audit-input-edge-0');
  await expect(globe.getByText('U1', { exact: true })).toBeVisible();
  await expect(globe.getByText('L6')).toHaveCount(0);
});

test('three findings are all in sight on a tablet, and one tap away on a phone', async ({ page }) => {
  const ball = [
    ['U1', 'N'],
    ['L4', 'S'],
    ['U7', 'U9'],
  ].reduce((so, [pin, toward]) => nudged(so, pin, toward, 5), c10);
  await createProject(page, 'C10', 327);
  await enterReadings(page, measure(ball));
  await expect(page.getByTestId('finding-moved')).toHaveCount(3);
  for (const viewport of [VIEWPORTS.landscape, VIEWPORTS.portrait]) {
    await page.setViewportSize(viewport);
    for (const moved of await page.getByTestId('finding-moved').all())
      await expect(moved).toBeInViewport({ ratio: 1 });
  }
  await page.setViewportSize({ width: 667, height: 375 });
  await button(page, '3 findings').click();
  await expect(page.getByRole('dialog')).toContainText(/Move U1/);
});

test('a phone keeps the last verdict in sight, and the whole finding after the last row', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await createProject(page, 'S10', 327);
  await tap(page, 'tab-audit');
  for (const value of ['327', '326.5']) {
    await hesitate(page);
    await tapeKey(page, value).click();
  }
  await expect(page.getByTestId('audit-row-girth-1').getByText('−0.5')).toBeInViewport({ ratio: 1 });
  const title = await page.getByTestId('tape-row').getByText('Round the poles over mid E3–E4').boundingBox();
  expect(title.x + title.width).toBeLessThan((await page.getByTestId('tape-skip').boundingBox()).x);

  const s10 = idealBall('S10', 327);
  await enterReadings(page, measure(movePin(s10, 'E10', tangent(s10.pins.E10, s10.pins.E1, 5))));
  await expect(page.getByTestId('finding-moved')).toBeInViewport({ ratio: 1 });
});

test('a phone on its side shows three rows, the globe and the keys', async ({ page }) => {
  await page.setViewportSize({ width: 667, height: 375 });
  await createProject(page, 'C10', 327);
  await tap(page, 'tab-audit');
  for (const value of ['327', '327', '327', '163.5']) {
    await tapeKey(page, value).click();
    await hesitate(page);
  }
  for (const id of [
    'audit-globe',
    'audit-status',
    'tape-skip',
    ...[0, 1, 2].map((at) => `audit-input-pole-${at}`),
  ])
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
});

test('slow typing in the last row raises no flag and is not interrupted', async ({ page }) => {
  await createProject(page, 'S4', 282);
  const readings = measure(idealBall('S4', 282));
  await enterReadings(page, { ...readings, segment: readings.segment.slice(0, 3) });
  const row = page.getByTestId('audit-row-segment-3');
  await page.keyboard.type('7');
  await page.waitForTimeout(1500);
  await expect(row).not.toContainText('Outlier');
  await page.keyboard.type('0');
  await expect(row).toContainText('−0.5');
  await page.keyboard.type('.5');
  await expect(row).toContainText('0.0');
  await expect(page.getByTestId('dialog-confirm')).toHaveCount(0);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('dialog-confirm')).toBeVisible();
});

test('a reload in mid-edit returns to the tab, with a whole reading saved and half of one not', async ({
  page,
}) => {
  const box = (index) => page.getByTestId(`audit-input-pole-${index}`);
  await createProject(page, 'S4', 400);
  await tap(page, 'tab-audit');
  await enterReading(page, 'pole-0', '70.5.1');
  await expect(page.getByTestId('audit-row-pole-0')).toContainText('Enter a length');
  await page.keyboard.type('２００，５');
  await page.reload();
  await box(2).fill('20');
  await page.reload();
  for (const [index, value] of ['', '200.5', ''].entries()) await expect(box(index)).toHaveValue(value);
  await page.goBack();
  await expect(page.getByTestId('project-card')).toBeVisible();
});

test('the form explains its errors, and a change of division asks first', async ({ page }) => {
  await tap(page, 'project-new');
  await page.getByTestId('field-circumference').fill('23');
  await tap(page, 'project-save');
  await expect(page.getByRole('alert')).toHaveText([/1 to 60/, /Did you mean 23 cm \(230 mm\)/]);
  await confirm(page, button(page, 'Back'));
  await createProject(page, 'S4', 400);
  await tap(page, 'tab-audit');
  await enterReading(page, 'pole-0', '200');
  await tap(page, 'project-edit');
  await tap(page, 'division-C8');
  await tap(page, 'project-save');
  await tap(page, 'dialog-cancel');
  await confirm(page, page.getByTestId('project-save'));
  await expect(page.getByTestId('audit-summary')).toContainText('23 missing');
});

test('a verdict is withheld while its box says something else, and the box ends on the stored value', async ({
  page,
}) => {
  await createProject(page, 'S4', 400);
  await tap(page, 'tab-audit');
  const box = page.getByTestId('audit-input-pole-0');
  const verdict = page.getByTestId('audit-row-pole-0').getByText('OK');
  await enterReading(page, 'pole-0', '200,50');
  await expect(box).toHaveValue('200.5');
  await box.fill('2');
  await expect(verdict).toBeHidden();
  await page.keyboard.type('0.05 cm');
  await expect(verdict).toBeVisible();
  await expect(box).toHaveValue('20.05 cm');
  await page.keyboard.press('Enter');
  await expect(box).toHaveValue('200.5');
  await box.fill('19');
  await tapeKey(page, '201').click();
  await expect(box).toHaveValue('201');
  await expect(verdict).toBeVisible();
  await confirm(page, button(page, 'Clear audit'));
  await expect(box).toHaveValue('');
});
