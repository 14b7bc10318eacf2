import { useEffect, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import type { GlobeCamera } from '../utils/globe/camera';

export const ZOOM_STEP = 1.25;
const ZOOM_PER_WHEEL_PIXEL = 0.0015;

const KEYS: Record<string, ((camera: GlobeCamera) => void) | undefined> = {
  ArrowLeft: (camera) => camera.nudge(-1, 0),
  ArrowRight: (camera) => camera.nudge(1, 0),
  ArrowUp: (camera) => camera.nudge(0, -1),
  ArrowDown: (camera) => camera.nudge(0, 1),
  '+': (camera) => camera.zoomBy(ZOOM_STEP),
  '-': (camera) => camera.zoomBy(1 / ZOOM_STEP),
};

/** In a browser only. React's wheel handlers are passive and could not stop the page from zooming too. */
export function useWheelAndKeys(surface: RefObject<View | null>, camera: GlobeCamera): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = surface.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      camera.zoomBy(Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PIXEL));
    };
    const onKeyDown = (event: KeyboardEvent): void => {
      const action = event.ctrlKey || event.metaKey || event.altKey ? undefined : KEYS[event.key];
      if (action) event.preventDefault();
      action?.(camera);
    };
    element.addEventListener('wheel', onWheel, options);
    element.addEventListener('keydown', onKeyDown, options);
    return () => listening.abort();
  }, [surface, camera]);
}
