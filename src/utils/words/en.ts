import { about } from './en/about';
import { advice } from './en/advice';
import { audit } from './en/audit';
import { backup } from './en/backup';
import { common } from './en/common';
import { division } from './en/division';
import { input } from './en/input';
import { map } from './en/map';
import { measurements } from './en/measurements';
import { notes } from './en/notes';
import { palette } from './en/palette';
import { projects } from './en/projects';
import { refusal } from './en/refusal';
import { settings } from './en/settings';
import { sheet } from './en/sheet';
import { steps } from './en/steps';
import { storage } from './en/storage';
import { strip } from './en/strip';

/** The English catalog. Its shape is the type of every key. */
export const en = {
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
