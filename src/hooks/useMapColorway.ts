import { ballColorsOf, chosenColorway, type BallColors } from '../utils/project/ballColors';
import { setFields } from '../utils/project/edits';
import { useOpenEdit, useOpenProject } from './useProject';

export type MapColorway = {
  readonly isChosen: boolean;
  /** The chosen colorway's colours while the Map shows them. */
  readonly shown: BallColors | null;
  readonly show: (isShown: boolean) => void;
};

export function useMapColorway(): MapColorway {
  const edit = useOpenEdit();
  const isChosen = useOpenProject((project) => chosenColorway(project) !== undefined);
  const shown = useOpenProject((project) => {
    const colorway = project.mapColorway && chosenColorway(project);
    return colorway ? ballColorsOf(colorway.slots) : null;
  });
  return { isChosen, shown, show: (mapColorway) => void edit(setFields({ mapColorway })) };
}
