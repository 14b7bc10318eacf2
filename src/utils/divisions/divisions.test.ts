import cases from '../../../testing/cases/divisions.json';
import { sum } from '../collections';
import { dot } from '../geometry/vector';
import { toHalfMm } from '../length/decimal';
import { lengthOf } from '../length/share';
import { ROW_KINDS } from './definition';
import { baseLengths, distanceBetween, markingThread, nearestCrossing, obiPositions } from './lengths';
import { pinNamed } from './pins';
import { rowsOfKind } from './rows';
import { DIVISION_CODES, divisionOf } from './table';
import { baseCirclesOf, crossingsOf, finalCirclesOf, routeName } from './wraps';

const labels = (pairs) => pairs.map((pair) => pair.map((pin) => pin.label));
const hasCircle = (circles, normal) => circles.some((circle) => Math.abs(dot(circle, normal)) > 1 - 1e-10);

describe.each(Object.keys(cases))('%s against the reference geometry', (code) => {
  const division = divisionOf(code);
  const reference = cases[code];

  test('has the same centers, to 1e-11', () => {
    expect(division.centers.map((pin) => pin.label)).toEqual(Object.keys(reference.centers));
    for (const { label, point } of division.centers) {
      point.forEach((value, axis) => expect(value).toBeCloseTo(reference.centers[label][axis], 11));
    }
  });

  test('has its edges and pairs in the stored order', () => {
    expect(division.segments).toBe(reference.segments);
    expect(labels(division.edges)).toEqual(reference.edges);
    expect(labels(division.oppositePairs)).toEqual(reference.oppositePairs);
  });

  test('has the same circles, and keeps the same ones from the base', () => {
    expect(baseCirclesOf(division)).toHaveLength(reference.baseCircleCount);
    expect(finalCirclesOf(division)).toHaveLength(reference.finalCircles.length);
    for (const { normal, inBase } of reference.finalCircles) {
      expect(hasCircle(finalCirclesOf(division), normal)).toBe(true);
      expect(hasCircle(division.keptCircles, normal)).toBe(inBase);
    }
  });

  test('has the same crossings', () => {
    const counts = {};
    for (const { spokes } of crossingsOf(division)) counts[spokes] = (counts[spokes] ?? 0) + 1;
    expect(counts).toEqual(reference.crossingsBySpokes);
  });
});

test.each([
  ['C8', 8],
  ['C10', 10],
])('%s has the reference edge and crossing distances', (code, spokes) => {
  const { edgeOverC, nearestCrossingsOverC } = cases[code];
  expect(lengthOf(divisionOf(code).edgeShare, 1).toNumber()).toBeCloseTo(edgeOverC, 11);
  for (const other of [4, 6]) {
    expect(nearestCrossing(other, divisionOf(code), 1).toNumber()).toBeCloseTo(
      nearestCrossingsOverC[`${spokes}-${other}`],
      11,
    );
  }
});

test('the wraps come in the order of the marking steps, each along its own pins', () => {
  const [c8, c10] = ['C8', 'C10'].map((code) => divisionOf(code).addedWraps);
  expect(c8.map((wrap) => wrap.route[0].label).join(' ')).toBe('N N E1 E1 E2 E2');
  expect(c10.map((wrap) => wrap.route[0].label).join(' ')).toBe('U1 U1 U1 U1 U3 U3 U3 U5 U5 U7');
  expect(routeName(c10[2])).toBe('U1 → L2 → L6 → U7');
  for (const { normal, route } of [...c8, ...c10])
    route.forEach((pin) => expect(dot(normal, pin.point)).toBeCloseTo(0, 12));
});

test('an unknown code is refused, not taken for another division', () => {
  for (const code of ['S14', 'C12', 'toString']) expect(() => divisionOf(code)).toThrow('Unknown division');
});

test('rows come in the order of work, and only girths and heights are optional', () => {
  const counts = (code) => ROW_KINDS.map((kind) => rowsOfKind(divisionOf(code), kind).length);
  expect(['S16', 'C8', 'C10'].map(counts)).toEqual([
    [3, 4, 16, 16, 0],
    [3, 4, 0, 4, 12],
    [3, 4, 0, 10, 30],
  ]);
  const { rows } = divisionOf('S8');
  expect([...new Set(rows.map((row) => row.kind))]).toEqual(['girth', 'pole', 'height', 'segment']);
  expect([...new Set(rows.filter((row) => !row.isRequired).map((row) => row.kind))]).toEqual([
    'girth',
    'height',
  ]);
});

test.each(DIVISION_CODES)('%s: each row’s share of C is the length of its path', (code) => {
  for (const { path, share } of divisionOf(code).rows) {
    const angles = path.slice(1).map((to, at) => Math.acos(dot(path[at].point, to.point)));
    expect(sum(angles) / (2 * Math.PI)).toBeCloseTo(share[0] / share[1], 10);
  }
});

describe('lengths', () => {
  test('a 280 mm S12 has 23.5 mm segments, and a 200 mm S16 12.5 mm', () => {
    expect(toHalfMm(baseLengths(divisionOf('S12'), 280).segment)).toBe(23.5);
    expect(toHalfMm(baseLengths(divisionOf('S16'), 200).segment)).toBe(12.5);
  });

  test('each obi position is rounded once', () => {
    expect(obiPositions(divisionOf('S10'), 327).slice(1, 5).map(toHalfMm)).toEqual([32.5, 65.5, 98, 131]);
  });

  test('a C10 has the exact arc and both traditional values', () => {
    const { edgeShare, rulesOfThumb } = divisionOf('C10');
    expect(toHalfMm(lengthOf(edgeShare, 400))).toBe(70.5);
    expect(toHalfMm(lengthOf(rulesOfThumb.traditional, 400))).toBe(66.5);
    expect(toHalfMm(lengthOf(rulesOfThumb.corrected, 300))).toBe(53);
  });

  test('an exact quarter millimetre rounds up wherever it is shown', () => {
    const [s6, c8] = [divisionOf('S6'), divisionOf('C8')];
    expect(toHalfMm(lengthOf(c8.edgeShare, 401))).toBe(100.5);
    expect(toHalfMm(nearestCrossing(4, c8, 402))).toBe(50.5);
    expect(toHalfMm(distanceBetween(pinNamed('E1', s6), pinNamed('E2', s6), s6, 301.5))).toBe(50.5);
  });

  test('the marking thread is one circumference for each final circle', () => {
    const lengths = DIVISION_CODES.map((code) => markingThread(divisionOf(code), 100).length.toNumber());
    expect(lengths).toEqual([300, 400, 500, 600, 700, 900, 900, 1500]);
  });
});
