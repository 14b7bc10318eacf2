import type { Font } from '@cantoo/fontkit';
import { StandardFonts, type PDFDocument, type PDFFont } from '@cantoo/pdf-lib';
import { memoize } from '../collections';
import type { FontLoader, FontName } from '../services';

export type Run = { readonly text: string; readonly font: PDFFont };

export type SetText = {
  readonly runs: readonly Run[];
  /** False if some character is in no font, and a question mark stands for it. */
  readonly isWhole: boolean;
  /** False where a bold text had to take a font that has no bold. */
  readonly isStandard: boolean;
};

/** The Japanese font has no ō or ł, and the Latin one no kana. */
const SHIPPED_FONTS: readonly FontName[] = ['latin', 'japanese'];
/** Joiners and the like steer the shaping of other scripts, and are nothing in these fonts. */
const INVISIBLE = /[\p{Cf}\p{Variation_Selector}]/gu;
const PLAIN_ASCII = /^[ -~]*$/;

type ShippedFont = { readonly bytes: Uint8Array; readonly font: Font };

/** Parsing a font costs more than the rest of the sheet, so each is parsed once. */
const parsedFonts = new Map<FontName, ShippedFont>();

async function shippedFont(name: FontName, loadFont: FontLoader): Promise<ShippedFont> {
  const known = parsedFonts.get(name);
  if (known) return known;
  const [bytes, fontkit] = await Promise.all([loadFont(name), import('@cantoo/fontkit')]);
  const parsed = { bytes, font: fontkit.create(bytes) as Font };
  // Fontkit remembers a glyph as it first meets it. Met as a part of ō, an o would never be copied out as text.
  for (const codePoint of parsed.font.characterSet) parsed.font.glyphForCodePoint(codePoint);
  parsedFonts.set(name, parsed);
  return parsed;
}

const codeOf = (character: string): number => character.codePointAt(0) as number;

/** Sets a text in Helvetica where that can spell it, and else in the shipped fonts. Each loads on first need. */
export function typesetter(
  pdf: PDFDocument,
  loadFont: FontLoader,
): (text: string, isBold: boolean) => Promise<SetText> {
  const regular = pdf.embedStandardFont(StandardFonts.Helvetica);
  const bold = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  const standardSet = new Set(regular.getCharacterSet());
  const isInStandard = (character: string): boolean => standardSet.has(codeOf(character));
  // A font that fails to load has no characters, and the device draws them instead.
  const loaded = memoize((name: FontName) => shippedFont(name, loadFont).catch(() => null));
  const embedded = memoize(({ bytes, font }: ShippedFont) => {
    pdf.registerFontkit({ create: () => font } as never);
    return pdf.embedFont(bytes, { subset: true });
  });

  async function shippedFontWith(character: string): Promise<ShippedFont | null> {
    for (const name of SHIPPED_FONTS) {
      const shipped = await loaded(name);
      if (shipped?.font.hasGlyphForCodePoint(codeOf(character))) return shipped;
    }
    return null;
  }

  return async (typed, isBold) => {
    const text = typed.replace(INVISIBLE, '');
    const characters = Array.from(text);
    if (PLAIN_ASCII.test(text) || characters.every(isInStandard))
      return { runs: [{ text, font: isBold ? bold : regular }], isWhole: true, isStandard: true };

    const needed = await Promise.all(characters.filter((each) => !isInStandard(each)).map(shippedFontWith));
    // Beside Japanese, figures stay in Helvetica, which adds nothing to the file. Beside an ō they match it.
    const hasLatinFont = needed.includes(await loaded('latin'));
    const runs: Run[] = [];
    let isWhole = true;
    for (const character of characters) {
      const shipped = hasLatinFont || !isInStandard(character) ? await shippedFontWith(character) : null;
      const isKnown = shipped !== null || isInStandard(character);
      isWhole &&= isKnown;
      const font = shipped ? await embedded(shipped) : regular;
      const sameRun = runs.at(-1)?.font === font ? runs.pop() : undefined;
      runs.push({ text: (sameRun?.text ?? '') + (isKnown ? character : '?'), font });
    }
    return { runs, isWhole, isStandard: false };
  };
}
