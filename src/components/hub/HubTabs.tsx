import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ComponentType, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { TabBar } from '../../../components/TabBar';
import { useWidthClass } from '../../../components/useWidthClass';
import { AuditTab } from '../audit/AuditTab';
import { ChecklistTab } from '../checklist/ChecklistTab';
import { MapTab } from '../map/MapTab';
import { MeasurementsTab } from '../measurements/MeasurementsTab';
import { NotesTab } from '../notes/NotesTab';
import { PaletteTab } from '../palette/PaletteTab';
import { StripTab } from '../strip/StripTab';
import { TabScene } from './TabScene';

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
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
    >
      {TABS.map(({ label, getComponent }) => (
        <Tabs.Screen key={label} name={label} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
});
