import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, CORNER, space } from './theme';
import { Touchable } from './Touchable';
import { useKeyboardShown } from './useKeyboardShown';

type Tab = { name: string; label: string; icon: IconName };

type Props = {
  tabs: readonly Tab[];
  selected: number;
  isRail: boolean;
  onSelect: (name: string) => void;
};

type ButtonProps = Tab & Pick<Props, 'isRail' | 'onSelect'> & { isSelected: boolean };

function TabButton({ name, label, icon, isSelected, isRail, onSelect }: ButtonProps): ReactElement {
  const color = isSelected ? colors.white : colors.indigo;
  return (
    <Touchable
      testID={`tab-${name}`}
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={[styles.tab, isRail ? styles.railTab : styles.bottomTab, isSelected && styles.selected]}
    >
      <Icon name={icon} color={color} size={isRail ? 24 : 22} />
      <Text variant={isRail ? 'small' : 'tiny'} color={color} isFixed>
        {label}
      </Text>
    </Touchable>
  );
}

/** Each tab is as wide as its label needs, which is how seven fit a phone. */
export function TabBar({ tabs, selected, isRail, onSelect }: Props): ReactElement | null {
  if (useKeyboardShown() && !isRail) return null;
  return (
    <ScrollView
      role="tablist"
      horizontal={!isRail}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, isRail ? styles.rail : styles.bottom]}
      contentContainerStyle={isRail ? styles.railContent : styles.bottomContent}
    >
      {tabs.map((tab, at) => (
        <TabButton key={tab.name} {...tab} isSelected={at === selected} isRail={isRail} onSelect={onSelect} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.panel, borderColor: colors.hairline },
  rail: { borderRightWidth: 1 },
  bottom: { borderTopWidth: 1 },
  railContent: { padding: space.xs, gap: space.xs },
  bottomContent: { flexGrow: 1, paddingVertical: space.xs },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: CORNER },
  railTab: { paddingVertical: space.md, paddingHorizontal: space.xs },
  bottomTab: { flexGrow: 1, paddingHorizontal: 2 },
  selected: { backgroundColor: colors.indigo },
});
