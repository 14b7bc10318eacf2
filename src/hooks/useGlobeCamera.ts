import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useOpenProjectId } from '../context/OpenProjectContext';
import type { Vector } from '../utils/geometry/vector';
import { createGlobeCamera, type GlobeCamera } from '../utils/globe/camera';

/**
 * The view lives outside React state, so that a drag renders the globe and nothing else.
 * Given a viewpoint, each project's ball starts there, and turns whenever it changes.
 */
export function useGlobeCamera(viewpoint?: Vector): GlobeCamera {
  const projectId = useOpenProjectId();
  const fresh = () => ({ projectId, camera: createGlobeCamera(viewpoint) });
  const [held, hold] = useState(fresh);
  if (held.projectId !== projectId) hold(fresh());
  const { camera } = held;
  const [x, y, z] = viewpoint ?? [0, 0, 0];
  const isFollowing = viewpoint !== undefined;
  useEffect(() => {
    if (isFollowing) camera.face([x, y, z]);
  }, [camera, isFollowing, x, y, z]);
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
