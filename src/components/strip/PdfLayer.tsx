import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useLazy } from '../../hooks/useLazy';
import type { Pdf } from '../../hooks/useSheetPdf';

const loadViewer = () => import('./PdfPage');

type Props = { pdf: Pdf | null; width: number; onRendered: (base64: string) => void };

/** Loads the viewer while the file is being made, and then shows the file. */
export function PdfLayer({ pdf, width, onRendered }: Props): ReactNode {
  const viewer = useLazy(loadViewer).module;
  if (!viewer || !pdf) return null;
  return (
    <ErrorBoundary fallback={null}>
      <viewer.default
        base64={pdf.base64}
        width={width}
        onRendered={async (base64) => onRendered(base64)}
        dom={{ scrollEnabled: false }}
      />
    </ErrorBoundary>
  );
}
