import { createInstance, type TFunction } from 'i18next';
import { memoize } from '../collections';
import type { Millimetres } from '../length/decimal';
import { formatLength, LENGTH_STYLES, unbroken, type LengthStyle } from '../length/formatLength';
import type { Unit } from '../length/units';
import { en } from './en';
import type { Language, Translation } from './language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    interpolationFormatTypeMap: Record<LengthStyle, number | Millimetres> & { plain: number };
  }
}

/** All that the app can say. In the catalog a length is `{{name, style}}`, and is passed in millimetres. */
export type Words = {
  readonly t: TFunction;
  /** In the maker's unit, unless another is given. */
  readonly length: typeof formatLength;
  /** What a typed number without a unit means. */
  readonly unit: Unit;
  readonly language: Language;
  readonly dateTime: (iso: string) => string;
};

export type Catalog = { readonly language: Language; readonly translation: typeof en | Translation };

export const ENGLISH: Catalog = { language: 'en', translation: en };

const TRANSLATIONS: Record<Language, () => Promise<Catalog['translation']>> = {
  en: async () => en,
  ja: async () => (await import('./ja')).ja,
};

export const loadCatalog = async (language: Language): Promise<Catalog> => ({
  language,
  translation: await TRANSLATIONS[language](),
});

const dateTimeFormat = memoize(
  (locale: string) =>
    new Intl.DateTimeFormat(locale, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    }),
);

/** The region settles what the language leaves open, such as the order of day and month. */
export function createWords(
  { language, translation }: Catalog,
  unit: Unit,
  region: string | null = null,
): Words {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    showSupportNotice: false,
    // Nothing here is HTML.
    interpolation: { escapeValue: false },
  });
  for (const style of LENGTH_STYLES)
    i18n.services.formatter?.add(style, (value) =>
      unbroken(formatLength(value, style, unit)).replace(' ', translation.common.spaceBeforeUnit),
    );
  // The library's own number format needs Intl, which Hermes may lack.
  i18n.services.formatter?.add('plain', String);
  return {
    t: i18n.t,
    length: (lengthMm, style, other = unit) => formatLength(lengthMm, style, other),
    unit,
    language,
    dateTime: (iso) => dateTimeFormat(region ? `${language}-${region}` : language).format(new Date(iso)),
  };
}
