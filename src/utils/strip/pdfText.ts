import type { PDFFont, PDFPage } from '@cantoo/pdf-lib';
import { clamp, memoize, sum } from '../collections';
import type { FontLoader } from '../services';
import type { DrawText } from './deviceText';
import { typesetter, type Run, type SetText } from './pdfFonts';
import { points, type Locate } from './pdfPen';
import { ANCHOR_SHARE, ASCENT, DESCENT, type TextShape } from './shapes';
import { pictureOf, type TextPicture } from './textPicture';

/** Where letters come from when Helvetica lacks them. */
export type Lettering = { readonly loadFont: FontLoader; readonly drawText: DrawText };

export type WrittenText = { readonly operators: string; readonly isWhole: boolean };

/** The outline that stands in for a bold font, in ems. */
const EMBOLDENING = 0.03;

/** On one line, and without controls or half characters, which neither a font nor SVG takes. */
const printable = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[^\S\u3000]/g, ' ')
    .replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, '');

const leftOf = ({ at, anchor }: TextShape, width: number): number => at[0] - width * ANCHOR_SHARE[anchor];

/** Writes each text shape within its width: as type where a font has all of it, and else as a picture. */
export function textWriter(
  page: PDFPage,
  at: Locate,
  { loadFont, drawText }: Lettering,
): (shape: TextShape) => Promise<WrittenText> {
  const { context } = page.doc;
  const setText = typesetter(page.doc, loadFont);
  const fontKey = memoize((font: PDFFont) => page.node.newFontDictionary('F', font.ref).toString());
  // By character, because the library's own measure assumes kerning that is never drawn.
  const advancesIn = memoize((font: PDFFont) =>
    memoize((letter: string) => font.widthOfTextAtSize(letter, 1)),
  );
  const emsOfRun = ({ text, font }: Run): number => sum(Array.from(text, advancesIn(font)));
  const pictures = memoize((text: string) => pictureOf(text, drawText).catch(() => null));
  const pictureKey = memoize(({ width, height, greys }: TextPicture) => {
    const format = { Type: 'XObject', Subtype: 'Image', ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
    const image = context.flateStream(greys, { ...format, Width: width, Height: height });
    return page.node.newXObject('Text', context.register(image)).toString();
  });

  function asType(shape: TextShape, { runs, isStandard }: SetText): string {
    const ems = sum(runs.map(emsOfRun));
    const size = ems > 0 ? Math.min(shape.size, shape.width / ems) : shape.size;
    const shown = runs.map(
      ({ text, font }) => `${fontKey(font)} ${points(size)} Tf ${font.encodeText(text)} Tj`,
    );
    const operators = `BT ${at([leftOf(shape, ems * size), shape.at[1]])} Td ${shown.join(' ')} ET`;
    return shape.isBold && !isStandard
      ? `q ${points(size * EMBOLDENING)} w [] 0 d 2 Tr ${operators} Q`
      : operators;
  }

  function asPicture(shape: TextShape, picture: TextPicture): string {
    const [roomTop, roomBottom] = [shape.at[1] - ASCENT * shape.size, shape.at[1] + DESCENT * shape.size];
    const mmPerPixel = Math.min(
      shape.size / picture.pixelsPerEm,
      shape.width / picture.width,
      (roomBottom - roomTop) / picture.height,
    );
    const [width, height] = [picture.width * mmPerPixel, picture.height * mmPerPixel];
    const onBaseline = shape.at[1] - picture.ascentEms * picture.pixelsPerEm * mmPerPixel;
    const corner = at([leftOf(shape, width), clamp(onBaseline, roomTop, roomBottom - height) + height]);
    return `q ${points(width)} 0 0 ${points(height)} ${corner} cm ${pictureKey(picture)} Do Q`;
  }

  return async (shape) => {
    const text = printable(shape.text);
    const set = await setText(text, shape.isBold ?? false);
    const picture = set.isWhole ? null : await pictures(text);
    return picture
      ? { operators: asPicture(shape, picture), isWhole: true }
      : { operators: asType(shape, set), isWhole: set.isWhole };
  };
}
