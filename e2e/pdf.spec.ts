import { expect, test } from '@playwright/test';
import { layOutSheet } from '../src/utils/strip/sheet';
import { writePdf } from '../src/utils/strip/writePdf';
import divisions from '../testing/cases/divisions.json';
import { shippedLettering } from '../testing/fonts';
import { english } from '../testing/words';
import { hasStrokeOf, readPdf, textOf } from './readPdf';

const PAPERS = { a4: [297, 210], letter: [279.4, 215.9] };
const KIKU = { name: 'Kiku', division: 'C10', circumferenceMm: 400, paper: 'a4', scale: 1 };
const make = async (request, words = english) =>
  (await writePdf(layOutSheet({ ...KIKU, ...request }, words), shippedLettering)).bytes;
const DIVISIONS = { ...divisions, S12: { segments: 12 }, S16: { segments: 16 } };

const mean = (values) => (Math.min(...values) + Math.max(...values)) / 2;
const centerOf = ({ points }) => ({
  x: mean(points.map((point) => point.x)),
  y: mean(points.map((point) => point.y)),
});
const isLevel = (a, b) => Math.abs(a.y - b.y) < 0.01;

/** Glues the pieces as a maker does, by their numbered registration marks, and gives each band's marks from its zero. */
function assemble({ paths, texts }) {
  const triangles = paths
    .filter((path) => path.isFilled)
    .map(({ points: [base, tip] }) => ({ x: base.x, y: tip.y, side: Math.sign(tip.x - base.x) }));
  const joins = texts
    .filter(({ text }) => /^J\d+$/.test(text))
    .map((label) => {
      const marks = triangles.filter(({ x, y }) => Math.hypot(x - label.x, y - label.y) < 5);
      expect(marks.map(({ x }) => x)).toEqual([marks[0].x, marks[0].x]);
      return {
        name: label.text,
        x: marks[0].x,
        y: mean(marks.map(({ y }) => y)),
        isCutEnd: marks[0].side > 0,
      };
    });
  const legendTop = texts.find(({ text }) => text === 'Pin target').y - 5;
  const targets = paths
    .filter((path) => path.isCurved)
    .map(centerOf)
    .filter(({ y }) => y < legendTop);
  const diamonds = paths
    .filter((path) => !path.isCurved && !path.isFilled && path.points.length === 4)
    .map(centerOf);
  const starts = targets.filter(
    (target, at) =>
      targets.findIndex((other) => isLevel(other, target)) === at &&
      !joins.some((join) => join.isCutEnd && isLevel(join, target)),
  );

  return starts.map((start) => {
    const band = { targets: [], setup: [] };
    for (let piece = { y: start.y, zero: start.x }; piece;) {
      const along = (marks) => marks.filter((mark) => isLevel(mark, piece)).map(({ x }) => x - piece.zero);
      band.targets.push(...along(targets));
      band.setup.push(...along(diamonds));
      const landing = joins.find((join) => !join.isCutEnd && isLevel(join, piece));
      const cut = landing && joins.find((join) => join.isCutEnd && join.name === landing.name);
      piece = cut && { y: cut.y, zero: cut.x - (landing.x - piece.zero) };
    }
    return band;
  });
}

for (const [division, { segments, edgeOverC }] of Object.entries(DIVISIONS)) {
  test(`${division}: glued by its registration marks, every mark is within 0.05 mm of its place`, async () => {
    for (const [paper, size] of Object.entries(PAPERS)) {
      for (const [c, scale] of [
        [100, 1],
        [262.5, 1],
        [400, 1],
        [523, 1],
        [777.7, 1],
        [1000, 1],
        [1000, 1 / 0.9],
        [400, 1 / 1.1],
      ]) {
        const bytes = await make({ division, circumferenceMm: c, paper, scale });
        const pdf = await readPdf(bytes);
        const at = (positions) => positions.map((position) => expect.closeTo(position * scale, 1));
        const nextPin = { C8: [c / 8], C10: [c * edgeOverC] }[division] ?? [];
        expect(assemble(pdf), `${paper}, C = ${c}, scale ${scale}`).toEqual([
          {
            targets: at(Array.from({ length: segments + 1 }, (_, step) => (step * c) / segments)),
            setup: at([c / 4, c / 2]),
          },
          { targets: at([0, ...nextPin]), setup: at([c / 4]) },
        ]);
        expect([pdf.pages, pdf.widthMm, pdf.heightMm]).toEqual([
          1,
          ...size.map((length) => expect.closeTo(length, 2)),
        ]);
        expect([hasStrokeOf(50 * scale, pdf), hasStrokeOf(200 * scale, pdf)]).toEqual([true, true]);
        expect(textOf(pdf).includes('CORRECTED')).toBe(scale !== 1);
        expect(bytes.length).toBeLessThan(50_000);
      }
    }
  });
}

test('the file is black and white vector work, with a title and print hints', async () => {
  const pdf = await readPdf(await make({}));
  expect([...pdf.operators].filter((name) => /image|transform/i.test(name))).toEqual([]);
  expect([...pdf.colors].sort()).toEqual(['#000000', '#ffffff']);
  expect(pdf.title).toContain('Kiku');
  expect(pdf.preferences).toMatchObject({ PrintScaling: 'None', Duplex: 'Simplex' });
  expect(textOf(pdf)).toMatch(/C10.*C = 400 mm.*A4.*Print at 100%/);
});

test('a name prints as typed, with a question mark for a letter that cannot be set or drawn', async () => {
  const sixtyKanji = String.fromCodePoint(
    ...'菊桜梅松竹鶴亀波麻葉星花雪月風雲龍鳳藤蘭椿楓蝶扇鞠糸針綿絹錦紅藍紫緑黄橙茜桃翠碧春夏秋冬朝夕夜空海山川森林泉湖島岩滝霧虹'
      .split('')
      .map((kanji) => kanji.codePointAt(0)),
  );
  const names = [
    ['菊の手まり ō'],
    ['Kyo\u0304to', 'Kyōto'],
    ['Жук🌸 −1', 'Жук? −1'],
    ['🌸', '?'],
    ['(a) Tj \\ <b>'],
    ['a\nb\u0000\uD83C', 'a b'],
    [sixtyKanji],
  ];
  for (const [name, printed = name] of names) {
    const bytes = await make({ name });
    expect(
      textOf(await readPdf(bytes))
        .split('C10')[0]
        .trim(),
    ).toBe(printed);
    expect(bytes.length).toBeLessThan(50_000);
  }
});

test('every text of the sheet, bold ones too, falls back to the shipped fonts', async () => {
  const t = (key, values) => (key === 'sheet.join' ? '継' : '赤道') + english.t(key, values);
  const text = textOf(await readPdf(await make({}, { ...english, t })));
  for (const part of ['赤道Print at 100%', '継J1', '赤道yellow', '赤道center']) expect(text).toContain(part);
  expect(text).not.toContain('?');
});
