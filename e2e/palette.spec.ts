import { expect } from '@playwright/test';
import { test } from './fixtures';
import { addColorway, button, createProject, hesitate, tap } from './maker';

const dialog = (page) => page.getByRole('dialog');
const hexBox = (page) => page.getByRole('textbox', { name: 'Hex colour' });
const ballIn = (scope) => scope.getByTestId('colorway-ball').locator('circle');
const channelsOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** A point this far along the hue slider, which is the picker's lowest part. */
async function onHueSlider(page, share) {
  const { x, y, width, height } = await page.getByTestId('color-picker').boundingBox();
  return [x + share * width, y + height - 18];
}

test.beforeEach(async ({ page }) => {
  await createProject(page, 'C10', 327);
  await addColorway(page, 'Night');
  await page.getByRole('button', { name: /Base wrap/ }).click();
  await dialog(page).getByRole('slider').first().waitFor();
  await hesitate(page);
});

test('a pasted hex moves the picker, so the next hue keeps its lightness and strength', async ({ page }) => {
  await hexBox(page).fill('#ffcccc');
  await expect(ballIn(dialog(page))).toHaveAttribute('fill', '#FFCCCC');
  await page.mouse.click(...(await onHueSlider(page, 0.4)));
  await expect(hexBox(page)).not.toHaveValue(/ffcccc/i);
  // Another hue of the same pastel has the same brightest and darkest channels. The abandoned navy has 107 and 39.
  const channels = channelsOf(await hexBox(page).inputValue());
  expect([Math.max(...channels), Math.min(...channels)]).toEqual([255, 204]);
  expect(channels[1]).toBe(255);
});

test('the ball follows a drag before the finger lifts, and Cancel puts it back', async ({ page }) => {
  const card = ballIn(page.getByTestId('colorway'));
  await page.mouse.move(...(await onHueSlider(page, 0.1)));
  await page.mouse.down();
  let shown = '#27406B';
  for (const share of [0.2, 0.45, 0.85]) {
    await page.mouse.move(...(await onHueSlider(page, share)), { steps: 4 });
    await expect(ballIn(dialog(page))).not.toHaveAttribute('fill', shown);
    await expect(async () => {
      shown = await hexBox(page).inputValue();
      for (const ball of [ballIn(dialog(page)), card]) expect(await ball.getAttribute('fill')).toBe(shown);
    }).toPass();
  }
  await page.mouse.up();
  await tap(page, 'dialog-cancel');
  await expect(card).toHaveAttribute('fill', '#27406B');
});

test('a C10’s ball shows the obi thread, and the Map keeps the chosen colorway over a restart', async ({
  page,
}) => {
  await hexBox(page).fill('#101010');
  await tap(page, 'dialog-confirm');
  await expect(page.getByTestId('colorway').locator('path[stroke="#B23A22"]')).toBeVisible();
  await hesitate(page);
  await button(page, 'Choose').click();
  await tap(page, 'tab-map');
  await page.getByRole('switch', { name: 'Show colorway' }).press('Space');
  await expect(page.getByTestId('map-colorway')).toBeChecked();
  await page.reload();
  await expect(page.getByTestId('globe').locator('circle[fill="#101010"]')).toBeVisible();
});
