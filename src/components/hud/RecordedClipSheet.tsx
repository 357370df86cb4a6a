import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../Sheet';
import { ClipCard } from '../clips/ClipCard';

import { AppText } from '~/atoms/AppText';
import type { StoredClip } from '~/services/scan/recordClip';

interface RecordedClipSheetProps {
  readonly storedClip: StoredClip | null;
  readonly onClose: () => void;
}

export function RecordedClipSheet({ storedClip, onClose }: RecordedClipSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={storedClip !== null} title={t('recording.saved')} onClose={onClose}>
      {storedClip?.limit && (
        <AppText color={storedClip.limit === 'diskFull' ? 'warning' : 'muted'}>
          {t(`recording.${storedClip.limit}`)}
        </AppText>
      )}
      {storedClip && <ClipCard clip={storedClip.clip} />}
    </Sheet>
  );
}
