import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Orientation, printAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { v4 as newId } from 'uuid';
import type { Outcome, Services } from '../services';
import { asyncStore } from './asyncStore';
import { commonServices } from './commonServices';
import { fontAsset } from './fontAssets';
import { clearOutgoing, writeOutgoing } from './outgoingFiles';

const hasCode = (error: unknown, code: string): boolean => (error as { code?: string } | null)?.code === code;

const print: Services['print'] = (pdf) => {
  const uri = writeOutgoing({ name: `strip-${newId()}.pdf`, bytes: pdf });
  return printAsync({ uri, orientation: Orientation.landscape }).then(
    (): Outcome => 'done',
    (error): Outcome => (hasCode(error, 'ERR_PRINT_INCOMPLETE') ? 'cancelled' : 'unavailable'),
  );
};

const share: Services['share'] = async (file, anchor) => {
  if (!(await isAvailableAsync())) return 'unavailable';
  return shareAsync(writeOutgoing(file), { mimeType: file.mimeType, anchor }).then(
    (): Outcome => 'done',
    (): Outcome => 'unavailable',
  );
};

const saveToFolder: Services['saveToFolder'] = async ({ name, mimeType, bytes }) => {
  let folder: Directory;
  try {
    folder = await Directory.pickDirectoryAsync();
  } catch (error) {
    return hasCode(error, 'ERR_PICKER_CANCELLED') ? 'cancelled' : 'unavailable';
  }
  folder.createFile(name, mimeType).write(bytes);
  return 'done';
};

/** A second call while the picker is open would throw. */
let isPicking = false;

/** Android greys out JSON files under a JSON filter, so any file can be picked. */
const pickFile: Services['pickFile'] = async () => {
  if (isPicking) return null;
  isPicking = true;
  const picked = await getDocumentAsync({ type: '*/*' }).finally(() => (isPicking = false));
  const [asset] = picked.assets ?? [];
  return asset ? { size: asset.size ?? null, read: () => new File(asset.uri).bytes() } : null;
};

const tick: Services['tick'] = (kind) => {
  const felt =
    kind === 'complete'
      ? notificationAsync(NotificationFeedbackType.Success)
      : impactAsync(ImpactFeedbackStyle.Light);
  // Many tablets have no haptics, and the screen says the same thing.
  felt.catch(() => undefined);
};

export function startDevice(): Services {
  clearOutgoing();
  return {
    ...commonServices(),
    store: asyncStore,
    print,
    share,
    saveToFolder: Platform.OS === 'android' ? saveToFolder : undefined,
    pickFile,
    tick,
    loadFont: async (font) => {
      const { localUri, uri } = await fontAsset(font).downloadAsync();
      return new File(localUri ?? uri).bytes();
    },
  };
}
