import type { ComponentType } from 'react';
import { Text, type TextProps } from 'react-native';
import type { PlainProps } from './Box';

type ForTablet = 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier' | 'adjustsFontSizeToFit';

export type BareTextProps = PlainProps & Pick<TextProps, 'style' | ForTablet> & { numberOfLines?: 1 };

/** Text without the theme. */
export const BareText = Text as ComponentType<BareTextProps>;
