import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { layout, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import type { PrinterCorrection } from '../../hooks/usePrinterCorrection';
import { formatScale } from '../../utils/strip/correction';
import type { Paper } from '../../utils/strip/paper';
import { LINE_LENGTHS } from '../../utils/words/printCheck';
import { PrintCheckDialog } from './PrintCheckDialog';

type Props = PrinterCorrection & { paper: Paper };

export function CalibrationNotice({ paper, scale, setScale }: Props): ReactElement {
  const { t, unit } = useWords();
  const [isChecking, setChecking] = useState(false);
  const isCorrected = scale !== 1;
  // In inches the short line ends on a thirty-second, which is hard to read off a rule.
  const lineMm = unit === 'in' ? LINE_LENGTHS.rulerMm : LINE_LENGTHS.lineMm;
  return (
    <Notice
      testID="calibration-notice"
      tone="caution"
      title={t('sheet.actualSize')}
      isFixed
      style={styles.notice}
    >
      <Row wraps gap="xs">
        <Text variant="small" isFixed style={styles.words}>
          {t('strip.notice.body', { lineMm, paper: t(`sheet.paper.${paper}`) })}
          {isCorrected && t('common.sentenceSeparator')}
          {isCorrected && (
            <Text variant="label" isFixed>
              {t('strip.notice.corrected', { percent: formatScale(scale) })}
            </Text>
          )}
        </Text>
        <Row wraps style={[layout.start, styles.buttons]}>
          <Button label={t('strip.check.title')} isFixed onPress={() => setChecking(true)} />
          {isCorrected && (
            <Button
              label={t('strip.notice.reset')}
              aria-label={t('strip.notice.resetInFull')}
              isFixed
              onPress={() => setScale(1)}
            />
          )}
        </Row>
      </Row>
      {isChecking && (
        <PrintCheckDialog
          scale={scale}
          onClose={() => setChecking(false)}
          onCorrect={async (correction) => (await setScale(correction)) && setChecking(false)}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0, paddingVertical: space.sm },
  words: { flexGrow: 1, flexBasis: 280 },
  buttons: { maxWidth: '100%' },
});
