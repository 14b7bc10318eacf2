import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  List: undefined;
  Form: { projectId?: string };
  Hub: { projectId: string };
  Backup: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
