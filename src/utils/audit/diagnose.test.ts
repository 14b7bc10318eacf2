import faultyBalls from '../../../testing/cases/faulty-balls.json';
import { SLIPS } from '../../../testing/markBall';
import { idealBall, measure, movePin, seededRandom, tangent } from '../../../testing/simulateBall';
import { benchOf, outcomesOf, scoreOf } from '../../../testing/simulateMaker';
import { diagnose } from './diagnose';
import { movesOf } from './findings';

const shareOf = (items, isTrue) => items.filter(isTrue).length / items.length;
const namesOf = (findings) =>
  findings
    .map(({ kind, pin, row, index }) => [kind, pin, row, index].join())
    .sort()
    .join();

describe('perfect spheres with known faults', () => {
  // N is the reference, and is accused only when it is the one pin at fault.
  const balls = faultyBalls
    .filter(({ fault, findings }) => fault !== 'two-pins' || findings.every(({ pin }) => pin !== 'N'))
    .map((ball) => ({
      ...ball,
      group: `${ball.readings.division} ${ball.fault}`,
      found: diagnose(ball.readings),
    }));
  const isNamed = ({ found, findings }) => namesOf(found) === namesOf(findings);

  test('98% get exactly their faults, and 90% of each division and fault', () => {
    expect(shareOf(balls, isNamed)).toBeGreaterThanOrEqual(0.98);
    const groups = [...new Set(balls.map(({ group }) => group))];
    expect(
      groups.filter(
        (name) =>
          shareOf(
            balls.filter(({ group }) => group === name),
            isNamed,
          ) < 0.9,
      ),
    ).toEqual([]);
  });

  test('95% of the moves and sizes are right to a millimetre', () => {
    const errorsMm = balls.filter(isNamed).flatMap(({ found, findings }) =>
      findings
        .filter(({ kind }) => kind !== 'reading')
        .map(({ pin, moveMm, impliedMm }) => {
          const own = found.find((finding) => finding.pin === pin);
          return pin
            ? Math.hypot(...moveMm.map((value, axis) => value - own.moveMm[axis]))
            : impliedMm - own.impliedMm;
        }),
    );
    expect(shareOf(errorsMm, (errorMm) => Math.abs(errorMm) <= 1)).toBeGreaterThanOrEqual(0.95);
  });
});

describe('uneven balls, marked by ordinary hands that then follow the tape lengths of the advice', () => {
  const slips = Object.keys(SLIPS);
  const withEachSlip = (each, habits) => {
    const random = seededRandom(1);
    return slips.map((slip) => outcomesOf([slip], Math.ceil(each / SLIPS[slip].length), random, habits));
  };

  test('97% end right and 90% of each slip, with few harmed and few pins moved', () => {
    const outcomes = withEachSlip(48);
    expect(slips.filter((_, at) => scoreOf(outcomes[at]).right < 0.9)).toEqual([]);
    const { right, harmed } = scoreOf(outcomes.flat());
    expect(right).toBeGreaterThanOrEqual(0.97);
    expect(harmed).toBeLessThanOrEqual(0.005);
    expect(scoreOf(outcomes[slips.indexOf('none')]).pinsMoved).toBeLessThan(0.5);
    expect(scoreOf(outcomes[slips.indexOf('one pin')]).pinsMoved).toBeLessThan(1.6);
  });

  test.each([
    ['an inch tape', { tapeStepMm: 25.4 / 32 }, 0.95],
    ['a tolerance of 3', { toleranceMm: 3 }, 0.97],
    ['a tolerance of 1.5', { toleranceMm: 1.5 }, 0.88],
  ])('nearly all end right with %s', (_, habits, least) => {
    const { right, harmed } = scoreOf(withEachSlip(16, habits).flat());
    expect(right).toBeGreaterThanOrEqual(least);
    expect(harmed).toBeLessThanOrEqual(0.01);
  });

  test('nearly all end right with two slips at once', () => {
    const random = seededRandom(2);
    const pairs = slips.slice(1).flatMap((slip, at) => slips.slice(at + 2).map((other) => [slip, other]));
    const { right, harmed } = scoreOf(pairs.flatMap((pair) => outcomesOf(pair, 1, random)));
    expect(right).toBeGreaterThanOrEqual(0.93);
    expect(harmed).toBeLessThanOrEqual(0.01);
  });

  test('a sound C10 that is read with 0.9 mm of scatter is measured again, not moved', () => {
    const random = seededRandom(3);
    const answers = Array.from({ length: 100 }, () =>
      diagnose(benchOf('C10', [], random, { readingMm: 0.9 }).readings),
    );
    expect(shareOf(answers, (findings) => findings.flatMap(movesOf).length > 0)).toBeLessThanOrEqual(0.1);
    expect(shareOf(answers, ([first]) => first?.kind === 'unexplained')).toBeGreaterThanOrEqual(0.75);
  });
});

test.each([
  ['S16', 'E2', 'S', 11],
  ['S10', 'E2', 'E3', 20],
  ['C8', 'E1', 'N', 20],
  ['C10', 'L4', 'U3', 25],
  ['C10', 'N', 'U3', 5],
])('on a %s, %s is found where it stands toward %s, by %d mm', (code, pin, toward, sizeMm) => {
  const ball = idealBall(code, 285);
  const radiusMm = 285 / (2 * Math.PI);
  // `movePin` steps along the tangent plane, which is farther than along the ball.
  const step = tangent(ball.pins[pin], ball.pins[toward], radiusMm * Math.tan(sizeMm / radiusMm));
  const findings = diagnose(measure(movePin(ball, pin, step)));
  expect(findings).toMatchObject([{ kind: 'pin', pin }]);
  const wanted = tangent(ball.pins[pin], ball.pins[toward], -sizeMm);
  expect(Math.hypot(...wanted.map((value, axis) => value - findings[0].moveMm[axis]))).toBeLessThan(0.5);
});
