import { mkdirSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { createProject, enterReadings, hesitate, tap, VIEWPORTS, waitForPdfPreview } from '../e2e/maker';
import { divisionOf } from '../src/utils/divisions/table';
import { idealBall, measure, movePin, seededRandom, tangent } from '../testing/simulateBall';
import { launchOptions } from './browser';
import { serveFolder } from './staticServer';

const FOLDER = 'docs/pictures';
const GLIDE_MS = 600;
const STEPS_DONE = 5;

async function takePictures(): Promise<void> {
  mkdirSync(FOLDER, { recursive: true });
  const { url, server } = await serveFolder('dist');
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ viewport: VIEWPORTS.landscape });
  async function take(name: string): Promise<void> {
    await page.waitForTimeout(GLIDE_MS);
    await page.screenshot({ path: `${FOLDER}/${name}.png` });
  }

  await page.goto(url);
  await createProject(page, 'C10', 327, 'Chrysanthemum');
  await take('final-map');
  await tap(page, 'map-base');
  await take('base-setup');

  await tap(page, 'tab-checklist');
  for (const { key } of divisionOf('C10').steps.slice(0, STEPS_DONE)) {
    await hesitate(page);
    await tap(page, `checklist-step-${key}`);
  }
  await take('checklist');

  const ball = idealBall('C10', 327);
  await enterReadings(
    page,
    measure(movePin(ball, 'U3', tangent(ball.pins.U3, [0.8, 0, -1], 4)), seededRandom(3)),
  );
  await page.getByTestId('audit-row-edge-1').getByRole('button').click();
  await take('audit');

  await page.setViewportSize({ width: 1800, height: 1400 });
  await tap(page, 'tab-strip');
  await waitForPdfPreview(page);
  await page
    .getByTestId('strip-preview')
    .screenshot({ path: `${FOLDER}/sheet.png`, style: '[aria-label^=Zoom] { visibility: hidden }' });
  await browser.close();
  server.close();
}

void takePictures();
