import { expect } from '@playwright/test';
import storageV1 from '../testing/cases/storage-v1.json';
import { test } from './fixtures';
import { download, hesitate, openFromMenu, startWith, tap } from './maker';

// Chromium stands in for an iPad here, with Apple's flag and a share sheet that records what it is given.

/** `window.refusal` names the error that the share sheet ends in. */
async function startAs(page, standalone) {
  await page.addInitScript((isInstalled) => {
    Object.defineProperty(Navigator.prototype, 'pdfViewerEnabled', { get: () => true });
    navigator.standalone = isInstalled;
    window.offered = [];
    navigator.share = async ({ files: [file] }) => {
      window.offered.push(`${file.name} ${await file.text()}`);
      if (window.refusal) throw new DOMException('', window.refusal);
    };
  }, standalone);
  await startWith(page, storageV1);
}

async function offeredBy(page, testId, refusal) {
  await page.evaluate((name) => Object.assign(window, { refusal: name, offered: [] }) && null, refusal);
  await hesitate(page);
  await tap(page, testId);
  await expect.poll(() => page.evaluate(() => window.offered.length)).toBe(1);
  return page.evaluate(() => window.offered[0]);
}

async function openStrip(page) {
  await page.getByText('Practice ball').click();
  await hesitate(page);
  await tap(page, 'tab-strip');
}

test('the home-screen app gives no warning, and counts only an export that the share sheet took', async ({
  page,
}) => {
  await startAs(page, true);
  await openFromMenu(page, 'backup');
  await offeredBy(page, 'backup-export', 'AbortError');
  await expect(page.getByTestId('toast')).toHaveCount(0);
  await offeredBy(page, 'backup-export', 'NotAllowedError');
  await expect(page.getByTestId('toast')).toContainText('Sharing is unavailable');
  await expect(page.getByText('Last export: never')).toBeVisible();
  expect(await offeredBy(page, 'backup-export')).toContain('Practice ball');
  await expect(page.getByText(/Last export: .*\d/)).toBeVisible();
  await expect(page.getByText('This browser may erase your projects.')).toHaveCount(0);
});

test('with no share sheet the home-screen app says so, and tries no download', async ({ page }) => {
  await startAs(page, true);
  await page.evaluate(() => (navigator.share = undefined));
  await openFromMenu(page, 'backup');
  await tap(page, 'backup-export');
  await expect(page.getByTestId('toast')).toContainText('Sharing is unavailable');
  await expect(page.getByText('Last export: never')).toBeVisible();
});

test('the home-screen app prints and shares the PDF through the share sheet', async ({ page }) => {
  await startAs(page, true);
  await openStrip(page);
  for (const control of ['strip-print', 'strip-share'])
    expect(await offeredBy(page, control, 'AbortError')).toMatch(/^temari-S8-Practice-ball.pdf %PDF/);
  await expect(page.getByTestId('toast')).toHaveCount(0);
  await offeredBy(page, 'strip-print', 'NotAllowedError');
  await expect(page.getByTestId('toast')).toContainText('Printing is unavailable here, and so is sharing.');
  await offeredBy(page, 'strip-print');
  await expect(page.getByTestId('toast')).toContainText('Print it at 100%');
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('in a tab, Print hands over the PDF and not a frame that would print blank', async ({ page }) => {
  await startAs(page, false);
  await openStrip(page);
  expect(String(await download(page, page.getByTestId('strip-print')))).toMatch(/^%PDF/);
  await expect(page.getByTestId('toast')).toContainText('Print it at 100%');
});
