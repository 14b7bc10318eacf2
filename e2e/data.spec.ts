import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import storageV1 from '../testing/cases/storage-v1.json';
import { test } from './fixtures';
import {
  addNote,
  button,
  createProject,
  download,
  enterReading,
  openFromMenu,
  pickBackup,
  startWith,
  tap,
  VIEWPORTS,
} from './maker';

const backupV1 = readFileSync('testing/cases/backup-v1.json');

const storedText = (page) => page.evaluate(() => Object.values(localStorage).join());

test('two windows edit one project, and neither loses anything', async ({ page, context }) => {
  await createProject(page, 'S4', 400);
  const other = await context.newPage();
  await other.goto('./');
  await tap(other, 'project-card');
  await tap(other, 'tab-audit');
  await addNote(page, 'From the first window');
  await enterReading(other, 'pole-0', '200');
  await tap(page, 'tab-audit');
  await expect(page.getByTestId('audit-input-pole-0')).toHaveValue('200');
  await other.goto('./');
  await tap(other, 'project-card');
  await tap(other, 'tab-notes');
  await expect(other.getByTestId('note')).toContainText('From the first window');
});

test('two windows that save at the same instant both keep their edits', async ({ page, context }) => {
  const EDGES = 30;
  await createProject(page, 'C10', 400);
  const windows = [page, await context.newPage()];
  await windows[1].goto('./');
  await tap(windows[1], 'project-card');
  for (const opened of windows) {
    await tap(opened, 'tab-audit');
    await opened.getByTestId(`audit-input-edge-${EDGES - 1}`).waitFor();
  }
  const enterEveryOther = async ([first, start, count]) => {
    for (let edge = first; edge < count; edge += 2) {
      const input = document.querySelector(`[data-testid=audit-input-edge-${edge}]`);
      input.focus();
      document.execCommand('insertText', false, '70.5');
      await new Promise((due) => setTimeout(due, start + 100 * (edge - first) - Date.now()));
      input.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
      await new Promise((due) => setTimeout(due, 20));
    }
  };
  const start = Date.now() + 500;
  await Promise.all(windows.map((opened, first) => opened.evaluate(enterEveryOther, [first, start, EDGES])));
  for (const opened of windows)
    await expect.poll(async () => (await storedText(opened)).match(/"valueMm":70.5/g)?.length).toBe(EDGES);
});

test('a damaged project hides no other, and its text can be exported or deleted', async ({ page }) => {
  const [key, text] = Object.entries(storageV1).find(([, value]) => value.includes('Practice ball'));
  await startWith(page, { ...storageV1, [key]: text.slice(0, 200) });
  await expect(page.getByTestId('project-card')).toContainText(/菊の手まり.*Complete/);
  expect(String(await download(page, button(page, 'Export raw text')))).toBe(text.slice(0, 200));
  await openFromMenu(page, 'backup');
  await expect(page.getByText('The export leaves out 1 damaged project.')).toBeVisible();
  await pickBackup(page, backupV1);
  await tap(page, 'import-replace');
  await expect(page.getByRole('dialog')).toContainText('deletes 1 damaged project');
  await tap(page, 'dialog-cancel');
  await button(page, 'Delete').click();
  await tap(page, 'dialog-confirm');
  await expect(page.getByText(/is damaged|damaged project/)).toHaveCount(0);
});

test('full storage refuses an import and keeps what was there', async ({ page }) => {
  await startWith(page, storageV1);
  await page.evaluate(() => {
    for (let size = 2 ** 22; size > 4096; size /= 2) {
      try {
        localStorage.setItem(`filler ${size}`, 'x'.repeat(size));
      } catch {
        // A smaller piece may still fit.
      }
    }
  });
  const before = await page.evaluate(() => Object.keys(localStorage).sort());
  await openFromMenu(page, 'backup');
  await pickBackup(page, backupV1);
  await tap(page, 'import-merge');
  await expect(page.getByTestId('import-error')).toContainText('Storage is full');
  expect(await page.evaluate(() => Object.keys(localStorage).sort())).toEqual(before);
});

test('a save that is waiting for another window lands when the page reloads', async ({ page, context }) => {
  await createProject(page, 'S4', 400);
  const other = await context.newPage();
  await other.goto('./');
  await other.evaluate(
    () => new Promise((held) => navigator.locks.request('temari', () => new Promise(() => held(null)))),
  );
  await tap(page, 'tab-audit');
  await enterReading(page, 'pole-0', '201');
  await enterReading(page, 'pole-1', '199');
  expect(await storedText(page)).not.toContain('"valueMm":201');
  await page.reload();
  expect(await storedText(page)).toMatch(/"valueMm":201.*"valueMm":199/);
});

test('an import that is killed half way leaves nothing behind after the next launch', async ({ page }) => {
  await startWith(page, storageV1);
  await openFromMenu(page, 'backup');
  await pickBackup(page, backupV1);
  await page.evaluate(() => {
    let writes = 0;
    const { setItem } = Storage.prototype;
    Storage.prototype.removeItem = () => undefined;
    Storage.prototype.setItem = function (key, value) {
      if (writes++ >= 5) throw new Error('Killed');
      setItem.call(this, key, value);
    };
  });
  await tap(page, 'import-merge');
  await page.getByTestId('import-error').waitFor();
  const projectKeys = () => page.evaluate(() => Object.keys(localStorage).filter((key) => /:\d+:/.test(key)));
  expect(await projectKeys()).toHaveLength(5);
  await page.goto('./');
  await expect.poll(projectKeys).toHaveLength(2);
  expect(await page.evaluate(() => ({ ...localStorage }))).toMatchObject(storageV1);
});

test.describe('on a phone in Tokyo', () => {
  test.use({ viewport: VIEWPORTS.phone, timezoneId: 'Asia/Tokyo' });

  test('the list offers Export in one row, and Backup keeps its answers in sight', async ({ page }) => {
    await page.clock.setSystemTime('2027-03-01T20:00:00Z');
    await startWith(page, storageV1);
    const line = await page.getByText('This browser may erase your projects.').locator('..').boundingBox();
    expect(line.height).toBeLessThanOrEqual(56);
    await button(page, 'How to install').click();
    await expect(page.getByRole('dialog')).toContainText('Add to Home Screen');
    await tap(page, 'dialog-cancel');
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Export').click()]);
    expect(file.suggestedFilename()).toBe('temari-backup-2027-03-02.json');

    await openFromMenu(page, 'backup');
    await expect(page.getByText(/Last export: Mar 2, 2027/)).toBeVisible();
    const choosers = [];
    page.on('filechooser', (chooser) => choosers.push(chooser));
    await page.getByTestId('backup-import').dblclick();
    await expect.poll(() => choosers.length).toBeGreaterThan(0);
    await choosers[0].setFiles(await file.path());
    await expect(page.getByTestId('import-replace')).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('2 are already here')).toBeInViewport({ ratio: 1 });
    expect(choosers).toHaveLength(1);
  });
});
