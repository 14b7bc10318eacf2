import { expect } from '@playwright/test';
import { divisionOf } from '../src/utils/divisions/table';
import { idealBall, measure } from '../testing/simulateBall';
import { test } from './fixtures';
import { hesitate, inOrderOfEntry, tapeKey, waitForPdfPreview } from './maker';

test.use({ hasTouch: true });

test('a clean C10 takes under 100 taps, 53 of them for the audit, and the tab bar once', async ({ page }) => {
  const taps = { all: 0, audit: 0 };
  async function touch(control, kind) {
    await hesitate(page);
    await control.tap();
    taps.all++;
    if (kind) taps[kind]++;
  }
  const byId = (testId) => page.getByTestId(testId);
  const values = inOrderOfEntry(measure(idealBall('C10', 327)));

  /** Answers whatever the keys ask for. No box gets the focus, so no keyboard would open. */
  async function answer(rows, pairs) {
    for (const value of values.splice(0, rows)) await touch(tapeKey(page, value), 'audit');
    for (let pair = 0; pair < pairs; pair++) await touch(byId('tape-pair'), 'audit');
    await expect(page.locator('input:focus')).toHaveCount(0);
  }
  const atLink = {
    'print-strip': () =>
      waitForPdfPreview(page).then(() =>
        Promise.all([page.waitForEvent('download'), touch(byId('strip-share'))]),
      ),
    'audit-base': () => answer(17, 0),
    'audit-centers': () => answer(30, 6).then(() => touch(byId('dialog-confirm'))),
  };

  await touch(byId('project-new'));
  for (const [field, text] of [
    ['field-name', 'Kiku'],
    ['field-circumference', '327'],
  ]) {
    await touch(byId(field));
    await page.keyboard.type(text);
  }
  for (const control of ['division-C10', 'project-save', 'tab-checklist']) await touch(byId(control));
  const { steps } = divisionOf('C10');
  for (const { key } of steps) {
    if (atLink[key]) {
      await touch(byId(`checklist-open-${key}`));
      await atLink[key]();
      await touch(byId('checklist-return'));
    }
    await expect(byId(`checklist-step-${key}`)).toBeInViewport();
    await touch(byId(`checklist-step-${key}`));
  }

  await expect(page.getByText(`${steps.length} of ${steps.length} steps done`)).toBeVisible();
  await expect(byId('stage-chip')).toContainText('Audited');
  expect(taps.audit).toBe(53);
  expect(taps.all).toBeLessThan(100);
});
