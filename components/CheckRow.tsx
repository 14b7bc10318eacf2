import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { layout } from './Layout';
import { Text } from './Text';
import { colors, space } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'onPress' | 'children'> & {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  children?: ReactNode;
};

export function CheckRow({ label, isChecked, onChange, children, ...rest }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[layout.row, layout.ruled, styles.row]}
      {...rest}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        color={isChecked ? colors.pass : colors.muted}
        size={28}
      />
      <Text style={layout.fill}>{label}</Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: space.md, paddingVertical: space.md } });
