import { Platform } from 'react-native';

/** A side, in physical pixels. Android draws an SVG as one bitmap and crashes on a huge one, and tablets refuse a larger canvas. */
export const MAX_BITMAP_PIXELS = 4096;

/** The nearest that each platform has to the PDF's Helvetica. */
export const SHEET_FONT = Platform.select({
  web: 'Helvetica, Arial, sans-serif',
  ios: 'Helvetica',
  default: 'sans-serif',
});
