import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RowKind } from '../utils/divisions/definition';

export type Routes = {
  List: undefined;
  Form: { projectId?: string };
  Hub: { projectId: string };
  Backup: undefined;
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const TAB_NAMES = ['map', 'measurements', 'audit', 'strip', 'checklist', 'palette', 'notes'] as const;
export type TabName = (typeof TAB_NAMES)[number];

/** A tab opened from a step of the checklist offers the way back. The Audit tab opens at `section`. */
export type TabParams = { fromChecklist?: boolean; section?: RowKind };

export type TabProps<Name extends TabName> = BottomTabScreenProps<
  Record<TabName, TabParams | undefined>,
  Name
>;
