import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Box } from './Box';
import { Text } from './Text';
import { colors, CORNER, space } from './theme';
import { Touchable } from './Touchable';

type Props<T> = {
  label: string;
  options: readonly { value: T; label: string; testID?: string }[];
  value: T | null;
  onChange: (value: T) => void;
  style?: StyleProp<ViewStyle>;
};

export function Segmented<T>({ label, options, value, onChange, style }: Props<T>): ReactElement {
  return (
    <Box role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Text
              variant={isChosen ? 'strong' : 'body'}
              color={isChosen ? colors.white : colors.indigo}
              isFixed
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER,
  },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: CORNER - 1,
  },
  chosen: { backgroundColor: colors.indigo },
});
