import cases from '../../../testing/cases/divisions.json';
import {
  markingLengths,
  distanceBetween,
  markingThread,
  nearestCrossing,
  obiPositions,
  traditionalEdges,
} from './lengths';
import { toHalfMm } from '../length/decimal';
import { DIVISION_CODES, divisionOf, pinNamed } from './division';
import { frameworkOf, routeName } from './wraps';
import { dot } from '../geometry/vector';

const labels = (pairs) => pairs.map((pair) => pair.map((pin) => pin.label));
const hasCircle = (circles, normal) => circles.some((circle) => Math.abs(dot(circle, normal)) > 1 - 1e-10);

describe.each(DIVISION_CODES)('%s against the reference geometry', (code) => {
  const division = divisionOf(code);
  const framework = frameworkOf(division);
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
    expect(framework.baseCircles).toHaveLength(reference.baseCircleCount);
    expect(framework.finalCircles).toHaveLength(reference.finalCircles.length);
    for (const { normal, inBase } of reference.finalCircles) {
      expect(hasCircle(framework.finalCircles, normal)).toBe(true);
      expect(hasCircle(framework.keptCircles, normal)).toBe(inBase);
    }
  });

  test('has the same crossings', () => {
    const counts = {};
    for (const { spokes } of framework.crossings) counts[spokes] = (counts[spokes] ?? 0) + 1;
    expect(counts).toEqual(reference.crossingsBySpokes);
  });
});

test.each([
  ['C8', 8],
  ['C10', 10],
])('%s has the reference edge and crossing distances', (code, spokes) => {
  const { edgeOverC, nearestCrossingsOverC } = cases[code];
  expect(markingLengths(divisionOf(code), 1).edge.toNumber()).toBeCloseTo(edgeOverC, 11);
  for (const other of [4, 6]) {
    expect(nearestCrossing(other, divisionOf(code), 1).toNumber()).toBeCloseTo(
      nearestCrossingsOverC[`${spokes}-${other}`],
      11,
    );
  }
});

test('the wraps come in the order of the marking steps, each along its own pins', () => {
  const [c8, c10] = ['C8', 'C10'].map((code) => frameworkOf(divisionOf(code)).addedWraps);
  expect(c8.map((wrap) => wrap.route[0].label).join(' ')).toBe('N N E1 E1 E2 E2');
  expect(c10.map((wrap) => wrap.route[0].label).join(' ')).toBe('U1 U1 U1 U1 U3 U3 U3 U5 U5 U7');
  expect(routeName(c10[2])).toBe('U1 → L2 → L6 → U7');
  for (const { normal, route } of [...c8, ...c10])
    route.forEach((pin) => expect(dot(normal, pin.point)).toBeCloseTo(0, 12));
});

describe('bench values', () => {
  test('each obi position is rounded once', () => {
    expect(obiPositions(divisionOf('S10'), 327).slice(1, 5).map(toHalfMm)).toEqual([32.5, 65.5, 98, 131]);
  });

  test('a C10 has the exact arc and both traditional values', () => {
    expect(toHalfMm(markingLengths(divisionOf('C10'), 400).edge)).toBe(70.5);
    expect(toHalfMm(traditionalEdges(400).sixth)).toBe(66.5);
    expect(toHalfMm(traditionalEdges(300).corrected)).toBe(53);
  });

  test('an exact quarter millimetre rounds up wherever it is shown', () => {
    const [s6, c8] = [divisionOf('S6'), divisionOf('C8')];
    expect(toHalfMm(markingLengths(c8, 401).edge)).toBe(100.5);
    expect(toHalfMm(nearestCrossing(4, c8, 402))).toBe(50.5);
    expect(toHalfMm(distanceBetween(pinNamed('E1', s6), pinNamed('E2', s6), s6, 301.5))).toBe(50.5);
  });

  test('the marking thread is one circumference for each final circle', () => {
    const lengths = DIVISION_CODES.map((code) => markingThread(divisionOf(code), 100).length.toNumber());
    expect(lengths).toEqual([300, 400, 500, 600, 900, 1500]);
  });
});
