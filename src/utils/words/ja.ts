import { about } from './ja/about';
import { advice } from './ja/advice';
import { audit } from './ja/audit';
import { backup } from './ja/backup';
import { common } from './ja/common';
import { division } from './ja/division';
import { input } from './ja/input';
import { map } from './ja/map';
import { measurements } from './ja/measurements';
import { notes } from './ja/notes';
import { palette } from './ja/palette';
import { projects } from './ja/projects';
import { refusal } from './ja/refusal';
import { settings } from './ja/settings';
import { sheet } from './ja/sheet';
import { steps } from './ja/steps';
import { storage } from './ja/storage';
import { strip } from './ja/strip';
import type { Translation } from './language';

export const ja: Translation = {
  about,
  advice,
  audit,
  backup,
  common,
  division,
  input,
  map,
  measurements,
  notes,
  palette,
  projects,
  refusal,
  settings,
  sheet,
  steps,
  storage,
  strip,
};
