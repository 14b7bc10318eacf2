import { useEffect, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Svg, { Text, TSpan } from 'react-native-svg';
import type { TextDrawing } from '../../hooks/useTextDrawing';
import { CANVAS } from '../../utils/strip/deviceText';
import { MAX_BITMAP_PIXELS, SHEET_FONT } from './svgSettings';

/** Over 400 dpi in the sheet's heading. */
const PIXELS_PER_EM = 96;
/** The library never calls back when it fails. */
const PATIENCE_MS = 5000;

/** A browser runs SVG text left to right unless it is isolated, and would put an Arabic name's last mark first. */
const inOwnDirection = (text: string): string => (Platform.OS === 'web' ? `\u2068${text}\u2069` : text);

/** Draws one text in the device's own fonts and reports the picture. Its parent must cover it. */
export function TextCanvas({ drawing }: { drawing: TextDrawing }): ReactElement {
  const { text, widthEms } = drawing;
  const svg = useRef<Svg>(null);
  // Until it is laid out it has no size, and would give a blank picture.
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(() => drawing.finish(null), PATIENCE_MS);
    svg.current?.toDataURL((png) => drawing.finish(png || null));
    return () => clearTimeout(timer);
  }, [drawing, isShown]);

  const density = Platform.OS === 'web' ? 1 : PixelRatio.get();
  const em = Math.min(PIXELS_PER_EM, MAX_BITMAP_PIXELS / widthEms) / density;
  const [width, height] = [Math.floor(widthEms * em), Math.round(CANVAS.heightEms * em)];
  // Android joins Arabic and Indic letters only in text that has an inline size, and centres it within that.
  const inlineSize = Platform.OS === 'android' ? width : undefined;
  return (
    <View
      testID="text-canvas"
      aria-hidden
      collapsable={false}
      style={[styles.canvas, { width, height }]}
      onLayout={({ nativeEvent }) => setShown(nativeEvent.layout.width > 0)}
    >
      <Svg ref={svg} width={width} height={height}>
        <Text
          x={inlineSize ? 0 : width / 2}
          y={CANVAS.baselineEms * em}
          fontFamily={SHEET_FONT}
          fontSize={em}
          textAnchor="middle"
          fill="black"
        >
          <TSpan inlineSize={inlineSize}>{inOwnDirection(text)}</TSpan>
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { position: 'absolute', pointerEvents: 'none' } });
