/** What the app needs from a device. `src/utils/platform` provides these, and tests provide fakes. */
export type Services = {
  readonly store: KeyValueStore;
  /** Only where the system may erase the store unasked. */
  readonly isStoragePersistent?: () => Promise<boolean>;
  readonly print: (pdf: Uint8Array) => Promise<Outcome>;
  readonly share: (file: OutgoingFile, anchor?: Anchor) => Promise<Outcome>;
  /** Only where the share sheet may offer no local target. */
  readonly saveToFolder?: (file: OutgoingFile) => Promise<Outcome>;
  /** Gives null on cancel, or if a picker is open already. In a browser a cancel may never be reported. */
  readonly pickFile: () => Promise<PickedFile | null>;
  readonly tick: (kind: 'complete' | 'outlier') => void;
  readonly loadFont: FontLoader;
  /** Keeps the screen on until the returned function is called. */
  readonly keepAwake: () => () => void;
  /** The device's ISO 3166 region, such as US. */
  readonly region: string | null;
  /** The device's ISO 639 language codes, such as ja, the most preferred first. */
  readonly languages: readonly string[];
  /** Only where the app is a page, whose language picks the forms of kanji and a screen reader's voice. */
  readonly labelPage?: (language: string, title: string) => void;
};

export type KeyValueStore = {
  readonly keys: () => Promise<readonly string[]>;
  readonly get: (key: string) => Promise<string | null>;
  readonly set: (key: string, value: string) => Promise<void>;
  readonly remove: (keys: readonly string[]) => Promise<void>;
  /** Runs a task while no other window writes. */
  readonly withLock?: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Reports writes made by another window. Returns the way to stop. */
  readonly watch?: (onChange: (key: string | null) => void) => () => void;
};

/** "done" means that a dialog opened, not that anything was printed or saved. */
export type Outcome = 'done' | 'cancelled' | 'unavailable';

export type OutgoingFile = { readonly name: string; readonly mimeType: string; readonly bytes: Uint8Array };

/** Where an iPad's share popover points, in window coordinates. */
export type Anchor = {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
};

export type PickedFile = { readonly size: number | null; readonly read: () => Promise<Uint8Array> };

export type FontName = 'latin' | 'japanese';
export type FontLoader = (font: FontName) => Promise<Uint8Array>;
