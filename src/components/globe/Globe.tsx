import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { layout } from '../../../components/Layout';
import { useSize } from '../../../components/useSize';
import { useWords } from '../../context/WordsContext';
import { useWheelAndKeys } from '../../hooks/useWheelAndKeys';
import type { GlobeCamera } from '../../utils/globe/camera';
import { drawScene } from '../../utils/globe/drawScene';
import { pinAt, writeTags } from '../../utils/globe/labels';
import type { Scene } from '../../utils/globe/scene';
import { Drawing } from './Drawing';
import { globeGestures } from './globeGestures';
import { PLAIN_PAINT, type Paint } from './paint';

type Props = {
  scene: Scene;
  camera: GlobeCamera;
  description: string;
  testID: string;
  paint?: Paint;
  /** Gets null for a tap that is near no pin. */
  onTapPin?: (label: string | null) => void;
};

export function Globe({
  scene,
  camera,
  description,
  testID,
  paint = PLAIN_PAINT,
  onTapPin,
}: Props): ReactElement {
  const surface = useRef<View>(null);
  const [size, onLayout] = useSize(surface, useIsFocused());
  const { length } = useWords();
  const tags = writeTags(scene.tags, length);
  const gesture = globeGestures(camera, size, (point) =>
    onTapPin?.(pinAt(drawScene(scene, [], camera.getView(), size).markers, point)),
  );
  useWheelAndKeys(surface, camera);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <GestureDetector gesture={gesture}>
        <View
          ref={surface}
          testID={testID}
          accessible
          role="img"
          aria-label={description}
          tabIndex={0}
          collapsable={false}
          onLayout={onLayout}
          style={styles.surface}
        >
          {size.width > 0 && size.height > 0 && (
            <Drawing scene={scene} tags={tags} camera={camera} size={size} paint={paint} />
          )}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden', outlineOffset: -2 } });
