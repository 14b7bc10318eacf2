import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { clamp } from '../../utils/collections';
import { ballRadiusOf, type Size } from '../../utils/globe/projection';
import { drawScene } from '../../utils/globe/drawScene';
import type { GlobeCamera } from '../../utils/globe/camera';
import { PATH_UNITS_PER_PX } from '../../utils/globe/paths';
import type { Scene } from '../../utils/globe/scene';
import { Ball } from './Ball';
import { PinHead } from './PinHead';
import { Stroke } from './Stroke';

/** The radius at which lines reach their full width. */
const FULL_RADIUS = 220;

/** The only part that renders while the ball turns. */
export function Drawing({
  scene,
  camera,
  size,
}: {
  scene: Scene;
  camera: GlobeCamera;
  size: Size;
}): ReactElement {
  const view = useSyncExternalStore(camera.subscribe, camera.getView);
  const { layers, markers } = drawScene(scene, view, size);
  const radius = ballRadiusOf(size, view.zoom);
  const weight = clamp(radius / FULL_RADIUS, 0.6, 1);
  return (
    <View aria-hidden style={styles.drawing}>
      <Ball {...size} radius={radius} />
      <Svg
        {...size}
        viewBox={`0 0 ${size.width * PATH_UNITS_PER_PX} ${size.height * PATH_UNITS_PER_PX}`}
        style={StyleSheet.absoluteFill}
      >
        {layers.map(({ style, far }) => (
          <Stroke key={style} path={far} style={style} weight={weight} isFar />
        ))}
        {layers.map(({ style, near }) => (
          <Stroke key={style} path={near} style={style} weight={weight} />
        ))}
      </Svg>
      {markers.map(({ marker, x, y, radius: pinRadius, isBehind, labelBox }) => (
        <View
          key={marker.label}
          style={[
            labelBox ? styles.labelled : styles.bare,
            { transform: [{ translateX: x }, { translateY: y }] },
          ]}
        >
          <PinHead {...marker} radius={pinRadius} isBehind={isBehind} hasLabel={labelBox !== null} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bare: { position: 'absolute', left: 0, top: 0 },
  labelled: { position: 'absolute', left: 0, top: 0, zIndex: 1 },
});
