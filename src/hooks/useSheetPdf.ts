import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useWords } from '../context/WordsContext';
import type { Lettering } from '../utils/strip/pdfText';
import { layOutSheet, type Sheet } from '../utils/strip/sheet';
import type { DrawText } from '../utils/strip/deviceText';
import type { WrittenPdf } from '../utils/strip/writePdf';
import { useIsVisited } from './useIsVisited';
import { useOpenProject } from './useProject';

export type Pdf = WrittenPdf & { readonly base64: string };

export type SheetPdf = {
  readonly sheet: Sheet;
  /** The very file that Print sends, once it is made. */
  readonly pdf: Pdf | null;
  readonly previewedFile: () => Promise<Pdf>;
  readonly trueSizeFile: () => Promise<Pdf>;
};

const pdfs = new WeakMap<Sheet, Promise<Pdf>>();

async function makePdf(sheet: Sheet, lettering: Lettering): Promise<Pdf> {
  const { writePdf, encodeToBase64 } = await import('../utils/strip/writePdf');
  const written = await writePdf(sheet, lettering);
  return { ...written, base64: encodeToBase64(written.bytes) };
}

/** One file for each sheet, so that the preview, Print and Share cannot differ. */
function pdfOf(sheet: Sheet, lettering: Lettering): Promise<Pdf> {
  const pdf = pdfs.get(sheet) ?? makePdf(sheet, lettering);
  pdfs.set(sheet, pdf);
  pdf.catch(() => pdfs.delete(sheet));
  return pdf;
}

/** The open project's sheet at this scale, and its PDF from the tab's first visit on. */
export function useSheetPdf(scale: number, drawText: DrawText): SheetPdf {
  const project = useOpenProject(({ name, division, circumferenceMm, paper }) => ({
    name,
    division,
    circumferenceMm,
    paper,
  }));
  const { loadFont } = useServices();
  const words = useWords();
  // A sheet's identity is the key to its file.
  const sheet = useMemo(() => layOutSheet({ ...project, scale }, words), [project, scale, words]);

  const [made, setMade] = useState<{ sheet: Sheet; pdf: Pdf } | null>(null);
  const isVisited = useIsVisited();
  useEffect(() => {
    if (!isVisited) return;
    let isCurrent = true;
    // On failure the artwork stays, and Print reports the cause.
    pdfOf(sheet, { loadFont, drawText }).then(
      (pdf) => isCurrent && setMade({ sheet, pdf }),
      () => undefined,
    );
    return () => void (isCurrent = false);
  }, [isVisited, sheet, loadFont, drawText]);

  return {
    sheet,
    pdf: made?.sheet === sheet ? made.pdf : null,
    previewedFile: () => pdfOf(sheet, { loadFont, drawText }),
    trueSizeFile: () =>
      pdfOf(scale === 1 ? sheet : layOutSheet({ ...project, scale: 1 }, words), { loadFont, drawText }),
  };
}
