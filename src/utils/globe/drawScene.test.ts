import { geoOrthographic } from 'd3-geo';
import * as fc from 'fast-check';
import { english } from '../../../testing/words';
import { judgeRows } from '../audit/evaluate';
import { range } from '../collections';
import { neighboursOf, pinNamed } from '../divisions/pins';
import { DIVISION_CODES, divisionOf } from '../divisions/table';
import { finalCirclesOf } from '../divisions/wraps';
import { anyPerpendicular, cross, dot, fromSpherical, mix, TURN } from '../geometry/vector';
import { auditScene } from './auditScene';
import { drawScene } from './drawScene';
import { pinAt, writeTags } from './labels';
import { mapScene } from './mapScene';
import { facing, HOME, turned } from './orientation';
import { arcPath, circlePaths, PATH_UNITS_PER_PX } from './paths';
import { dragged, MAX_ZOOM, MIN_ZOOM, projectionOf, toScreen } from './projection';
import { stepScene } from './stepScene';
import { viewpointOfWrap } from './viewpoints';

const C10 = divisionOf('C10');
const SIZE = { width: 700, height: 642 };
const between = (min, max) =>
  fc.integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6);
const direction = fc
  .tuple(between(0, Math.PI), between(-Math.PI, Math.PI))
  .map(([polar, azimuth]) => fromSpherical(polar, azimuth));
const orientation = fc.oneof(
  fc.tuple(direction, between(0, 7)).map(([axis, angle]) => turned(HOME, axis, angle)),
  // Straight at a center or along a circle's normal, which puts circles edge-on and face-on.
  fc.constantFrom(...C10.centers.map((pin) => pin.point), ...finalCirclesOf(C10)).map(facing),
);

/** Points along a path of M, C and S commands, in px. */
function samplesOf(path) {
  const samples = [];
  let [here, handle] = [];
  for (const [, command, numbers] of path.matchAll(/([MCS])([^MCS]+)/g)) {
    const values = numbers.split(' ').map((value) => Number(value) / PATH_UNITS_PER_PX);
    const points = range(values.length / 2).map((at) => values.slice(2 * at, 2 * at + 2));
    if (command === 'S') points.unshift(here.map((value, axis) => 2 * value - handle[axis]));
    for (const t of command === 'M' ? [] : range(13).map((step) => step / 12)) {
      const weights = [(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t * t * (1 - t), t ** 3];
      samples.push(
        [0, 1].map((axis) =>
          [here, ...points].reduce((sum, point, at) => sum + weights[at] * point[axis], 0),
        ),
      );
    }
    [here, handle] = [points.at(-1), points.at(-2)];
  }
  return samples;
}

function distanceToLine([x, y], line) {
  let nearest = Infinity;
  for (let at = 1; at < line.length; at++) {
    const [a, b] = [line[at - 1], line[at]];
    const [dx, dy] = [b.x - a.x, b.y - a.y];
    const along = Math.max(0, Math.min(1, ((x - a.x) * dx + (y - a.y) * dy) / (dx * dx + dy * dy || 1)));
    nearest = Math.min(nearest, (x - a.x - along * dx) ** 2 + (y - a.y - along * dy) ** 2);
  }
  return Math.sqrt(nearest);
}

test('points land within 1e-6 px of where d3-geo puts them', () => {
  const degrees = ([x, y, z]) => [
    (Math.atan2(y, x) * 180) / Math.PI,
    (Math.atan2(z, Math.hypot(x, y)) * 180) / Math.PI,
  ];
  fc.assert(
    fc.property(direction, between(-3, 3), direction, (center, roll, point) => {
      const projection = projectionOf(
        { orientation: turned(facing(center), [0, 0, 1], roll), zoom: 1 },
        SIZE,
      );
      const [longitude, latitude] = degrees(center);
      const d3 = geoOrthographic()
        .rotate([-longitude, -latitude, (roll * 180) / Math.PI])
        .scale(projection.radius)
        .translate([350, 321]);
      const { x, y } = toScreen(projection, projection.toView(point));
      const [expectedX, expectedY] = d3(degrees(point));
      expect(Math.hypot(x - expectedX, y - expectedY)).toBeLessThan(1e-6);
    }),
  );
});

test('each half of a circle, and each arc, stays within 0.25 px of the true curve at a radius of 300 px', () => {
  fc.assert(
    fc.property(orientation, fc.constantFrom(...finalCirclesOf(C10)), (turn, normal) => {
      const projection = { ...projectionOf({ orientation: turn, zoom: 1 }, SIZE), radius: 300 };
      const first = anyPerpendicular(normal);
      const at = (angle) => mix(first, Math.cos(angle), cross(normal, first), Math.sin(angle));
      const nearest = Math.atan2(projection.toView(at(Math.PI / 2))[2], projection.toView(first)[2]);
      const trueCurve = (from, span) =>
        range(361).map((step) => toScreen(projection, projection.toView(at(from + (span * step) / 360))));
      const [near, far] = circlePaths(projection, normal);
      const isFaceOn = far === '';
      const checks = [
        [near, trueCurve(nearest - Math.PI / 2, isFaceOn ? 2 * Math.PI : Math.PI)],
        [far, trueCurve(nearest + Math.PI / 2, Math.PI)],
        [arcPath(projection, at(0), at(Math.PI / 2)), trueCurve(0, Math.PI / 2)],
      ];
      const errors = checks.flatMap(([path, curve]) =>
        samplesOf(path).map((sample) => distanceToLine(sample, curve)),
      );
      expect(errors.length).toBeGreaterThanOrEqual(52);
      expect(Math.max(...errors)).toBeLessThan(0.25);
    }),
  );
});

const scene = fc
  .tuple(fc.constantFrom(...DIVISION_CODES), fc.nat(40), fc.nat(60), direction)
  .map(([code, choice, pick, move]) => {
    const division = divisionOf(code);
    const one = (items) => items[pick % items.length];
    const stages = ['final', ...(division.isCombination ? ['base', ...division.addedWraps.keys()] : [])];
    if (choice < 24)
      return mapScene(
        division,
        stages[choice % stages.length],
        1000,
        choice % 2 ? one(division.centers) : null,
      );
    if (choice < 34) return stepScene(division, { step: one(division.steps), wrap: null }, 1000);
    const verdicts = judgeRows({
      division: code,
      circumferenceMm: 400,
      toleranceMm: 2,
      pole: [200, 210],
      segment: [],
      edge: [70],
    });
    return auditScene(division, verdicts, [{ kind: 'pin', pin: one(division.centers).label, moveMm: move }], {
      row: one(division.rows),
    });
  });
const side = fc.oneof(fc.constant(0), between(0, 1400));

test('no view gives a NaN, a path that does not start with M, or labels that overlap', () => {
  fc.assert(
    fc.property(
      scene,
      orientation,
      between(MIN_ZOOM, MAX_ZOOM),
      side,
      side,
      (shown, turn, zoom, width, height) => {
        const written = writeTags(shown.tags, english.length);
        const { layers, markers, tags } = drawScene(
          shown,
          written,
          { orientation: turn, zoom },
          { width, height },
        );
        for (const path of layers.flatMap(({ near, far }) => [near, far]))
          expect(path).toMatch(/^(M[-\d MCSLh]+)?$/);
        expect([...markers, ...tags].every(({ x, y }) => Number.isFinite(x + y))).toBe(true);
        expect(markers.filter((placed) => placed.isBehind && !placed.marker.showsThrough)).toEqual([]);
        const boxes = [...markers.filter(({ hasLabel }) => hasLabel), ...tags];
        const isApart = (a, b) =>
          Math.abs(a.x - b.x) >= (a.width + b.width) / 2 || Math.abs(a.y - b.y) >= (a.height + b.height) / 2;
        expect(boxes.every((a, at) => boxes.slice(0, at).every((b) => isApart(a, b)))).toBe(true);
      },
    ),
    { numRuns: 400 },
  );
});

test('a drag keeps the touched spot under the finger', () => {
  const finger = fc.record({ x: between(160, 540), y: between(130, 510) });
  fc.assert(
    fc.property(orientation, finger, finger, (turn, from, to) => {
      const view = { orientation: turn, zoom: 1 };
      const before = projectionOf(view, SIZE);
      const [x, y] = [(from.x - 350) / before.radius, (321 - from.y) / before.radius];
      const touched = [
        [1, 0, 0],
        [0, 1, 0],
        [0, 0, 1],
      ].map((axis) => dot(before.toView(axis), [x, y, Math.sqrt(1 - x * x - y * y)]));
      const after = projectionOf(dragged(view, SIZE, from, to), SIZE);
      const landed = toScreen(after, after.toView(touched));
      expect(Math.hypot(landed.x - to.x, landed.y - to.y)).toBeLessThan(1e-5);
    }),
  );
});

const placedFacing = (division, label, size) =>
  drawScene(
    mapScene(division, 'final', 400, null),
    [],
    { orientation: facing(pinNamed(label, division).point), zoom: 1 },
    size,
  ).markers;

test('a tap finds the nearest pin, a C8’s middles too, and nothing when none is near', () => {
  expect(pinAt(placedFacing(C10, 'U1', SIZE), { x: 360, y: 330 })).toBe('U1');
  expect(pinAt(placedFacing(C10, 'U1', SIZE), { x: 420, y: 330 })).toBeNull();
  expect(pinAt(placedFacing(divisionOf('C8'), 'M7', SIZE), { x: 360, y: 330 })).toBe('M7');
});

test('on a phone’s globe, a Simple 16’s pin and both its neighbours keep their labels', () => {
  const S16 = divisionOf('S16');
  for (const pin of S16.obiPins) {
    const labelled = placedFacing(S16, pin.label, { width: 375, height: 220 }).filter(
      ({ hasLabel }) => hasLabel,
    );
    const wanted = [pin, ...neighboursOf(pin, S16)].map(({ label }) => label);
    expect(labelled.map(({ marker }) => marker.label)).toEqual(expect.arrayContaining(wanted));
  }
});

test('on a phone’s globe, no label hides a Simple 16’s pin that is nearer the front', () => {
  const S16 = divisionOf('S16');
  fc.assert(
    fc.property(between(0, TURN), between(200, 400), (longitude, height) => {
      const viewpoint = fromSpherical(1.4, longitude);
      const view = { orientation: facing(viewpoint), zoom: 1 };
      const { markers } = drawScene(mapScene(S16, 'final', 400, null), [], view, { width: 375, height });
      const depthOf = ({ marker }) => dot(marker.point, viewpoint);
      const hides = (label, pin) =>
        2 * Math.abs(label.x - pin.x) < label.width && 2 * Math.abs(label.y - pin.y) < label.height;
      for (const label of markers.filter(({ hasLabel }) => hasLabel))
        expect(markers.filter((pin) => depthOf(pin) > depthOf(label) + 1e-6 && hides(label, pin))).toEqual(
          [],
        );
    }),
  );
});

test('each step shows the first two pins of its wrap in front', () => {
  for (const wrap of ['C8', 'C10'].flatMap((code) => divisionOf(code).addedWraps)) {
    wrap.route
      .slice(0, 2)
      .forEach((pin) => expect(dot(viewpointOfWrap(wrap), pin.point)).toBeGreaterThan(0.4));
  }
});
