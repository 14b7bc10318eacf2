import { firstCharacters } from './text';

/** Keeps letters and digits of any script, so that a name can never be a path. 50 of them fit in 255 bytes. */
export function fileNameFor(text: string, extension: string): string {
  const words = firstCharacters(text.normalize('NFC'), 50).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${['temari', ...words].join('-')}.${extension}`;
}
