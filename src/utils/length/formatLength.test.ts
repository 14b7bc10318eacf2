import { formatLength } from './formatLength';
import { UNITS } from './units';

test.each([
  [70.483, 'tape', ['70.5 mm', '7.05 cm', '2 25/32 in']],
  [241.3, 'fine', ['241.3 mm', '24.13 cm', '9 1/2 in']],
  [25.3, 'tapeFigure', ['25.5', '2.55', '1']],
  [-2.05, 'deviation', ['−2.1', '−0.21', '−3/32']],
  [-0.04, 'deviation', ['0.0', '0.00', '0']],
  [3, 'deviation', ['+3.0', '+0.30', '+1/8']],
  [2.5, 'tolerance', ['2.5 mm', '0.25 cm', '0.10 in']],
  [135 / Math.PI, 'rough', ['43 mm', '4.3 cm', '1 3/4 in']],
  [6000, 'thread', ['6.00 m', '6.00 m', '6.6 yd']],
])('%d mm in the %s style', (lengthMm, style, shown) =>
  expect(UNITS.map((unit) => formatLength(lengthMm, style, unit))).toEqual(shown),
);
