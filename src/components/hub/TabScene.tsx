import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { layout } from '../../../components/Layout';
import { colors } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';

type Props = { onBackToChecklist?: () => void; children: ReactNode };

export function TabScene({ onBackToChecklist, children }: Props): ReactElement {
  const { t } = useWords();
  const isFocused = useIsFocused();
  return (
    <Box style={layout.fill}>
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
    </Box>
  );
}

const styles = StyleSheet.create({
  wayBack: { justifyContent: 'flex-start', borderRadius: 0, backgroundColor: colors.indigoWash },
});
