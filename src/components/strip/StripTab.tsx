import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Box } from '../../../components/Box';
import { layout } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ScrollPane } from '../../../components/ScrollPane';
import { tones } from '../../../components/theme';
import { useWidthClass } from '../../../components/useWidthClass';
import { useWords } from '../../context/WordsContext';
import { usePrinterCorrection } from '../../hooks/usePrinterCorrection';
import { useOpenProject } from '../../hooks/useProject';
import { useSheetPdf } from '../../hooks/useSheetPdf';
import { useStripExport } from '../../hooks/useStripExport';
import { useTextDrawing } from '../../hooks/useTextDrawing';
import { CalibrationNotice } from './CalibrationNotice';
import { SheetActions } from './SheetActions';
import { SheetPreview } from './SheetPreview';
import { TextCanvas } from './TextCanvas';

/** In a lower window the notice stands beside the preview, which would otherwise be a sliver. */
const LEAST_STACKED_HEIGHT = 500;

export function StripTab(): ReactElement {
  const { t } = useWords();
  const paper = useOpenProject((project) => project.paper);
  const correction = usePrinterCorrection(paper);
  const { drawText, next: drawing } = useTextDrawing();
  // A hidden tab is not drawn, so a name that is changed elsewhere waits until this one shows.
  const isFocused = useIsFocused();
  const sheetPdf = useSheetPdf(correction.scale, drawText);
  const stripExport = useStripExport(correction.scale, sheetPdf);
  const { width, height } = useWindowDimensions();
  const isLow = height < LEAST_STACKED_HEIGHT && width > height;
  const isCompact = useWidthClass() === 'compact';
  return (
    <Box style={[layout.fill, isLow && styles.sideBySide]}>
      {/* One pane in both layouts, so that an open dialog outlives a turn of the device or its keyboard. */}
      <ScrollPane isTight style={[styles.notices, isLow ? styles.beside : styles.above]}>
        <CalibrationNotice paper={paper} {...correction} />
        {sheetPdf.pdf?.isWhole === false && (
          <Notice role="alert" tone="fail" title={t('strip.nameLost')} isFixed />
        )}
      </ScrollPane>
      <Box style={layout.fill}>
        <Box style={[layout.layer, styles.covered]}>
          {isFocused && drawing && <TextCanvas key={drawing.widthEms} drawing={drawing} />}
          <SheetPreview sheet={sheetPdf.sheet} pdf={sheetPdf.pdf} />
        </Box>
        <SheetActions {...stripExport} isCorrected={correction.scale !== 1} isNarrow={isCompact || isLow} />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  notices: { flexGrow: 0, backgroundColor: tones.caution.wash },
  above: { maxHeight: '50%' },
  beside: { width: 236 },
  covered: { flex: 1, overflow: 'hidden' },
});
