import { Directory, File, Paths } from 'expo-file-system';
import { v4 as newId } from 'uuid';
import type { OutgoingFile } from '../services';

const outbox = (): Directory => new Directory(Paths.cache, 'outgoing');

/** Each file gets a fresh folder, because Android reads it after the call has returned. */
export function writeOutgoing({ name, bytes }: Pick<OutgoingFile, 'name' | 'bytes'>): string {
  const folder = new Directory(outbox(), newId());
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  file.create();
  file.write(bytes);
  return file.uri;
}

export function clearOutgoing(): void {
  try {
    if (outbox().exists) outbox().delete();
  } catch {
    // The system empties the cache folder itself when it needs the room.
  }
}
