import { existsSync } from 'node:fs';
import { chromium, type LaunchOptions } from '@playwright/test';
import { canUseApt, findOnPath, installByApt } from './programs';
import { run } from './run';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const findBrowser = (): string | undefined =>
  [...NAMES.map(findOnPath), chromium.executablePath()].find((file) => file && existsSync(file));

export function installBrowser(): void {
  if (findBrowser()) return;
  if (canUseApt()) installByApt('chromium');
  else run('npx playwright install chromium');
}

export const launchOptions = (): LaunchOptions => ({
  executablePath: findBrowser(),
  args: ['--disable-quic'],
});
