export const plural = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Counts code points, so that an emoji or a rare kanji is one character. */
export const characterCount = (text: string): number => Array.from(text).length;

export const firstCharacters = (text: string, count: number): string =>
  Array.from(text.slice(0, 2 * count))
    .slice(0, count)
    .join('');

export const utf8Bytes = (text: string): Uint8Array => new TextEncoder().encode(text);

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

let dateTimeFormat: Intl.DateTimeFormat | undefined;

export function formatDateTime(iso: string): string {
  dateTimeFormat ??= new Intl.DateTimeFormat(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return dateTimeFormat.format(new Date(iso));
}
