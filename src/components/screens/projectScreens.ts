import { FormScreen } from './FormScreen';
import { HubScreen } from './HubScreen';

/** One download, because whatever two lazy downloads share is moved into the first. */
export const projectScreens = { Form: FormScreen, Hub: HubScreen };
