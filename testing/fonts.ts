import { readFile } from 'node:fs/promises';
import type { FontLoader } from '../src/utils/services';

const FILES = {
  latin: 'ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf',
  japanese: 'zen-kaku-gothic-new/400Regular/ZenKakuGothicNew_400Regular.ttf',
};

export const loadFontFromDisk: FontLoader = async (font) =>
  new Uint8Array(await readFile(`node_modules/@expo-google-fonts/${FILES[font]}`));
