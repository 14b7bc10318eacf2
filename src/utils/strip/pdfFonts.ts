import type { Font } from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import type { FontLoader, FontName } from '../services';

export type Run = { readonly text: string; readonly font: PDFFont };

/** The Japanese font has no ō or ł, and the Latin one no kana. */
const SHIPPED_FONTS: readonly FontName[] = ['latin', 'japanese'];
const INVISIBLE = /[\p{C}\p{Variation_Selector}]/gu;

/** Parsing a font costs more than the rest of the sheet, so each is parsed once. */
const parsedFonts = new Map<FontName, { readonly bytes: Uint8Array; readonly font: Font }>();

async function shippedFont(name: FontName, loadFont: FontLoader): Promise<{ bytes: Uint8Array; font: Font }> {
  const known = parsedFonts.get(name);
  if (known) return known;
  const [bytes, fontkit] = await Promise.all([loadFont(name), import('@cantoo/fontkit')]);
  const parsed = { bytes, font: fontkit.create(bytes) as Font };
  // Fontkit remembers a glyph as it first meets it. Met as a part of ō, an o would never be copied out as text.
  for (const codePoint of parsed.font.characterSet) parsed.font.glyphForCodePoint(codePoint);
  parsedFonts.set(name, parsed);
  return parsed;
}

async function chooseFonts(
  characters: readonly string[],
  pdf: PDFDocument,
  loadFont: FontLoader,
): Promise<Map<string, PDFFont>> {
  const chosen = new Map<string, PDFFont>();
  for (const name of SHIPPED_FONTS) {
    const wanted = characters.filter((character) => !chosen.has(character));
    if (wanted.length === 0) break;
    // A strip without its name is still a strip.
    const shipped = await shippedFont(name, loadFont).catch(() => null);
    const covered = wanted.filter((character) =>
      shipped?.font.hasGlyphForCodePoint(character.codePointAt(0) as number),
    );
    if (!shipped || covered.length === 0) continue;
    pdf.registerFontkit({ create: () => shipped.font } as never);
    const embedded = await pdf.embedFont(shipped.bytes, { subset: true });
    covered.forEach((character) => chosen.set(character, embedded));
  }
  return chosen;
}

/** Splits the maker's own text by font. A character that no shipped font has is left out. */
export async function runsOf(
  typed: string,
  pdf: PDFDocument,
  standard: PDFFont,
  loadFont: FontLoader,
): Promise<Run[]> {
  const text = typed
    .normalize('NFC')
    .replace(/[^\S　]/g, ' ')
    .replace(INVISIBLE, '');
  const characters = Array.from(text);
  const standardSet = new Set(standard.getCharacterSet());
  if (characters.every((character) => standardSet.has(character.codePointAt(0) as number)))
    return [{ text, font: standard }];

  const fonts = await chooseFonts(characters, pdf, loadFont);
  const runs: Run[] = [];
  for (const character of characters) {
    const font = fonts.get(character);
    if (!font) continue;
    const sameRun = runs.at(-1)?.font === font ? runs.pop() : undefined;
    runs.push({ text: (sameRun?.text ?? '') + character, font });
  }
  return runs;
}
