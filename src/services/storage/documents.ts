import type { z } from 'zod';

import type { KeyValueStorage } from './KeyValueStorage';
import { FORMAT_VERSION, getBackupKey } from './keys';

/** The outcome of reading one key. `invalid` covers both corrupt text and another version. */
export type DocumentResult<Value> =
  | { readonly status: 'valid'; readonly value: Value; readonly text: string }
  | { readonly status: 'invalid'; readonly text: string }
  | { readonly status: 'absent' }
  | { readonly status: 'unreadable'; readonly error: unknown };

function parseDocument<Value>(text: string, schema: z.ZodType<Value>): DocumentResult<Value> {
  try {
    const { version, data } = JSON.parse(text);
    return version === FORMAT_VERSION
      ? { status: 'valid', value: schema.parse(data), text }
      : { status: 'invalid', text };
  } catch {
    return { status: 'invalid', text };
  }
}

/** Throws when `value` violates `schema`, so that nothing is written that cannot be read back. */
export function serializeDocument<Value>(value: Value, schema: z.ZodType<Value>): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: schema.encode(value) });
}

/** Never rejects. */
export async function readDocument<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>
): Promise<DocumentResult<Value>> {
  try {
    const text = await storage.get(key);
    return text === null ? { status: 'absent' } : parseDocument(text, schema);
  } catch (error) {
    return { status: 'unreadable', error };
  }
}

/** Rejects when `key` is unreadable, since its content could be neither kept nor backed up. */
export async function readDocumentForUpdate<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>
): Promise<Exclude<DocumentResult<Value>, { status: 'unreadable' }>> {
  const result = await readDocument(storage, key, schema);
  if (result.status === 'unreadable') {
    throw new Error(`Cannot update key "${key}": reading it failed`, { cause: result.error });
  }
  return result;
}

/** Writes `text` to the first unused backup key of `key`. */
export async function writeBackup(
  storage: KeyValueStorage,
  key: string,
  text: string
): Promise<void> {
  let backupNumber = 1;
  while ((await storage.get(getBackupKey(key, backupNumber))) !== null) {
    backupNumber += 1;
  }
  await storage.set(getBackupKey(key, backupNumber), text);
}
