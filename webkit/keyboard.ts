import assert from 'node:assert/strict';
import type { By, WebDriver } from 'selenium-webdriver';
import { eventually, find } from './hands';

// WebKitGTK has no keyboard on its screen. Safari's leaves the page its size and shortens the visual viewport.

/** A height of 0 takes it away again. */
export const raiseKeyboard = (driver: WebDriver, height: number): Promise<void> =>
  driver.executeScript((covered: number) => {
    Object.defineProperty(visualViewport, 'height', { value: innerHeight - covered, configurable: true });
    visualViewport?.dispatchEvent(new Event('resize'));
  }, height);

export const seeAboveKeyboard = (driver: WebDriver, control: By): Promise<void> =>
  eventually(async () => {
    const isInSight = await driver.executeScript(
      (element: Element) => {
        const { left, right, bottom } = element.getBoundingClientRect();
        const found = document.elementFromPoint((left + right) / 2, bottom - 2);
        return bottom <= (visualViewport as VisualViewport).height && element.contains(found);
      },
      await find(driver, control),
    );
    assert.ok(isInSight, `${control} is covered`);
  });
