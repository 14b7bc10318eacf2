import { useCallback, useState } from 'react';
import type { Pin } from '../utils/divisions/definition';
import { allPins } from '../utils/divisions/pins';
import type { GlobeCamera } from '../utils/globe/camera';
import { viewpointOfPin, viewpointOfWrap, type MapStage } from '../utils/globe/mapScene';
import { setFields } from '../utils/project/edits';
import { useGlobeCamera } from './useGlobeCamera';
import { useDivision, useOpenEdit, useOpenProject } from './useProject';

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
  const project = useOpenProject((open) => open);
  const division = useDivision();
  const edit = useOpenEdit();
  const camera = useGlobeCamera();
  const [step, setStep] = useState<{ division: string; wrap: number } | null>(null);
  const [selectedLabel, select] = useState<string | null>(null);
  const mode = division.isCombination ? project.mapMode : 'final';

  async function showStage(stage: MapStage): Promise<void> {
    if (typeof stage === 'number') {
      setStep({ division: division.code, wrap: stage });
      camera.face(viewpointOfWrap(division.addedWraps[stage]));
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
