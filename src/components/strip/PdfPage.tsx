'use dom';

import type { DOMProps } from 'expo/dom';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Importing the worker runs it on this thread, so there is no second file to find offline.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useRef, type ReactElement } from 'react';

/** Tablets refuse a canvas much larger than this. */
const MAX_CANVAS_WIDTH = 4096;
/** A 0.1 mm tick is thinner than a pixel. Drawing at twice the size keeps it fine on a coarse screen. */
const MIN_PIXEL_RATIO = 2;

type Props = { base64: string; width: number; onRendered: (base64: string) => Promise<void>; dom?: DOMProps };

async function render(base64: string, pixelWidth: number): Promise<HTMLCanvasElement> {
  const data = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
  try {
    const page = await pdf.getPage(1);
    const viewport = page.getViewport({ scale: pixelWidth / page.getViewport({ scale: 1 }).width });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    canvas.style.cssText = 'display:block;width:100%';
    await page.render({ canvas, viewport }).promise;
    return canvas;
  } finally {
    await pdf.destroy();
  }
}

/** Runs in a web view on tablets, and directly in a browser. */
export default function PdfPage({ base64, width, onRendered }: Props): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  const report = useRef(onRendered);
  const pixelWidth = Math.min(
    MAX_CANVAS_WIDTH,
    Math.round(width * Math.max(MIN_PIXEL_RATIO, devicePixelRatio)),
  );
  useEffect(() => {
    let isCurrent = true;
    render(base64, pixelWidth).then(
      (canvas) => {
        if (!isCurrent) return;
        holder.current?.replaceChildren(canvas);
        void report.current(base64);
      },
      // The artwork that covers this page stays.
      () => undefined,
    );
    return () => void (isCurrent = false);
  }, [base64, pixelWidth]);
  return <div ref={holder} data-testid="strip-pdf" style={{ position: 'absolute', inset: 0 }} />;
}
