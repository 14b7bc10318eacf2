import type { ReactElement } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { BareText, type BareTextProps } from './BareText';
import { colors, FIXED_TEXT_SCALE, fonts, textSize } from './theme';

const VARIANTS = {
  value: [30, 38, fonts.strong],
  title: [22, 28, fonts.strong],
  heading: [19, 26, fonts.strong],
  body: [17, 24, fonts.regular],
  strong: [17, 24, fonts.strong],
  small: [14, 20, fonts.regular],
  label: [14, 20, fonts.strong],
  tiny: [11, 15, fonts.regular],
} as const;
type Variant = keyof typeof VARIANTS;

const sheetFor = (isFixed: boolean): Record<string, TextStyle> =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(VARIANTS).map(([variant, [size, lineHeight, fontFamily]]) => [
        variant,
        {
          color: colors.ink,
          fontFamily,
          // Plex has no Japanese, and a browser picks the stand-in's weight by this. The page forbids a faked bold.
          fontWeight: Platform.OS === 'web' && fontFamily === fonts.strong ? '600' : undefined,
          fontSize: textSize(size, isFixed),
          lineHeight: textSize(lineHeight, isFixed),
          flexShrink: 1,
          // A browser would let one long word push out of its box.
          maxWidth: '100%',
        },
      ]),
    ),
  );
const scaling = sheetFor(false);
const fixed = sheetFor(true);

// Registered styles are much cheaper in a browser than inline ones.
const inks = StyleSheet.create(Object.fromEntries(Object.values(colors).map((color) => [color, { color }])));
export const inkOf = (color: string): TextStyle => inks[color] ?? { color };

type Props = BareTextProps & {
  variant?: Variant;
  color?: string;
  /** For text that cannot be scrolled away, which grows less with the system's text size. */
  isFixed?: boolean;
};

export function Text({ variant = 'body', color, isFixed, style, ...rest }: Props): ReactElement {
  return (
    <BareText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={isFixed ? FIXED_TEXT_SCALE : undefined}
      style={[(isFixed ? fixed : scaling)[variant], color !== undefined && inkOf(color), style]}
      {...rest}
    />
  );
}
