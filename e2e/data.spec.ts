import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import storageV1 from '../testing/cases/storage-v1.json';
import { test } from './fixtures';
import {
  addColorway,
  addNote,
  button,
  createProject,
  download,
  enterReading,
  openFromMenu,
  pickBackup,
  tap,
} from './maker';

const backupV1 = readFileSync('testing/cases/backup-v1.json');

async function startWith(page, entries) {
  await page.evaluate((stored) => Object.assign(localStorage, stored) && null, entries);
  await page.reload();
}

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
  await other.reload();
  await tap(other, 'project-card');
  await tap(other, 'tab-notes');
  await expect(other.getByTestId('note')).toContainText('From the first window');
});

test('two windows that save at the same instant both keep their edits', async ({ page, context }) => {
  await createProject(page, 'C10', 400);
  const windows = [page, await context.newPage()];
  await windows[1].goto('./');
  await tap(windows[1], 'project-card');
  for (const opened of windows) await tap(opened, 'tab-checklist');
  const tickEveryOther = async ([first, start]) => {
    const steps = [...document.querySelectorAll('[role=checkbox]:not([data-testid])')];
    for (let step = first; step < steps.length; step += 2) {
      await new Promise((due) => setTimeout(due, start + 150 * (step - first) - Date.now()));
      steps[step].click();
    }
  };
  const start = Date.now() + 500;
  await Promise.all(windows.map((opened, first) => opened.evaluate(tickEveryOther, [first, start])));
  for (const opened of windows) await expect(opened.getByText('18 of 18 steps done')).toBeVisible();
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
  await expect(page.getByRole('dialog')).toContainText('and 1 damaged project');
  await tap(page, 'dialog-cancel');
  await button(page, 'Delete').click();
  await tap(page, 'dialog-confirm');
  await expect(page.getByText('damaged')).toHaveCount(0);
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

test('stage, checklist, colorways and notes can each be changed', async ({ page }) => {
  await createProject(page, 'C8', 400);
  await tap(page, 'stage-chip');
  await button(page, 'Ready').click();
  await expect(page.getByTestId('stage-chip')).toContainText('Ready');
  await tap(page, 'tab-checklist');
  await page.getByRole('checkbox', { name: /Pin S 200 mm/ }).click();
  await expect(page.getByText('1 of 14 steps done')).toBeVisible();

  for (const name of ['Spring', 'Autumn']) {
    await addColorway(page, name);
    await button(page.getByTestId('colorway').last(), 'Choose').click();
  }
  await expect(page.getByTestId('colorway')).toHaveText([/Spring.*Choose/, /Autumn.*Chosen/]);
  await button(page, 'Rename').first().click();
  await page.getByRole('textbox').fill('Winter');
  await page.keyboard.press('Enter');
  await button(page, 'Delete').last().click();
  await tap(page, 'dialog-confirm');
  await expect(page.getByTestId('colorway')).toHaveText([/^Winter/]);

  for (const text of ['First', 'Second']) await addNote(page, text);
  await button(page, 'Edit').last().click();
  await page.getByRole('textbox').fill('First, edited');
  await button(page, 'Back').click();
  await tap(page, 'dialog-cancel');
  await page.goBack();
  await tap(page, 'dialog-cancel');
  await button(page, 'Save note').click();
  await expect(page.getByTestId('note')).toHaveText([/Second/, /First, edited/]);
  await button(page, 'Delete').first().click();
  await tap(page, 'dialog-confirm');
  await expect(page.getByTestId('note')).toHaveText([/First, edited/]);
});
