import { useState } from 'react';
import type { DrawText, TextToDraw } from '../utils/strip/deviceText';

export type TextDrawing = TextToDraw & { readonly finish: (png: string | null) => void };

/** Lets the PDF writer ask for a picture of some text. A `TextCanvas` takes the requests one at a time. */
export function useTextDrawing(): { readonly drawText: DrawText; readonly next: TextDrawing | undefined } {
  const [queue, setQueue] = useState<readonly TextDrawing[]>([]);
  const [drawText] = useState(
    (): DrawText => (request) =>
      new Promise((resolve) => {
        const drawing: TextDrawing = {
          ...request,
          finish: (png) => {
            setQueue((waiting) => waiting.filter((other) => other !== drawing));
            resolve(png);
          },
        };
        setQueue((waiting) => [...waiting, drawing]);
      }),
  );
  return { drawText, next: queue[0] };
}
