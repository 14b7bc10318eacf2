import { english } from '../../../testing/words';
import { createWords } from './words';

test('a length in a sentence is shown as the one formatter shows it', () => {
  expect(english.t('measurements.makersRule', { length: 70.25 })).toMatch(/^70.5 mm/);
  expect([-2.05, -0.04, 3].map((length) => english.length(length, 'deviation'))).toEqual([
    '−2.1',
    '0.0',
    '+3.0',
  ]);
  expect(english.length(55.506, 'fine')).toBe('55.5 mm');
});

test('plurals work without Intl.PluralRules, which Hermes may lack', () => {
  const missing = jest.replaceProperty(globalThis, 'Intl', {});
  const { t } = createWords({ unit: 'mm' });
  const shown = [1, 2].map((count) => t('audit.outliers', { count }));
  missing.restore();
  expect(shown).toEqual(['1 outlier', '2 outliers']);
});
