import { englishIn } from '../../../testing/words';
import { DIVISION_CODES, divisionOf } from '../divisions/table';
import { drawScene } from './drawScene';
import { writeTags } from './labels';
import { facing } from './orientation';
import { stepScene, viewpointOfStep } from './stepScene';

const WORDS = ['mm', 'in'].map(englishIn);
const C10 = divisionOf('C10');
const stepOf = (key) => C10.steps.find((step) => step.key === key);
const sceneAt = (key, wrap = null) => stepScene(C10, { step: stepOf(key), wrap }, 400);
const labels = ({ markers }, test = () => true) =>
  markers
    .filter(test)
    .map(({ label }) => label)
    .join(' ');
const circles = ({ layers }, ...styles) =>
  layers.flatMap((layer) => (styles.includes(layer.style) ? layer.circles : [])).length;

test('the ball has only the pins and threads that the steps so far have put on it', () => {
  expect(labels(sceneAt('round'))).toBe('');
  expect(labels(sceneAt('south'))).toBe('N S');
  expect(labels(sceneAt('move-lower'), ({ isGhost }) => !isGhost)).toBe('N S E2 E4 E6 E8 E10 U1 U3 U5 U7 U9');
  expect(labels(sceneAt('audit-centers'))).toBe('N S U1 U3 U5 U7 U9 L2 L4 L6 L8 L10');
  const threads = ['audit-base', 'tack-poles', 'wrap-U3', 'count-spokes'].map((key) =>
    circles(sceneAt(key), 'kept', 'added'),
  );
  expect(threads).toEqual([0, 5, 9, 15]);
});

test('one wrap of a step is shown over those before it, with its own pins', () => {
  const scene = sceneAt('wrap-U1', stepOf('wrap-U1').wraps[2]);
  expect([circles(scene, 'wrap'), circles(scene, 'added'), circles(sceneAt('wrap-U1'), 'wrap')]).toEqual([
    1, 2, 4,
  ]);
  expect(labels(scene, ({ isHighlighted }) => isHighlighted)).toBe('U1 U7 L2 L6');
});

test.each(DIVISION_CODES)(
  'each step of a %s shows its length and a pin of its own, on a phone too',
  (code) => {
    const division = divisionOf(code);
    for (const [size, words] of [
      ...[200, 210, 215, 220, 230].map((height) => ({ width: 375, height })),
      { width: 222, height: 315 },
      { width: 590, height: 720 },
    ].flatMap((each) => WORDS.map((inUnit) => [each, inUnit]))) {
      for (const step of division.steps) {
        const focus = { step, wrap: null };
        const scene = stepScene(division, focus, 999.5);
        const view = { orientation: facing(viewpointOfStep(focus)), zoom: 1 };
        const { markers, tags } = drawScene(scene, writeTags(scene.tags, words.length), view, size);
        const inSight = tags.filter(
          ({ x, y, width, height }) =>
            x >= width / 2 && x <= size.width - width / 2 && y >= height / 2 && y <= size.height - height / 2,
        );
        expect([step.key, inSight.length]).toEqual([step.key, step.tapes.length]);
        const hasPin = markers.some(
          ({ marker, hasLabel, isBehind }) => marker.isHighlighted && hasLabel && !isBehind,
        );
        expect([step.key, hasPin]).toEqual([
          step.key,
          scene.markers.some(({ isHighlighted }) => isHighlighted),
        ]);
      }
    }
  },
);
