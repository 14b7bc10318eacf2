import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { Box } from '../../../components/Box';
import { clamp } from '../../utils/collections';
import type { GlobeCamera } from '../../utils/globe/camera';
import { drawScene } from '../../utils/globe/drawScene';
import type { WrittenTag } from '../../utils/globe/labels';
import { PATH_UNITS_PER_PX } from '../../utils/globe/paths';
import { ballRadiusOf, type ScreenPoint, type Size } from '../../utils/globe/projection';
import type { Scene } from '../../utils/globe/scene';
import { Ball } from './Ball';
import type { Paint } from './paint';
import { PinHead } from './PinHead';
import { Stroke } from './Stroke';
import { TagLabel } from './TagLabel';

/** The radius at which lines reach their full width. */
const FULL_RADIUS = 220;

type Props = { scene: Scene; tags: readonly WrittenTag[]; camera: GlobeCamera; size: Size; paint: Paint };

const at = ({ x, y }: ScreenPoint): ViewStyle => ({ transform: [{ translateX: x }, { translateY: y }] });

/** The only part that renders while the ball turns. */
export function Drawing({ scene, tags, camera, size, paint }: Props): ReactElement {
  const view = useSyncExternalStore(camera.subscribe, camera.getView);
  const { layers, markers, tags: placedTags } = drawScene(scene, tags, view, size);
  const radius = ballRadiusOf(size, view.zoom);
  const weight = clamp(radius / FULL_RADIUS, 0.6, 1);
  return (
    <Box aria-hidden style={styles.drawing}>
      <Ball {...size} radius={radius} color={paint.ball} />
      <Svg
        {...size}
        viewBox={`0 0 ${size.width * PATH_UNITS_PER_PX} ${size.height * PATH_UNITS_PER_PX}`}
        style={StyleSheet.absoluteFill}
      >
        {layers.map(({ style, far }) => (
          <Stroke key={style} path={far} pen={paint.pens[style]} weight={weight} isFar />
        ))}
        {layers.map(({ style, near }) => (
          <Stroke key={style} path={near} pen={paint.pens[style]} weight={weight} />
        ))}
      </Svg>
      {markers.map(({ marker, x, y, ...placing }) => (
        <Box key={marker.label} style={[placing.hasLabel ? styles.labelled : styles.bare, at({ x, y })]}>
          <PinHead {...marker} {...placing} />
        </Box>
      ))}
      {placedTags.map((tag) => (
        <Box key={tag.order} style={[styles.labelled, at(tag)]}>
          <TagLabel {...tag} />
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, zIndex: 0, pointerEvents: 'none' },
  bare: { position: 'absolute', left: 0, top: 0 },
  labelled: { position: 'absolute', left: 0, top: 0, zIndex: 1 },
});
