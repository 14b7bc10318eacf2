import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { space } from '../../../components/theme';
import { useWords } from '../../context/WordsContext';

type Props = { start: string; onPick: (hex: string) => void };

/** A dialog is a window of its own on Android, so it needs its own gesture root. */
export function Picker({ start, onPick }: Props): ReactElement {
  const { t } = useWords();
  const pick = ({ hex }: { hex: string }): void => onPick(hex.slice(0, 7).toUpperCase());
  return (
    <GestureHandlerRootView style={styles.root}>
      <ColorPicker
        value={start}
        boundedThumb
        sliderThickness={36}
        thumbSize={36}
        style={styles.picker}
        onChangeJS={pick}
        onCompleteJS={pick}
      >
        <Panel1
          accessibilityLabel={t('palette.picker.shade')}
          accessibilityHint={t('palette.picker.shadeHint')}
          style={styles.panel}
        />
        <HueSlider accessibilityLabel={t('palette.picker.hue')} />
      </ColorPicker>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  picker: { gap: space.md },
  panel: { height: 160 },
});
