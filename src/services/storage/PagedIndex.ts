import { z } from 'zod';

import type { KeyValueStorage } from './KeyValueStorage';
import { readDocument, serializeDocument } from './documents';
import { getIndexPageKey, INDEX_PAGE_KEY_PREFIX, INDEX_ROOT_KEY } from './keys';

/** At 10,000 sessions the root then has about as many strings as a page. */
export const MAX_PAGE_ENTRY_COUNT = 200;
const SPLIT_ENTRY_COUNT = MAX_PAGE_ENTRY_COUNT / 2;

/** Sorts before every entry. */
const FIRST_LOWER_BOUND = '';

const pageSchema = z.array(z.string());
const rootSchema = pageSchema.refine((lowerBounds) => lowerBounds[0] === FIRST_LOWER_BOUND);

export interface EntryRange {
  /** Inclusive. */
  readonly start: string;
  /** Exclusive. */
  readonly end: string;
}

export function isInRange(entry: string, range: EntryRange): boolean {
  return entry >= range.start && entry < range.end;
}

function findPageIndex(lowerBounds: readonly string[], entry: string): number {
  return lowerBounds.filter((lowerBound) => lowerBound <= entry).length - 1;
}

/**
 * A persistent sorted set of strings: a two-level B+ tree whose root lists the lower bound of each
 * page. It is invalid while the root or a page is missing, corrupt or unreadable.
 */
export class PagedIndex {
  constructor(private readonly storage: KeyValueStorage) {}

  /** The last `limit` entries of `range` in descending order, or null when the index is invalid. */
  async listDescending(range: EntryRange, limit: number): Promise<string[] | null> {
    const lowerBounds = await this.readRoot();
    if (lowerBounds === null) {
      return null;
    }
    const entries: string[] = [];
    const firstPageIndex = findPageIndex(lowerBounds, range.start);
    let pageIndex = findPageIndex(lowerBounds, range.end);
    for (; pageIndex >= firstPageIndex && entries.length < limit; pageIndex -= 1) {
      const page = await this.readPage(lowerBounds, pageIndex);
      if (page === null) {
        return null;
      }
      entries.push(...page.filter((entry) => isInRange(entry, range)).reverse());
    }
    return entries.slice(0, limit);
  }

  /** Resolves to false when the index is invalid. */
  add(entry: string): Promise<boolean> {
    return this.updatePage(entry, (page) => [...new Set(page).add(entry)].sort());
  }

  async remove(entry: string): Promise<void> {
    await this.updatePage(entry, (page) => page.filter((other) => other !== entry));
  }

  /** `entries` is ascending and not empty. The index is invalid until the last write has succeeded. */
  async replaceAll(entries: readonly string[]): Promise<void> {
    await this.invalidate();
    const keys = await this.storage.getAllKeys();
    await this.storage.remove(keys.filter((key) => key.startsWith(INDEX_PAGE_KEY_PREFIX)));
    const lowerBounds: string[] = [];
    for (let start = 0; start < entries.length; start += SPLIT_ENTRY_COUNT) {
      const lowerBound = start === 0 ? FIRST_LOWER_BOUND : entries[start];
      lowerBounds.push(lowerBound);
      await this.writePage(lowerBound, entries.slice(start, start + SPLIT_ENTRY_COUNT));
    }
    await this.writeRoot(lowerBounds);
  }

  private async updatePage(entry: string, update: (page: string[]) => string[]): Promise<boolean> {
    const lowerBounds = await this.readRoot();
    if (lowerBounds === null) {
      await this.invalidate();
      return false;
    }
    const pageIndex = findPageIndex(lowerBounds, entry);
    const storedPage = await this.readPage(lowerBounds, pageIndex);
    if (storedPage === null) {
      await this.invalidate();
      return false;
    }
    const page = update(storedPage);
    if (page.length > MAX_PAGE_ENTRY_COUNT) {
      const upperPage = page.splice(SPLIT_ENTRY_COUNT);
      await this.writePage(upperPage[0], upperPage);
      lowerBounds.splice(pageIndex + 1, 0, upperPage[0]);
    }
    // Unchanged values are written too: after a failed write, AsyncStorage on iOS serves the new
    // value from its cache, so a read does not prove that a value is on disk.
    await this.writeRoot(lowerBounds);
    await this.writePage(lowerBounds[pageIndex], page);
    return true;
  }

  /** Keeps an index that missed an update from becoming valid again when a read error passes. */
  private invalidate(): Promise<void> {
    return this.storage.remove([INDEX_ROOT_KEY]);
  }

  private async readRoot(): Promise<string[] | null> {
    const root = await readDocument(this.storage, INDEX_ROOT_KEY, rootSchema);
    return root.status === 'valid' ? root.value : null;
  }

  private async readPage(lowerBounds: string[], pageIndex: number): Promise<string[] | null> {
    const key = getIndexPageKey(lowerBounds[pageIndex]);
    const page = await readDocument(this.storage, key, pageSchema);
    if (page.status !== 'valid') {
      return null;
    }
    // An interrupted split leaves copies of the next page's entries in this one.
    const isLastPage = pageIndex === lowerBounds.length - 1;
    return page.value.filter((entry) => isLastPage || entry < lowerBounds[pageIndex + 1]);
  }

  private writeRoot(lowerBounds: string[]): Promise<void> {
    return this.storage.set(INDEX_ROOT_KEY, serializeDocument(lowerBounds, rootSchema));
  }

  private writePage(lowerBound: string, entries: string[]): Promise<void> {
    return this.storage.set(getIndexPageKey(lowerBound), serializeDocument(entries, pageSchema));
  }
}
