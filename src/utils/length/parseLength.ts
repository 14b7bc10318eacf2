import { mm, type Millimetres } from './decimal';
import { toMillimetres, UNITS, type Unit } from './units';

export type LengthProblem =
  { readonly code: 'notALength' } | { readonly code: 'thousand'; readonly digits: string };

export type ParsedLength =
  | {
      readonly kind: 'length';
      readonly valueMm: number;
      readonly unit: Unit;
      /** The unit was typed, and not taken from the settings. */
      readonly hasUnit: boolean;
      /** It ends in its decimal mark, so more digits were on their way. */
      readonly isCutShort: boolean;
    }
  | { readonly kind: 'empty' }
  | { readonly kind: 'invalid'; readonly problem: LengthProblem };

export const MAX_LENGTH_TEXT = 40;

const UNIT_NAMES: Record<Unit, RegExp> = {
  mm: /(mm|ミリ)$/i,
  cm: /(cm|センチ)$/i,
  in: /(in\.?|inch|inches|インチ|["”“″]|['’]{2})$/i,
};
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)(?:\s+|\s*-\s*))?(\d+)\s*[/⁄]\s*(\d+)$/;
const FULL_WIDTH = /[！-～㎜㎝]/g;
/** Spelt out without a gap, 9½ would become 91/2. */
const FRACTION_SIGNS = /[¼-¾⅐-⅞]/g;
/** Only 1,000 is both a possible length and a possible grouping of thousands. */
const THOUSAND = /^1[.,]000$/;

const invalid = (problem: LengthProblem): ParsedLength => ({ kind: 'invalid', problem });

/** An improper fraction is refused, because 91/2 is probably 9 1/2 without its space. */
function figureOf(digits: string): Millimetres | null {
  if (DECIMAL.test(digits)) return mm(digits.replace(',', '.'));
  const [, whole = '0', top, bottom] = FRACTION.exec(digits) ?? [];
  return Number(top) < Number(bottom) ? mm(top).div(bottom).plus(whole) : null;
}

/** Reads a typed length: a point, a comma or a fraction; in mm, cm or inches; half or full width. */
export function parseLength(typed: string, defaultUnit: Unit = 'mm'): ParsedLength {
  if (typed.trim().length > MAX_LENGTH_TEXT) return invalid({ code: 'notALength' });
  const text = typed
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(FRACTION_SIGNS, (sign) => ` ${sign.normalize('NFKC')}`)
    .replace(/[。、]/g, '.')
    .trim();
  if (text === '') return { kind: 'empty' };
  const typedUnit = UNITS.find((name) => UNIT_NAMES[name].test(text));
  const unit = typedUnit ?? defaultUnit;
  const digits = text.replace(UNIT_NAMES[unit], '').trim();
  const figure = figureOf(digits);
  if (!figure) return invalid({ code: 'notALength' });
  if (THOUSAND.test(digits) && unit === 'mm') return invalid({ code: 'thousand', digits });
  return {
    kind: 'length',
    valueMm: toMillimetres(figure, unit),
    unit,
    hasUnit: typedUnit !== undefined,
    isCutShort: /\d[.,]$/.test(text),
  };
}
