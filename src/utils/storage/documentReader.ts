import type { KeyValueStore } from '../services';
import { readDocument, type StoredDocument } from './document';
import type { Slot } from './generations';

export type KeyedDocument = StoredDocument & { readonly key: string };

/** Parses a text only once, so that whatever has not changed keeps its identity and nothing renders for it. */
export type DocumentReader = {
  readonly read: (slot: Pick<Slot, 'key' | 'id'>) => Promise<KeyedDocument>;
  readonly readAll: (slots: readonly Slot[]) => Promise<KeyedDocument[]>;
  readonly remember: (document: StoredDocument) => void;
};

export function createDocumentReader(store: KeyValueStore): DocumentReader {
  const lastSeen = new Map<string, StoredDocument>();
  const remember = (document: StoredDocument): void => void lastSeen.set(document.id, document);

  const read: DocumentReader['read'] = async ({ key, id }) => {
    const text = await store.get(key).catch(() => null);
    const seen = lastSeen.get(id);
    const document = seen?.text === text ? seen : readDocument(id, text);
    remember(document);
    return { ...document, key };
  };

  // One key at a time, because on Android one unreadable row fails a whole multiGet.
  return { read, readAll: (slots) => Promise.all(slots.map(read)), remember };
}
