import { expect } from '@playwright/test';
import { clearAudit } from '../src/utils/project/edits';
import { confirmMove } from '../src/utils/project/repair';
import { sampleProject } from '../testing/sampleProject';
import { test } from './fixtures';
import { startWithProjects, tap, tapeKey, VIEWPORTS } from './maker';

// The rows out of sight arrive in the background. These makers are quicker than that.

const ALL_ROWS = 47;
const boxes = (page) => page.getByTestId(/^audit-input-/);

/** React's background work waits for a message, so holding those back stands in for a very slow tablet. */
async function openAuditAndStall(page, project) {
  await startWithProjects(page, [project]);
  await page.getByTestId('project-card').getByText(project.name).click();
  await page.getByTestId('strip-print').waitFor({ state: 'attached' });
  const resume = await page.evaluateHandle(async () => {
    await new Promise(requestIdleCallback);
    const { postMessage } = MessagePort.prototype;
    const held = [];
    MessagePort.prototype.postMessage = function (message) {
      held.push(() => postMessage.call(this, message));
    };
    return () => {
      MessagePort.prototype.postMessage = postMessage;
      held.forEach((send) => send());
    };
  });
  await tap(page, 'tab-audit');
  return async () => {
    await resume.evaluate((run) => run());
    await expect(boxes(page)).toHaveCount(ALL_ROWS);
  };
}

test('a tape key mounts only the next row, and the rest do not undo a scroll by hand', async ({ page }) => {
  const letRowsArrive = await openAuditAndStall(page, clearAudit(sampleProject('Kiku')));
  await tapeKey(page, '326').click();
  await expect(page.getByTestId('audit-row-girth-0')).toContainText('−1.0');
  await expect(boxes(page)).toHaveCount(10);
  const edges = page.getByRole('heading', { name: /edges/i });
  await edges.scrollIntoViewIfNeeded();
  await letRowsArrive();
  await expect(edges).toBeInViewport();
});

test('after a move, Next reaches a far row, which stays in sight as the others arrive', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.phone);
  const letRowsArrive = await openAuditAndStall(page, confirmMove(['U3'])(sampleProject('Kiku')));
  // Safari has no scroll anchoring.
  await page.addStyleTag({ content: '* { overflow-anchor: none } html { font-size: 130% }' });
  await page.getByRole('textbox', { name: /N–U3/ }).click();
  for (const edge of ['N–U3', 'U1–U3', 'U3–U5', 'L2–U3']) {
    await expect(page.getByRole('textbox', { name: edge })).toBeFocused();
    await page.keyboard.type('57.5\n');
  }
  expect(await boxes(page).count()).toBeLessThan(ALL_ROWS);
  await letRowsArrive();
  const last = page.getByRole('textbox', { name: 'U3–L4' });
  await expect(last).toBeFocused();
  await expect(last).toBeInViewport({ ratio: 1 });
});
