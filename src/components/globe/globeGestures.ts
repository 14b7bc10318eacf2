import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { GlobeCamera } from '../../utils/globe/camera';
import type { ScreenPoint, Size } from '../../utils/globe/projection';

/** A finger that stays this near is tapping. */
const TAP_SLOP = 12;
/** Longer than any slow press. In a browser its timer outlives a drag, and holds on to the whole screen. */
const LONGEST_TAP_MS = 3000;

export function globeGestures(
  camera: GlobeCamera,
  size: Size,
  onTap: (point: ScreenPoint) => void,
): ComposedGesture {
  // One object, because the worklets Babel plugin gives each gesture callback its own copy of a plain variable.
  const last = { point: null as ScreenPoint | null, scale: 1 };
  const pan = Gesture.Pan()
    .withTestId('globe-pan')
    .runOnJS(true)
    .minDistance(TAP_SLOP)
    .maxPointers(1)
    .onBegin(({ x, y }) => (last.point = { x, y }))
    .onUpdate(({ x, y, numberOfPointers }) => {
      // A second finger moves the reported point, which would jerk the ball.
      if (last.point && numberOfPointers === 1) camera.drag(size, last.point, { x, y });
      last.point = numberOfPointers === 1 ? { x, y } : null;
    });
  const pinch = Gesture.Pinch()
    .withTestId('globe-pinch')
    .runOnJS(true)
    .onStart(() => (last.scale = 1))
    .onUpdate(({ scale }) => {
      camera.zoomBy(scale / last.scale);
      last.scale = scale;
    });
  const tap = Gesture.Tap()
    .withTestId('globe-tap')
    .runOnJS(true)
    .maxDuration(LONGEST_TAP_MS)
    .onEnd(({ x, y }, isSuccess) => isSuccess && onTap({ x, y }));
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
