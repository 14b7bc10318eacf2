import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BareText } from './BareText';
import { inkOf } from './Text';
import { colors, type Tone } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  caution: 'warning-outline',
  fail: 'alert-circle',
  pass: 'checkmark-circle',
};

const SIZES = [18, 20, 22, 24, 28] as const;

const sizes = StyleSheet.create(
  Object.fromEntries(
    SIZES.map((size) => [
      size,
      { fontFamily: Ionicons.getFontFamily(), fontSize: size, width: size, userSelect: 'none' as const },
    ]),
  ),
);

type Props = { name: IconName; color?: string; size?: (typeof SIZES)[number] };

/** Decoration only: whatever holds an icon carries the words. The app loads the font once, so no icon asks for it. */
export const Icon = ({ name, color = colors.indigo, size = 22 }: Props): ReactElement => (
  <BareText aria-hidden allowFontScaling={false} style={[sizes[size], inkOf(color)]}>
    {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
  </BareText>
);
