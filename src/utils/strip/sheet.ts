import { sum } from '../collections';
import { divisionOf, type DivisionCode } from '../divisions/table';
import type { Words } from '../words/words';
import { HALF_WIDTH, type Band } from './band';
import { formatScale } from './correction';
import { drawPiece } from './drawPiece';
import { extras } from './extras';
import { header } from './header';
import { instructions } from './instructions';
import { legend } from './legend';
import { markingStrip } from './markingStrip';
import { MARGIN_MM, PAPER_SIZES, type Paper } from './paper';
import { paperLength, splitBand, type Piece } from './pieces';
import { poleGauge } from './poleGauge';
import { rulers } from './rulers';
import { HEAVY, label, placed, stacked, type Block, type Shape } from './shapes';
import type { Subject } from './subject';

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
const CAPTION_HEIGHT = 3.6;
/** Between the blocks of the page. */
const GAP = { least: 2.8, most: 5.5 };

function pieceRows(
  subject: Subject,
  band: Band,
  pieces: readonly Piece[],
  earlierJoins: number,
  width: number,
): Block[] {
  return pieces.map((piece, at) => ({
    height: CAPTION_HEIGHT + 2 * HALF_WIDTH,
    shapes: [
      label(band.captionOf(at + 1, pieces.length), [0, 2.3], { size: 2.5, width }),
      ...placed(drawPiece(subject, band, piece, earlierJoins + at), [0, CAPTION_HEIGHT]),
    ],
  }));
}

/** Lays the sheet out at true size in the room that the correction leaves, then enlarges it as a whole. */
export function layOutSheet(request: SheetRequest, words: Words): Sheet {
  const { name, circumferenceMm, paper, scale } = request;
  const subject = { name, division: divisionOf(request.division), circumferenceMm, words };
  const { widthMm, heightMm } = PAPER_SIZES[paper];
  const roomIn = (lengthMm: number, marginMm: number): number =>
    (Math.floor(lengthMm - 2 * marginMm) - HEAVY) / Math.max(scale, 1);
  const preferredWidth = roomIn(widthMm, PREFERRED_MARGIN_MM);
  const height = roomIn(heightMm, MARGIN_MM + 1);

  const [strip, gauge] = [markingStrip(subject), poleGauge(subject, preferredWidth)];
  const [stripPieces, gaugePieces] = [strip, gauge].map((band) =>
    splitBand(band, roomIn(widthMm, MARGIN_MM)),
  );
  const pieces = [...stripPieces, ...gaugePieces];
  const width = Math.max(preferredWidth, ...pieces.map(paperLength));

  const essentials = [
    header(subject, paper, scale, width),
    rulers(words, width),
    ...pieceRows(subject, strip, stripPieces, 0, width),
    ...pieceRows(subject, gauge, gaugePieces, stripPieces.length - 1, width),
  ];
  const hasJoins = pieces.some((piece) => piece.hasTab);
  const footer = stacked([legend(words, width), instructions(subject, hasJoins, width)], 1);
  const roomAfter = (blocks: readonly Block[], gap: number): number =>
    height - footer.height - sum(blocks.map((block) => block.height + gap));
  const blocks = [...essentials, ...extras(subject, width, roomAfter(essentials, GAP.least), GAP.least)];
  const body = stacked(blocks, Math.min(GAP.most, roomAfter(blocks, 0) / blocks.length));

  const [left, top] = [(widthMm - width * scale) / 2, (heightMm - height * scale) / 2];
  const facts = { name, code: request.division, circumferenceMm, percent: formatScale(scale) };
  return {
    title: words.t(scale === 1 ? 'sheet.title' : 'sheet.titleCorrected', facts),
    widthMm,
    heightMm,
    stripPieces,
    gaugePieces,
    shapes: [
      ...placed(body.shapes, [left, top], scale),
      ...placed(footer.shapes, [left, top + (height - footer.height) * scale], scale),
    ],
  };
}
