import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createGlobeCamera, type GlobeCamera } from '../utils/globe/camera';

/** The view lives outside React state, so that a drag renders the globe and nothing else. */
export function useGlobeCamera(): GlobeCamera {
  const [camera] = useState(createGlobeCamera);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(camera.setReducedMotion);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', camera.setReducedMotion);
    return () => {
      subscription?.remove();
      camera.stop();
    };
  }, [camera]);
  return camera;
}
