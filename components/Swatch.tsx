import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from './theme';

export const Swatch = ({
  color = 'transparent',
  size = 20,
}: {
  color?: string;
  size?: number;
}): ReactElement => (
  <View
    style={{
      width: size,
      height: size,
      borderRadius: size / 2,
      backgroundColor: color,
      borderWidth: 1,
      borderColor: colors.outline,
    }}
  />
);
