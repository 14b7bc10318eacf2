import { createInstance, type TFunction } from 'i18next';
import type { Millimetres } from '../length/decimal';
import { formatLength, LENGTH_STYLES, type LengthStyle } from '../length/formatLength';
import type { Unit } from '../length/units';
import type { Settings } from '../storage/settings';
import { en } from './en';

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
};

export function createWords({ unit }: Settings): Words {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    showSupportNotice: false,
    // Nothing here is HTML.
    interpolation: { escapeValue: false },
  });
  for (const style of LENGTH_STYLES)
    i18n.services.formatter?.add(style, (value) => formatLength(value, style, unit));
  // The library's own number format needs Intl, which Hermes may lack.
  i18n.services.formatter?.add('plain', String);
  return { t: i18n.t, length: (lengthMm, style, other = unit) => formatLength(lengthMm, style, other), unit };
}
