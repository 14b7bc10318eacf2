import { StyleSheet } from 'react-native';
import { colors, space, TOUCH_TARGET } from '../../../components/theme';

export const OVERVIEW = { backgroundColor: colors.panel, borderColor: colors.hairline };

/** Where the globe, the summary and the findings stand beside the rows. Findings take their room from the globe or the rows. */
export const ARRANGEMENTS = {
  compact: {
    grid: 'narrow',
    hasFindingsPane: false,
    panes: StyleSheet.create({
      both: {},
      overview: { flexDirection: 'row', borderBottomWidth: 1 },
      globe: { width: '38%', minHeight: 140 },
      words: { flex: 1, padding: space.xs, justifyContent: 'center' },
    }),
  },
  short: {
    grid: 'short',
    hasFindingsPane: false,
    panes: StyleSheet.create({
      both: { flexDirection: 'row-reverse' },
      overview: { width: '34%', borderLeftWidth: 1 },
      globe: { flex: 1, marginRight: TOUCH_TARGET },
      words: { padding: space.xs },
    }),
  },
  medium: {
    grid: 'roomy',
    hasFindingsPane: true,
    panes: StyleSheet.create({
      both: {},
      overview: { flexDirection: 'row', minHeight: '32%', maxHeight: '76%', borderBottomWidth: 1 },
      globe: { width: '32%' },
      words: { flex: 1, padding: space.md },
    }),
  },
  wide: {
    grid: 'roomy',
    hasFindingsPane: true,
    panes: StyleSheet.create({
      both: { flexDirection: 'row-reverse' },
      overview: { width: '55%', borderLeftWidth: 1 },
      globe: { flex: 1, minHeight: 130 },
      words: { flexShrink: 1, minHeight: '30%', paddingHorizontal: space.lg, paddingBottom: space.sm },
    }),
  },
} as const;
