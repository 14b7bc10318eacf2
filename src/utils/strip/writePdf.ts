import {
  Duplex,
  PDFDocument,
  PrintScaling,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { memoize, sum } from '../collections';
import { QUARTER } from '../globe/paths';
import type { FontLoader } from '../services';
import { runsOf, type Run } from './pdfFonts';
import type { Point, Shape, TextShape } from './shapes';
import type { Sheet } from './sheet';

export { encodeToBase64 } from '@cantoo/pdf-lib';

const POINTS_PER_MM = 72 / 25.4;

/** To a thousandth of a point, which is 0.0004 mm. */
const points = (lengthMm: number): number => Math.round(lengthMm * POINTS_PER_MM * 1000) / 1000;

type Pen = { readonly at: (point: Point) => string; readonly fontKey: (font: PDFFont) => string };

function outlineOf(shape: Exclude<Shape, TextShape>, { at }: Pen): string {
  if (shape.kind === 'path') {
    return (
      shape.points.map((point, index) => `${at(point)} ${index === 0 ? 'm' : 'l'}`).join(' ') +
      (shape.isClosed ? ' h' : '')
    );
  }
  const { center, radius } = shape;
  const around = (right: number, down: number): string =>
    at([center[0] + right * radius, center[1] + down * radius]);
  const half = (side: number): string =>
    `${around(side, side * QUARTER)} ${around(side * QUARTER, side)} ${around(0, side)} c ` +
    `${around(-side * QUARTER, side)} ${around(-side, side * QUARTER)} ${around(-side, 0)} c`;
  return `${around(1, 0)} m ${half(1)} ${half(-1)} h`;
}

/** Summed by character, because the library's own measure assumes kerning that is never drawn. */
const widthOf = (runs: readonly Run[]): number =>
  sum(
    runs.flatMap(({ text, font }) => Array.from(text, (character) => font.widthOfTextAtSize(character, 1))),
  );

function textOperators(shape: TextShape, runs: readonly Run[], pen: Pen): string {
  const unitWidth = shape.anchor === 'start' && !shape.fitWidth ? 0 : widthOf(runs);
  const size = Math.min(shape.size, (shape.fitWidth ?? Infinity) / unitWidth);
  const left = shape.at[0] - unitWidth * size * { start: 0, middle: 0.5, end: 1 }[shape.anchor];
  const shown = runs.map(
    ({ text, font }) => `${pen.fontKey(font)} ${points(size)} Tf ${font.encodeText(text)} Tj`,
  );
  return `BT ${pen.at([left, shape.at[1]])} Td ${shown.join(' ')} ET`;
}

function penFor(page: PDFPage, heightMm: number): Pen {
  return {
    at: ([x, y]) => `${points(x)} ${points(heightMm - y)}`,
    fontKey: memoize((font: PDFFont) => page.node.newFontDictionary('F', font.ref).toString()),
  };
}

/** One content stream written as text: the library's drawLine builds a dozen objects for each of 500 ticks. */
export async function writePdf(sheet: Sheet, loadFont: FontLoader): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const page = pdf.addPage([points(sheet.widthMm), points(sheet.heightMm)]);
  const regular = pdf.embedStandardFont(StandardFonts.Helvetica);
  const bold = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  const pen = penFor(page, sheet.heightMm);

  const operators: string[] = [];
  let currentStroke = '';
  for (const shape of sheet.shapes) {
    if (shape.kind === 'text') {
      const font = shape.isBold ? bold : regular;
      const runs = shape.fitWidth
        ? await runsOf(shape.text, pdf, font, loadFont)
        : [{ text: shape.text, font }];
      operators.push(textOperators(shape, runs, pen));
      continue;
    }
    const dash = shape.kind === 'path' && shape.dash ? points(shape.dash) : '';
    const stroke = `${points(shape.weight)} w [${dash}] 0 d`;
    if (stroke !== currentStroke) operators.push((currentStroke = stroke));
    operators.push(`${outlineOf(shape, pen)} ${shape.weight === 0 ? 'f' : 'S'}`);
  }
  page.node.addContentStream(pdf.context.register(pdf.context.flateStream(operators.join('\n'))));

  pdf.setTitle(sheet.title, { showInWindowTitleBar: true });
  pdf.setCreator('Temari Planning');
  const preferences = pdf.catalog.getOrCreateViewerPreferences();
  preferences.setPrintScaling(PrintScaling.None);
  preferences.setDuplex(Duplex.Simplex);
  preferences.setPickTrayByPDFSize(true);
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
