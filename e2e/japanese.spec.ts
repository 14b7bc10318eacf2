import { readdirSync, readFileSync } from 'node:fs';
import { expect, test as plainTest } from '@playwright/test';
import { TAB_NAMES } from '../src/components/routes';
import { DIVISION_CODES } from '../src/utils/divisions/table';
import { UNITS } from '../src/utils/length/units';
import { layOutSheet } from '../src/utils/strip/sheet';
import { writePdf } from '../src/utils/strip/writePdf';
import { shippedLettering } from '../testing/fonts';
import { leftInEnglish } from '../testing/leftInEnglish';
import { japaneseIn } from '../testing/words';
import { test } from './fixtures';
import { createProject, download, openFromMenu, tap, untilControlled, waitForPdfPreview } from './maker';
import { readPdf, textOf } from './readPdf';

// Nothing here looks at a letter on the screen, so a machine needs no Japanese font.

const SCRIPTS = 'dist/_expo/static/js/web';
/** A minifier may write 赤道 either way. */
const holdsCatalog = (script) => /赤道|\\u8d64\\u9053/i.test(readFileSync(`${SCRIPTS}/${script}`, 'utf8'));
const catalogScripts = () => readdirSync(SCRIPTS).filter(holdsCatalog);

const pageLabels = (page) => page.evaluate(() => [document.documentElement.lang, document.title]);

test('an English device fetches Japanese only when it is chosen, and is told if that fails', async ({
  browser,
  baseURL,
}) => {
  // Not the fixture's page, which would object to the failed request.
  const page = await (await browser.newContext({ serviceWorkers: 'block', locale: 'en-GB' })).newPage();
  const [catalog, ...others] = catalogScripts();
  expect(others).toEqual([]);
  let requests = 0;
  await page.route(`**/${catalog}`, (route) => (++requests % 2 === 1 ? route.abort() : route.continue()));
  await page.goto(baseURL);
  await openFromMenu(page, 'settings');
  expect([requests, await pageLabels(page)]).toEqual([0, ['en', 'Temari Planning']]);
  await tap(page, 'language-ja');
  await expect(page.getByTestId('toast')).toContainText('Not saved');
  await tap(page, 'language-ja');
  await expect.poll(() => pageLabels(page)).toEqual(['ja', '手まりプランニング']);
  // At a launch, too, a failure leaves a working app.
  await page.reload();
  await expect(page.getByTestId('language-en')).toBeChecked();
  await page.context().close();
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP', serviceWorkers: 'allow' });

  test('every tab and the PDF are in Japanese, with the network off', async ({ page, context }) => {
    await untilControlled(page);
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await context.setOffline(true);
    await page.reload();
    await createProject(page, 'C10', '３２．７ｃｍ', '菊');
    expect(await pageLabels(page)).toEqual(['ja', '手まりプランニング']);
    for (const tab of TAB_NAMES) await tap(page, `tab-${tab}`);
    await tap(page, 'tab-strip');
    await waitForPdfPreview(page);
    const words = await page
      .locator('#root *')
      .evaluateAll((elements) =>
        elements.flatMap((element) => [
          element.childElementCount === 0 ? element.textContent : '',
          ...['aria-label', 'title', 'alt', 'placeholder'].map((name) => element.getAttribute(name) ?? ''),
        ]),
      );
    expect(words).toContain('1. 用意するもの');
    expect(words.filter((text) => leftInEnglish(text).length > 0)).toEqual([]);
    const pdf = await readPdf(await download(page, page.getByTestId('strip-share')));
    expect([textOf(pdf).includes('地割りテープ'), pdf.pictures]).toEqual([true, []]);
  });
});

for (const division of DIVISION_CODES) {
  plainTest(
    `${division}: the Japanese sheet is one small page, with no English and no letter missing`,
    async () => {
      for (const [at, unit] of UNITS.entries()) {
        const request = {
          name: '祖母の米寿のお祝いに贈る、紅白の八重菊と麻の葉模様の手まり（絹糸、春の教室で二度目の挑戦）',
          division,
          circumferenceMm: [200, 400, 700][at],
          paper: unit === 'in' ? 'letter' : 'a4',
          scale: unit === 'mm' ? 1 : 1.03,
        };
        const { bytes, isWhole } = await writePdf(layOutSheet(request, japaneseIn(unit)), shippedLettering);
        const pdf = await readPdf(bytes);
        expect([pdf.pages, isWhole]).toEqual([1, true]);
        expect(textOf(pdf)).toContain('赤道');
        expect(leftInEnglish([pdf.title, ...pdf.texts.map(({ text }) => text)].join(' '))).toEqual([]);
        expect(bytes.length).toBeLessThan(50_000);
      }
    },
  );
}
