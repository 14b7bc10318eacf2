import { getDocumentAsync } from 'expo-document-picker';
import type { Outcome, Services } from '../services';
import { browserStore } from './browserStore.web';
import { commonServices } from './commonServices';
import { fontAsset } from './fontAssets';
import { keepOffline } from './offline.web';

const DOWNLOAD_LIFETIME_MS = 60_000;
const PRINT_LOAD_TIMEOUT_MS = 10_000;

const urlOf = (bytes: Uint8Array, type: string): string =>
  URL.createObjectURL(new Blob([bytes as BlobPart], { type }));

/** Only Apple's WebKit has this flag, which is false in a tab. Every browser on an iPad is built on it. */
const isAppleWebKit = (): boolean => 'standalone' in navigator;
const isAppleHomeScreenApp = (): boolean => (navigator as { standalone?: boolean }).standalone === true;

/** The frame has to outlive the dialog, so it stays until the next print. */
let printFrame: HTMLIFrameElement | undefined;

/** Prints the PDF itself, through the browser's viewer in a hidden frame. An iPad would print that frame blank. */
const print: Services['print'] = (pdf) =>
  new Promise<Outcome>((resolve) => {
    if (navigator.pdfViewerEnabled === false || isAppleWebKit()) return resolve('unavailable');
    if (printFrame) URL.revokeObjectURL(printFrame.src);
    printFrame?.remove();
    const frame = (printFrame = document.createElement('iframe'));
    const timeout = setTimeout(() => resolve('unavailable'), PRINT_LOAD_TIMEOUT_MS);
    frame.title = document.title;
    frame.style.cssText = 'position:fixed;top:0;width:1px;height:1px;border:0;visibility:hidden';
    frame.onload = () => {
      clearTimeout(timeout);
      try {
        (frame.contentWindow as Window).print();
        resolve('done');
      } catch {
        resolve('unavailable');
      }
    };
    frame.src = urlOf(pdf, 'application/pdf');
    document.body.append(frame);
  });

/** Safari's seven-day rule spares a home-screen app. */
const isStoragePersistent = async (): Promise<boolean> =>
  isAppleHomeScreenApp() || ((await navigator.storage?.persisted?.().catch(() => false)) ?? false);

const share: Services['share'] = async ({ name, mimeType, bytes }) => {
  // In such an app a download does nothing, or opens a page with no way back.
  if (isAppleHomeScreenApp()) {
    // Over plain HTTP there is no share sheet either.
    if (!navigator.share) return 'unavailable';
    return navigator.share({ files: [new File([bytes as BlobPart], name, { type: mimeType })] }).then(
      (): Outcome => 'done',
      (error): Outcome => (error?.name === 'AbortError' ? 'cancelled' : 'unavailable'),
    );
  }
  const link = Object.assign(document.createElement('a'), { href: urlOf(bytes, mimeType), download: name });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
  return 'done';
};

const pickFile: Services['pickFile'] = async () => {
  const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;
  return file ? { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) } : null;
};

const labelPage: Services['labelPage'] = (language, title) => {
  document.documentElement.lang = language;
  document.title = title;
};

export function startDevice(): Services {
  // Either may be refused, as in a private window. The app then works for as long as it is open.
  keepOffline().catch(() => undefined);
  navigator.storage?.persist?.().catch(() => undefined);
  return {
    ...commonServices(),
    store: browserStore,
    isStoragePersistent,
    labelPage,
    print,
    share,
    pickFile,
    tick: () => void (navigator.userActivation?.hasBeenActive && navigator.vibrate?.(10)),
    loadFont: async (font) => new Uint8Array(await (await fetch(fontAsset(font).uri)).arrayBuffer()),
  };
}
