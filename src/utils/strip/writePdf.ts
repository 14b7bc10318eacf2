import { Duplex, PDFDocument, PrintScaling } from '@cantoo/pdf-lib';
import { locatorFor, outlineOperators, points, strokeOperators } from './pdfPen';
import { textWriter, type Lettering } from './pdfText';
import type { Sheet } from './sheet';

export { encodeToBase64 } from '@cantoo/pdf-lib';

export type WrittenPdf = {
  readonly bytes: Uint8Array;
  /** False if some letter could be neither set nor drawn, and prints as a question mark. */
  readonly isWhole: boolean;
};

/** One content stream written as text: the library's drawLine builds a dozen objects for each of 500 ticks. */
export async function writePdf(sheet: Sheet, lettering: Lettering): Promise<WrittenPdf> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const page = pdf.addPage([points(sheet.widthMm), points(sheet.heightMm)]);
  const at = locatorFor(sheet.heightMm);
  const writeText = textWriter(page, at, lettering);

  const operators: string[] = [];
  let currentStroke = '';
  let isWhole = true;
  for (const shape of sheet.shapes) {
    if (shape.kind === 'text') {
      const written = await writeText(shape);
      operators.push(written.operators);
      isWhole &&= written.isWhole;
      continue;
    }
    const stroke = strokeOperators(shape);
    if (stroke !== currentStroke) operators.push((currentStroke = stroke));
    operators.push(outlineOperators(shape, at));
  }
  page.node.addContentStream(pdf.context.register(pdf.context.flateStream(operators.join('\n'))));

  pdf.setTitle(sheet.title, { showInWindowTitleBar: true });
  pdf.setCreator('Temari Planning');
  const preferences = pdf.catalog.getOrCreateViewerPreferences();
  preferences.setPrintScaling(PrintScaling.None);
  preferences.setDuplex(Duplex.Simplex);
  preferences.setPickTrayByPDFSize(true);
  return { bytes: await pdf.save({ useObjectStreams: true, objectsPerTick: Infinity }), isWhole };
}
