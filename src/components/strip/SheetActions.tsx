import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout, Row } from '../../../components/Layout';
import { Segmented } from '../../../components/Segmented';
import { space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';
import { usePaper } from '../../hooks/usePaper';
import type { StripExport } from '../../hooks/useStripExport';
import { ShareButton } from '../ShareButton';

const PAPERS_IN_ORDER = ['a4', 'letter'] as const;

type Props = StripExport & { isCorrected: boolean; isNarrow: boolean };

export function SheetActions({ print, share, isCorrected, isNarrow }: Props): ReactElement {
  const { t } = useWords();
  const [paper, choosePaper] = usePaper();
  return (
    <Row wraps style={styles.actions}>
      <Segmented
        label={t('strip.paper.label')}
        options={PAPERS_IN_ORDER.map((value) => ({
          value,
          label: t(`strip.paper.${value}`),
          testID: `paper-${value}`,
        }))}
        value={paper}
        onChange={choosePaper}
        style={!isNarrow && styles.paper}
      />
      <ShareButton
        testID="strip-share"
        label={isCorrected ? t('strip.shareTrueSize') : t('strip.share')}
        iconOnly={isNarrow}
        isFixed
        style={layout.pushedRight}
        onShare={share}
      />
      {/* Without a print dialog it opens the share sheet, so it needs the same anchor. */}
      <ShareButton
        testID="strip-print"
        label={t('strip.print')}
        icon="print-outline"
        kind="primary"
        isFixed
        onShare={print}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { padding: space.sm }, paper: { width: 200 } });
