import type { AuditRow, DivisionDef, Pin } from '../divisions/definition';
import { pairName } from '../divisions/pins';
import type { Words } from './words';

export const divisionName = ({ wording, segments }: DivisionDef, { t }: Words): string =>
  t(`division.name.${wording}`, { segments });

export const pinWithColor = ({ label, color }: Pin, { t }: Words): string =>
  t('division.pinWithColor', { label, color: t(`division.color.${color}`) });

export const joined = (items: readonly string[], { t }: Words): string =>
  items.join(t('common.listSeparator'));

/** Leaves out the absent ones. Not every language puts a space between sentences. */
export const sentences = (parts: readonly (string | false | null | undefined)[], { t }: Words): string =>
  parts.filter(Boolean).join(t('common.sentenceSeparator'));

/** By its pins and, where those do not fix the path, by where it crosses the obi. */
export function rowName({ pins, over }: AuditRow, { t }: Words): string {
  if (over.length === 0) return pins.length > 0 ? pairName(pins) : t('division.roundObi');
  const place = over.length > 1 ? t('division.midway', { pins: pairName(over) }) : over[0].label;
  return pins.length > 0
    ? t('division.routeOver', { pins: pairName(pins), place })
    : t('division.roundPoles', { place });
}
