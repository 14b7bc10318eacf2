import { expect } from '@playwright/test';
import { idealBall, measure, movePin, tangent } from '../testing/simulateBall';
import { test } from './fixtures';
import { button, createProject, enterReading, enterReadings, tap } from './maker';

test('a misplaced pin is named and drawn, and focusing a row turns the ball to it', async ({ page }) => {
  const ball = idealBall('C10', 327);
  await createProject(page, 'C10', 327);
  await enterReadings(page, measure(movePin(ball, 'L6', tangent(ball.pins.L6, ball.pins.S, -4))));
  await expect(page.getByTestId('audit-findings')).toContainText('Move L6 about 4 mm, toward S.');
  const globe = page.getByTestId('audit-globe');
  await button(page, 'Show on the ball').click();
  await expect(globe.locator('path[stroke="#22201C"]')).toHaveCount(1);
  await tap(page, 'audit-input-edge-0');
  await expect(globe.getByText('U1', { exact: true })).toBeVisible();
  await expect(globe.getByText('L6')).toHaveCount(0);
});

test('one tap adopts the size that the readings fit', async ({ page }) => {
  await createProject(page, 'S4', 327);
  await enterReadings(page, measure(idealBall('S4', 336)));
  await expect(page.getByTestId('audit-status')).toHaveText('Failing');
  await button(page, 'Use 336 mm').click();
  await expect(page.getByTestId('audit-status')).toHaveText('Complete');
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

test('a valid reading survives a reload in mid-edit; an invalid one is not saved; Clear audit asks first', async ({
  page,
}) => {
  await createProject(page, 'S4', 400);
  await tap(page, 'tab-audit');
  await enterReading(page, 'pole-0', '70.5.1');
  await expect(page.getByTestId('audit-row-pole-0')).toContainText('Enter a length');
  await page.keyboard.type('２００，５');
  await page.reload();
  await tap(page, 'project-card');
  await tap(page, 'tab-audit');
  await expect(page.getByTestId('audit-input-pole-0')).toHaveValue('');
  await expect(page.getByTestId('audit-input-pole-1')).toHaveValue('200.5');
  await enterReading(page, 'pole-2', 'abc');
  await button(page, 'Clear audit').click();
  await tap(page, 'dialog-confirm');
  for (const row of [1, 2]) await expect(page.getByTestId(`audit-input-pole-${row}`)).toHaveValue('');
});

test('the form explains its errors, and a change of division asks first', async ({ page }) => {
  await tap(page, 'project-new');
  await page.getByTestId('field-circumference').fill('23');
  await tap(page, 'project-save');
  await expect(page.getByRole('alert')).toHaveText([/1 to 60/, /Did you mean 23 cm \(230 mm\)\?/]);
  await button(page, 'Back').click();
  await tap(page, 'dialog-confirm');
  await createProject(page, 'S4', 400);
  await tap(page, 'tab-audit');
  await enterReading(page, 'pole-0', '200');
  await tap(page, 'project-edit');
  await tap(page, 'division-C8');
  for (const answer of ['dialog-cancel', 'dialog-confirm']) {
    await tap(page, 'project-save');
    await tap(page, answer);
  }
  await expect(page.getByTestId('audit-summary')).toContainText('23 missing');
});
