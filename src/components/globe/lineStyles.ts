import { colors } from '../../../components/theme';
import type { LineStyle } from '../../utils/globe/scene';

type Ink = { readonly color: string; readonly width: number };

export type Pen = Ink & {
  readonly dash?: number;
  /** A stroke down the middle, which makes a dot a ring. */
  readonly core?: Ink;
  /** A stroke underneath: it edges the line, or keeps other lines from showing between its dashes. */
  readonly casing?: Ink;
};

const paleCasing = (width: number): Ink => ({ color: colors.failWash, width });

export const RING_HOLE = 6.5;

const KEPT: Pen = { color: colors.indigo, width: 1.8 };
const KEPT_EDGE: Pen = { color: colors.indigo, width: 4.5 };

/** Widths are in px on a full-size globe. */
export const LINE_STYLES: Record<LineStyle, Pen> = {
  guide: { color: '#B0A58F', width: 1.2 },
  kept: KEPT,
  obi: KEPT,
  added: { color: colors.gold, width: 1.5 },
  temporary: { color: colors.muted, width: 1.8, dash: 7 },
  keptEdge: KEPT_EDGE,
  obiEdge: KEPT_EDGE,
  addedEdge: { color: colors.gold, width: 4.5 },
  highlight: { color: colors.highlight, width: 13 },
  spot: { color: colors.highlight, width: 28 },
  tape: { color: colors.ink, width: 3 },
  slide: { color: colors.fail, width: 4, dash: 4, casing: paleCasing(4) },
  wrap: { color: colors.fail, width: 5 },
  unmeasured: { color: colors.outline, width: 2 },
  pass: { color: colors.pass, width: 3.5 },
  longFail: { color: colors.fail, width: 3.5, dash: 6, casing: paleCasing(4) },
  fail: { color: colors.fail, width: 6.5, dash: 6, casing: paleCasing(6.5) },
  sixWay: { color: colors.ink, width: 11 },
  fourWay: { color: colors.ink, width: 10, core: { color: colors.panel, width: RING_HOLE } },
  arrow: { color: colors.ink, width: 4.5 },
};
