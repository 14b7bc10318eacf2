import * as fc from 'fast-check';
import { adviceShown } from '../../../testing/adviceShown';
import { CODES, SLIPS } from '../../../testing/markBall';
import { idealBall, layoutOf, lengthOn, measure, rowsOf, seededRandom } from '../../../testing/simulateBall';
import { benchOf } from '../../../testing/simulateMaker';
import { english, englishIn, japanese } from '../../../testing/words';
import { median, sum } from '../collections';

// Each sentence is checked against the rows by the simulator's own geometry, on audits at every stage of entry.

const RUNS = { numRuns: 250 };

/** Keeps the first `share` of the rows in the order of entry, less the sections that are skipped. */
function partOf(readings, share, skipped) {
  const rows = rowsOf(readings.division);
  const part = { ...readings, girth: [], pole: [], height: [], segment: [], edge: [] };
  for (const { kind, index } of rows.slice(0, Math.ceil(share * rows.length)))
    if (!skipped.includes(kind)) part[kind][index] = readings[kind][index];
  return part;
}

const auditsWith = (slips, read) =>
  fc
    .record({
      code: fc.constantFrom(...CODES),
      made: fc.subarray(slips, { maxLength: 2 }),
      seed: fc.nat(1e6),
      toleranceMm: fc.constantFrom(1, 1.5, 2, 2.5, 3),
      percent: fc.oneof(fc.constant(100), fc.integer({ min: 1, max: 100 })),
      skipped: fc.subarray(['girth', 'height']),
    })
    .map(({ code, made, seed, toleranceMm, percent, skipped }) => {
      const possible = made.filter((slip) => SLIPS[slip].includes(code));
      return partOf(
        { ...read(benchOf(code, possible, seededRandom(seed))), toleranceMm },
        percent / 100,
        skipped,
      );
    });

const audits = auditsWith(Object.keys(SLIPS), ({ readings }) => readings);

function screenOf(readings) {
  const ideal = idealBall(readings.division, readings.circumferenceMm);
  const rows = rowsOf(readings.division).map((row) => {
    const [valueMm, expectedMm] = [readings[row.kind][row.index], lengthOn(ideal, row.path)];
    const limitMm = readings.toleranceMm * (row.kind === 'girth' ? 2 : 1);
    const offMm = valueMm - expectedMm;
    return { ...row, valueMm, offMm, expectedMm, isFlagged: Math.abs(offMm) > limitMm + 0.05 - 1e-6 };
  });
  const filled = rows.filter(({ valueMm }) => valueMm !== undefined);
  const isBase = readings.division === 'C10' && readings.edge.length === 0;
  const onBall = Object.keys(isBase ? ideal.pins : layoutOf(readings.division).centers);
  return {
    ideal,
    filled,
    flagged: filled.filter(({ isFlagged }) => isFlagged),
    rowAt: (key) => rows.find(({ kind, index }) => kind === key.row && index === key.index),
    section: (name) => filled.filter(({ kind }) => kind === name),
    onBall: isBase ? onBall.filter((label) => !/[UL]/.test(label)) : onBall,
  };
}

const holds = (arbitrary, check) =>
  fc.assert(
    fc.property(arbitrary, (readings) => void check(adviceShown(readings), screenOf(readings), readings)),
    RUNS,
  );

test('the summary agrees with the rows, and a flagged row always has a way forward', () =>
  holds(audits, ({ summary, findings }, { flagged, section }, { division }) => {
    if (flagged.length > 0) {
      expect(summary).not.toMatch(/Every row|Nothing to correct|optional/);
      expect(findings).not.toEqual([]);
    } else expect(summary).not.toMatch(/Not every row/);
    if (findings.length > 0) expect(summary).not.toMatch(/nothing to correct/i);
    const isUnchecked = division[0] === 'S' && section('height').length < layoutOf(division).segments;
    expect(summary.includes('unchecked')).toBe(isUnchecked);
  }));

test('each pin moves once, by true lengths from pins that are on the ball and already in place', () =>
  holds(audits, ({ findings, cards }, { onBall }, { division, circumferenceMm }) => {
    const moves = findings.flatMap((finding) => finding.moves ?? (finding.moveMm ? [finding] : []));
    const order = moves.map(({ pin }) => pin);
    expect(new Set(order).size).toBe(order.length);
    const ideal = idealBall(
      division,
      findings.find(({ impliedMm }) => impliedMm)?.impliedMm ?? circumferenceMm,
    );
    for (const { pin, target } of moves) {
      for (const { from, lengthMm } of target.tapes) {
        expect(order.indexOf(from)).toBeLessThan(order.indexOf(pin));
        expect(lengthMm).toBeCloseTo(lengthOn(ideal, [from, pin]), 3);
      }
    }
    const named = cards
      .filter((_, at) => /pin|ring|drift/.test(findings[at].kind))
      .join()
      .match(/\b[EUL]\d+/g);
    expect(onBall).toEqual(expect.arrayContaining(named ?? []));
  }));

const TRUTHS = {
  reading: (finding, { rowAt }) => rowAt(finding).isFlagged,
  ambiguous: ({ measure: keys, suspects }, { rowAt }) =>
    suspects.length > 0 && keys.length > 0 && keys.every((key) => rowAt(key).valueMm === undefined),
  unexplained: (_, { flagged }) => flagged.length > 0,
  circumference: ({ impliedMm }, { ideal, filled }) => {
    const offsMm = filled.filter(({ kind }) => kind === 'girth' || kind === 'pole').map(({ offMm }) => offMm);
    return [sum(offsMm), median(offsMm)].some((offMm) => offMm * (impliedMm - ideal.circumferenceMm) > 0);
  },
  roundness: ({ girths, spreadMm }, { section }) => {
    const values = section('girth').map(({ valueMm }) => valueMm);
    if (!girths || values.length < 3) return spreadMm > 0;
    const isQuoted = Math.abs(values[girths.longest] - values[girths.shortest] - spreadMm) < 0.06;
    return isQuoted && values[girths.longest] === Math.max(...values);
  },
  chords: ({ rows }, { section }) => {
    const stretchOf = (kind) => median(section(kind).map(({ offMm, expectedMm }) => offMm / expectedMm));
    return rows.every((kind) => stretchOf(kind) < Math.max(0, stretchOf('pole')));
  },
  'tape-zero': ({ offsetMm }, { filled, section }) => {
    const isOff = (kind) => {
      const offsMm = section(kind).map(({ offMm }) => offMm);
      return [sum(offsMm), median(offsMm)].some((offMm) => offMm * offsetMm > 0);
    };
    const kinds = [...new Set(filled.map(({ kind }) => kind))];
    return kinds.filter(isOff).length > 1 && isOff(kinds[0]);
  },
};

test('every other finding is true of the rows', () =>
  holds(audits, ({ findings }, screen) =>
    expect(findings.filter((finding) => TRUTHS[finding.kind]?.(finding, screen) === false)).toEqual([]),
  ));

test('readings that one placing of the pins did give are never said to disagree', () =>
  holds(
    auditsWith(['one pin', 'many pins', 'S carried', 'obi high', 'obi drift', 'ring short'], ({ ball }) =>
      measure({ ...ball, bulges: [] }),
    ),
    ({ cards }) => expect(cards.join()).not.toMatch(/disagree/),
  ));

test('any numbers at all get whole sentences, in each language and unit', () => {
  const section = fc.array(fc.option(fc.integer({ min: 1, max: 20000 }).map((tenths) => tenths / 10)), {
    maxLength: 30,
    size: 'max',
  });
  const anything = fc.record({
    division: fc.constantFrom(...CODES),
    circumferenceMm: fc.integer({ min: 50, max: 1000 }),
    toleranceMm: fc.constantFrom(1, 3),
    ...Object.fromEntries(['girth', 'pole', 'height', 'segment', 'edge'].map((kind) => [kind, section])),
  });
  const languages = fc.constantFrom(english, englishIn('in'), japanese);
  fc.assert(
    fc.property(fc.oneof(anything, audits), languages, (readings, words) => {
      const { summary, cards } = adviceShown(readings, words);
      expect([summary, ...cards].join()).not.toMatch(/NaN|Infinity|undefined|\{\{|advice\./);
    }),
    RUNS,
  );
});
