import { judgeRows } from '../audit/evaluate';
import { sum } from '../collections';
import { pinNamed } from '../divisions/pins';
import { DIVISION_CODES, divisionOf } from '../divisions/table';
import { circleThrough } from '../geometry/circles';
import { angleBetween, dot, TURN } from '../geometry/vector';
import { auditScene, focusOf, viewpointOf } from './auditScene';

const sceneOf = (code, readings, focus = null, findings = []) =>
  auditScene(
    divisionOf(code),
    judgeRows({
      division: code,
      circumferenceMm: 400,
      toleranceMm: 2,
      pole: [],
      segment: [],
      edge: [],
      ...readings,
    }),
    findings,
    focus,
  );
const layerOf = (scene, style) => scene.layers.find((layer) => layer.style === style);

test.each(DIVISION_CODES)(
  'each row of a %s is highlighted along its path, with the ball turned to it',
  (code) => {
    const division = divisionOf(code);
    for (const row of division.rows) {
      const scene = sceneOf(code, {}, { row });
      const { arcs } = layerOf(scene, 'highlight');
      expect(sum(arcs.map(([a, b]) => angleBetween(a, b))) / TURN).toBeCloseTo(
        row.share[0] / row.share[1],
        9,
      );
      const viewpoint = viewpointOf({ row }, division);
      // The path runs within 30° of the middle of the picture, and the pins that fix it are in front.
      expect(Math.abs(dot(viewpoint, circleThrough(...arcs[0])))).toBeLessThan(0.5);
      for (const pin of row.path.length === 2 ? row.pins : row.over) {
        expect(dot(viewpoint, pin.point)).toBeGreaterThan(0.5);
        expect(scene.markers.find(({ label }) => label === pin.label).isHighlighted).toBe(true);
      }
    }
  },
);

test('a girth neither covers an outlier that it lies on, nor marks the rows under it as measured', () => {
  const { layers } = sceneOf('S8', { girth: [410, 400], segment: [55, 50] });
  const drawn = layers.filter(({ arcs }) => arcs?.length).map(({ style, arcs }) => [style, arcs.length]);
  expect(drawn).toEqual([
    ['unmeasured', 4 * 2 + 6],
    ['pass', 1],
    ['longFail', 4],
    ['fail', 1],
  ]);
});

test('a base outlier stays in sight among the centers, unless its pins have left the ball', () => {
  const readings = { pole: [210], segment: [120] };
  const failing = (code) => {
    const scene = sceneOf(code, readings, { pairIndex: 0 });
    return [layerOf(scene, 'longFail').arcs.length, layerOf(scene, 'fail').arcs.length];
  };
  expect([failing('C8'), failing('C10')]).toEqual([
    [2, 1],
    [2, 0],
  ]);
  expect(layerOf(sceneOf('C10', { segment: [120], edge: [70.5] }), 'fail').arcs).toHaveLength(1);
});

test('a move is an arrow at its pin, and the finding turns the ball to that pin', () => {
  const C10 = divisionOf('C10');
  const pin = pinNamed('U3', C10);
  const finding = { kind: 'pin', pin: 'U3', moveMm: [0, 0, 3] };
  expect(focusOf(finding, C10)).toEqual({ pin });
  expect(layerOf(sceneOf('C10', {}, { pin }, [finding]), 'arrow').arrows).toEqual([
    { point: pin.point, move: [0, 0, 3] },
  ]);
});
