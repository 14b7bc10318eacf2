import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { v4 as newId } from 'uuid';
import type { Services } from '../services';

/** A device may refuse, as on a low battery, and the screen then dims as usual. */
const keepAwake: Services['keepAwake'] = () => {
  const tag = newId();
  const awake = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void awake.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
};

/** The services that one Expo module gives on tablets and in a browser alike. */
export const commonServices = (): Pick<Services, 'keepAwake' | 'region' | 'languages'> => ({
  keepAwake,
  region: getLocales()[0]?.regionCode ?? null,
  languages: getLocales().flatMap(({ languageCode }) => languageCode ?? []),
});
