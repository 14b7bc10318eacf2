import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { TabBar } from '../../../components/TabBar';
import { useWidthClass } from '../../../components/useWidthClass';
import { useWords } from '../../context/WordsContext';
import { useCountUp } from '../../hooks/useCountUp';
import { AuditTab } from '../audit/AuditTab';
import { ChecklistTab } from '../checklist/ChecklistTab';
import { MapTab } from '../map/MapTab';
import { MeasurementsTab } from '../measurements/MeasurementsTab';
import { NotesTab } from '../notes/NotesTab';
import { PaletteTab } from '../palette/PaletteTab';
import { TAB_NAMES, type TabName, type TabParams } from '../routes';
import { StripTab } from '../strip/StripTab';
import { TabScene } from './TabScene';

const TABS = {
  map: { icon: 'globe-outline', getComponent: () => MapTab },
  measurements: { icon: 'resize-outline', getComponent: () => MeasurementsTab },
  audit: { icon: 'locate-outline', getComponent: () => AuditTab },
  strip: { icon: 'print-outline', getComponent: () => StripTab },
  checklist: { icon: 'checkbox-outline', getComponent: () => ChecklistTab },
  palette: { icon: 'color-palette-outline', getComponent: () => PaletteTab },
  notes: { icon: 'document-text-outline', getComponent: () => NotesTab },
} as const;

/** These take longest to mount. The likeliest to be opened comes first. */
const MADE_READY: readonly TabName[] = ['audit', 'checklist', 'strip'];

const Tabs = createBottomTabNavigator<Record<TabName, TabParams | undefined>>();

function HubTabBar({ state, navigation, isRail }: BottomTabBarProps & { isRail: boolean }): ReactElement {
  const { t } = useWords();
  return (
    <TabBar
      tabs={TAB_NAMES.map((name) => ({ name, label: t(`projects.tab.${name}`), icon: TABS[name].icon }))}
      selected={state.index}
      isRail={isRail}
      onSelect={(name) => {
        Keyboard.dismiss();
        navigation.navigate(name);
      }}
    />
  );
}

export function HubTabs(): ReactElement {
  const isRail = useWidthClass() !== 'compact';
  const madeReady = MADE_READY.slice(0, useCountUp(MADE_READY.length, useIsFocused()));
  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={(bar) => <HubTabBar {...bar} isRail={isRail} />}
      screenLayout={({ route, navigation, children }) => (
        <TabScene
          onBackToChecklist={route.params?.fromChecklist ? () => navigation.navigate('checklist') : undefined}
        >
          {children}
        </TabScene>
      )}
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={TABS[name].getComponent}
          options={{ lazy: !madeReady.includes(name) }}
        />
      ))}
    </Tabs.Navigator>
  );
}
