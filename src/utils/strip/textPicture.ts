import { decodeFromBase64 } from '@cantoo/pdf-lib';
import { decode, toRGBA8 } from '@cantoo/pdf-lib/upng';
import { characterCount } from '../text';
import { CANVAS, type DrawText } from './deviceText';

/** Cropped to its ink. */
export type TextPicture = {
  readonly width: number;
  readonly height: number;
  /** One byte a pixel, from 0 for black. */
  readonly greys: Uint8Array;
  readonly pixelsPerEm: number;
  /** How far the top edge is above the baseline. */
  readonly ascentEms: number;
};

/** Enough for an emoji. The second is for the few signs that are as long as a phrase. */
const EMS_PER_CHARACTER = [1.4, 12];
const WHITE = 255;
const FAINTEST_INK = 245;

/** As on white paper, so that a coloured emoji prints in greys. */
function greysOf(rgba: Uint8Array): Uint8Array {
  const greys = new Uint8Array(rgba.length / 4);
  for (let pixel = 0, at = 0; pixel < greys.length; pixel++, at += 4) {
    const darkness = WHITE - (0.3 * rgba[at] + 0.59 * rgba[at + 1] + 0.11 * rgba[at + 2]);
    greys[pixel] = WHITE - Math.round((darkness * rgba[at + 3]) / WHITE);
  }
  return greys;
}

/** Null for a blank canvas, and for ink that reaches an edge and so may have been cut off. */
function cropped(all: Uint8Array, canvasWidth: number, canvasHeight: number): TextPicture | null {
  let [left, top, right, bottom] = [canvasWidth, canvasHeight, 0, 0];
  for (let y = 0; y < canvasHeight; y++) {
    for (let x = 0; x < canvasWidth; x++) {
      if (all[y * canvasWidth + x] > FAINTEST_INK) continue;
      left = Math.min(left, x);
      right = Math.max(right, x + 1);
      top = Math.min(top, y);
      bottom = y + 1;
    }
  }
  const pixelsPerEm = canvasHeight / CANVAS.heightEms;
  // A margin, because the edge may also fall in the space between two words.
  const isInside = left > pixelsPerEm && right < canvasWidth - pixelsPerEm && bottom < canvasHeight;
  if (right === 0 || !isInside) return null;
  const [width, height] = [right - left, bottom - top];
  const greys = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const start = (top + y) * canvasWidth + left;
    greys.set(all.subarray(start, start + width), y * width);
  }
  return { width, height, greys, pixelsPerEm, ascentEms: CANVAS.baselineEms - top / pixelsPerEm };
}

export async function pictureOf(text: string, drawText: DrawText): Promise<TextPicture | null> {
  for (const ems of EMS_PER_CHARACTER) {
    const base64 = await drawText({ text, widthEms: characterCount(text) * ems + 3 });
    if (base64 === null) return null;
    const png = decode(decodeFromBase64(base64).slice().buffer);
    const picture = cropped(greysOf(new Uint8Array(toRGBA8(png)[0])), png.width, png.height);
    if (picture) return picture;
  }
  return null;
}
