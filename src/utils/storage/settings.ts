import * as z from 'zod/mini';
import { UNITS } from '../length/units';
import type { KeyValueStore } from '../services';
import { LANGUAGES } from '../words/language';
import { writeOrRestore } from './writeKey';

// Settings belong to this device, so they are kept apart from projects and out of backups.

export const SETTINGS_KEY = 'temari:settings';

/** A value that this release does not know gives way to the default. */
const settingsSchema = z.object({
  unit: z.catch(z.enum(UNITS), 'mm'),
  /** Absent until the maker chooses one, so that until then the app follows the device. */
  language: z.catch(z.optional(z.enum(LANGUAGES)), undefined),
});

export type Settings = z.output<typeof settingsSchema>;

export const loadSettings = (store: KeyValueStore): Promise<Settings> =>
  store
    .get(SETTINGS_KEY)
    .then((text) => settingsSchema.parse(JSON.parse(text ?? '{}')))
    .catch(() => settingsSchema.parse({}));

export const saveSettings = (store: KeyValueStore, settings: Settings): Promise<void> =>
  writeOrRestore(store, SETTINGS_KEY, JSON.stringify(settings));
