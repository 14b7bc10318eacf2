import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import * as fc from 'fast-check';
import { range } from '../collections';
import { DIVISION_CODES } from '../divisions/table';
import { layOutSheet } from './sheet';

const LIMITS = { a4: 277, letter: 259 };
const TAB = 10;
const requests = fc.record({
  name: fc.constantFrom('Kiku', 'W'.repeat(60)),
  division: fc.constantFrom(...DIVISION_CODES),
  circumferenceMm: fc.oneof(
    fc.constantFrom(100, 400, 1000),
    fc.integer({ min: 1000, max: 10000 }).map((tenths) => tenths / 10),
  ),
  paper: fc.constantFrom('a4', 'letter'),
  scale: fc.oneof(
    fc.constant(1),
    fc.integer({ min: 180, max: 220 }).map((measured) => 200 / measured),
  ),
});
const lengthOf = ({ from, to, hasTab }) => to - from + (hasTab ? TAB : 0);

let fonts;
beforeAll(async () => {
  const pdf = await PDFDocument.create();
  fonts = [StandardFonts.Helvetica, StandardFonts.HelveticaBold].map((name) => pdf.embedStandardFont(name));
});

/** [left, top, right, bottom] of a shape's ink. Text is measured with Helvetica's own widths. */
function boxOf(shape) {
  if (shape.kind === 'text') {
    const natural = [...shape.text].reduce(
      (total, letter) => total + fonts[Number(!!shape.isBold)].widthOfTextAtSize(letter, shape.size),
      0,
    );
    const width = Math.min(natural, shape.fitWidth ?? Infinity);
    const left = shape.at[0] - width * { start: 0, middle: 0.5, end: 1 }[shape.anchor];
    return [
      left,
      shape.at[1] - 0.73 * shape.size,
      left + width,
      shape.at[1] + (/[gjpqy(,]/.test(shape.text) ? 0.22 : 0.02) * shape.size,
    ];
  }
  const points =
    shape.points ?? [-1, 1].map((side) => shape.center.map((value) => value + side * shape.radius));
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  const half = shape.weight / 2;
  return [Math.min(...xs) - half, Math.min(...ys) - half, Math.max(...xs) + half, Math.max(...ys) + half];
}
const overlaps = (a, b) => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

test('all ink is inside 10 mm margins, and no label touches another or a line', () => {
  fc.assert(
    fc.property(requests, (request) => {
      const { shapes, widthMm, heightMm } = layOutSheet(request);
      const inked = shapes.map((shape) => ({ shape, box: boxOf(shape) }));
      expect(
        inked.filter(
          ({ box }) => !(box[0] >= 10 && box[1] >= 10 && box[2] <= widthMm - 10 && box[3] <= heightMm - 10),
        ),
      ).toEqual([]);
      const obstacles = inked.filter(
        ({ shape }) => shape.kind !== 'path' || !shape.isClosed || shape.weight === 0,
      );
      const clashes = inked
        .filter((label) => label.shape.kind === 'text')
        .flatMap((label) =>
          obstacles
            .filter((other) => other !== label && overlaps(label.box, other.box))
            .map((other) => [label.shape, other.shape]),
        );
      expect(clashes).toEqual([]);
    }),
    { numRuns: 200 },
  );
});

test('pieces fit the paper, meet end to end, leave no sliver, and join 5 mm or more from any mark', () => {
  fc.assert(
    fc.property(requests, (request) => {
      const { circumferenceMm: c, division, paper, scale } = request;
      const { stripPieces, gaugePieces } = layOutSheet(request);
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
          expect(Math.min(...marks.map((mark) => Math.abs(mark - piece.from)))).toBeGreaterThanOrEqual(5);
        });
      }
      if (scale === 1) expect(gaugePieces).toHaveLength(1);
    }),
    { numRuns: 300 },
  );
});

test.each(['a4', 'letter'])('C = 400 on %s is two pieces, 15 mm from the short edges', (paper) => {
  for (const division of DIVISION_CODES) {
    const { stripPieces, shapes, widthMm } = layOutSheet({
      name: 'Kiku',
      division,
      circumferenceMm: 400,
      paper,
      scale: 1,
    });
    expect(stripPieces).toHaveLength(2);
    expect(shapes.map(boxOf).every(([left, , right]) => left >= 15 && right <= widthMm - 15)).toBe(true);
  }
});
