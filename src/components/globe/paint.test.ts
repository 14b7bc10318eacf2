import * as fc from 'fast-check';
import { DIVISION_CODES, divisionOf } from '../../utils/divisions/table';
import { contrastOf } from '../../utils/globe/contrast';
import { mapScene } from '../../utils/globe/mapScene';
import { PIN_COLORS } from '../pinColors';
import { paintOf } from './paint';

const hex = fc.integer({ min: 0, max: 0xffffff }).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);
const colorways = fc.noBias(fc.record({ ballColor: hex, lineColor: hex, obiColor: hex }));
const toneOnTone = ['#000000', '#FFFFFF', '#B23A22', '#27406B', '#777777'].map((color) => [
  { ballColor: color, lineColor: color, obiColor: color },
]);

const MAP_STYLES = new Set(
  DIVISION_CODES.map(divisionOf).flatMap((division) =>
    (division.isCombination ? ['base', 0, 'final'] : ['final']).flatMap((stage) =>
      mapScene(division, stage, 400, null).layers.map(({ style }) => style),
    ),
  ),
);

test('contrast is as WCAG gives it', () => {
  expect(contrastOf('#000000', '#FFFFFF')).toBeCloseTo(21, 6);
  expect(contrastOf('#FFFFFF', '#767676')).toBeCloseTo(4.54, 2);
  expect(contrastOf('#FF0000', '#FFFFFF')).toBeCloseTo(4, 2);
});

test('in any colorway, every line of the Map or its edge stands out 3 to 1 from the base', () => {
  fc.assert(
    fc.property(colorways, (colorway) => {
      const { pens } = paintOf(colorway);
      const lost = [...MAP_STYLES].filter(
        (style) => contrastOf(pens[style].casing?.color ?? pens[style].color, colorway.ballColor) < 3,
      );
      expect(lost).toEqual([]);
      expect([pens.added.color, pens.obi.color]).toEqual([colorway.lineColor, colorway.obiColor]);
    }),
    { examples: toneOnTone },
  );
});

test('a thread that stands out is drawn as it is', () => {
  expect(paintOf({ ballColor: '#27406B', lineColor: '#C9A227' }).pens.kept.casing).toBeUndefined();
});

test('a pin’s label is legible on its head, and the head or its rim stands out from any base', () => {
  const heads = Object.values(PIN_COLORS);
  expect(Math.min(...heads.map(({ head, ink }) => contrastOf(head, ink)))).toBeGreaterThan(4.5);
  fc.assert(
    fc.property(hex, (base) =>
      heads.every(({ head, ink }) => Math.max(contrastOf(head, base), contrastOf(ink, base)) > 2),
    ),
  );
});
