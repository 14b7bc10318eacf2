import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import * as fc from 'fast-check';
import { english, englishIn, japaneseIn } from '../../../testing/words';
import { range } from '../collections';
import { DIVISION_CODES } from '../divisions/table';
import { unbroken } from '../length/formatLength';
import { UNITS } from '../length/units';
import { layOutSheet } from './sheet';

const LIMITS = { a4: 277, letter: 259 };
const LONG_NAME = 'Grandmother Margaret’s spring chrysanthemum, second attempt!';
const WIDEST_NAME = '菊'.repeat(60);
const KIKU = { name: 'Kiku', division: 'C10', circumferenceMm: 400, paper: 'a4', scale: 1 };

/** Every division on both papers, at the ends of every range. At 219 mm the densest strip first needs a join. */
const corners = DIVISION_CODES.flatMap((division) =>
  ['a4', 'letter'].flatMap((paper) =>
    [100, 219, 1000].flatMap((circumferenceMm) =>
      [1 / 1.1, 1, 1 / 0.9].map((scale) => [
        { name: paper === 'a4' ? LONG_NAME : WIDEST_NAME, division, circumferenceMm, paper, scale },
      ]),
    ),
  ),
);
const requests = fc.record({
  name: fc.constantFrom('Kiku', LONG_NAME, 'W'.repeat(60), WIDEST_NAME),
  division: fc.constantFrom(...DIVISION_CODES),
  circumferenceMm: fc.integer({ min: 1000, max: 10000 }).map((tenths) => tenths / 10),
  paper: fc.constantFrom('a4', 'letter'),
  scale: fc.oneof(
    fc.constant(1),
    fc.integer({ min: 180, max: 220 }).map((measured) => 200 / measured),
  ),
});
const sweep = (check) =>
  fc.assert(fc.property(fc.noBias(requests), check), { examples: corners, numRuns: corners.length + 80 });

const lengthOf = ({ from, to, hasTab }) => to - from + (hasTab ? 10 : 0);
const textsOf = (request, words = english) =>
  layOutSheet({ ...KIKU, ...request }, words).shapes.flatMap((shape) => shape.text ?? []);

/** [left, top, right, bottom]. A text counts at the full width that it may take, as in any language. */
function boxOf({ kind, text, at, size, width, anchor, points, center, radius, weight }) {
  if (kind === 'text') {
    const left = at[0] - width * { start: 0, middle: 0.5, end: 1 }[anchor];
    return [left, at[1] - 0.8 * size, left + width, at[1] + (/^[A-Z\d]+$/.test(text) ? 0 : 0.2 * size)];
  }
  const spots = points ?? [-1, 1].map((side) => center.map((value) => value + side * radius));
  const [xs, ys] = [0, 1].map((axis) => spots.map((spot) => spot[axis]));
  const half = weight / 2;
  return [Math.min(...xs) - half, Math.min(...ys) - half, Math.max(...xs) + half, Math.max(...ys) + half];
}
const overlaps = (a, b) => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];
const holds = (a, b) => a[0] <= b[0] && a[1] <= b[1] && a[2] >= b[2] && a[3] >= b[3];

/** A setup diamond fills half its box, and labels sit in the corners. */
function touchesDiamond(box, [left, top, right, bottom]) {
  const away = (middle, least, most) => Math.max(0, least - middle, middle - most);
  return (
    away((left + right) / 2, box[0], box[2]) + away((top + bottom) / 2, box[1], box[3]) < (right - left) / 2
  );
}

function faultsOf({ shapes, widthMm, heightMm }) {
  const inked = shapes.map((shape) => ({ shape, box: boxOf(shape) }));
  const tags = inked.filter(({ shape }) => shape.isOpaque);
  const outside = inked.filter(({ box }) => !holds([10, 10, widthMm - 10, heightMm - 10], box));
  const clashes = inked
    .filter(({ shape }) => shape.kind === 'text')
    .flatMap((label) => {
      const isOnTag = tags.some((tag) => holds(tag.box, label.box));
      return inked
        .filter((other) => other !== label && overlaps(label.box, other.box))
        .filter(({ shape }) => shape.kind === 'text' || !isOnTag)
        .filter(({ shape, box }) => shape.points?.length !== 4 || touchesDiamond(label.box, box))
        .map((other) => [label.shape, other.shape]);
    });
  return [...outside, ...clashes].slice(0, 2);
}

/** Each cut piece as the box between its long edges, with the texts on it. */
function cutPieces({ shapes, stripPieces, gaugePieces }, scale) {
  const levels = shapes.filter(({ points }) => points?.length === 2 && points[0][1] === points[1][1]);
  // The heading's rule and the two rulers come first. A piece is two edges and a centre line.
  return [...stripPieces, ...gaugePieces].map((piece, at) => {
    const [top, bottom] = levels.slice(3 + 3 * at).map(({ points }) => points);
    const box = [...top[0], ...bottom[1]];
    expect(box[2] - box[0]).toBeCloseTo(lengthOf(piece) * scale, 6);
    return { box, labels: shapes.filter((shape) => shape.kind === 'text' && holds(box, boxOf(shape))) };
  });
}

test.each(UNITS)('in %s all ink is inside 10 mm margins, and no label touches another or a line', (unit) => {
  const words = englishIn(unit);
  sweep((request) => void expect(faultsOf(layOutSheet(request, words))).toEqual([]));
});

test('that holds too in Japanese, whose letters are a full em wide', () => {
  corners.forEach(([request], at) => {
    if (at % 2 === 0) expect(faultsOf(layOutSheet(request, japaneseIn(UNITS[(at / 2) % 3])))).toEqual([]);
  });
});

test('pieces fit the paper, meet end to end, leave no sliver, and join 5 mm or more from any mark', () => {
  sweep((request) => {
    const { circumferenceMm: c, division, paper, scale } = request;
    const { stripPieces, gaugePieces } = layOutSheet(request, english);
    const segments = division === 'C8' ? 4 : Number(division.slice(1));
    const bands = [
      [stripPieces, [...range(segments + 1).map((step) => (step * c) / segments), c / 4, c / 2]],
      [gaugePieces, [0, c / 4, ...({ C8: [c / 8], C10: [0.176208 * c] }[division] ?? [])]],
    ];
    for (const [pieces, marks] of bands) {
      expect(pieces[0].from).toBeLessThanOrEqual(-4);
      expect(pieces.at(-1).to).toBeGreaterThan(Math.max(...marks));
      expect(Math.max(...pieces.map(lengthOf)) * scale).toBeLessThanOrEqual(LIMITS[paper]);
      pieces.slice(1).forEach((piece, at) => {
        expect([piece.from, pieces[at].hasTab]).toEqual([pieces[at].to, true]);
        expect(Math.min(lengthOf(piece), lengthOf(pieces[at]))).toBeGreaterThan(80);
        expect(Math.min(...marks.map((mark) => Math.abs(mark - piece.from)))).toBeGreaterThan(4.999);
      });
    }
    if (scale === 1) expect(gaugePieces).toHaveLength(1);
  });
});

test.each(UNITS)(
  'in %s every piece is 5 mm wide and names its ball, with no label shrunk past legibility',
  async (unit) => {
    const words = englishIn(unit);
    const pdf = await PDFDocument.create();
    const fonts = [StandardFonts.Helvetica, StandardFonts.HelveticaBold].map((font) =>
      pdf.embedStandardFont(font),
    );
    const printedSize = ({ text, size, width, isBold }) =>
      Math.min(size, width / fonts[Number(!!isBold)].widthOfTextAtSize(text, 1));
    sweep((request) => {
      const { name, division, circumferenceMm, scale } = request;
      for (const { box, labels } of cutPieces(layOutSheet(request, words), scale)) {
        expect((box[3] - box[1]) / scale).toBeCloseTo(5, 6);
        expect(labels.map(({ text }) => text)).toEqual(
          expect.arrayContaining([name, `${division} · ${unbroken(words.length(circumferenceMm, 'fine'))}`]),
        );
        const leastFor = (text) => (/^[EJ]\d+$/.test(text) ? 1.8 : text === LONG_NAME ? 1.2 : 1.4);
        const tiny = labels.filter(
          (label) => !/^(WW|菊)/.test(label.text) && printedSize(label) < leastFor(label.text) * scale,
        );
        expect(tiny).toEqual([]);
      }
    });
  },
);

test.each(['a4', 'letter'])('C = 400 on %s is two pieces, 15 mm from the short edges', (paper) => {
  for (const division of DIVISION_CODES) {
    const { stripPieces, shapes, widthMm } = layOutSheet({ ...KIKU, division, paper }, english);
    expect(stripPieces).toHaveLength(2);
    expect(shapes.map(boxOf).every(([left, , right]) => left >= 15 && right <= widthMm - 15)).toBe(true);
  }
});

test('a C10’s instructions set the obi pins before the centers', () => {
  expect(textsOf({}).join(' ')).toMatch(/pin S.*set the obi.*round the obi and pin each target.*center mark/);
});

test('the rest of the page has a two-sided flag for each pin, the bench lengths and both maps', () => {
  const text = textsOf({}).join('|');
  for (const flag of ['N|white', 'S|black', 'E1|yellow', 'U1|yellow', 'E6|blue', 'L6|blue', 'L10|purple'])
    expect(text).toContain(`|${flag}|${flag}|`);
  expect(text).toMatch(
    /200 mm\|Pole to pole\|100 mm\|Pole to obi\|40 mm\|Obi segment\|70.5 mm\|Center to center/,
  );
  expect(text).toMatch(/Base setup.*\|E1\|.*Final map.*\|U1\|/);
});

test.each([
  ['C8', 3, 9],
  ['C10', 6, 15],
])('the maps of a %s show its %d base and %d final circles', (division, base, final) => {
  const { shapes } = layOutSheet({ ...KIKU, division }, english);
  const arcs = shapes.filter(({ points, isClosed }) => points?.length > 2 && !isClosed);
  const finalStart = shapes.findIndex(({ text }) => text === 'Final map');
  const inBase = arcs.filter((arc) => shapes.indexOf(arc) < finalStart).length;
  expect([inBase, arcs.length - inBase]).toEqual([base, final]);
});

test('a C8’s final map shows where its flagged edge middles go', () => {
  expect(textsOf({ division: 'C8' }).join('|')).toMatch(/Final map.*\|E1\|.*\|M1\|/);
});

test('as room runs out the maps go first, then the lengths, and the flags stay', () => {
  const partsOf = (request) =>
    textsOf(request).filter((text) => ['Pin flags', 'Bench lengths', 'Final map'].includes(text));
  expect(partsOf({ circumferenceMm: 700 })).toEqual(['Pin flags', 'Bench lengths', 'Final map']);
  expect(partsOf({ circumferenceMm: 1000, paper: 'letter' })).toEqual(['Pin flags', 'Bench lengths']);
  expect(partsOf({ circumferenceMm: 1000, paper: 'letter', scale: 1 / 0.9 })).toEqual(['Pin flags']);
});

test('a maker in centimetres sees no millimetres, and one in inches only beside the calibration lines', () => {
  const inMillimetres = (unit) => textsOf({}, englishIn(unit)).filter((text) => /\bmm\b/.test(text));
  expect([inMillimetres('cm'), inMillimetres('in')]).toEqual([[], ['200 mm', '50 mm']]);
  expect(textsOf({}, englishIn('in')).join('|')).toMatch(
    /7 7\/8 in\|1\|2\|3\|4\|5\|6\|7\|.*1 31\/32 in.*2 25\/32 in\|Center to center.*E2\u00A0at\u00A01\u00A09\/16/,
  );
});

test('in inches the ruler and the gauge have a tick at every thirty-second', () => {
  const sheet = layOutSheet(KIKU, englishIn('in'));
  const uprights = sheet.shapes.flatMap(({ points }) =>
    points?.length === 2 && points[0][0] === points[1][0] ? [points] : [],
  );
  const ruler = sheet.shapes.find(
    ({ points }) => points && Math.abs(points[1][0] - points[0][0] - 200) < 1e-9,
  );
  const [zero, y] = ruler.points[0];
  const gauge = cutPieces(sheet, 1).at(-1).box;
  const thirtySeconds = (ticks, from) => ticks.map(([[x]]) => Number((((x - from) / 25.4) * 32).toFixed(6)));
  const onRuler = uprights.filter(([foot, tip]) => foot[1] === y && tip[1] < y);
  const onGauge = uprights.filter(([tip, foot]) => foot[1] === gauge[3] && tip[1] > gauge[3] - 2.5);
  expect(thirtySeconds(onRuler, zero)).toEqual(range(252).slice(1));
  // The gauge's pole is 4 mm from its end, and its ruler runs 9.5 mm past the obi at 100 mm.
  expect(thirtySeconds(onGauge, gauge[0] + 4)).toEqual(range(138));
});
