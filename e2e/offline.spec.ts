import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { writeServiceWorker } from '../scripts/serviceWorker';
import { idealBall, measure } from '../testing/simulateBall';
import { test } from './fixtures';
import {
  addColorway,
  addNote,
  button,
  createProject,
  download,
  enterReadings,
  openFromMenu,
  pickBackup,
  tap,
  untilControlled,
  waitForPdfPreview,
} from './maker';
import { readPdf, textOf } from './readPdf';

test.use({ serviceWorkers: 'allow' });

test('8: after one visit every feature works with the network off', async ({ page, context }) => {
  await untilControlled(page);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.reload();
  await createProject(page, 'C8', 400, '菊の手まり');
  await enterReadings(page, measure(idealBall('C8', 400)));
  await expect(page.getByTestId('audit-summary')).toContainText('3 missing');
  await tap(page, 'tab-strip');
  await waitForPdfPreview(page);
  expect(textOf(await readPdf(await download(page, page.getByTestId('strip-share'))))).toContain(
    '菊の手まり',
  );
  await addNote(page, 'Offline');
  await addColorway(page, 'Indigo');
  await page.getByText('Base wrap').click();
  await page.getByTestId('color-picker').locator('img').first().waitFor({ state: 'attached' });
  await page.getByTestId('color-picker').click({ position: { x: 300, y: 30 }, delay: 100 });
  await expect(page.getByRole('textbox', { name: 'Hex colour' })).not.toHaveValue('#27406B');
  await tap(page, 'dialog-confirm');
  await button(page, 'Back').click();
  await openFromMenu(page, 'backup');
  await pickBackup(page, await download(page, page.getByTestId('backup-export')));
  await tap(page, 'import-merge');
  await page.getByText('Imported 1 project.').waitFor();
  await page.goto('./');
  await expect(page.getByTestId('project-card')).toHaveCount(2);
});

test('it can be added to a home screen, and asks for persistent storage', async ({ page, context }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.hasAsked = true)));
  await page.reload();
  await page.waitForFunction(() => window.hasAsked);
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display, icons.map((icon) => icon.sizes)]).toEqual([
    [],
    'standalone',
    ['192x192', '512x512'],
  ]);
  for (const { src } of icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
});

test.describe('a new release', () => {
  const site = '.build/release';
  const scripts = `${site}/_expo/static/js/web`;
  test.use({ site });
  test.beforeAll(() => {
    rmSync(site, { recursive: true, force: true });
    cpSync('dist', site, { recursive: true });
  });

  const stateAfterUpdate = (page) =>
    page.evaluate(async () => {
      const { installing } = await (await navigator.serviceWorker.ready).update();
      await new Promise((changed) => installing.addEventListener('statechange', changed));
      return installing.state;
    });

  test('is taken only whole, and only once every window has closed', async ({ page, context }) => {
    await untilControlled(page);
    await createProject(page, 'S4', 400);
    await page.evaluate(() => (window.isSamePage = true));

    // The release has another page, and no longer has the chunk that reads backups.
    const html = readFileSync(`${site}/index.html`, 'utf8').replace('<body>', '<body class="next">');
    writeFileSync(`${site}/index.html`, html);
    rmSync(`${scripts}/${readdirSync(scripts).find((name) => name.startsWith('readBackup'))}`);
    await writeServiceWorker(site);
    writeFileSync(`${site}/index.html`, html.slice(0, 500));
    expect(await stateAfterUpdate(page)).toBe('redundant');
    writeFileSync(`${site}/index.html`, html);
    expect(await stateAfterUpdate(page)).toBe('installed');

    // Release 1.0 sends this at every launch, and reloads all its windows if it is obeyed.
    const other = await context.newPage();
    await other.goto('./');
    await other.evaluate(async () =>
      (await navigator.serviceWorker.ready).waiting.postMessage({ type: 'SKIP_WAITING' }),
    );
    await openFromMenu(other, 'backup');
    await pickBackup(other, await download(other, other.getByTestId('backup-export')));
    await expect(other.getByText('This backup holds 1 project.')).toBeVisible();
    await other.reload();
    await expect(other.locator('body.next')).toHaveCount(0);
    expect(await page.evaluate(() => window.isSamePage)).toBe(true);

    await other.close();
    await expect(async () => {
      await page.goto('about:blank');
      await page.goto('./');
      expect(await page.locator('body.next').count()).toBe(1);
    }).toPass();
    await expect(page.getByTestId('project-card')).toContainText('Kiku');
  });
});
