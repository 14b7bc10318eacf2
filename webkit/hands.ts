import assert from 'node:assert/strict';
import { By, error, type WebDriver, type WebElement } from 'selenium-webdriver';
import { DOUBLE_TAP_MS } from '../components/doubleTap';

// Finding, tapping and typing through WebDriver, which by itself waits for nothing.

const TIMEOUT_MS = 30_000;
const POLL_MS = 50;

export const testId = (id: string): By => By.css(`[data-testid="${id}"]`);

export const button = (name: string): By =>
  By.xpath(`//*[@role="button"][@aria-label="${name}" or .//text()="${name}"]`);

/** Repeats a step until it no longer throws, as when its control has yet to appear or is still covered. */
export async function eventually<T>(step: () => Promise<T>): Promise<T> {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await step();
    } catch (failure) {
      if (failure instanceof error.NoSuchSessionError || Date.now() > deadline) throw failure;
      await new Promise((resume) => setTimeout(resume, POLL_MS));
    }
  }
}

/** Screens further back in the stack stay in the page, hidden. */
export async function shown(driver: WebDriver, control: By): Promise<WebElement[]> {
  const matches = await driver.findElements(control);
  // WebKit's driver passes an element only as an argument of its own, and not within a list.
  return driver.executeScript(
    (...all: Element[]) =>
      all.filter((one) => one.getClientRects().length > 0 && !one.closest('[aria-hidden=true]')),
    ...matches,
  );
}

async function first(driver: WebDriver, control: By): Promise<WebElement> {
  const [element] = await shown(driver, control);
  assert.ok(element, `Nothing shows for ${control}`);
  return element;
}

export const find = (driver: WebDriver, control: By): Promise<WebElement> =>
  eventually(() => first(driver, control));

/** Pauses afterwards, so that the next tap is never the second of a double tap. */
export async function tap(driver: WebDriver, control: By): Promise<void> {
  await eventually(async () => (await first(driver, control)).click());
  await driver.sleep(DOUBLE_TAP_MS);
}

/** Types into whatever has the focus, and leaves its selection alone. */
export const type = (driver: WebDriver, ...keys: string[]): Promise<void> =>
  driver
    .actions()
    .sendKeys(...keys)
    .perform();

export const seeText = (driver: WebDriver, control: By, text: RegExp): Promise<void> =>
  eventually(async () => assert.match(await (await first(driver, control)).getProperty('textContent'), text));

export const seeValue = (driver: WebDriver, control: By, value: string): Promise<void> =>
  eventually(async () => assert.equal(await (await first(driver, control)).getProperty('value'), value));

/** WebDriver sizes the window, of which the browser's toolbar takes a part. */
export async function setViewport(driver: WebDriver, size: { width: number; height: number }): Promise<void> {
  const toolbar = await driver.executeScript<number>(() => outerHeight - innerHeight);
  await driver
    .manage()
    .window()
    .setRect({ width: size.width, height: size.height + toolbar });
  await eventually(async () => assert.equal(await driver.executeScript(() => innerHeight), size.height));
}
