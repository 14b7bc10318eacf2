import { test as base, expect } from '@playwright/test';
import { serveFolder } from '../scripts/staticServer';

const PLAYWRIGHT_NOTE = 'Service Worker registration blocked by Playwright';

/** Every test starts on the built app, and fails on a console warning or a request to another origin. */
export const test = base.extend<{ site: string }>({
  site: ['dist', { option: true }],
  baseURL: async ({ site }, provide) => {
    const { url, server } = await serveFolder(site);
    await provide(url);
    server.close();
    server.closeAllConnections();
  },
  page: async ({ page, context, baseURL }, provide) => {
    const problems: string[] = [];
    context.on('console', (message) => {
      if (['warning', 'error'].includes(message.type()) && message.text() !== PLAYWRIGHT_NOTE)
        problems.push(message.text());
    });
    context.on('weberror', (error) => problems.push(String(error.error())));
    context.on('request', (request) => {
      const url = request.url().replace(/^blob:/, '');
      if (/^(http|ws)/.test(url) && !url.startsWith(baseURL as string)) problems.push(`Request to ${url}`);
    });
    await page.goto('./');
    await provide(page);
    expect(problems).toEqual([]);
  },
});
