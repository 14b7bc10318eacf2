import { sum } from '../collections';
import { dot, isPerpendicular, isSameAxis } from '../geometry/vector';
import { DIVISION_CODES, divisionOf } from './table';
import { finalCirclesOf } from './wraps';

const keysOf = (code) =>
  divisionOf(code)
    .steps.map(({ key }) => key)
    .join(' ');

test('checklist keys never change, because ticks are stored by them', () => {
  const base =
    'supplies round print-strip north south obi obi-spacing audit-base anchor-thread wrap-lines tack-poles';
  const own = {
    C8: 'wrap-obi audit-centers pin-middles wrap-poles wrap-diagonals tack-centers close-crossings',
    C10: 'move-upper move-lower remove-obi audit-centers wrap-U1 wrap-U3 wrap-U5 wrap-U7 count-spokes tack-centers close-crossings',
  };
  for (const code of DIVISION_CODES)
    expect(keysOf(code)).toBe(`${base} ${own[code] ?? 'wrap-obi measure-again tack-crossings'} remove-pins`);
});

describe.each(DIVISION_CODES)('%s', (code) => {
  const division = divisionOf(code);

  test('its steps wrap each final circle once, along pins that are in the ball, and leave no pin behind', () => {
    const standing = new Set();
    const wrapped = [];
    for (const { sets, removes, wraps } of division.steps) {
      expect(sets.filter((pin) => standing.has(pin))).toEqual([]);
      removes.forEach((pin) => expect(standing.delete(pin)).toBe(true));
      sets.forEach((pin) => standing.add(pin));
      for (const { normal, route } of wraps) {
        expect(route.every((pin) => standing.has(pin) && isPerpendicular(normal, pin.point))).toBe(true);
        wrapped.push(normal);
      }
    }
    expect(standing.size).toBe(0);
    const circles = finalCirclesOf(division);
    expect(wrapped).toHaveLength({ C8: 9, C10: 15 }[code] ?? division.segments / 2 + 1);
    expect(circles.every((circle) => wrapped.some((normal) => isSameAxis(circle, normal)))).toBe(true);
  });

  test('each length that a step gives is the length of the path that it draws', () => {
    for (const { path, share } of division.steps.flatMap(({ tapes }) => tapes)) {
      const angles = path.slice(1).map(({ point }, at) => Math.acos(dot(point, path[at].point)));
      expect(sum(angles) / (2 * Math.PI)).toBeCloseTo(share[0] / share[1], 9);
    }
  });
});
