import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import type { SimulatedReadings } from '../testing/simulateBall';

// The things a maker does, shared by the browser tests, the benchmarks and the pictures.

export const VIEWPORTS = {
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 375, height: 667 },
};
export const TABS = ['map', 'measurements', 'audit', 'strip', 'checklist', 'palette', 'notes'] as const;

export const tap = (page: Page, testId: string): Promise<void> => page.getByTestId(testId).click();

export const button = (scope: Page | Locator, name: string): Locator =>
  scope.getByRole('button', { name, exact: true });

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

/** Types every reading with nothing but digits and Next. */
export async function enterReadings(page: Page, { pole, segment, edge }: SimulatedReadings): Promise<void> {
  await tap(page, 'tab-audit');
  await page
    .getByTestId(edge.length > 0 ? `audit-input-edge-${edge.length - 1}` : 'audit-input-pole-0')
    .waitFor();
  await tap(page, 'audit-input-pole-0');
  for (const value of [...pole, ...segment, ...edge]) {
    await page.keyboard.insertText(String(Math.round(value * 2) / 2));
    await page.keyboard.press('Enter');
  }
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

export async function openFromMenu(page: Page, screen: 'backup' | 'about'): Promise<void> {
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
