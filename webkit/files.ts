import { By, type WebDriver } from 'selenium-webdriver';
import { tap } from './hands';

// WebDriver cannot work the system's file dialogs, so both of these step in where the dialog would open.

/** The text of the file that a control offers for download. */
export async function download(driver: WebDriver, control: By): Promise<string> {
  await driver.executeScript(`
    window.offered = new Promise((resolve) => {
      HTMLAnchorElement.prototype.click = function () {
        delete HTMLAnchorElement.prototype.click;
        resolve(this.download && fetch(this.href).then((file) => file.text()));
      };
    });`);
  await tap(driver, control);
  return driver.executeScript('return window.offered');
}

export async function pickFile(driver: WebDriver, control: By, file: string): Promise<void> {
  // An automated WebKit cancels its chooser at once. That shows that it opened, and the app must not hear of it.
  await driver.executeScript(`
    window.chooser = new Promise((resolve) =>
      addEventListener('cancel', (event) => (event.stopPropagation(), resolve()), { capture: true, once: true }));`);
  await tap(driver, control);
  await driver.executeScript('return window.chooser');
  await driver.findElement(By.css('input[type=file]')).sendKeys(file);
}
