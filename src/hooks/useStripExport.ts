import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { useWords } from '../context/WordsContext';
import { fileNameFor } from '../utils/fileName';
import type { Anchor, Outcome } from '../utils/services';
import { formatScale } from '../utils/strip/correction';
import { useHandOff } from './useHandOff';
import { useOpenProject } from './useProject';
import type { Pdf, SheetPdf } from './useSheetPdf';

export type StripExport = {
  readonly print: (anchor?: Anchor) => void;
  readonly share: (anchor?: Anchor) => void;
};

/** Print always delivers the previewed sheet, with its correction. Share always gives the true size. */
export function useStripExport(scale: number, { previewedFile, trueSizeFile }: SheetPdf): StripExport {
  const { name, code } = useOpenProject((project) => ({ name: project.name, code: project.division }));
  const services = useServices();
  const { t } = useWords();
  const showToast = useToast();
  const handOff = useHandOff();
  const isCorrected = scale !== 1;
  const percent = formatScale(scale);
  const plainTitle = `${code} ${name}`;

  async function shareFile(
    title: string,
    { bytes }: Pdf,
    anchor?: Anchor,
    message?: string,
  ): Promise<Outcome> {
    const outcome = await services.share(
      { name: fileNameFor(title, 'pdf'), mimeType: 'application/pdf', bytes },
      anchor,
    );
    if (outcome === 'done' && message) showToast({ message });
    return outcome;
  }

  async function printOrHandOver(anchor?: Anchor): Promise<Outcome> {
    const pdf = await previewedFile();
    const outcome = await services.print(pdf.bytes);
    if (outcome !== 'unavailable') return outcome;
    if (!isCorrected) return shareFile(plainTitle, pdf, anchor, t('strip.printTheFile'));
    const title = t('strip.correctedFileName', { code, percent, name });
    return shareFile(title, pdf, anchor, t('strip.printTheCorrectedFile', { percent }));
  }

  const reminder = isCorrected ? t('strip.sharedTrueSize') : undefined;
  return {
    print: (anchor) => void handOff(() => printOrHandOver(anchor), t('strip.noPrinting')),
    share: (anchor) =>
      void handOff(async () => shareFile(plainTitle, await trueSizeFile(), anchor, reminder)),
  };
}
