import { sum } from '../collections';
import { divisionOf, type DivisionCode } from '../divisions/table';
import { markingStrip, poleGauge, type Band } from './bands';
import { drawPiece } from './drawPiece';
import {
  calibration,
  CALIBRATION_HEIGHT,
  footer,
  FOOTER_HEIGHT,
  header,
  HEADER_HEIGHT,
} from './headerAndFooter';
import { MARGIN_MM, PAPER_SIZES, type Paper } from './paper';
import { paperLength, splitBand, type Piece } from './pieces';
import { HEAVY, label, placed, type Shape } from './shapes';

export type SheetRequest = {
  readonly name: string;
  readonly division: DivisionCode;
  readonly circumferenceMm: number;
  readonly paper: Paper;
  /** 1 for true size. Anything else makes up for one printer's error. */
  readonly scale: number;
};

export type Sheet = {
  readonly title: string;
  readonly widthMm: number;
  readonly heightMm: number;
  readonly stripPieces: readonly Piece[];
  readonly gaugePieces: readonly Piece[];
  readonly shapes: readonly Shape[];
};

/** Some printers cannot reach 10 mm from the short edges. */
const PREFERRED_MARGIN_MM = 15;
const CAPTION_HEIGHT = 4;
const MAX_ROW_GAP = 9;

type PlacedPiece = {
  readonly band: Band;
  readonly piece: Piece;
  readonly caption: string;
  readonly joinBefore: number;
};

function rowsOf(band: Band, pieces: readonly Piece[], earlierJoins: number): PlacedPiece[] {
  return pieces.map((piece, at) => {
    const title = pieces.length > 1 ? `${band.name}, piece ${at + 1} of ${pieces.length}` : band.name;
    return {
      band,
      piece,
      caption: at === 0 ? `${title}  ·  ${band.caption}` : title,
      joinBefore: earlierJoins + at,
    };
  });
}

function drawRows(rows: readonly PlacedPiece[], height: number): Shape[] {
  const heightOf = (row: PlacedPiece): number => CAPTION_HEIGHT + 2 * row.band.halfWidth;
  const gap = Math.min(MAX_ROW_GAP, (height - sum(rows.map(heightOf))) / rows.length);
  return rows.flatMap((row, at) => {
    const top = sum(rows.slice(0, at).map(heightOf)) + gap * (at + 0.25);
    const middle = top + CAPTION_HEIGHT + row.band.halfWidth;
    return [
      label(row.caption, [0, top + 2.6], 2.6),
      ...drawPiece(row.band, row.piece, [0, middle], row.joinBefore),
    ];
  });
}

/** Lays the sheet out at true size in the room that the correction leaves, then enlarges it as a whole. */
export function layOutSheet(request: SheetRequest): Sheet {
  const { name, circumferenceMm, scale } = request;
  const division = divisionOf(request.division);
  const { widthMm, heightMm, name: paperName } = PAPER_SIZES[request.paper];
  const roomIn = (lengthMm: number, marginMm: number): number =>
    (Math.floor(lengthMm - 2 * marginMm) - HEAVY) / Math.max(scale, 1);
  const maxPiece = roomIn(widthMm, MARGIN_MM);
  const height = roomIn(heightMm, MARGIN_MM + 1);

  const split = ({ startMm, endMm, marks }: Band): Piece[] =>
    splitBand(
      startMm,
      endMm,
      marks.map((mark) => mark.atMm),
      maxPiece,
    );
  const strip = markingStrip(division, circumferenceMm);
  const gauge = poleGauge(division, circumferenceMm, roomIn(widthMm, PREFERRED_MARGIN_MM));
  const [stripPieces, gaugePieces] = [split(strip), split(gauge)];
  const rows = [...rowsOf(strip, stripPieces, 0), ...rowsOf(gauge, gaugePieces, stripPieces.length - 1)];
  const width = Math.max(roomIn(widthMm, PREFERRED_MARGIN_MM), ...rows.map((row) => paperLength(row.piece)));

  const [left, top] = [(widthMm - width * scale) / 2, (heightMm - height * scale) / 2];
  const block = (y: number, shapes: readonly Shape[]): Shape[] =>
    shapes.map((shape) => placed(shape, scale, [left, top + y * scale]));
  const rowsTop = HEADER_HEIGHT + CALIBRATION_HEIGHT;
  return {
    title: `${name}: ${division.code} marking strip, ${circumferenceMm} mm`,
    widthMm,
    heightMm,
    stripPieces,
    gaugePieces,
    shapes: [
      ...block(0, header({ name, division, circumferenceMm, paperName, scale }, width)),
      ...block(HEADER_HEIGHT, calibration()),
      ...block(rowsTop, drawRows(rows, height - rowsTop - FOOTER_HEIGHT)),
      ...block(height - FOOTER_HEIGHT, footer(division, width)),
    ],
  };
}
