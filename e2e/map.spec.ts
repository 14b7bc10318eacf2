import { expect } from '@playwright/test';
import { test } from './fixtures';
import { button, createProject, tap } from './maker';

test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });
test.beforeEach(({ page }) => createProject(page, 'C10', 327));

const pin = (page, label) => page.getByTestId('globe').getByText(label, { exact: true });
const centerOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};
const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const expectNear = (page, label, spot) =>
  expect.poll(async () => distance(await centerOf(pin(page, label)), spot)).toBeLessThan(2);

async function touch(page, steps) {
  const session = await page.context().newCDPSession(page);
  for (const [at, touchPoints] of steps.entries()) {
    await session.send('Input.dispatchTouchEvent', { type: at ? 'touchMove' : 'touchStart', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the surface follows a finger and writes nothing; the switch keeps the view; Reset returns', async ({
  page,
}) => {
  const start = await centerOf(pin(page, 'U1'));
  const stored = await page.evaluate(() => ({ ...localStorage }));
  const steps = Array.from({ length: 16 }, (_, step) => [{ x: start.x + 10 * step, y: start.y + 8 * step }]);
  await touch(page, steps);
  await expectNear(page, 'U1', steps.at(-1)[0]);
  expect(await page.evaluate(() => ({ ...localStorage }))).toEqual(stored);
  await tap(page, 'map-base');
  await expect(page.getByTestId('globe').getByText('57.5 mm').first()).toBeVisible();
  await expectNear(page, 'U1', steps.at(-1)[0]);
  await button(page, 'Reset view').click();
  await expectNear(page, 'U1', start);
  await page.reload();
  await tap(page, 'project-card');
  await expect(page.getByTestId('map-base')).toBeChecked();
});

test('a pinch and the wheel zoom within limits, and the arrow keys turn the ball', async ({ page }) => {
  const middle = await centerOf(page.getByTestId('globe'));
  const start = await centerOf(pin(page, 'U1'));
  const zoom = async () => distance(await centerOf(pin(page, 'U1')), middle) / distance(start, middle);
  const spread = Array.from({ length: 12 }, (_, step) =>
    [-1, 1].map((side, id) => ({ id, x: middle.x + side * (60 + 8 * step), y: middle.y })),
  );
  await touch(page, spread);
  await expect.poll(zoom).toBeGreaterThan(1.5);
  await touch(page, spread);
  await expect.poll(zoom).toBeCloseTo(3, 1);
  await page.mouse.move(middle.x, middle.y);
  await page.mouse.wheel(0, 9000);
  await expect.poll(zoom).toBeCloseTo(0.7, 1);
  await button(page, 'Reset view').click();
  await page.getByTestId('globe').press('ArrowRight');
  await expect.poll(async () => (await centerOf(pin(page, 'U1'))).x - start.x).toBeGreaterThan(60);
});

test('a tapped center shows its opposite and its neighbours, and the ball can turn to the opposite', async ({
  page,
}) => {
  await expect(pin(page, 'L8')).toHaveCount(0);
  const { x, y } = await centerOf(pin(page, 'U3'));
  await page.touchscreen.tap(x + 8, y + 8);
  await expect(page.getByTestId('center-details')).toContainText(
    /Opposite: L8, 163.5 mm.*57.5 mm to N, U1, U5, L2, L4/,
  );
  await expect(pin(page, 'L8')).toBeVisible();
  await button(page, 'Turn to L8').click();
  await expect(pin(page, 'L8')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect(pin(page, 'U3')).toBeVisible();
  await expect(pin(page, 'U3')).not.toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('stepping adds one wrap at a time, from the base to all 15 circles', async ({ page }) => {
  const circles = () =>
    page
      .getByTestId('globe')
      .locator('path[stroke-opacity="0.16"]')
      .evaluateAll(
        (paths) =>
          paths
            .map((path) => path.getAttribute('d'))
            .join('')
            .split('M').length - 1,
      );
  await tap(page, 'map-base');
  await expect.poll(circles).toBe(6);
  for (let wrap = 1; wrap <= 10; wrap++) {
    await button(page, 'Next wrap').click();
    await expect.poll(circles).toBe(5 + wrap);
    if (wrap === 3) await expect(page.getByTestId('wrap-step')).toHaveText('Wrap 3 of 10: U1 → L2 → L6 → U7');
  }
  await button(page, 'Next wrap').click();
  await expect(page.getByTestId('map-final')).toBeChecked();
  await expect(page.getByTestId('map-legend')).toContainText(/15 circles.*20 six-way.*30 four-way/);
});
