import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { PixelRatio, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { colors, space } from '../../../components/theme';
import { useSize } from '../../../components/useSize';
import { useWords } from '../../context/WordsContext';
import { useIsVisited } from '../../hooks/useIsVisited';
import type { Pdf } from '../../hooks/useSheetPdf';
import { clamp } from '../../utils/collections';
import type { Sheet } from '../../utils/strip/sheet';
import { PdfLayer } from './PdfLayer';
import { SheetArtwork } from './SheetArtwork';
import { MAX_BITMAP_PIXELS } from './svgSettings';

/** Wide enough to read the smallest figures. */
const MAX_WIDTH = 2600;
const ZOOM_STEP = 2;

export function SheetPreview({ sheet, pdf }: { sheet: Sheet; pdf: Pdf | null }): ReactElement {
  const { t } = useWords();
  const desk = useRef<View>(null);
  const [pane, onLayout] = useSize(desk, useIsFocused());
  const [zoom, setZoom] = useState(1);
  const [rendered, setRendered] = useState<string | null>(null);
  const isVisited = useIsVisited();
  const aspect = sheet.widthMm / sheet.heightMm;
  const fitted = Math.min(pane.width - 2 * space.md, Math.max(240, (pane.height - 2 * space.md) * aspect));
  const maxWidth = Math.floor(Math.min(MAX_WIDTH, MAX_BITMAP_PIXELS / PixelRatio.get()));
  const width = Math.floor(clamp(fitted * zoom, 0, maxWidth));
  const description = t('strip.preview.description', { count: sheet.stripPieces.length });
  return (
    <View ref={desk} style={styles.desk} onLayout={onLayout}>
      <ScrollView
        contentContainerStyle={styles.grow}
        tabIndex={0}
        role="group"
        aria-label={t('strip.preview.upAndDown')}
      >
        <ScrollView
          horizontal
          contentContainerStyle={styles.centered}
          tabIndex={0}
          role="group"
          aria-label={t('strip.preview.leftAndRight')}
        >
          <View
            testID="strip-preview"
            accessible
            role="img"
            aria-label={description}
            style={[styles.paper, { width, height: width / aspect }]}
          >
            <View style={styles.layer}>
              {isVisited && <PdfLayer pdf={pdf} width={width} onRendered={setRendered} />}
            </View>
            {width > 0 && rendered !== pdf?.base64 && (
              <View style={[styles.layer, styles.paper]}>
                <SheetArtwork sheet={sheet} />
              </View>
            )}
          </View>
        </ScrollView>
      </ScrollView>
      <Row gap="xs" style={styles.zoom}>
        <Button
          label={t('common.zoomOut')}
          icon="remove"
          iconOnly
          disabled={zoom === 1}
          onPress={() => setZoom(zoom / ZOOM_STEP)}
        />
        <Button
          label={t('common.zoomIn')}
          icon="add"
          iconOnly
          disabled={width >= maxWidth}
          onPress={() => setZoom(zoom * ZOOM_STEP)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: colors.hairline, overflow: 'hidden' },
  grow: { flexGrow: 1 },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  paper: { backgroundColor: colors.white },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  zoom: { position: 'absolute', right: space.sm, bottom: space.sm },
});
