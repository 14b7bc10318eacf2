import type { en } from './en';

export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own script, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ja: '日本語' };

/** The first of the device's languages that the app speaks. */
export const preferredLanguage = (deviceLanguages: readonly string[]): Language =>
  deviceLanguages.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';

type Bare<Key> = Key extends `${string}_one` ? never : Key extends `${infer Stem}_other` ? Stem : Key;
type Uncounted<Part> = {
  readonly [Key in keyof Part as Bare<Key>]: Part[Key] extends string ? string : Uncounted<Part[Key]>;
};

/**
 * The English catalog's keys, for a language without plurals: `x_one` and `x_other` become one `x`.
 * i18next falls back on that bare key, whereas without Intl.PluralRules it would miss a lone `x_other` at 1.
 */
export type Translation = Uncounted<typeof en>;
export type Translated<Part extends keyof Translation> = Translation[Part];
