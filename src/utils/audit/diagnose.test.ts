import * as fc from 'fast-check';
import sharedBalls from '../../../testing/cases/faulty-balls.json';
import {
  faultsOf,
  faultyBall,
  idealBall,
  measure,
  movePin,
  scatterPin,
  seededRandom,
  tangent,
} from '../../../testing/simulateBall';
import { range } from '../collections';
import { DIVISION_CODES } from '../divisions/table';
import { adviceFor } from '../words/advice';
import { diagnose } from './diagnose';
import { evaluateAudit } from './evaluate';

const share = (items, isTrue) => items.filter(isTrue).length / items.length;
const named = (findings) =>
  findings
    .map(({ kind, pin, row, index }) => [kind, pin, row, index].join())
    .sort()
    .join(' ');
const headlines = (readings) => diagnose(readings).map((finding) => adviceFor(finding, readings).headline);
const mapRows = (readings, change) => ({
  ...readings,
  ...Object.fromEntries(['pole', 'segment', 'edge'].map((kind) => [kind, readings[kind].map(change)])),
});

const random = seededRandom(7);
const freshBalls = DIVISION_CODES.flatMap((code) =>
  faultsOf(code).flatMap((fault) => range(60).map(() => ({ fault, ...faultyBall(code, fault, random) }))),
);

describe.each([
  ['the 520 reference balls', sharedBalls],
  ['1560 newly simulated balls', freshBalls],
])('on %s', (_, balls) => {
  const results = balls.map((ball) => ({ ...ball, found: diagnose(ball.readings) }));
  const isExact = (ball) => named(ball.found) === named(ball.findings);
  const groupOf = (ball) => `${ball.readings.division} ${ball.fault}`;

  test('it names exactly the true fault on 98% of all and 95% of each group', () => {
    expect(share(results, isExact)).toBeGreaterThanOrEqual(0.98);
    const weakGroups = [...new Set(results.map(groupOf))].filter(
      (group) =>
        share(
          results.filter((ball) => groupOf(ball) === group),
          isExact,
        ) < 0.95,
    );
    expect(weakGroups).toEqual([]);
  });

  test('95 moves in 100 are right to 1 mm', () => {
    const errors = results.flatMap(({ findings, found }) =>
      findings
        .filter(({ kind }) => kind === 'pin')
        .map(({ pin, moveMm }) => {
          const advised = found.find((finding) => finding.pin === pin)?.moveMm ?? [0, 0, 0];
          return Math.hypot(...moveMm.map((value, axis) => value - advised[axis]));
        }),
    );
    expect(share(errors, (error) => error <= 1)).toBeGreaterThanOrEqual(0.95);
  });
});

/** Acts on the words alone, as a maker does, with a hand that is 0.3 mm unsteady. */
function follow(headline, ball) {
  const [, pin, distance, heading] = /^Move (\w+) about ([\d.]+) mm, (.+)\.$/.exec(headline) ?? [];
  if (!pin) return ball;
  const { pins } = idealBall(ball.code, ball.circumferenceMm);
  const landmarks = heading.match(/\b([NS]|[EUL]\d+)\b/g).map((label) => tangent(pins[pin], pins[label], 1));
  const way = [0, 1, 2].map((axis) => landmarks.reduce((total, landmark) => total + landmark[axis], 0));
  return scatterPin(movePin(ball, pin, tangent(pins[pin], way, Number(distance))), pin, random);
}

test.each(['one-pin', 'two-pins', 'misread', 'circumference'])(
  'after following the advice for %s, 95 balls in 100 are Complete',
  (fault) => {
    const statuses = freshBalls
      .filter((made) => made.fault === fault)
      .map(({ ball, readings }) => {
        const advice = headlines(readings);
        const circumferenceMm = Number(
          /fit a ([\d.]+) mm ball/.exec(advice.join())?.[1] ?? readings.circumferenceMm,
        );
        const mended = advice.reduce((so, headline) => follow(headline, so), ball);
        return evaluateAudit({ ...measure(mended, random), circumferenceMm }, Array(6).fill(true)).status;
      });
    expect(share(statuses, (status) => status === 'Complete')).toBeGreaterThanOrEqual(0.95);
  },
);

describe('faults that makers meet', () => {
  test.each(['S10', 'C10'])('%s: passing segments that add up', (code) => {
    const readings = { ...measure(idealBall(code, 230)), segment: [25, 25, 25, 25, 25, 21, 21, 21, 21, 21] };
    expect(evaluateAudit(readings, Array(6).fill(true)).status).toBe('Complete');
    expect(headlines(readings)).toEqual(['The errors add up: E6 is about 10 mm past its place.']);
  });

  test('an obi stepped out with a rounded length is not taken for one misreading', () => {
    const readings = { ...measure(idealBall('S10', 230)), segment: [...Array(9).fill(22.5), 27.5] };
    expect(headlines(readings)).toEqual(['The errors add up: E10 is about 4.5 mm short of its place.']);
  });

  test('C10 centers pinned at C/6', () => {
    const ideal = idealBall('C10', 400);
    const ring = Object.keys(ideal.pins).filter((label) => /^[UL]/.test(label));
    const ball = ring.reduce(
      (so, label) =>
        movePin(so, label, tangent(so.pins[label], [0, 0, label[0] === 'U' ? 1 : -1], 70.483 - 400 / 6)),
      ideal,
    );
    expect(headlines(measure(ball, seededRandom(1)))).toEqual([
      'Move all ten ring pins about 4 mm away from their pole.',
    ]);
  });

  test.each(DIVISION_CODES)('%s: every reading 3 mm over', (code) => {
    for (const toleranceMm of [1, 2, 3]) {
      const readings = { ...mapRows(measure(idealBall(code, 327)), (value) => value + 3), toleranceMm };
      expect(headlines(readings)).toEqual(['Check where the tape’s zero is.']);
    }
  });
});

describe('in bench words', () => {
  const ideal = idealBall('C10', 400);
  const [toN, toU5] = ['N', 'U5'].map((label) => tangent(ideal.pins.U3, ideal.pins[label], 1));
  const offBy = (sizeMm) =>
    measure(
      movePin(
        ideal,
        'U3',
        tangent(
          ideal.pins.U3,
          toN.map((value, axis) => value + toU5[axis]),
          -sizeMm,
        ),
      ),
    );

  test('a pin, a reading and a size', () => {
    expect(headlines(offBy(4))).toEqual(['Move U3 about 4 mm, toward the gap between N and U5.']);
    const misread = measure(ideal);
    misread.edge[20] += 7;
    expect(headlines(misread)).toEqual(['Measure L2–L4 again; the edges around it agree.']);
    expect(headlines({ ...measure(idealBall('C10', 335)), circumferenceMm: 327 })).toEqual([
      'These readings fit a 335 mm ball.',
    ]);
  });

  test('a pin far off is still one finding', () => {
    expect(diagnose(offBy(18))).toMatchObject([{ kind: 'pin', pin: 'U3' }]);
  });

  test('a partly filled audit gives a finding once its readings support one', () => {
    const upTo = (count) => ({ ...offBy(5), pole: [], segment: [], edge: offBy(5).edge.slice(0, count) });
    expect(diagnose(upTo(1))).toEqual([]);
    expect(diagnose(upTo(2))).toMatchObject([{ kind: 'ambiguous' }]);
    expect(diagnose(upTo(7))).toMatchObject([{ kind: 'pin', pin: 'U3' }]);
  });

  test('two causes that fit equally well are both named, and neither is advised', () => {
    const readings = { ...measure(idealBall('S4', 400)), segment: [100, 95, 100, 105] };
    const [finding, ...others] = diagnose(readings);
    expect([finding.kind, others]).toEqual(['ambiguous', []]);
    expect(
      finding.options.map((option) =>
        option
          .map(({ pin }) => pin)
          .sort()
          .join(),
      ),
    ).toEqual(expect.arrayContaining(['E1,E2', 'E3,E4']));
  });

  test('scattered readings get no guess', () => {
    expect(headlines(mapRows(measure(ideal), (value, at) => value + [4, -5, 3, -4, 2][at % 5]))).toEqual([
      'No simple cause fits these readings.',
    ]);
  });
});

test('any readings at all give finite, readable findings, and an outlier is never passed over', () => {
  const values = (count) =>
    fc.array(
      fc.option(
        fc.integer({ min: 1, max: 10000 }).map((tenths) => tenths / 10),
        { freq: 2 },
      ),
      { maxLength: count },
    );
  const anyReadings = fc.record({
    division: fc.constantFrom(...DIVISION_CODES),
    circumferenceMm: fc.integer({ min: 100, max: 1000 }),
    toleranceMm: fc.constantFrom(1, 2, 3),
    pole: values(4),
    segment: values(10),
    edge: values(30),
  });
  fc.assert(
    fc.property(anyReadings, (readings) => {
      const advice = diagnose(readings).map((finding) => adviceFor(finding, readings));
      expect(JSON.stringify(advice)).not.toMatch(/NaN|Infinity|undefined|-\d/);
      if (evaluateAudit(readings, []).outliers > 0) expect(advice).not.toEqual([]);
    }),
    { numRuns: 300 },
  );
});
