import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { visit } from 'jsonc-parser/lib/esm/main.js';
import { BackupRefusal } from './refusal';

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupRefusal({ code: 'notText' });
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
  if (text.trim() === '') throw new BackupRefusal({ code: 'empty' });
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupRefusal({ code: 'notJson', line: lineOfFirstError(text) });
  }
}
