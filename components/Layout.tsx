import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Box, type BoxProps } from './Box';
import { colors, CORNER, READING_WIDTH, space } from './theme';

type Props = BoxProps & { gap?: keyof typeof space };

// A browser turns a registered style into a class once, and a plain object into inline CSS on every render.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

export const Stack = ({ gap = 'sm', style, ...rest }: Props): ReactElement => (
  <Box style={[gaps[gap], style]} {...rest} />
);

/** With `wraps`, what does not fit goes to the next line. */
export const Row = ({ wraps, style, ...rest }: Props & { wraps?: boolean }): ReactElement => (
  <Stack style={[layout.row, wraps && layout.wraps, style]} {...rest} />
);

export const Card = ({ style, ...rest }: Props): ReactElement => (
  <Stack style={[layout.card, style]} {...rest} />
);

export const layout = StyleSheet.create({
  column: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', paddingHorizontal: space.lg },
  fill: { flex: 1 },
  /** It holds its absolute children, and a browser need not paint it again when its neighbours change. */
  layer: Platform.OS === 'web' ? { position: 'relative', zIndex: 0 } : {},
  /** For a long column with no gap. As a flex box, a browser would lay out every item when one changes. */
  list: (Platform.OS === 'web' ? { display: 'block' } : {}) as object,
  row: { flexDirection: 'row', alignItems: 'center' },
  wraps: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  start: { alignSelf: 'flex-start' },
  pushedRight: { marginLeft: 'auto' },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  card: {
    padding: space.lg,
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: CORNER,
  },
});
