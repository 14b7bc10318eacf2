import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { visit } from 'jsonc-parser/lib/esm/main.js';

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error('The file is not UTF-8 or UTF-16 text. Save it again as UTF-8.');
  }
}

/** JSON.parse gives no position on Hermes. */
function lineOfFirstError(text: string): number {
  let line = 0;
  const onError = (_code: unknown, _offset: number, _length: number, startLine: number): never => {
    line = startLine;
    throw new Error('Stop at the first error');
  };
  try {
    visit(text, { onError }, { disallowComments: true });
  } catch {
    // `line` is set.
  }
  return line + 1;
}

export function readJson(bytes: Uint8Array): unknown {
  const text = decode(bytes);
  if (text.trim() === '') throw new Error('The file is empty.');
  try {
    return JSON.parse(text);
  } catch {
    throw new Error(
      `The file is not valid JSON at line ${lineOfFirstError(text)}. Look there and on the line above for a missing or extra comma, a bracket or a curly quote.`,
    );
  }
}
