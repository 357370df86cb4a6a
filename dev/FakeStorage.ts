import type { FileStorage } from '~/services/storage/FileStorage';
import type { KeyValueStorage } from '~/services/storage/KeyValueStorage';

/** `target` is the key or file name, or empty for an operation on all of them. */
export type FailurePredicate = (target: string) => boolean;

/** Injectable failures. A failed operation rejects and changes nothing. */
abstract class FakeStorage {
  shouldFailRead: FailurePredicate = () => false;
  shouldFailWrite: FailurePredicate = () => false;

  protected checkRead(target: string): void {
    if (this.shouldFailRead(target)) {
      throw new Error(`Injected read failure for "${target}"`);
    }
  }

  protected checkWrite(target: string): void {
    if (this.shouldFailWrite(target)) {
      throw new Error(`Injected write failure for "${target}"`);
    }
  }
}

export class FakeKeyValueStorage extends FakeStorage implements KeyValueStorage {
  constructor(readonly values = new Map<string, string>()) {
    super();
  }

  async get(key: string): Promise<string | null> {
    this.checkRead(key);
    return this.values.get(key) ?? null;
  }

  async set(key: string, value: string): Promise<void> {
    this.checkWrite(key);
    this.values.set(key, value);
  }

  /** A failure leaves the earlier keys removed. */
  async remove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.checkWrite(key);
      this.values.delete(key);
    }
  }

  async getAllKeys(): Promise<string[]> {
    this.checkRead('');
    return [...this.values.keys()];
  }
}

export class FakeFileStorage extends FakeStorage implements FileStorage {
  /** The content of every stored and temporary file, by URI. */
  readonly contents = new Map<string, string>();

  constructor(private readonly directoryUri = 'file:///documents/media') {
    super();
  }

  /** Returns the URI of the new file. */
  writeTemporaryFile(fileName: string, content: string): string {
    const uri = `file:///cache/${fileName}`;
    this.contents.set(uri, content);
    return uri;
  }

  getUri(fileName: string): string {
    return `${this.directoryUri}/${fileName}`;
  }

  async hasFile(fileName: string): Promise<boolean> {
    this.checkRead(fileName);
    return this.contents.has(this.getUri(fileName));
  }

  async importFile(sourceUri: string, fileName: string): Promise<void> {
    this.checkWrite(fileName);
    const content = this.contents.get(sourceUri);
    if (content === undefined) {
      throw new Error(`No file exists at sourceUri "${sourceUri}"`);
    }
    this.contents.delete(sourceUri);
    this.contents.set(this.getUri(fileName), content);
  }

  async removeFile(fileName: string): Promise<void> {
    this.checkWrite(fileName);
    this.contents.delete(this.getUri(fileName));
  }

  async removeAllFiles(): Promise<void> {
    this.checkWrite('');
    this.contents.clear();
  }
}
