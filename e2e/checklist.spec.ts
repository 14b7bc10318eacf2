import { expect } from '@playwright/test';
import axe from 'axe-core';
import { divisionOf } from '../src/utils/divisions/table';
import { test } from './fixtures';
import { button, createProject, tap, VIEWPORTS } from './maker';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const onBall = (page, text) => page.getByTestId('checklist-globe').getByText(text, { exact: true }).first();

test('on a phone, each step of a Simple 16 comes into sight by itself, with the count and its length', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await createProject(page, 'S16', 200);
  await tap(page, 'tab-checklist');
  const lengths = { round: '200 mm', south: '100 mm', obi: '50 mm', 'obi-spacing': '12.5 mm' };
  for (const [done, { key }] of divisionOf('S16').steps.entries()) {
    const step = page.getByTestId(`checklist-step-${key}`);
    await expect(page.getByText(`${done} of 15 steps done`)).toBeInViewport({ ratio: 1 });
    await expect(step).toBeInViewport({ ratio: 0.95 });
    if (key in lengths) await expect(onBall(page, lengths[key])).toBeInViewport({ ratio: 1 });
    await step.press('Space');
  }
  await expect(page.getByTestId('checklist-globe')).toHaveAccessibleName(/ready to stitch/);
});

test('a wrap can be seen alone without a tick, and steps open Strip and Audit with a way back', async ({
  page,
}) => {
  await createProject(page, 'C10', 327);
  await tap(page, 'tab-checklist');
  await expect(onBall(page, 'N')).toHaveCount(0);
  await button(page, 'Show U5 → L4 → L10 → U9 on the ball').click();
  for (const label of ['U5', 'L4', 'L10', 'U9']) await expect(onBall(page, label)).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await page.evaluate(axe.source);
  expect(await page.evaluate(async () => (await window.axe.run()).violations)).toEqual([]);
  for (const [key, landing] of [
    ['print-strip', 'strip-print'],
    ['audit-centers', 'audit-row-edge-0'],
  ]) {
    await tap(page, `checklist-open-${key}`);
    await expect(page.getByTestId(landing)).toBeInViewport();
    await tap(page, 'checklist-return');
    await expect(page.getByTestId('checklist-globe')).toHaveAccessibleName(/step 18:/);
  }
});
