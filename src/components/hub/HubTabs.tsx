import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { layout } from '../../../components/Layout';
import { TabBar } from '../../../components/TabBar';
import { useWidthClass } from '../../../components/useWidthClass';
import { AuditTab } from '../audit/AuditTab';
import { ChecklistTab } from '../checklist/ChecklistTab';
import { MapTab } from '../map/MapTab';
import { MeasurementsTab } from '../measurements/MeasurementsTab';
import { NotesTab } from '../notes/NotesTab';
import { PaletteTab } from '../palette/PaletteTab';
import { StripTab } from '../strip/StripTab';

const TABS: readonly { label: string; icon: IconName; getComponent: () => ComponentType }[] = [
  { label: 'Map', icon: 'globe-outline', getComponent: () => MapTab },
  { label: 'Measurements', icon: 'resize-outline', getComponent: () => MeasurementsTab },
  { label: 'Audit', icon: 'locate-outline', getComponent: () => AuditTab },
  { label: 'Strip', icon: 'print-outline', getComponent: () => StripTab },
  { label: 'Checklist', icon: 'checkbox-outline', getComponent: () => ChecklistTab },
  { label: 'Palette', icon: 'color-palette-outline', getComponent: () => PaletteTab },
  { label: 'Notes', icon: 'document-text-outline', getComponent: () => NotesTab },
];

const Tabs = createBottomTabNavigator();

/** A browser would let the keyboard reach the tabs that lie under the open one. */
function HiddenWhenAway({ children }: { children: ReactNode }): ReactElement {
  const isAway = !useIsFocused() && Platform.OS === 'web';
  return <View style={[layout.fill, isAway && ({ visibility: 'hidden' } as object)]}>{children}</View>;
}

export const HubTabs = memo(function HubTabs(): ReactElement {
  const isRail = useWidthClass() !== 'compact';
  const tabBar = ({ state, navigation }: BottomTabBarProps): ReactElement => (
    <TabBar
      tabs={TABS}
      selected={state.index}
      isRail={isRail}
      onSelect={(label) => {
        Keyboard.dismiss();
        navigation.navigate(label);
      }}
    />
  );
  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={tabBar}
      screenLayout={({ children }) => <HiddenWhenAway>{children}</HiddenWhenAway>}
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
    >
      {TABS.map(({ label, getComponent }) => (
        <Tabs.Screen key={label} name={label} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
});
