/** Persistent strings. One `set` is atomic; nothing is atomic across keys. */
export interface KeyValueStorage {
  /** Resolves to null when the key is absent, and rejects when it cannot be read. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  /** Ignores absent keys. */
  remove(keys: readonly string[]): Promise<void>;
  /** Takes time in proportion to the number of keys. */
  getAllKeys(): Promise<readonly string[]>;
}
