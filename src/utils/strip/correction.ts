import { EPSILON } from '../geometry/precision';
import { toPlaces } from '../length/decimal';

// A correction is the scale at which the sheet is drawn, so that one printer's error cancels out.

export const MAX_PRINTER_ERROR = 0.1;

export const isCorrectable = (scale: number): boolean =>
  Math.abs(1 / scale - 1) <= MAX_PRINTER_ERROR + EPSILON;

export const formatScale = (scale: number): string => `${toPlaces(scale * 100, 1)}%`;
