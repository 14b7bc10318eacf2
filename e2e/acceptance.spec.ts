import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { idealBall, measure } from '../testing/simulateBall';
import { test } from './fixtures';
import {
  addColorway,
  addNote,
  button,
  confirm,
  confirmPairs,
  createProject,
  download,
  enterReading,
  enterReadings,
  openFromMenu,
  pickBackup,
  tap,
  waitForPdfPreview,
} from './maker';
import { hasStrokeOf, readPdf } from './readPdf';

const backupV1 = readFileSync('testing/cases/backup-v1.json', 'utf8');
const exported = async (page) =>
  JSON.parse(String(await download(page, page.getByTestId('backup-export')))).projects;

test('1, 2: an empty app, then an S8 of 400 mm', async ({ page }) => {
  await expect(page.getByText('No projects yet')).toBeVisible();
  await createProject(page, 'S8', 400);
  await expect(page.getByTestId('map-base')).toHaveCount(0);
  await tap(page, 'tab-measurements');
  await expect(page.getByTestId(/^bench-(pole|obi|segment)$/)).toHaveText(['200 mm', '100 mm', '50 mm']);
});

test('3: a C10 shows the exact edge first, live as the circumference is typed', async ({ page }) => {
  await createProject(page, 'C10', 327);
  await tap(page, 'tab-measurements');
  await expect(page.getByTestId('bench-positions')).toContainText('E232.5E365.5E498E5131');
  await page.getByTestId('bench-circumference').fill('40 cm');
  await expect(page.getByTestId(/^bench-(edge|traditional)$/)).toHaveText([
    '70.5 mm',
    /^66.5 mm.*traditional reference/,
  ]);
  await page.goto('./');
  await expect(page.getByTestId('project-card')).toContainText('400 mm');
});

test('4, 5: a C8 is Complete once its last pair is confirmed', async ({ page }) => {
  await createProject(page, 'C8', 400);
  await enterReadings(page, measure(idealBall('C8', 400)));
  for (const [rows, count] of Object.entries({ 'row-pole': 4, 'row-segment': 4, 'row-edge': 12, pair: 3 })) {
    await expect(page.getByTestId(new RegExp(`^audit-${rows}`))).toHaveCount(count);
  }
  await confirmPairs(page, 2);
  await expect(page.getByTestId('audit-status')).toHaveText('Incomplete');
  await tap(page, 'audit-pair-2');
  await expect(page.getByTestId('audit-status')).toHaveText('Complete');
  await tap(page, 'dialog-confirm');
  await expect(page.getByTestId('stage-chip')).toContainText('Audited');
});

test('6: an edge 3 mm over fails at tolerance 2 and passes at 3, and a reload keeps it all', async ({
  page,
}) => {
  await createProject(page, 'C10', 400);
  await enterReadings(page, measure(idealBall('C10', 400)));
  await enterReading(page, 'edge-7', '73.5');
  await confirmPairs(page, 6);
  await expect(page.getByTestId('audit-row-edge-7')).toContainText('+3.0Outlier');
  await expect(page.getByTestId('audit-status')).toHaveText('Failing');
  await tap(page, 'project-edit');
  await tap(page, 'tolerance-3');
  await tap(page, 'project-save');
  await tap(page, 'dialog-cancel');
  await page.reload();
  await expect(page.getByTestId('audit-status')).toHaveText('Complete');
  await expect(page.getByTestId('audit-input-edge-7')).toHaveValue('73.5');
  await expect(page.getByTestId('dialog-confirm')).toHaveCount(0);
});

test('7: C = 400 on A4 is two pieces with matching numbers and a 50 mm line', async ({ page }) => {
  await createProject(page, 'S8', 400);
  await tap(page, 'tab-strip');
  await tap(page, 'paper-a4');
  await waitForPdfPreview(page);
  await expect(page.getByTestId('strip-preview')).toHaveAccessibleName(/2 pieces/);
  const pdf = await readPdf(await download(page, page.getByTestId('strip-share')));
  expect(pdf.texts.map(({ text }) => text).filter((text) => /^J\d/.test(text))).toEqual(['J1', 'J1']);
  expect(hasStrokeOf(50, pdf)).toBe(true);
});

test('9: a duplicate keeps notes and colorways, with an empty audit and stage Wrapped', async ({ page }) => {
  await createProject(page, 'S4', 400);
  await addNote(page, '<b>Gold</b> thread');
  await addColorway(page, 'Indigo');
  await enterReadings(page, measure(idealBall('S4', 400)));
  await tap(page, 'dialog-confirm');
  await button(page, 'Back').click();
  await button(page, 'Duplicate').click();
  await page.getByTestId('project-card').getByText('Kiku copy').click();
  await expect(page.getByTestId('stage-chip')).toContainText('Wrapped');
  for (const [tab, text] of [
    ['notes', '<b>Gold</b> thread'],
    ['palette', 'Indigo'],
    ['audit', '8 missing'],
  ]) {
    await tap(page, `tab-${tab}`);
    await expect(page.getByText(text)).toBeVisible();
  }
});

test('10: export, delete both, and Replace restores identical fields', async ({ page }) => {
  await openFromMenu(page, 'backup');
  await pickBackup(page, backupV1);
  await expect(page.getByText('This backup holds 2 projects.')).toBeVisible();
  await tap(page, 'import-merge');
  const file = await download(page, page.getByTestId('backup-export'));
  await button(page, 'Back').click();
  for (const left of [1, 0]) {
    await confirm(page, button(page, 'Delete').first());
    await expect(page.getByTestId('project-card')).toHaveCount(left);
  }
  await openFromMenu(page, 'backup');
  await pickBackup(page, file);
  await confirm(page, page.getByTestId('import-replace'));
  await page.reload();
  const restored = await exported(page);
  expect(restored).toHaveLength(2);
  expect(restored).toEqual(expect.arrayContaining(JSON.parse(backupV1).projects));
});

test('11: a C12 is refused by field name, and nothing is written', async ({ page }) => {
  await createProject(page, 'S4', 400);
  await page.goBack();
  const before = await page.evaluate(() => ({ ...localStorage }));
  await openFromMenu(page, 'backup');
  await pickBackup(page, backupV1.replace('"S8"', '"C12"'));
  await expect(page.getByTestId('import-error')).toContainText(/Practice ball.*division must be one of/);
  expect(await page.evaluate(() => ({ ...localStorage }))).toEqual(before);
});

test('12: an archived project moves under the toggle', async ({ page }) => {
  await createProject(page, 'S4', 400);
  await button(page, 'Back').click();
  await button(page, 'Archive').click();
  await expect(page.getByTestId('project-card')).toHaveCount(0);
  await tap(page, 'archived-toggle');
  await expect(page.getByTestId('project-card')).toContainText('Kiku');
});
