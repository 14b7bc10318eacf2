/** Counts code points, so that an emoji or a rare kanji is one character. */
export const characterCount = (text: string): number => Array.from(text).length;

export const firstCharacters = (text: string, count: number): string =>
  Array.from(text.slice(0, 2 * count))
    .slice(0, count)
    .join('');

export const utf8Bytes = (text: string): Uint8Array => new TextEncoder().encode(text);
