import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { WebDriver } from 'selenium-webdriver';
import { writeServiceWorker } from '../scripts/serviceWorker';

// WebKit's driver has no console log and no preload script, so the page has to keep its own record.
// The record is in sessionStorage to outlast a reload.
const WATCHER = `<script>{
  sessionStorage.problems ??= '[]';
  const note = (text) => (sessionStorage.problems = JSON.stringify([...JSON.parse(sessionStorage.problems), text]));
  addEventListener('error', (event) => note(event.message ?? 'Did not load: ' + event.target.outerHTML), true);
  addEventListener('unhandledrejection', (event) => note(String(event.reason)));
  console.warn = console.error = (...parts) => note(parts.join(' '));
}</script>`;

/** Copies the build, and adds a script that notes errors and warnings before any of the app runs. */
export async function copyWithWatcher(build: string, site: string): Promise<void> {
  cpSync(build, site, { recursive: true });
  const page = path.join(site, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${WATCHER}</head>`));
  // The worker holds the hash of each file.
  await writeServiceWorker(site);
}

/** The problems since the last call. It throws on a page that has no watcher. */
export async function takeProblems(driver: WebDriver): Promise<string[]> {
  return JSON.parse(
    await driver.executeScript<string>(() => {
      const { problems } = sessionStorage;
      sessionStorage.problems &&= '[]';
      return problems;
    }),
  );
}
