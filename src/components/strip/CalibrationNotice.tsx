import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { layout, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import type { PrinterCorrection } from '../../hooks/usePrinterCorrection';
import { PAPER_SIZES, type Paper } from '../../utils/strip/paper';
import { formatScale } from '../../utils/strip/printCheck';
import { PrintCheckDialog } from './PrintCheckDialog';

export function CalibrationNotice({
  paper,
  scale,
  setScale,
}: PrinterCorrection & { paper: Paper }): ReactElement {
  const [isChecking, setChecking] = useState(false);
  const { name } = PAPER_SIZES[paper];
  const isCorrected = scale !== 1;
  return (
    <Notice
      testID="calibration-notice"
      tone="caution"
      title="Print at 100% (Actual size)"
      isFixed
      style={styles.notice}
    >
      <Row wraps gap="xs">
        <Text variant="small" isFixed style={styles.words}>
          {`Use ${name} paper, with Fit to page off. Measure the 50 mm calibration line before use.`}
          {isCorrected && (
            <Text
              variant="label"
              isFixed
            >{` Print is corrected to ${formatScale(scale)} for this printer. Share still gives the true 1:1 file.`}</Text>
          )}
        </Text>
        <Row wraps style={layout.start}>
          <Button label="Check my print" isFixed onPress={() => setChecking(true)} />
          {isCorrected && (
            <Button label="Reset" aria-label="Reset the correction" isFixed onPress={() => setScale(1)} />
          )}
        </Row>
      </Row>
      {isChecking && (
        <PrintCheckDialog
          scale={scale}
          onClose={() => setChecking(false)}
          onCorrect={(correction) => {
            setChecking(false);
            void setScale(correction);
          }}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0, paddingVertical: space.sm },
  words: { flexGrow: 1, flexBasis: 280 },
});
