import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { layout, Row } from '../../../components/Layout';
import { Segmented } from '../../../components/Segmented';
import { space } from '../../../components/theme';
import { useWidthClass } from '../../../components/useWidthClass';
import { usePrinterCorrection } from '../../hooks/usePrinterCorrection';
import { useOpenEdit, useOpenProject } from '../../hooks/useProject';
import { useStripExport } from '../../hooks/useStripExport';
import { setFields } from '../../utils/project/edits';
import { ShareButton } from '../ShareButton';
import { CalibrationNotice } from './CalibrationNotice';
import { SheetPreview } from './SheetPreview';

const PAPER_OPTIONS = [
  { value: 'a4', label: 'A4', testID: 'paper-a4' },
  { value: 'letter', label: 'Letter', testID: 'paper-letter' },
] as const;

export function StripTab(): ReactElement {
  const project = useOpenProject((open) => open);
  const edit = useOpenEdit();
  const correction = usePrinterCorrection(project.paper);
  const { sheet, pdf, print, share } = useStripExport(correction.scale);
  const isCompact = useWidthClass() === 'compact';
  return (
    <View style={layout.fill}>
      <CalibrationNotice paper={project.paper} {...correction} />
      <SheetPreview sheet={sheet} pdf={pdf} />
      <Row wraps style={styles.actions}>
        <Segmented
          label="Paper"
          options={PAPER_OPTIONS}
          value={project.paper}
          onChange={(paper) => edit(setFields({ paper }))}
          style={!isCompact && styles.paper}
        />
        <ShareButton
          testID="strip-share"
          label="Share"
          iconOnly={isCompact}
          isFixed
          style={layout.pushedRight}
          onShare={share}
        />
        <Button
          testID="strip-print"
          label="Print"
          icon="print-outline"
          isOneShot
          kind="primary"
          isFixed
          onPress={print}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { padding: space.sm }, paper: { width: 200 } });
