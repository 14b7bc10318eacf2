import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { idealBall, measure } from '../testing/simulateBall';
import { test } from './fixtures';
import {
  addColorway,
  addNote,
  button,
  confirmPairs,
  createProject,
  enterReading,
  enterReadings,
  inOrderOfEntry,
  openFromMenu,
  pickBackup,
  tap,
  VIEWPORTS,
  waitForPdfPreview,
} from './maker';

const axeSource = readFileSync('node_modules/axe-core/axe.min.js', 'utf8');
const readings = measure(idealBall('C10', 327));

const seriousFindings = (page) =>
  page.evaluate(async () =>
    (await window.axe.run({ resultTypes: ['violations'] })).violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
  );

/** Controls too small for a thumb, and controls or text that stick out of the window sideways. */
const layoutFaults = (page) =>
  page.evaluate(() => {
    const scrollsSideways = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [
      ...document.querySelectorAll(
        'button, input, textarea, [role=radio], [role=checkbox], [role=tab], [dir=auto]',
      ),
    ]
      .filter(
        (element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[role=img]'),
      )
      .filter((element) => {
        const { left, right, width, height } = element.getBoundingClientRect();
        const isControl = element.matches('button, input, textarea, [tabindex]');
        return (
          (isControl && Math.min(width, height) < 47.5) ||
          ((left < 0 || right > innerWidth + 0.5) && !scrollsSideways(element))
        );
      })
      .map((element) => element.outerHTML.slice(0, 200));
  });

for (const [name, viewport] of Object.entries(VIEWPORTS)) {
  for (const textSize of [100, 200]) {
    test.describe(`${name} with text at ${textSize}%`, () => {
      test.use({ viewport, hasTouch: true });

      test('every screen is accessible and fits, from an empty app to a Complete C10 and its strip', async ({
        page,
      }) => {
        await page.addStyleTag({ content: `html { font-size: ${textSize}% }` });
        await page.evaluate(axeSource);
        async function check(screen) {
          expect.soft(await layoutFaults(page), screen).toEqual([]);
          if (textSize === 100) expect.soft(await seriousFindings(page), screen).toEqual([]);
        }

        await page.getByText('No projects yet').waitFor();
        await check('empty list');
        await tap(page, 'project-new');
        await tap(page, 'project-save');
        await check('form');
        await button(page, 'Back').tap();
        await createProject(page, 'C10', 327, 'A chrysanthemum for a ninetieth birthday, in gold and indigo');
        await button(page, 'U3, opposite L8').tap();
        await check('map');
        await page.getByTestId('tab-measurements').tap();
        await check('measurements');
        await page.getByTestId('tab-audit').tap();
        await page.getByTestId('tape-key').first().waitFor();
        await check('tape keys');
        await enterReadings(page, readings);
        await enterReading(page, 'edge-3', '70');
        await expect(page.getByTestId('audit-input-edge-4')).toBeInViewport({ ratio: 1 });
        await check('audit');
        await enterReading(page, 'edge-3', '57.5');
        await confirmPairs(page, 6);
        await expect(page.getByTestId('audit-status')).toBeInViewport({ ratio: 1 });
        await check('stage prompt');
        await page.getByTestId('dialog-confirm').tap();
        await page.getByTestId('tab-strip').tap();
        await waitForPdfPreview(page);
        await button(page, 'Check my print').tap();
        await page.getByTestId('print-check-length').fill('192');
        await check('print check');
        await button(page, 'Correct for this printer').tap();
        for (const id of ['calibration-notice', 'strip-print'])
          await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
        await check('strip');
        await page.getByTestId('tab-checklist').tap();
        await check('checklist');
        await addColorway(page, 'Indigo');
        await check('palette');
        await page.getByText('Base wrap').tap();
        await page.getByTestId('color-picker').locator('img').first().waitFor({ state: 'attached' });
        await check('colour picker');
        await tap(page, 'dialog-cancel');
        await addNote(page, 'Rewrapped once.');
        await check('notes');
        await button(page, 'Back').tap();
        await check('list');
        await openFromMenu(page, 'backup');
        await pickBackup(page, readFileSync('testing/cases/backup-v1.json'));
        await page.getByTestId('import-merge').waitFor();
        await check('backup');
        await button(page, 'Back').tap();
        await openFromMenu(page, 'settings');
        await check('settings');
        await button(page, 'Back').tap();
        await openFromMenu(page, 'about');
        await check('about');
      });
    });
  }

  test(`${name}: the keyboard alone goes from an empty app to a Complete C10 and its strip`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    async function tabTo(testId, key) {
      await page.getByTestId(testId).waitFor();
      const isReached = () => page.evaluate((id) => document.activeElement.dataset.testid === id, testId);
      for (let presses = 0; presses < 90 && !(await isReached()); presses++) await page.keyboard.press('Tab');
      await expect(page.getByTestId(testId)).toBeFocused();
      if (key) await page.keyboard.press(key);
    }

    await tabTo('project-new', 'Enter');
    await tabTo('field-name');
    await page.keyboard.type('Kiku');
    await tabTo('division-C10', 'Space');
    await tabTo('field-circumference');
    await page.keyboard.type('327');
    await tabTo('project-save', 'Enter');
    await tabTo('tab-audit', 'Enter');
    await tabTo('audit-input-girth-0');
    for (const value of inOrderOfEntry(readings)) await page.keyboard.type(`${value}\n`);
    await expect(page.getByTestId('audit-pair-0')).toBeFocused();
    for (let pair = 0; pair < 6; pair++) await tabTo(`audit-pair-${pair}`, 'Space');
    await tabTo('dialog-confirm', 'Enter');
    await expect(page.getByTestId('audit-status')).toHaveText('Complete');
    await tabTo('tab-strip', 'Enter');
    const [file] = await Promise.all([page.waitForEvent('download'), tabTo('strip-share', 'Enter')]);
    expect(file.suggestedFilename()).toBe('temari-C10-Kiku.pdf');
  });
}

test('a control shows a press, and answers Enter and the space bar once each, unless it is disabled', async ({
  page,
}) => {
  await createProject(page, 'C8', 400);
  const [base, final] = ['map-base', 'map-final'].map((testId) => page.getByTestId(testId));
  await base.hover();
  await page.mouse.down();
  await expect(base).toHaveCSS('background-image', /gradient/);
  await page.mouse.up();
  await expect(base).toHaveCSS('background-image', 'none');
  await expect(button(page, 'Previous wrap')).toBeDisabled();
  await button(page, 'Previous wrap').click({ force: true });
  await expect(base).toBeChecked();
  await final.press('Enter');
  await expect(final).toBeChecked();
  await base.press('Space');
  await expect(base).toBeChecked();
  for (const key of ['Enter', 'Space']) await button(page, 'Next wrap').press(key);
  await expect(page.getByTestId('wrap-step')).toContainText('Wrap 2 ');
});
