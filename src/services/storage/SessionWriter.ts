import type { FileStorage } from './FileStorage';
import type { KeyValueStorage } from './KeyValueStorage';
import type { SessionIndex } from './SessionIndex';
import { resolveClip } from './SessionReader';
import { readDocumentForUpdate, serializeDocument, writeBackup } from './documents';
import { getSessionKey } from './keys';
import { sessionRecordSchema, type StoredClip } from './sessionSchema';
import type { Recording } from '../ScreenRecorder';

import type { Clip, SessionRecord } from '~/core/session/types';

/**
 * The index refers to records, and records refer to clip files. A reference is written before its
 * target and removed after it, so an interruption at any step leaves nothing unreachable.
 */
export class SessionWriter {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly files: FileStorage,
    private readonly index: SessionIndex
  ) {}

  async save(record: Omit<SessionRecord, 'clips'>): Promise<void> {
    const key = getSessionKey(record.session.id);
    const stored = await readDocumentForUpdate(this.storage, key, sessionRecordSchema);
    const clips = stored.status === 'valid' ? stored.value.clips : [];
    const text = serializeDocument({ ...record, clips }, sessionRecordSchema);
    if (stored.status === 'invalid') {
      await writeBackup(this.storage, key, stored.text);
    }
    await this.index.add(record.session);
    await this.storage.set(key, text);
  }

  async addClip(sessionId: string, clipId: string, recording: Recording): Promise<Clip> {
    const key = getSessionKey(sessionId);
    const stored = await readDocumentForUpdate(this.storage, key, sessionRecordSchema);
    if (stored.status !== 'valid') {
      throw new Error(`Cannot add a clip: session "${sessionId}" is ${stored.status}`);
    }
    const clip: StoredClip = {
      id: clipId,
      sessionId,
      fileName: `${clipId}.mp4`,
      durationS: recording.durationS,
      createdAt: new Date().toISOString(),
    };
    const record = { ...stored.value, clips: [...stored.value.clips, clip] };
    await this.storage.set(key, serializeDocument(record, sessionRecordSchema));
    await this.files.importFile(recording.fileUri, clip.fileName);
    return resolveClip(clip, this.files);
  }

  async remove(sessionId: string): Promise<void> {
    const key = getSessionKey(sessionId);
    const stored = await readDocumentForUpdate(this.storage, key, sessionRecordSchema);
    if (stored.status !== 'valid') {
      return;
    }
    for (const clip of stored.value.clips) {
      await this.files.removeFile(clip.fileName);
    }
    await this.storage.remove([key]);
    // The session is deleted at this point, and readers skip a leftover entry.
    await this.index.remove(stored.value.session).catch(() => {});
  }
}
