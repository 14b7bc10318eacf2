import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { CORNER, space, tones } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { useExport } from '../../hooks/useExport';
import { ShareButton } from '../ShareButton';

/** A browser that has not promised to keep the projects. It is there at every visit, so it takes one row. */
export function AtRiskNotice(): ReactElement {
  const { t } = useWords();
  const { exportAll } = useExport();
  const [isExplaining, setExplaining] = useState(false);
  return (
    <Row wraps gap="xs" style={styles.notice}>
      <Text variant="small" style={styles.line}>
        {t('storage.atRisk.line')}
      </Text>
      <ShareButton label={t('backup.export.label')} kind="quiet" icon={undefined} onShare={exportAll} />
      <Button label={t('storage.atRisk.howToInstall')} kind="quiet" onPress={() => setExplaining(true)} />
      {isExplaining && (
        <Dialog
          title={t('storage.atRisk.title')}
          message={t('storage.atRisk.why')}
          cancelLabel={t('common.close')}
          onCancel={() => setExplaining(false)}
        >
          <Text>{t('storage.atRisk.export')}</Text>
          <Text>{t('storage.atRisk.install')}</Text>
          <Text>{t('storage.atRisk.import')}</Text>
        </Dialog>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: space.md, borderRadius: CORNER, backgroundColor: tones.caution.wash },
  line: { flexGrow: 1, flexBasis: 120, paddingVertical: space.xs },
});
