import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../../../components/Box';
import { colors } from '../../../components/theme';
import { clamp } from '../../utils/collections';

const WIDTH = 84;
const NEEDLE = 3;

type Props = { deviationMm: number; toleranceMm: number; color: string };

/** The green band is the tolerance, and the bar runs to twice that. */
export function DeviationBar({ deviationMm, toleranceMm, color }: Props): ReactElement {
  const left = ((clamp(deviationMm / toleranceMm / 2, -1, 1) + 1) / 2) * (WIDTH - NEEDLE);
  return (
    <Box style={styles.track}>
      <Box style={styles.band} />
      <Box style={[styles.needle, { marginLeft: left, backgroundColor: color }]} />
    </Box>
  );
}

const styles = StyleSheet.create({
  track: {
    width: WIDTH,
    height: 6,
    marginVertical: 3,
    backgroundColor: colors.hairline,
  },
  band: { alignSelf: 'center', width: (WIDTH - NEEDLE) / 2, height: 6, backgroundColor: colors.passBand },
  needle: { marginTop: -9, width: NEEDLE, height: 12 },
});
