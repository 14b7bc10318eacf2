import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, CORNER, READING_WIDTH, space } from './theme';

type Props = ViewProps & { ref?: Ref<View>; gap?: keyof typeof space };

// A browser turns a registered style into a class once, and a plain object into inline CSS on every render.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

export const Stack = ({ gap = 'sm', style, ...rest }: Props): ReactElement => (
  <View style={[gaps[gap], style]} {...rest} />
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
