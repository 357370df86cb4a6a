import type { z } from 'zod';

import type { KeyValueStorage } from './KeyValueStorage';
import { readDocument, readDocumentForUpdate, serializeDocument, writeBackup } from './documents';

/** One value under one key. It backs up whatever the app would overwrite without having seen it. */
export class DocumentStore<Value> {
  private hasLoadFailed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly schema: z.ZodType<Value>
  ) {}

  async load(): Promise<Value | null> {
    const stored = await readDocument(this.storage, this.key, this.schema);
    this.hasLoadFailed = stored.status === 'unreadable';
    return stored.status === 'valid' ? stored.value : null;
  }

  async save(value: Value): Promise<void> {
    const text = serializeDocument(value, this.schema);
    const stored = await readDocumentForUpdate(this.storage, this.key, this.schema);
    // After a failed load, `value` derives from defaults, not from the stored value.
    if (stored.status === 'invalid' || (stored.status === 'valid' && this.hasLoadFailed)) {
      await writeBackup(this.storage, this.key, stored.text);
    }
    await this.storage.set(this.key, text);
    this.hasLoadFailed = false;
  }
}
