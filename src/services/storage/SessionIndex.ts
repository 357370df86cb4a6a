import type { KeyValueStorage } from './KeyValueStorage';
import { type EntryRange, isInRange, PagedIndex } from './PagedIndex';
import { readDocument } from './documents';
import { SESSION_KEY_PREFIX } from './keys';
import { SESSION_MODES, sessionHeaderSchema } from './sessionSchema';

import type { Session, SessionMode } from '~/core/session/types';

type SessionHeader = Pick<Session, 'id' | 'createdAt' | 'mode'>;

/** Every sort key starts with a digit, and `~` sorts after the digits. */
export const ALL_SORT_KEYS: EntryRange = { start: '', end: '~' };

/** Bounds the memory of a rebuild, and releases the JavaScript thread between batches. */
const REBUILD_BATCH_SIZE = 50;

/** Sort keys order sessions by time, then by id. */
export function getSortKey(session: SessionHeader): string {
  return `${new Date(session.createdAt).toISOString()}/${session.id}`;
}

export function getSessionId(sortKey: string): string {
  return sortKey.slice(sortKey.indexOf('/') + 1);
}

function getEntry(session: SessionHeader): string {
  return `${session.mode}/${getSortKey(session)}`;
}

/**
 * Lists sessions by mode and time without reading their records. It holds an entry for every
 * record, and may hold entries whose record is gone.
 */
export class SessionIndex {
  private readonly pages: PagedIndex;

  constructor(private readonly storage: KeyValueStorage) {
    this.pages = new PagedIndex(storage);
  }

  /** The first session of an install creates the index, through a rebuild. */
  async add(session: SessionHeader): Promise<void> {
    const entry = getEntry(session);
    if (!(await this.pages.add(entry))) {
      await this.rebuild([entry]);
    }
  }

  remove(session: SessionHeader): Promise<void> {
    return this.pages.remove(getEntry(session));
  }

  /** The newest `limit` sort keys of `range`, newest first. Rebuilds an invalid index. */
  async listSortKeys(range: EntryRange, limit: number, mode?: SessionMode): Promise<string[]> {
    const sortKeys = new Set<string>();
    let rebuiltEntries: string[] | undefined;
    for (const listedMode of mode ? [mode] : SESSION_MODES) {
      const prefix = `${listedMode}/`;
      const modeRange = { start: prefix + range.start, end: prefix + range.end };
      let entries = await this.pages.listDescending(modeRange, limit);
      if (entries === null) {
        rebuiltEntries ??= await this.rebuild();
        entries = rebuiltEntries.filter((entry) => isInRange(entry, modeRange));
      }
      entries.forEach((entry) => sortKeys.add(entry.slice(prefix.length)));
    }
    return [...sortKeys].sort().reverse().slice(0, limit);
  }

  /** Resolves to the entries of all readable records, whether or not they could be stored. */
  private async rebuild(newEntries: readonly string[] = []): Promise<string[]> {
    const { storedEntries, readErrors } = await this.scanRecords();
    const entries = [...new Set([...storedEntries, ...newEntries])].sort();
    if (entries.length === 0 && readErrors.length > 0) {
      throw new Error('Cannot rebuild the index: no record is readable', { cause: readErrors[0] });
    }
    // An index that lacks an unreadable record would hide it after the read error has passed.
    if (entries.length > 0 && readErrors.length === 0) {
      // History stays readable on a full disk. The next query tries the write again.
      await this.pages.replaceAll(entries).catch(() => {});
    }
    return entries;
  }

  private async scanRecords(): Promise<{ storedEntries: string[]; readErrors: unknown[] }> {
    const allKeys = await this.storage.getAllKeys();
    const keys = allKeys.filter((key) => key.startsWith(SESSION_KEY_PREFIX));
    const storedEntries: string[] = [];
    const readErrors: unknown[] = [];
    for (let start = 0; start < keys.length; start += REBUILD_BATCH_SIZE) {
      const headers = await Promise.all(
        keys
          .slice(start, start + REBUILD_BATCH_SIZE)
          .map((key) => readDocument(this.storage, key, sessionHeaderSchema))
      );
      for (const header of headers) {
        if (header.status === 'valid') {
          storedEntries.push(getEntry(header.value.session));
        } else if (header.status === 'unreadable') {
          readErrors.push(header.error);
        }
      }
    }
    return { storedEntries, readErrors };
  }
}
