import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, CORNER, space } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  primary: { color: colors.white, backgroundColor: colors.indigo, borderColor: colors.indigo },
  secondary: { color: colors.indigo, backgroundColor: colors.panel, borderColor: colors.outline },
  quiet: { color: colors.indigo, backgroundColor: 'transparent', borderColor: 'transparent' },
  danger: { color: colors.white, backgroundColor: colors.fail, borderColor: colors.fail },
  quietDanger: { color: colors.fail, backgroundColor: 'transparent', borderColor: 'transparent' },
};

type Props = TouchableProps & {
  label: string;
  icon?: IconName;
  kind?: keyof typeof KINDS;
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
  const { color, ...surface } = KINDS[kind];
  const isQuiet = surface.borderColor === 'transparent';
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !iconOnly && (isQuiet ? styles.snug : styles.padded), surface, style]}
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
    borderRadius: CORNER,
  },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  snug: { paddingHorizontal: space.sm },
});
