import { mm } from './decimal';

export type LengthProblem =
  { readonly code: 'notALength' } | { readonly code: 'thousand'; readonly digits: string };

export type ParsedLength =
  | {
      readonly kind: 'length';
      readonly valueMm: number;
      readonly hasUnit: boolean;
      /** It ends in its decimal mark, so more digits were on their way. */
      readonly isCutShort: boolean;
    }
  | { readonly kind: 'empty' }
  | { readonly kind: 'invalid'; readonly problem: LengthProblem };

export const MAX_LENGTH_TEXT = 40;

const LENGTH = /^(\d+[.,]?\d*|[.,]\d+)\s*(mm|cm)?$/i;
const FULL_WIDTH = /[！-～㎜㎝]/g;
/** Only 1,000 is both a possible length and a possible grouping of thousands. */
const THOUSAND = /^1[.,]000$/;

const invalid = (problem: LengthProblem): ParsedLength => ({ kind: 'invalid', problem });

/** Reads a typed length: point or comma, mm or cm, half or full width. */
export function parseLength(typed: string): ParsedLength {
  const text = typed
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(/[。、]/g, '.')
    .trim();
  if (text === '') return { kind: 'empty' };
  const match = text.length <= MAX_LENGTH_TEXT && LENGTH.exec(text);
  if (!match) return invalid({ code: 'notALength' });
  const [, digits, unit] = match;
  const isCentimetres = unit?.toLowerCase() === 'cm';
  if (THOUSAND.test(digits) && !isCentimetres) return invalid({ code: 'thousand', digits });
  const valueMm = mm(digits.replace(',', '.')).times(isCentimetres ? 10 : 1);
  return {
    kind: 'length',
    valueMm: valueMm.toNumber(),
    hasUnit: unit !== undefined,
    isCutShort: /[.,]$/.test(text),
  };
}
