import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, CORNER, space } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  primary: colors.white,
  secondary: colors.indigo,
  quiet: colors.indigo,
  danger: colors.white,
  quietDanger: colors.fail,
};

type Props = TouchableProps & {
  label: string;
  icon?: IconName;
  kind?: keyof typeof INKS;
  /** The label is then read out but not shown. */
  iconOnly?: boolean;
  isFixed?: boolean;
};

export function Button({
  label,
  icon,
  kind = 'secondary',
  iconOnly,
  isFixed,
  style,
  ...rest
}: Props): ReactElement {
  const color = INKS[kind];
  const isQuiet = kind === 'quiet' || kind === 'quietDanger';
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        !iconOnly && (isQuiet ? styles.snug : styles.padded),
        !isQuiet && styles[kind],
        style,
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} color={color} size={iconOnly ? 24 : 20} />}
      {!iconOnly && (
        <Text variant={isQuiet ? 'label' : 'strong'} color={color} isFixed={isFixed}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: CORNER,
  },
  primary: { backgroundColor: colors.indigo, borderColor: colors.indigo },
  secondary: { backgroundColor: colors.panel, borderColor: colors.outline },
  danger: { backgroundColor: colors.fail, borderColor: colors.fail },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  snug: { paddingHorizontal: space.sm },
});
