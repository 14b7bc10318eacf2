import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../../../components/Box';
import { colors, CORNER } from '../../../components/theme';
import { BARE_SIZE, FRAME, type Plate } from '../../utils/globe/labels';
import type { Marker } from '../../utils/globe/scene';
import { PIN_COLORS } from '../pinColors';
import { pill, PillText } from './pill';

type Props = Pick<Marker, 'label' | 'color' | 'isGhost' | 'isHighlighted' | 'selection'> &
  Plate & { isBehind: boolean; hasLabel: boolean };

const HALO = 5;
/** The alpha, in hex, at which any head is pale enough for dark letters. */
const TINT = '40';
/** Enough to show a frame on a dark ball, and too little to hide a wrap. */
const VEIL = '80';

/** Drawn about its parent's origin, so that a turn of the ball only moves the parent. */
export function PinHead(props: Props): ReactElement {
  const { label, color, isGhost, isHighlighted, selection, width, height, isBehind, hasLabel } = props;
  const { head, ink } = PIN_COLORS[color];
  const isSolid = !isGhost && !isBehind;
  const surface = isSolid
    ? { backgroundColor: head, borderColor: ink }
    : [styles.faint, isBehind && styles.behind, { backgroundColor: head + TINT }];
  if (!hasLabel)
    return <Box style={[pill(BARE_SIZE, BARE_SIZE), styles.bare, surface, !isSolid && styles.backing]} />;
  return (
    <>
      {selection && (
        <Box style={[pill(width + 2 * FRAME, height + 2 * FRAME), styles.frame, styles[selection]]} />
      )}
      {isHighlighted && (
        <Box style={[pill(width + 2 * HALO, height + 2 * HALO), styles.halo, isBehind && styles.farHalo]} />
      )}
      {!isSolid && <Box style={[pill(width, height), styles.backing]} />}
      <Box style={[pill(width, height), styles.head, surface]}>
        <PillText text={label} fontSize={props.fontSize} color={isSolid ? ink : colors.ink} />
      </Box>
    </>
  );
}

// Selection is a square and a highlight is round, so the two differ in more than colour.
const styles = StyleSheet.create({
  head: { borderWidth: 1.5 },
  bare: { borderWidth: 1 },
  backing: { backgroundColor: colors.panel },
  faint: { borderColor: colors.ink, borderStyle: 'dashed' },
  behind: { borderColor: colors.muted, borderStyle: 'dotted' },
  halo: { backgroundColor: colors.highlight, borderWidth: 1, borderColor: colors.gold },
  farHalo: { opacity: 0.4 },
  frame: { borderRadius: CORNER, borderColor: colors.indigo },
  chosen: { borderWidth: 3, backgroundColor: colors.indigoWash },
  opposite: { borderWidth: 1.5, borderStyle: 'dashed', backgroundColor: colors.panel + VEIL },
});
