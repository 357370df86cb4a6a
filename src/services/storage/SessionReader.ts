import type { SessionPage, SessionQuery } from './AppStorage';
import type { FileStorage } from './FileStorage';
import type { KeyValueStorage } from './KeyValueStorage';
import { ALL_SORT_KEYS, getSessionId, getSortKey, type SessionIndex } from './SessionIndex';
import { type DocumentResult, readDocument } from './documents';
import { getSessionKey } from './keys';
import { sessionRecordSchema, type StoredClip, type StoredSessionRecord } from './sessionSchema';

import type { Clip, SessionMode, SessionRecord } from '~/core/session/types';

interface RecordBatch {
  readonly records: StoredSessionRecord[];
  readonly readErrors: unknown[];
}

export function resolveClip({ fileName, ...clip }: StoredClip, files: FileStorage): Clip {
  return { ...clip, fileUri: files.getUri(fileName) };
}

/** Skips index entries without a valid record, and clips without a file. */
export class SessionReader {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly files: FileStorage,
    private readonly index: SessionIndex
  ) {}

  async load(sessionId: string): Promise<SessionRecord | null> {
    const stored = await this.readRecord(sessionId);
    if (stored.status === 'unreadable') {
      throw new Error(`Cannot read session "${sessionId}"`, { cause: stored.error });
    }
    return stored.status === 'valid' ? this.resolveClips(stored.value) : null;
  }

  async loadPage({ mode, limit, cursor }: SessionQuery): Promise<SessionPage> {
    if (!Number.isInteger(limit) || limit < 1) {
      throw new RangeError(`limit must be a positive integer, got ${limit}`);
    }
    // One record beyond `limit` shows whether another page exists.
    const records = await this.readNewestBefore(cursor ?? ALL_SORT_KEYS.end, limit + 1, mode);
    return {
      records: await Promise.all(records.slice(0, limit).map((item) => this.resolveClips(item))),
      nextCursor: records.length > limit ? getSortKey(records[limit - 1].session) : null,
    };
  }

  /** Reads the records too, so that the count agrees with the pages. */
  async countSince(start: Date): Promise<number> {
    const range = { ...ALL_SORT_KEYS, start: start.toISOString() };
    const { records } = await this.readBatch(await this.index.listSortKeys(range, Infinity));
    return records.length;
  }

  private async readNewestBefore(
    endSortKey: string,
    recordCount: number,
    mode?: SessionMode
  ): Promise<StoredSessionRecord[]> {
    const records: StoredSessionRecord[] = [];
    const readErrors: unknown[] = [];
    let range = { ...ALL_SORT_KEYS, end: endSortKey };
    while (records.length < recordCount) {
      const sortKeys = await this.index.listSortKeys(range, recordCount, mode);
      const batch = await this.readBatch(sortKeys);
      records.push(...batch.records.filter(({ session }) => !mode || session.mode === mode));
      readErrors.push(...batch.readErrors);
      if (sortKeys.length < recordCount) {
        break;
      }
      range = { ...range, end: sortKeys[sortKeys.length - 1] };
    }
    // An empty page would tell the golfer that the sessions are gone.
    if (records.length === 0 && readErrors.length > 0) {
      throw new Error('Cannot load the page: no record is readable', { cause: readErrors[0] });
    }
    return records;
  }

  private async readBatch(sortKeys: readonly string[]): Promise<RecordBatch> {
    const results = await Promise.all(sortKeys.map((key) => this.readRecord(getSessionId(key))));
    const batch: RecordBatch = { records: [], readErrors: [] };
    results.forEach((result, index) => {
      // A record that was saved again with another `createdAt` leaves its old entry behind.
      if (result.status === 'valid' && getSortKey(result.value.session) === sortKeys[index]) {
        batch.records.push(result.value);
      } else if (result.status === 'unreadable') {
        batch.readErrors.push(result.error);
      }
    });
    return batch;
  }

  private readRecord(sessionId: string): Promise<DocumentResult<StoredSessionRecord>> {
    return readDocument(this.storage, getSessionKey(sessionId), sessionRecordSchema);
  }

  private async resolveClips(record: StoredSessionRecord): Promise<SessionRecord> {
    const clips: Clip[] = [];
    for (const clip of record.clips) {
      if (await this.files.hasFile(clip.fileName)) {
        clips.push(resolveClip(clip, this.files));
      }
    }
    return { ...record, clips };
  }
}
