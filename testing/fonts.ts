import { readFile } from 'node:fs/promises';
import { encode } from '@cantoo/pdf-lib/upng';
import type { FontLoader } from '../src/utils/services';
import type { Lettering } from '../src/utils/strip/pdfText';
import type { Box } from '../src/utils/strip/shapes';

const FILES = {
  latin: 'ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf',
  japanese: 'zen-kaku-gothic-new/400Regular/ZenKakuGothicNew_400Regular.ttf',
};

export const loadFontFromDisk: FontLoader = async (font) =>
  new Uint8Array(await readFile(`node_modules/@expo-google-fonts/${FILES[font]}`));

/** For a machine that has the shipped fonts and can draw no others. */
export const shippedLettering: Lettering = { loadFont: loadFontFromDisk, drawText: async () => null };

/** What a device gives for a drawn text: a clear canvas of 100 by 26 pixels, 10 to the em, with a black box for ink. */
export function inkedPng({ left, top, right, bottom }: Box): string {
  const [width, height] = [100, 26];
  const rgba = new Uint8Array(width * height * 4);
  for (let y = top; y < bottom; y++) for (let x = left; x < right; x++) rgba[(y * width + x) * 4 + 3] = 255;
  return Buffer.from(encode([rgba.buffer], width, height, 0)).toString('base64');
}
