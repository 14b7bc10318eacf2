import { expect } from '@playwright/test';
import { test } from './fixtures';
import { button, createProject, download, openFromMenu, tap, waitForPdfPreview } from './maker';
import { hasStrokeOf, readPdf, textOf } from './readPdf';

/** Stands in for the print dialog, which a headless browser cannot show, and records the frame's file. */
const recordPrints = (page) =>
  page.evaluate(() => {
    window.prints = [];
    Object.defineProperty(Navigator.prototype, 'pdfViewerEnabled', { get: () => true });
    Object.defineProperty(HTMLIFrameElement.prototype, 'src', {
      set(url) {
        Object.defineProperty(this, 'contentWindow', { value: { print: () => window.prints.push(url) } });
      },
    });
  });

async function printedFile(page) {
  await expect.poll(() => page.evaluate(() => window.prints.length)).toBe(1);
  return Buffer.from(
    await page.evaluate(async () => [...new Uint8Array(await (await fetch(window.prints[0])).arrayBuffer())]),
  );
}

test('Print sends the same file as Share, once for a double tap, and the paper is kept', async ({ page }) => {
  await createProject(page, 'C8', 400);
  await tap(page, 'tab-strip');
  await tap(page, 'paper-letter');
  await recordPrints(page);
  await page.getByTestId('strip-print').dblclick();
  const shared = await download(page, page.getByTestId('strip-share'));
  expect(await printedFile(page)).toEqual(shared);
  await page.reload();
  await tap(page, 'project-card');
  await tap(page, 'tab-strip');
  await expect(page.getByTestId('paper-letter')).toBeChecked();
});

test('a browser with no PDF viewer says that printing is unavailable', async ({ page }) => {
  await createProject(page, 'C8', 400);
  await tap(page, 'tab-strip');
  await page.evaluate(() =>
    Object.defineProperty(Navigator.prototype, 'pdfViewerEnabled', { get: () => false }),
  );
  await tap(page, 'strip-print');
  await expect(page.getByRole('alert')).toContainText('Printing is unavailable');
});

test('a correction changes Print but not Share, stays on the device for one paper, and resets', async ({
  page,
}) => {
  const notice = page.getByTestId('calibration-notice');
  await createProject(page, 'C10', 400);
  await tap(page, 'tab-strip');
  await button(notice, 'Check my print').click();
  await page.getByTestId('print-check-length').fill('192');
  await expect(page.getByTestId('print-check-result')).toContainText('16 mm short; do not use it');
  await button(page, 'Correct for this printer').click();
  await page.reload();
  await openFromMenu(page, 'backup');
  expect(String(await download(page, page.getByTestId('backup-export')))).not.toMatch(/1\.04|printer/);
  await button(page, 'Back').click();
  await tap(page, 'project-card');
  await tap(page, 'tab-strip');
  await expect(notice).toContainText(/104.2%.*Share still gives the true 1:1 file/);

  await recordPrints(page);
  await tap(page, 'strip-print');
  const printed = await readPdf(await printedFile(page));
  expect([hasStrokeOf(200 / 0.96, printed), textOf(printed).includes('CORRECTED')]).toEqual([true, true]);
  expect(hasStrokeOf(200, await readPdf(await download(page, page.getByTestId('strip-share'))))).toBe(true);
  await tap(page, 'paper-letter');
  await expect(notice).not.toContainText('corrected');
  await tap(page, 'paper-a4');
  await button(notice, 'Reset the correction').click();
  await expect(notice).not.toContainText('corrected');
});

test('the writer, viewer and Japanese font load on first use, and every glyph of the name has ink', async ({
  page,
}) => {
  const lazyFiles = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .flatMap(({ name }) => /writePdf|PdfPage|ZenKaku/.exec(name) ?? [])
        .sort(),
    );
  await createProject(page, 'C10', 400, '菊の手まりō');
  expect(await lazyFiles()).toEqual([]);
  await tap(page, 'tab-strip');
  await waitForPdfPreview(page);
  expect(await lazyFiles()).toEqual(['PdfPage', 'ZenKaku', 'writePdf']);
  // The name starts 15 mm in, and each kana or kanji is 5.5 mm wide.
  const inkedPixels = await page
    .getByTestId('strip-pdf')
    .locator('canvas')
    .evaluate((canvas) =>
      [0, 1, 2, 3, 4, 5].map((cell) => {
        const box = [15.5 + 5.5 * cell, 12, 4.5, 5].map((lengthMm) => (lengthMm * canvas.width) / 297);
        const copy = new OffscreenCanvas(box[2], box[3]).getContext('2d');
        copy.drawImage(canvas, -box[0], -box[1]);
        return copy
          .getImageData(0, 0, box[2] - 1, box[3] - 1)
          .data.filter((value, at) => at % 4 === 0 && value < 128).length;
      }),
    );
  expect(Math.min(...inkedPixels)).toBeGreaterThan(20);
  expect(new Set(inkedPixels).size).toBeGreaterThan(4);
});
