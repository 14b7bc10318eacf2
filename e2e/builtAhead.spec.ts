import { expect } from '@playwright/test';
import { sampleProject } from '../testing/sampleProject';
import { test } from './fixtures';
import {
  button,
  createProject,
  hesitate,
  startWithProjects,
  tap,
  VIEWPORTS,
  waitForPdfPreview,
} from './maker';

// The hub and its slowest tabs are built before they are asked for. None of that may show.

const older = { ...sampleProject('Hana'), updatedAt: '2020-01-01T00:00:00.000Z' };
const newest = { ...sampleProject('Kiku'), pairs: [], mapWrap: 6 };

const open = (page, name) => page.getByTestId('project-card').getByText(name).click();
const untilIdle = (page) => page.evaluate(() => new Promise(requestIdleCallback).then(() => null));

async function launch(page) {
  await startWithProjects(page, [older, newest]);
  await page.waitForLoadState('networkidle');
  await untilIdle(page);
}

test('the list holds nothing of the hub, and a lower card opens as if it had been the only one', async ({
  page,
}) => {
  await launch(page);
  await expect(page.getByText('Kiku')).toHaveCount(1);
  await expect(page.getByTestId('tab-map')).toHaveCount(0);
  await open(page, 'Hana');
  await expect(page.getByTestId('map-final')).toBeChecked();
  await hesitate(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const pin = page.getByTestId('globe').getByText('U1', { exact: true });
  const opened = await pin.boundingBox();
  await page.reload();
  const afresh = await pin.boundingBox();
  expect(Math.hypot(opened.x - afresh.x, opened.y - afresh.y)).toBeLessThan(5);
});

test("after a jump back in history, the next project gets neither the last one's tab nor its draft", async ({
  page,
}) => {
  await launch(page);
  await open(page, 'Kiku');
  await tap(page, 'tab-notes');
  await button(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('For Kiku only');
  await tap(page, 'project-edit');
  await page.getByTestId('project-save').waitFor();
  await page.evaluate(() => history.go(-2));
  await tap(page, 'dialog-confirm');
  await hesitate(page);
  await open(page, 'Hana');
  await expect(page.getByTestId('globe')).toBeVisible();
  await tap(page, 'tab-notes');
  await expect(button(page, 'Add note')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveCount(0);
});

test('a tab fits a tablet that was turned while it waited', async ({ page }) => {
  await createProject(page, 'C10', 327);
  await untilIdle(page);
  await page.setViewportSize(VIEWPORTS.portrait);
  await tap(page, 'tab-audit');
  const globe = page.getByTestId('audit-globe');
  const [room, drawn] = [await globe.boundingBox(), await globe.locator('svg').first().boundingBox()];
  expect(Math.hypot(room.width - drawn.width, room.height - drawn.height)).toBeLessThan(2);
});

for (const keepsLayout of [true, false]) {
  test(`waiting tabs are out of sight and reach, ${keepsLayout ? 'with' : 'without'} content-visibility`, async ({
    page,
  }) => {
    if (!keepsLayout) await page.addInitScript(() => (CSS.supports = () => false));
    await page.reload();
    await createProject(page, 'S4', 327);
    await page.getByTestId('strip-print').waitFor({ state: 'attached' });
    await expect(page.getByTestId('strip-print')).toBeHidden();
    await page.getByTestId('audit-input-girth-0').evaluate((box) => box.focus());
    await expect(page.getByTestId('audit-input-girth-0')).not.toBeFocused();
    await tap(page, 'tab-audit');
    await expect(page.getByTestId('audit-globe').getByText('E1', { exact: true })).toBeVisible();
    await tap(page, 'tab-strip');
    await waitForPdfPreview(page);
  });
}
