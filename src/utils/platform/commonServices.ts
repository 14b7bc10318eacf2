import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import type { Services } from '../services';

let wakeRequests = 0;

/** A device may refuse, as on a low battery, and the screen then dims as usual. */
const keepAwake: Services['keepAwake'] = () => {
  const tag = `temari-${wakeRequests++}`;
  const awake = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void awake.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
};

/** The services that one Expo module gives on tablets and in a browser alike. */
export function commonServices(): Pick<Services, 'keepAwake' | 'region' | 'languages'> {
  const locales = getLocales();
  return {
    keepAwake,
    region: locales[0]?.regionCode ?? null,
    languages: locales.flatMap(({ languageCode }) => languageCode ?? []),
  };
}
