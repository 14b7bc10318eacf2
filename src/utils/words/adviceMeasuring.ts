import type { Finding, RowKey, Suspicion } from '../audit/findings';
import { readingOf, type Readings } from '../audit/readings';
import type { AuditRow, RowKind } from '../divisions/definition';
import { rowAt, rowsOfKind } from '../divisions/rows';
import { divisionOf } from '../divisions/table';
import { likelyMeaning } from '../length/likelyMeaning';
import { lengthOf } from '../length/share';
import type { Unit } from '../length/units';
import { twoSentences, type AdviceText } from './adviceText';
import { joined, rowName } from './names';
import type { Words } from './words';

type Rereading = Extract<Finding, { kind: 'reading' }>;
type NextStep = 'girth' | 'shape' | 'height' | 'heights' | 'around' | 'ease' | 'betweenLines' | 'typing';

/** More rows than this are named by their sections. */
const MOST_ROWS_TO_NAME = 4;

function listed(items: readonly string[], words: Words): string {
  const last = items[items.length - 1];
  return items.length > 1
    ? words.t('advice.ambiguous.and', { others: joined(items.slice(0, -1), words), last })
    : last;
}

export const sectionNames = (kinds: readonly RowKind[], words: Words): string =>
  listed(
    [...new Set(kinds)].map((kind) => words.t(`advice.section.${kind}`)),
    words,
  );

export const hasBlanks = (kind: RowKind, readings: Readings): boolean =>
  rowsOfKind(divisionOf(readings.division), kind).some((row) => readingOf(row, readings) === null);

/** The same readings bring the same advice, so it has to say how to go on if the reading stands. */
function nextStepFor(row: AuditRow, { reason }: Rereading, readings: Readings, unit: Unit): NextStep {
  const valueMm = readingOf(row, readings) ?? 0;
  const expectedMm = lengthOf(row.share, readings.circumferenceMm).toNumber();
  if (reason === 'earlier') return 'betweenLines';
  if (reason === 'scale' || (reason === 'stray' && likelyMeaning(valueMm, expectedMm, unit))) return 'typing';
  if (row.kind === 'girth' || row.kind === 'height') return row.kind;
  if (row.kind === 'pole') return 'shape';

  if (reason === 'borderline') return 'ease';
  return valueMm > expectedMm && hasBlanks('height', readings) ? 'heights' : 'around';
}

export function rereadingText(finding: Rereading, readings: Readings, words: Words): AdviceText {
  const { t } = words;
  const row = rowAt(divisionOf(readings.division), finding.row, finding.index);
  const expected = lengthOf(row.share, readings.circumferenceMm);
  const pin = row.pins[row.pins.length - 1]?.label ?? '';
  return {
    headline: t(`advice.reading.headline.${row.kind}`, { row: rowName(row, words) }),
    detail: twoSentences(
      t(`advice.reading.${finding.reason}`, { value: readingOf(row, readings) ?? 0, expected }),
      t(`advice.reading.ifSame.${nextStepFor(row, finding, readings, words.unit)}`, { pin, expected }),
      words,
    ),
  };
}

function rowNames(keys: readonly RowKey[], readings: Readings, words: Words): string {
  const division = divisionOf(readings.division);
  const rows = keys.map(({ row, index }) => rowAt(division, row, index));
  const isFew = rows.length <= MOST_ROWS_TO_NAME && rows.every((row) => row.pins.length > 0);
  const isWholeSection = rows.length === rowsOfKind(division, rows[0].kind).length;
  return isFew && !isWholeSection
    ? listed(
        rows.map((row) => rowName(row, words)),
        words,
      )
    : sectionNames(
        rows.map(({ kind }) => kind),
        words,
      );
}

function suspectNames(suspects: readonly Suspicion[], words: Words): string {
  const { t } = words;
  const pins = suspects.flatMap((suspect) => (suspect.kind === 'pin' ? [suspect.pin] : []));
  return [
    ...suspects.flatMap(({ kind }) => (kind === 'pin' ? [] : [t(`advice.ambiguous.suspect.${kind}`)])),
    ...(pins.length > 0
      ? [t('advice.ambiguous.suspect.pin', { count: pins.length, pins: listed(pins, words) })]
      : []),
  ].join(t('advice.ambiguous.or'));
}

export const ambiguityText = (
  { suspects, measure }: Extract<Finding, { kind: 'ambiguous' }>,
  readings: Readings,
  words: Words,
): AdviceText => ({
  headline: words.t('advice.ambiguous.headline', { rows: rowNames(measure, readings, words) }),
  detail: words.t('advice.ambiguous.detail', { suspects: suspectNames(suspects, words) }),
});
