import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useScan } from '~/contexts/ScanContext';
import { useServices } from '~/contexts/ServicesContext';
import { useSettings } from '~/contexts/SettingsContext';
import { useToast } from '~/contexts/ToastContext';
import { createAttempt } from '~/core/practice/attempt';
import type { PuttRead, ReadValues } from '~/core/putt/types';
import type { Computation } from '~/core/scan/scanState';
import type { SessionRecord } from '~/core/session/types';

export type ReadRecord = Omit<SessionRecord, 'clips'>;

interface Entry {
  readonly computationId: number;
  readonly record: ReadRecord;
  readonly isSaved: boolean;
}

export interface ReadSession {
  /** Exists from Submit or the first Save on. */
  readonly record: ReadRecord | null;
  readonly isSaved: boolean;
  submitGuess(guess: ReadValues): void;
  /** Idempotent. Resolves to the session's id, or to null after telling the golfer of a failure. */
  save(label?: string | null): Promise<string | null>;
}

/** Turns the read on screen into a stored session. */
export function useReadSession(computation: Computation, read: PuttRead): ReadSession {
  const { t } = useTranslation();
  const { storage, haptics, createId } = useServices();
  const { units } = useSettings().settings;
  const { showToast, hideToast } = useToast();
  const { mode, controller } = useScan();
  const [renderedEntry, setRenderedEntry] = useState<Entry | null>(null);
  // A second tap can arrive before the render that follows the first, and must reuse its ids.
  const entryRef = useRef<Entry | null>(null);

  function setEntry(entry: Entry): Entry {
    entryRef.current = entry;
    setRenderedEntry(entry);
    return entry;
  }

  function getOrCreateEntry(): Entry {
    if (entryRef.current?.computationId === computation.id) {
      return entryRef.current;
    }
    controller.freezeRead();
    const id = createId();
    const session = {
      id,
      createdAt: new Date().toISOString(),
      mode,
      stimp: read.stimp,
      ballPos: read.ball,
      holePos: read.hole,
      ballSource: computation.markers.ball.source,
      holeSource: computation.markers.hole.source,
      label: null,
    };
    const record = { session, result: { ...read.result, sessionId: id }, attempt: null };
    return setEntry({ computationId: computation.id, record, isSaved: false });
  }

  function submitGuess(guess: ReadValues): void {
    const entry = getOrCreateEntry();
    const attempt = createAttempt({
      id: createId(),
      sessionId: entry.record.session.id,
      guess,
      actual: read.result,
      units,
      aimTrial: controller.submitAim(read, guess.aimOffsetCm),
    });
    setEntry({ ...entry, record: { ...entry.record, attempt } });
  }

  async function writeEntry(entry: Entry): Promise<string | null> {
    const sessionId = entry.record.session.id;
    try {
      await storage.sessions.save(entry.record);
    } catch {
      showToast({
        key: sessionId,
        message: t('result.saveFailed'),
        tone: 'error',
        onRetry: () => writeEntry(entry),
      });
      return null;
    }
    // The toast of an earlier failed write is now wrong, and its retry would restore an older label.
    hideToast(sessionId);
    haptics.play('success');
    if (entryRef.current?.computationId === entry.computationId) {
      setEntry({ ...entry, isSaved: true });
    }
    return sessionId;
  }

  async function save(label?: string | null): Promise<string | null> {
    const entry = getOrCreateEntry();
    const { record } = entry;
    if (label !== undefined) {
      return writeEntry({ ...entry, record: { ...record, session: { ...record.session, label } } });
    }
    return entry.isSaved ? record.session.id : writeEntry(entry);
  }

  const entry = renderedEntry?.computationId === computation.id ? renderedEntry : null;
  return { record: entry?.record ?? null, isSaved: entry?.isSaved ?? false, submitGuess, save };
}
