import { english, japanese, japaneseIn } from '../../../testing/words';
import { createWords, ENGLISH, loadCatalog } from './words';

test('a length in a sentence is shown as the one formatter shows it', () => {
  expect(english.t('measurements.makersRule', { length: 70.25 })).toMatch(/^70.5 mm/);
  expect([-2.05, -0.04, 3].map((length) => english.length(length, 'deviation'))).toEqual([
    '−2.1',
    '0.0',
    '+3.0',
  ]);
  expect(english.length(55.506, 'fine')).toBe('55.5 mm');
});

test.each([
  ['en', ['0 outliers', '1 outlier', '2 outliers']],
  ['ja', ['範囲外0', '範囲外1', '範囲外2']],
])(
  'plurals in %s are right with Intl, and without it or its PluralRules, which Hermes may lack',
  async (language, expected) => {
    const catalog = await loadCatalog(language);
    // i18next complains of a missing Intl, and carries on.
    jest.spyOn(console, 'error').mockImplementation();
    for (const intl of [Intl, {}, undefined]) {
      const replaced = jest.replaceProperty(globalThis, 'Intl', intl);
      const { t } = createWords(catalog, 'mm');
      const shown = [0, 1, 2].map((count) => t('audit.outliers', { count }));
      replaced.restore();
      expect(shown).toEqual(expected);
    }
  },
);

test('a date is in the app’s language, and in the order of the device’s region', () => {
  const iso = new Date(2027, 0, 6, 15, 4).toISOString();
  expect(japanese.dateTime(iso)).toBe('2027年1月6日 15:04');
  expect(createWords(ENGLISH, 'mm', 'GB').dateTime(iso)).toBe('6 Jan 2027, 15:04');
  for (const region of ['US', 'JP', null])
    expect(createWords(ENGLISH, 'mm', region).dateTime(iso)).toMatch(/Jan.* 2027/);
});

test('a length in a Japanese sentence cannot break across lines', () => {
  expect(japaneseIn('in').t('audit.keys.expected', { expectedMm: 241.3 })).toBe('基準9\u00A01/2\u00A0in');
});
