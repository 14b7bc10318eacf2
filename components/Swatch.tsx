import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './Box';
import { colors, ROUND } from './theme';

type Props = { color?: string; size?: number };

export const Swatch = ({ color = 'transparent', size = 20 }: Props): ReactElement => (
  <Box style={[styles.swatch, { width: size, height: size, backgroundColor: color }]} />
);

const styles = StyleSheet.create({
  swatch: { borderRadius: ROUND, borderWidth: 1, borderColor: colors.outline },
});
