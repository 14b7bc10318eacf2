import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import type { Server } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { By, Key, type WebDriver } from 'selenium-webdriver';
import { inOrderOfEntry, VIEWPORTS } from '../e2e/maker';
import { serveFolder } from '../scripts/staticServer';
import { fileNameFor } from '../src/utils/fileName';
import { idealBall, measure } from '../testing/simulateBall';
import { download, pickFile } from './files';
import { button, eventually, find, seeText, seeValue, setViewport, shown, tap, testId, type } from './hands';
import { raiseKeyboard, seeAboveKeyboard } from './keyboard';
import { startWebKit, type Session } from './session';
import { copyWithWatcher, takeProblems } from './watchedSite';

const READINGS = inOrderOfEntry(measure(idealBall('C10', 400)));
/** The three girths and the first pole reading. */
const TAPPED = 4;
const PAIRS = 6;
/** An iPad's, on its side. */
const KEYBOARD_HEIGHT = 400;
const STEP_TIMEOUT_MS = 180_000;
const PICTURES = '.build/webkit';

const scratch = mkdtempSync(path.join(tmpdir(), 'temari-webkit-'));
process.once('exit', () => rmSync(scratch, { recursive: true, force: true, maxRetries: 5 }));
// A signal would otherwise skip the exit handlers, and leave the browser running.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit(1));

let site: { url: string; server: Server };
let session: Session | undefined;
let driver: WebDriver;
let backup: string;
let hasFailed = false;

async function takePicture(name: string): Promise<void> {
  mkdirSync(PICTURES, { recursive: true });
  writeFileSync(path.join(PICTURES, fileNameFor(name, 'png')), await driver.takeScreenshot(), 'base64');
}

/** Each step starts where the last one ended, leaves a picture, and fails on any error or warning in the page. */
function step(name: string, act: () => Promise<void>): void {
  it(name, { timeout: STEP_TIMEOUT_MS }, async (test) => {
    if (hasFailed) return test.skip('an earlier step failed');
    hasFailed = true;
    await act().finally(() => takePicture(name));
    assert.deepEqual(await takeProblems(driver), []);
    hasFailed = false;
  });
}

function stopServer(): void {
  site?.server.close();
  site?.server.closeAllConnections();
}

async function openBackup(): Promise<void> {
  await tap(driver, testId('menu-open'));
  await tap(driver, testId('backup-open'));
}

const projectsIn = (text: string): unknown[] => JSON.parse(text).projects;

describe('a maker in WebKit', () => {
  before(async () => {
    await copyWithWatcher('dist', path.join(scratch, 'site'));
    site = await serveFolder(path.join(scratch, 'site'));
    session = await startWebKit(scratch);
    driver = session.driver;
    await setViewport(driver, VIEWPORTS.landscape);
  });

  after(async () => {
    await session?.stop();
    stopServer();
  });

  step('starts with an empty app, and makes a C10 of 400 mm', async () => {
    await driver.get(site.url);
    await seeText(driver, By.css('body'), /No projects yet/);
    await tap(driver, testId('project-new'));
    await tap(driver, testId('field-name'));
    await type(driver, 'Kiku');
    await tap(driver, testId('division-C10'));
    await tap(driver, testId('field-circumference'));
    await type(driver, '400');
    await tap(driver, testId('project-save'));
    await find(driver, testId('globe'));
  });

  step('enters readings by tape keys', async () => {
    await tap(driver, testId('tab-audit'));
    for (const value of READINGS.slice(0, TAPPED))
      await tap(driver, By.xpath(`//*[@data-testid="tape-key"][.//text()="${value}"]`));
    await seeValue(driver, testId('audit-input-girth-2'), '400');
    await seeValue(driver, testId('audit-input-pole-0'), '200');
  });

  step('taps a reading of 200 and types 198 over it', async () => {
    await tap(driver, testId('audit-input-pole-0'));
    await type(driver, '198', Key.ENTER);
    await seeValue(driver, testId('audit-input-pole-0'), '198');
  });

  step('types the rest with Enter, confirms the pairs, and accepts the stage Audited', async () => {
    for (const value of READINGS.slice(TAPPED)) await type(driver, value, Key.ENTER);
    for (let pair = 0; pair < PAIRS; pair++) {
      await seeText(driver, testId('audit-status'), /Incomplete$/);
      await tap(driver, testId(`audit-pair-${pair}`));
    }
    await tap(driver, testId('dialog-confirm'));
    await seeText(driver, testId('audit-status'), /Complete$/);
    await seeText(driver, testId('stage-chip'), /Audited/);
  });

  step('keeps a row and a dialog’s buttons above the keyboard', async () => {
    await tap(driver, testId('audit-input-edge-29'));
    await raiseKeyboard(driver, KEYBOARD_HEIGHT);
    await seeAboveKeyboard(driver, testId('audit-input-edge-29'));
    await raiseKeyboard(driver, 0);
    await tap(driver, testId('tab-palette'));
    await tap(driver, button('Add colorway'));
    await raiseKeyboard(driver, KEYBOARD_HEIGHT);
    await type(driver, 'Indigo');
    await seeAboveKeyboard(driver, testId('dialog-confirm'));
    await tap(driver, testId('dialog-confirm'));
    await raiseKeyboard(driver, 0);
    await seeText(driver, testId('colorway'), /^Indigo/);
  });

  step('previews the PDF, as ink on white paper', async () => {
    await tap(driver, testId('tab-strip'));
    const canvas = await find(driver, By.css('[data-testid="strip-pdf"] canvas'));
    const inked = await driver.executeScript<number>((page: HTMLCanvasElement) => {
      const { data } = page.getContext('2d')!.getImageData(0, 0, page.width, page.height);
      let dark = 0;
      for (let at = 0; at < data.length; at += 4) if (data[at] < 128 && data[at + 3] > 0) dark++;
      return dark / (page.width * page.height);
    }, canvas);
    assert.ok(inked > 0.002 && inked < 0.2, `Ink covers ${inked} of the page`);
    await eventually(async () => assert.deepEqual(await shown(driver, testId('strip-artwork')), []));
  });

  step('exports a backup, deletes the project, and imports it unchanged', async () => {
    await tap(driver, button('Back'));
    await openBackup();
    backup = await download(driver, testId('backup-export'));
    assert.equal(projectsIn(backup).length, 1);
    await tap(driver, button('Back'));
    await tap(driver, button('Delete'));
    await tap(driver, testId('dialog-confirm'));
    await seeText(driver, By.css('body'), /No projects yet/);

    const file = path.join(scratch, 'backup.json');
    writeFileSync(file, backup);
    await openBackup();
    await pickFile(driver, testId('backup-import'), file);
    await tap(driver, testId('import-merge'));
    assert.deepEqual(projectsIn(await download(driver, testId('backup-export'))), projectsIn(backup));
  });

  // An automated WebKitGTK keeps storage in memory, so the browser itself has to stay open.
  step('starts the app again with its server gone, and finds everything there', async () => {
    await driver.executeScript(() => navigator.serviceWorker.ready.then(() => null));
    await driver.get('about:blank');
    stopServer();
    await driver.get(site.url);
    await seeText(driver, testId('project-card'), /Kiku.*Complete/);
    await openBackup();
    assert.deepEqual(projectsIn(await download(driver, testId('backup-export'))), projectsIn(backup));
    await tap(driver, button('Back'));
    await tap(driver, testId('project-card'));
    await tap(driver, testId('tab-audit'));
    await seeValue(driver, testId('audit-input-pole-0'), '198');
  });
});
