import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { test } from './fixtures';
import { button, createProject, download, hesitate, openFromMenu, tap, waitForPdfPreview } from './maker';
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
  await page.goto('./');
  await tap(page, 'project-card');
  await tap(page, 'tab-strip');
  await expect(page.getByTestId('paper-letter')).toBeChecked();
});

for (const [locale, first, other] of [
  ['en-US', 'letter', 'a4'],
  ['en-GB', 'a4', 'letter'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test(`the first project is on ${first}, and the next on the paper chosen last`, async ({ page }) => {
      for (const paper of [first, other]) {
        await createProject(page, 'S8', 300);
        await tap(page, 'tab-strip');
        await expect(page.getByTestId(`paper-${paper}`)).toBeChecked();
        await tap(page, `paper-${other}`);
        await expect(page.getByTestId(`paper-${other}`)).toBeChecked();
        await page.goto('./');
      }
    });
  });
}

async function correctFor(page, measured) {
  await button(page, 'Check my print').click();
  await page.getByTestId('print-check-length').fill(measured);
  await expect(page.getByTestId('print-check-result')).toContainText('16 mm too short; do not use it');
  await button(page, 'Correct for this printer').click();
  await expect(page.getByTestId('calibration-notice')).toContainText('104.2%');
}

test('with no PDF viewer, Print hands over the corrected sheet, and a low window still shows it', async ({
  page,
}) => {
  await createProject(page, 'C8', 400);
  await tap(page, 'tab-strip');
  await page.evaluate(() =>
    Object.defineProperty(Navigator.prototype, 'pdfViewerEnabled', { get: () => false }),
  );
  await correctFor(page, '192');
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, 'strip-print')]);
  const handed = await readPdf(await readFile(await file.path()));
  expect(file.suggestedFilename()).toBe('temari-C8-corrected-104-2-Kiku.pdf');
  expect([hasStrokeOf(200 / 0.96, handed), textOf(handed).includes('CORRECTED to 104.2%')]).toEqual([
    true,
    true,
  ]);
  await expect(page.getByText(/Printing is unavailable here.*corrected to 104.2%/)).toBeVisible();

  await page.setViewportSize({ width: 667, height: 375 });
  for (const control of [
    page.getByTestId('strip-preview'),
    page.getByTestId('strip-print'),
    button(page, 'Check my print'),
  ])
    await expect(control).toBeInViewport({ ratio: 1 });
});

test('a correction changes Print but not Share, stays on the device for one paper, and resets', async ({
  page,
}) => {
  const notice = page.getByTestId('calibration-notice');
  await createProject(page, 'C10', 400);
  await tap(page, 'tab-strip');
  await tap(page, 'paper-a4');
  await correctFor(page, '192');
  await page.goto('./');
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

test('on a phone in inches, a fraction key brings the result into sight, and Print is corrected by it', async ({
  page,
}) => {
  await openFromMenu(page, 'settings');
  await tap(page, 'unit-in');
  await button(page, 'Back').click();
  await page.setViewportSize({ width: 667, height: 375 });
  await createProject(page, 'C10', 13);
  await tap(page, 'tab-strip');
  await button(page, 'Check my print').click();
  await page.getByTestId('print-check-length').fill('7');
  await button(page, '1/2').click();
  // 3/8 in of 7 7/8 is 5/8 in of 13.
  await expect(page.getByTestId('print-check-result')).toContainText('5/8 in too short');
  for (const part of [page.getByTestId('print-check-result'), button(page, 'Correct for this printer')])
    await expect(part).toBeInViewport({ ratio: 0.99 });
  await hesitate(page);
  await button(page, 'Correct for this printer').click();
  await expect(page.getByTestId('calibration-notice')).toContainText('105%');
  await recordPrints(page);
  await tap(page, 'strip-print');
  const printed = await readPdf(await printedFile(page));
  expect(hasStrokeOf((200 * 200) / 190.5, printed)).toBe(true);
  expect(textOf(printed)).toMatch(/C = 13 in.*7 7\/8 in/);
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
        const box = [15.5 + 5.5 * cell, 11.5, 4.5, 5].map((lengthMm) => (lengthMm * canvas.width) / 297);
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

test('a name that no shipped font has is drawn by the device, in the heading and on every piece', async ({
  page,
}) => {
  // Any Linux that runs Chromium has a font with Hebrew. The second name is typed while the tab is hidden.
  await createProject(page, 'C10', 400, 'כדור <&"> #1');
  await tap(page, 'tab-strip');
  const picturesShared = async () => {
    await waitForPdfPreview(page);
    return (await readPdf(await download(page, page.getByTestId('strip-share')))).pictures;
  };
  const short = await picturesShared();
  await tap(page, 'project-edit');
  await page.getByTestId('field-name').fill('כדור '.repeat(12));
  await tap(page, 'project-save');
  const long = await picturesShared();
  expect([short.length, long.length]).toEqual([4, 4]);
  expect(long[0].widthMm).toBeGreaterThan(3 * short[0].widthMm);
  expect(
    Math.max(...[short, long].flatMap((all) => all.slice(1).map(({ heightMm }) => heightMm))),
  ).toBeLessThan(2.2);
  await expect(page.getByText('could not draw the name')).toBeHidden();
});
