import { expect } from '@playwright/test';
import { clamp, range } from '../src/utils/collections';
import { sampleProject } from '../testing/sampleProject';
import { test } from './fixtures';
import {
  addColorway,
  addNote,
  button,
  confirm,
  createProject,
  hesitate,
  startWithProjects,
  tap,
  VIEWPORTS,
} from './maker';

test.use({ viewport: VIEWPORTS.phone, hasTouch: true });

const cards = (page) => page.getByTestId('project-card');

const balls = (count) => range(count).map((at) => sampleProject(`Ball ${at + 1}`, 'S4'));

/** Two taps on one spot. The first is on `control`, at the point nearest to `aim` if that is given. */
async function doubleTap(page, control, aim) {
  await hesitate(page);
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  const spot = aim
    ? [clamp(aim.x, x + 2, x + width - 2), clamp(aim.y, y + 2, y + height - 2)]
    : [x + width / 2, y + height / 2];
  const session = await page.context().newCDPSession(page);
  // With their times given, a slow machine cannot stretch the gap between them.
  const start = Date.now() / 1000;
  for (const [type, after] of [
    ['mousePressed', 0],
    ['mouseReleased', 0.05],
    ['mousePressed', 0.2],
    ['mouseReleased', 0.25],
  ]) {
    await session.send('Input.dispatchMouseEvent', {
      type,
      x: spot[0],
      y: spot[1],
      button: 'left',
      clickCount: 1,
      timestamp: start + after,
    });
    await page.waitForTimeout(50);
  }
  await hesitate(page);
}

test('a double tap on Delete stops at the question, and on Archive or Duplicate acts once', async ({
  page,
}) => {
  await startWithProjects(page, balls(5));
  await button(page, 'Delete').first().click();
  const answer = await page.getByTestId('dialog-confirm').boundingBox();
  await tap(page, 'dialog-cancel');
  // Scrolls a card's Delete to where the dialog's own comes up.
  const remove = button(page, 'Delete').nth(2);
  await page.mouse.move(answer.x, answer.y);
  await page.mouse.wheel(0, (await remove.boundingBox()).y - answer.y);
  await expect.poll(async () => Math.abs((await remove.boundingBox()).y - answer.y)).toBeLessThan(2);
  await doubleTap(page, remove, { x: answer.x + answer.width / 2, y: answer.y + answer.height / 2 });
  await tap(page, 'dialog-cancel');
  await expect(cards(page)).toHaveCount(5);

  await doubleTap(page, button(page, 'Archive').nth(2));
  await expect(cards(page)).toHaveCount(4);
  await doubleTap(page, button(page, 'Duplicate').nth(1));
  await expect(cards(page)).toHaveCount(5);
});

test('a copy made far down the list comes into sight, and a long name stays in its card', async ({
  page,
}) => {
  await startWithProjects(page, [
    { ...sampleProject('W'.repeat(60), 'S4'), updatedAt: '2020-01-01T00:00:00.000Z' },
    ...balls(6),
  ]);
  await button(cards(page).filter({ hasText: 'WWW' }), 'Duplicate').click();
  const name = cards(page).getByText(/W copy$/);
  await expect(name).toBeInViewport({ ratio: 1 });
  expect(await name.evaluate((text) => text.scrollWidth <= text.clientWidth)).toBe(true);
});

test('a fourth colorway and the editor of an old note come into sight, and the editor grows', async ({
  page,
}) => {
  await createProject(page, 'C8', 400);
  for (const name of ['Spring', 'Summer', 'Autumn', 'Winter']) await addColorway(page, name);
  await expect(page.getByRole('heading', { name: 'Winter' })).toBeInViewport({ ratio: 1 });

  for (const at of range(6)) await addNote(page, `Note ${at + 1}`);
  await button(page, 'Edit').last().click();
  const editor = page.getByRole('textbox');
  await expect(editor).toBeInViewport({ ratio: 1 });
  await editor.fill(range(12).join('\n'));
  await expect.poll(() => editor.evaluate((box) => box.scrollHeight - box.clientHeight)).toBeLessThan(2);
});

test('two windows that edit one note keep both texts', async ({ page, context }) => {
  await createProject(page, 'S4', 400);
  await addNote(page, 'Gold');
  const other = await context.newPage();
  await other.goto(page.url());
  for (const [window, text] of [
    [page, 'Gold, doubled'],
    [other, 'Gold, single'],
  ]) {
    await button(window, 'Edit').click();
    await window.getByRole('textbox').fill(text);
  }
  await button(page, 'Save note').click();
  await page.getByTestId('note').waitFor();
  await button(other, 'Save note').click();
  await expect(page.getByTestId('note')).toHaveText([/Gold, single/, /Gold, doubled/]);
});

test('stage, colorways and notes can each be changed, and Back asks before it drops a note', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.landscape);
  await createProject(page, 'C8', 400);
  await tap(page, 'stage-chip');
  await button(page, 'Ready').click();
  await expect(page.getByTestId('stage-chip')).toContainText('Ready');

  for (const name of ['Spring', 'Autumn']) {
    await addColorway(page, name);
    await button(page.getByTestId('colorway').last(), 'Choose').click();
  }
  await expect(page.getByTestId('colorway')).toHaveText([/Spring.*Choose/, /Autumn.*Chosen/]);
  await button(page, 'Rename').first().click();
  await page.getByRole('textbox').fill('Winter');
  await page.keyboard.press('Enter');
  await confirm(page, button(page, 'Delete').last());
  await expect(page.getByTestId('colorway')).toHaveText([/^Winter/]);

  for (const text of ['First', 'Second']) await addNote(page, text);
  await button(page, 'Edit').last().click();
  await page.getByRole('textbox').fill('First, edited');
  await page.goBack();
  await tap(page, 'dialog-cancel');
  await button(page, 'Save note').click();
  await expect(page.getByTestId('note')).toHaveText([/Second/, /First, edited/]);
});
