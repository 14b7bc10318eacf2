import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { BareText } from '../../../components/BareText';
import { fonts, ROUND } from '../../../components/theme';

/** A round-ended box, centered on its parent's origin. */
export const pill = (width: number, height: number): ViewStyle[] => [
  styles.pill,
  { left: -width / 2, top: -height / 2, width, height },
];

type Props = { text: string; fontSize: number; color: string };

/** Its room is worked out beforehand, so it does not follow the system's text size. */
export const PillText = ({ text, fontSize, color }: Props): ReactElement => (
  <BareText allowFontScaling={false} style={[styles.text, { color, fontSize }]}>
    {text}
  </BareText>
);

const styles = StyleSheet.create({
  pill: { position: 'absolute', borderRadius: ROUND, alignItems: 'center', justifyContent: 'center' },
  text: { fontFamily: fonts.strong, textAlign: 'center', userSelect: 'none' },
});
