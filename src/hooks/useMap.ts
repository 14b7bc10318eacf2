import { useCallback, useState } from 'react';
import { allPins, type Pin } from '../utils/divisions/division';
import { frameworkOf } from '../utils/divisions/wraps';
import type { GlobeCamera } from '../utils/globe/camera';
import { viewpointOfPin, viewpointOfWrap, type MapStage } from '../utils/globe/mapScene';
import { setFields } from '../utils/project/edits';
import { useGlobeCamera } from './useGlobeCamera';
import { useProject } from './useProject';

export type MapState = {
  readonly camera: GlobeCamera;
  readonly stage: MapStage;
  readonly showStage: (stage: MapStage) => void;
  readonly selected: Pin | null;
  readonly select: (label: string | null) => void;
  /** Selects a center and turns the ball to it. */
  readonly turnTo: (pin: Pin) => void;
};

export function useMap(): MapState {
  const { project, division, edit } = useProject();
  const camera = useGlobeCamera();
  const [step, setStep] = useState<{ division: string; wrap: number } | null>(null);
  const [selectedLabel, select] = useState<string | null>(null);
  const mode = division.isCombination ? project.mapMode : 'final';

  async function showStage(stage: MapStage): Promise<void> {
    if (typeof stage === 'number') {
      setStep({ division: division.code, wrap: stage });
      camera.face(viewpointOfWrap(frameworkOf(division).addedWraps[stage]));
      return;
    }
    if (stage !== mode) await edit(setFields({ mapMode: stage }));
    setStep(null);
  }

  const turnTo = useCallback(
    (pin: Pin) => {
      select(pin.label);
      camera.face(viewpointOfPin(pin));
    },
    [camera],
  );

  return {
    camera,
    stage: step?.division === division.code ? step.wrap : mode,
    showStage,
    selected: allPins(division).find((pin) => pin.label === selectedLabel) ?? null,
    select,
    turnTo,
  };
}
