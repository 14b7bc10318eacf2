import { colors } from '../../../components/theme';
import type { LineStyle } from '../../utils/globe/scene';

type Stroke = {
  readonly color: string;
  readonly width: number;
  readonly dash?: number;
  /** A pale stroke down the middle, which makes a dot a ring. */
  readonly core?: number;
  /** A pale stroke underneath, so that no other line shows between the dashes. */
  readonly casing?: number;
};

/** Widths are in px on a full-size globe. */
export const LINE_STYLES: Record<LineStyle, Stroke> = {
  guide: { color: '#B0A58F', width: 1.2 },
  kept: { color: colors.indigo, width: 1.8 },
  added: { color: colors.gold, width: 1.5 },
  temporary: { color: colors.muted, width: 1.8, dash: 7 },
  keptEdge: { color: colors.indigo, width: 4.5 },
  addedEdge: { color: colors.gold, width: 4.5 },
  highlight: { color: colors.highlight, width: 13 },
  spot: { color: colors.highlight, width: 28 },
  tape: { color: colors.ink, width: 3 },
  slide: { color: colors.fail, width: 4, dash: 4, casing: 4 },
  wrap: { color: colors.fail, width: 5 },
  unmeasured: { color: colors.outline, width: 2 },
  pass: { color: colors.pass, width: 3.5 },
  longFail: { color: colors.fail, width: 3.5, dash: 6, casing: 4 },
  fail: { color: colors.fail, width: 6.5, dash: 6, casing: 6.5 },
  sixWay: { color: colors.ink, width: 11 },
  fourWay: { color: colors.ink, width: 10, core: 6.5 },
  arrow: { color: colors.ink, width: 4.5 },
};
