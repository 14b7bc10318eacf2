import { useState } from 'react';
import type { Pin } from '../utils/divisions/definition';
import { pinNamed } from '../utils/divisions/pins';
import type { GlobeCamera } from '../utils/globe/camera';
import { pinsAtStage, type MapStage } from '../utils/globe/mapScene';
import { viewpointOfPin, viewpointOfWrap } from '../utils/globe/viewpoints';
import { setFields } from '../utils/project/edits';
import { useGlobeCamera } from './useGlobeCamera';
import { useDivision, useOpenEdit, useOpenProject } from './useProject';

export type Selection = { readonly pin: Pin; readonly isFromGlobe: boolean };

export type MapState = {
  readonly camera: GlobeCamera;
  readonly stage: MapStage;
  readonly showStage: (stage: MapStage) => void;
  readonly selection: Selection | null;
  readonly tapPin: (label: string | null) => void;
  /** Selects a pin and turns the ball to it. */
  readonly turnTo: (pin: Pin) => void;
};

export function useMap(): MapState {
  const division = useDivision();
  const edit = useOpenEdit();
  const stage = useOpenProject(({ mapMode, mapWrap }): MapStage => {
    if (mapWrap !== undefined && mapWrap < division.addedWraps.length) return mapWrap;
    return division.isCombination ? mapMode : 'final';
  });
  const camera = useGlobeCamera(
    typeof stage === 'number' ? viewpointOfWrap(division.addedWraps[stage]) : undefined,
  );
  const [selection, select] = useState<Selection | null>(null);
  const pins = pinsAtStage(division, stage);
  if (selection && !pins.includes(selection.pin)) select(null);

  return {
    camera,
    stage,
    showStage: (next) =>
      void edit(
        setFields(typeof next === 'number' ? { mapWrap: next } : { mapMode: next, mapWrap: undefined }),
      ),
    selection,
    tapPin: (label) => select(label === null ? null : { pin: pinNamed(label, division), isFromGlobe: true }),
    turnTo: (pin) => {
      select({ pin, isFromGlobe: false });
      camera.face(viewpointOfPin(pin));
    },
  };
}
