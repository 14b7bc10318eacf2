import { expect } from '@playwright/test';
import { test } from './fixtures';
import { button, createProject, tap, VIEWPORTS } from './maker';

test.use({ hasTouch: true, contextOptions: { reducedMotion: 'reduce' } });
test.beforeEach(({ page }) => createProject(page, 'C10', 327));

const pin = (page, label) => page.getByTestId('globe').getByText(label, { exact: true });
const centerOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};
const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const overlaps = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
const expectNear = (page, label, spot) =>
  expect.poll(async () => distance(await centerOf(pin(page, label)), spot)).toBeLessThan(2);

async function reopen(page) {
  await page.goto('./');
  await tap(page, 'project-card');
}

async function touch(page, steps, restMs = 0) {
  const session = await page.context().newCDPSession(page);
  for (const [at, touchPoints] of steps.entries()) {
    await session.send('Input.dispatchTouchEvent', { type: at ? 'touchMove' : 'touchStart', touchPoints });
  }
  await page.waitForTimeout(restMs);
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
  await reopen(page);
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

test('a slow press or a sliding tap selects a center, and the ball can turn to its opposite', async ({
  page,
}) => {
  const details = page.getByTestId('center-details');
  await expect(pin(page, 'L8')).toHaveCount(0);
  await touch(page, [[await centerOf(pin(page, 'U1'))]], 800);
  await expect(details).toContainText('U1 (yellow)');
  const { x, y } = await centerOf(pin(page, 'U3'));
  await touch(
    page,
    [0, 3, 6, 9].map((slide) => [{ x: x + slide, y }]),
  );
  await expect(details).toContainText(/Opposite: L8, 163.5 mm.*57.5 mm to N, U1, U5, L2, L4/);
  await expect(pin(page, 'L8')).toBeVisible();
  await button(page, 'Turn to L8').click();
  // Only the pins on the near side are drawn, and the selected pair.
  await expect(pin(page, 'L6')).toBeVisible();
  await expect(pin(page, 'U1')).toHaveCount(0);
  await expect(pin(page, 'U3')).toBeVisible();
});

test('at every size, choosing a center leaves the list in place and shows its details whole', async ({
  page,
}) => {
  for (const viewport of [...Object.values(VIEWPORTS), { width: 667, height: 375 }]) {
    await page.setViewportSize(viewport);
    await reopen(page);
    const choice = button(page, 'U1, opposite L6');
    await pin(page, 'U1').waitFor();
    const before = await choice.boundingBox();
    await choice.click();
    await expect(page.getByTestId('center-details')).toBeInViewport({ ratio: 0.99 });
    expect(await choice.boundingBox()).toEqual(before);
  }
});

for (const code of ['S16', 'C8', 'C10']) {
  test(`at every size, no control covers a pin of a ${code}, and the longest list leaves its details in sight`, async ({
    page,
  }) => {
    await page.goto('./');
    await createProject(page, code, 327, code);
    if (code !== 'S16') await tap(page, 'map-base');
    for (const viewport of [...Object.values(VIEWPORTS), { width: 667, height: 375 }]) {
      await page.setViewportSize(viewport);
      await button(page, 'Reset view').click();
      // All in one frame, because labels come and go while the ball turns.
      const boxesOf = (locator) =>
        locator.evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));
      await expect(async () => {
        const labels = await boxesOf(page.getByTestId('globe').getByText(/^[NSEULM]\d*$/));
        const controls = await boxesOf(page.getByRole('button', { name: /^Zoom|^Reset view/ }));
        expect(labels.length).toBeGreaterThan(4);
        expect(labels.filter((label) => controls.some((control) => overlaps(label, control)))).toEqual([]);
      }).toPass({ timeout: 10_000 });
      await page.getByRole('button', { name: /^E2, opposite/ }).click();
      await expect(page.getByTestId('center-details')).toBeInViewport({ ratio: 0.99 });
    }
  });
}

test('each wrap comes into sight, however far the ball was zoomed, and is kept over a restart', async ({
  page,
}) => {
  const stepper = page.getByTestId('wrap-step');
  const expectWrap = async (number, first, second) => {
    await expect(stepper).toContainText(new RegExp(`Wrap ${number} of 10${first}→${second}→`));
    for (const label of [first, second]) await expect(pin(page, label)).toBeInViewport({ ratio: 0.9 });
  };
  await tap(page, 'map-base');
  for (let zoom = 0; zoom < 4; zoom++) await button(page, 'Zoom in').click();
  await button(page, 'Next wrap').click();
  await expectWrap(1, 'U1', 'U3');
  for (let wrap = 2; wrap <= 10; wrap++) {
    await button(page, 'Next wrap').click();
    await expect(stepper).toContainText(`Wrap ${wrap} of 10`);
  }
  await reopen(page);
  await expectWrap(10, 'U7', 'U9');
  await expect(page.getByTestId('map-legend')).toContainText('9 wraps already added');
  await button(page, 'Next wrap').click();
  await expect(page.getByTestId('map-final')).toBeChecked();
  await expect(page.getByTestId('map-legend')).toContainText(/15 circles.*20 six-way.*30 four-way/);
});
