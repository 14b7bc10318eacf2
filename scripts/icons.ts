import { chromium } from '@playwright/test';
import { divisionOf } from '../src/utils/divisions/table';
import { finalCirclesOf } from '../src/utils/divisions/wraps';
import { HOME } from '../src/utils/globe/orientation';
import { circlePaths, dotsPath } from '../src/utils/globe/paths';
import { projectionOf } from '../src/utils/globe/projection';
import { launchOptions } from './browser';

/** A C10 in gold on indigo, drawn by the app's own geometry. `share` is the ball's part of the picture's width. */
function iconSvg(share: number, background: string): string {
  const projection = {
    ...projectionOf({ orientation: HOME, zoom: 1 }, { width: 100, height: 100 }),
    radius: 50 * share,
  };
  const division = divisionOf('C10');
  const lines = finalCirclesOf(division).map((normal) => circlePaths(projection, normal)[0]);
  const pins = dotsPath(
    projection,
    division.centers.map((pin) => pin.point),
  );
  const ball = `<circle cx="500" cy="500" r="${500 * share}"`;
  return `<body style="margin:0;background:${background}"><svg viewBox="0 0 1000 1000" style="display:block">
    <radialGradient id="light" cx="38%" cy="32%" r="75%"><stop stop-color="#41609A"/><stop offset="1" stop-color="#1A2B4B"/></radialGradient>
    <clipPath id="ball">${ball}/></clipPath>${ball} fill="url(#light)"/>
    <g fill="none" stroke-linecap="round" clip-path="url(#ball)">
      <path d="${lines.join('')}" stroke="#E3B94F" stroke-width="${11 * share}"/>
      <path d="${pins}" stroke="#FAF6EE" stroke-width="${58 * share}"/>
    </g></svg>`;
}

const ICONS = [
  ['assets/icon.png', 1024, 0.78, '#FAF6EE'],
  ['assets/foreground.png', 1024, 0.56, 'transparent'],
  ['assets/ball.png', 384, 0.9, 'transparent'],
  ['public/icon-192.png', 192, 0.78, '#FAF6EE'],
  ['public/icon-512.png', 512, 0.72, '#FAF6EE'],
] as const;

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  for (const [path, size, share, background] of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(iconSvg(share, background));
    await page.screenshot({ path, omitBackground: background === 'transparent' });
  }
  await browser.close();
}

void drawIcons();
