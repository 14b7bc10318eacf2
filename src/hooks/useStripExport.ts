import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { fileNameFor } from '../utils/fileName';
import type { Anchor, FontLoader } from '../utils/services';
import { layOutSheet, type Sheet } from '../utils/strip/sheet';
import { useHandOff } from './useHandOff';
import { useOpenProject } from './useProject';

export type Pdf = { readonly bytes: Uint8Array; readonly base64: string };

export type StripExport = {
  readonly sheet: Sheet;
  /** The very file that Print sends, once it is made. */
  readonly pdf: Pdf | null;
  readonly print: () => void;
  readonly share: (anchor?: Anchor) => void;
};

const pdfs = new WeakMap<Sheet, Promise<Pdf>>();

async function makePdf(sheet: Sheet, loadFont: FontLoader): Promise<Pdf> {
  const { writePdf, encodeToBase64 } = await import('../utils/strip/writePdf');
  const bytes = await writePdf(sheet, loadFont);
  return { bytes, base64: encodeToBase64(bytes) };
}

/** One file for each sheet, so that the preview, Print and Share cannot differ. */
function pdfOf(sheet: Sheet, loadFont: FontLoader): Promise<Pdf> {
  const pdf = pdfs.get(sheet) ?? makePdf(sheet, loadFont);
  pdfs.set(sheet, pdf);
  pdf.catch(() => pdfs.delete(sheet));
  return pdf;
}

export function useStripExport(scale: number): StripExport {
  const { name, division, circumferenceMm, paper } = useOpenProject((open) => open);
  const { print, share, loadFont } = useServices();
  const handOff = useHandOff();
  const { sheet, trueSheet } = useMemo(() => {
    const at = (size: number): Sheet => layOutSheet({ name, division, circumferenceMm, paper, scale: size });
    const printed = at(scale);
    return { sheet: printed, trueSheet: scale === 1 ? printed : at(1) };
  }, [name, division, circumferenceMm, paper, scale]);

  const [made, setMade] = useState<{ sheet: Sheet; pdf: Pdf } | null>(null);
  useEffect(() => {
    let isCurrent = true;
    // On failure the artwork stays, and Print reports the cause.
    pdfOf(sheet, loadFont).then(
      (pdf) => isCurrent && setMade({ sheet, pdf }),
      () => undefined,
    );
    return () => void (isCurrent = false);
  }, [sheet, loadFont]);

  return {
    sheet,
    pdf: made?.sheet === sheet ? made.pdf : null,
    print: () =>
      handOff(
        async () => print((await pdfOf(sheet, loadFont)).bytes),
        'Printing is unavailable here. Use Share and print the file from another app.',
      ),
    share: (anchor) =>
      handOff(async () => {
        const { bytes } = await pdfOf(trueSheet, loadFont);
        return share(
          { name: fileNameFor(`${division} ${name}`, 'pdf'), mimeType: 'application/pdf', bytes },
          anchor,
        );
      }),
  };
}
