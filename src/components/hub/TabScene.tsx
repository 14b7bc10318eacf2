import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/Layout';
import { colors } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';

/** It keeps a scene's layout for its next turn. Safari has it from version 18. */
const KEPT: object = { contentVisibility: 'hidden' };

/** A browser would otherwise lay out, paint and tab through the scenes under the open one. */
const AWAY =
  Platform.OS === 'web' &&
  (CSS.supports('content-visibility', 'hidden') ? KEPT : ({ display: 'none' } as const));

type Props = { onBackToChecklist?: () => void; children: ReactNode };

export function TabScene({ onBackToChecklist, children }: Props): ReactElement {
  const { t } = useWords();
  const isFocused = useIsFocused();
  return (
    <View style={[layout.fill, !isFocused && AWAY]}>
      {onBackToChecklist && isFocused && (
        <Button
          testID="checklist-return"
          label={t('projects.backToChecklist')}
          icon="arrow-back"
          kind="quiet"
          isFixed
          style={styles.wayBack}
          onPress={onBackToChecklist}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wayBack: { justifyContent: 'flex-start', borderRadius: 0, backgroundColor: colors.indigoWash },
});
