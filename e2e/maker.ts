import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { DOUBLE_TAP_MS } from '../components/doubleTap';
import { ROW_KINDS } from '../src/utils/divisions/definition';
import { toHalfMm } from '../src/utils/length/decimal';
import type { Project } from '../src/utils/project/schema';
import { toDocument } from '../src/utils/storage/document';
import { keyOf } from '../src/utils/storage/generations';
import type { SimulatedReadings } from '../testing/simulateBall';

// The things a maker does, shared by the browser tests, the benchmarks and the pictures.

export const VIEWPORTS = {
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 375, height: 667 },
};

export const tap = (page: Page, testId: string): Promise<void> => page.getByTestId(testId).click();

export const button = (scope: Page | Locator, name: string): Locator =>
  scope.getByRole('button', { name, exact: true });

/** Launches the app again with these keys in its storage. */
export async function startWith(page: Page, entries: Record<string, string>): Promise<void> {
  await page.evaluate((stored) => void Object.assign(localStorage, stored), entries);
  await page.reload();
}

export const startWithProjects = (page: Page, projects: readonly Project[]): Promise<void> =>
  startWith(page, Object.fromEntries(projects.map((project) => [keyOf(0, project.id), toDocument(project)])));

export async function createProject(
  page: Page,
  division: string,
  circumference: number | string,
  name = 'Kiku',
): Promise<void> {
  await tap(page, 'project-new');
  await page.getByTestId('field-name').fill(name);
  await tap(page, `division-${division}`);
  await page.getByTestId('field-circumference').fill(String(circumference));
  await tap(page, 'project-save');
  await page.getByTestId('globe').waitFor();
}

/** Long enough for the next tap on the same spot not to be the second of a double tap. */
export const hesitate = (page: Page): Promise<void> => page.waitForTimeout(DOUBLE_TAP_MS + 50);

export const inOrderOfEntry = (readings: SimulatedReadings): string[] =>
  ROW_KINDS.flatMap((kind) => readings[kind]).map((value) => String(toHalfMm(value)));

/** Types every reading with nothing but digits and Next. */
export async function enterReadings(page: Page, readings: SimulatedReadings): Promise<void> {
  const values = inOrderOfEntry(readings);
  await tap(page, 'tab-audit');
  await tap(page, 'audit-input-girth-0');
  for (const value of values) {
    await page.keyboard.insertText(value);
    await page.keyboard.press('Enter');
  }
}

export const tapeKey = (page: Page, value: string): Locator =>
  page.getByTestId('tape-key').filter({ has: page.getByText(value, { exact: true }) });

/** Confirms a destructive action, whose button may be where the dialog's comes up. */
export async function confirm(page: Page, control: Locator): Promise<void> {
  await control.click();
  await hesitate(page);
  await tap(page, 'dialog-confirm');
  await hesitate(page);
}

export async function enterReading(page: Page, row: string, text: string): Promise<void> {
  await page.getByTestId(`audit-input-${row}`).fill(text);
  await page.keyboard.press('Enter');
}

export async function confirmPairs(page: Page, count: number): Promise<void> {
  for (let pair = 0; pair < count; pair++) await tap(page, `audit-pair-${pair}`);
}

export async function download(page: Page, control: Locator): Promise<Buffer> {
  const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await file.path());
}

export async function openFromMenu(page: Page, screen: 'backup' | 'settings' | 'about'): Promise<void> {
  await tap(page, 'menu-open');
  await tap(page, `${screen}-open`);
}

export async function pickBackup(page: Page, content: Buffer | string): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'backup-import')]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

export async function addNote(page: Page, text: string): Promise<void> {
  await tap(page, 'tab-notes');
  await button(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await button(page, 'Save note').click();
  await button(page, 'Add note').waitFor();
}

export async function addColorway(page: Page, name: string): Promise<void> {
  await tap(page, 'tab-palette');
  await button(page, 'Add colorway').click();
  await page.getByRole('textbox', { name: 'Colorway name' }).fill(name);
  await tap(page, 'dialog-confirm');
  await page.getByRole('heading', { name, exact: true }).waitFor();
}

export async function waitForPdfPreview(page: Page): Promise<void> {
  await page.getByTestId('strip-pdf').locator('canvas').waitFor();
  await page.getByTestId('strip-artwork').waitFor({ state: 'detached' });
}

/** From then on the service worker has every file. */
export const untilControlled = (page: Page): Promise<unknown> =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
