import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { layout } from '../../../components/Layout';
import { OpenProjectContext, useOpenProject } from '../../context/OpenProjectContext';

/** A browser would otherwise lay out, paint and tab through the scenes under the open one. */
const AWAY = Platform.OS === 'web' && ({ display: 'none' } as const);

/** A tab that is away keeps the project as it last saw it, so that an edit renders only the open tab. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const project = useOpenProject();
  const [seen, setSeen] = useState(project);
  if (isFocused && seen !== project) setSeen(project);
  return (
    <View style={[layout.fill, !isFocused && AWAY]}>
      <OpenProjectContext value={seen}>{children}</OpenProjectContext>
    </View>
  );
}
