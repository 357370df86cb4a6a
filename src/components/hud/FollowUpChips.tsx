import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LabelSheet } from '../LabelSheet';
import { HudChip } from './HudChip';

import type { ReadSession } from '~/hooks/scan/useReadSession';
import { useSingleFlight } from '~/hooks/useSingleFlight';
import { spacing } from '~/theme';

interface FollowUpChipsProps {
  readonly session: ReadSession;
  /** Hides the label chip: iOS cannot present the clip's sheet over the label's. */
  readonly isRecording?: boolean;
  readonly onNextPutt: () => void;
}

/** What can follow a read: a label, once it is saved, and the next putt. */
export function FollowUpChips({ session, isRecording, onNextPutt }: FollowUpChipsProps): ReactNode {
  const { t } = useTranslation();
  const [isLabelSheetVisible, setIsLabelSheetVisible] = useState(false);
  const labelSaver = useSingleFlight(async (label: string | null) => {
    await session.save(label);
    // Also after a failure: the sheet would hide the message, whose retry holds the label.
    setIsLabelSheetVisible(false);
  });

  return (
    <View style={styles.row}>
      <HudChip icon="golf-tee" label={t('result.nextPutt')} onPress={onNextPutt} />
      {session.isSaved && !isRecording && (
        <HudChip
          icon="tag-outline"
          label={session.record?.session.label ?? t('result.addLabel')}
          onPress={() => setIsLabelSheetVisible(true)}
        />
      )}
      <LabelSheet
        key={session.record?.session.id}
        initialLabel={session.record?.session.label}
        isVisible={isLabelSheetVisible}
        isSaving={labelSaver.isRunning}
        onSave={labelSaver.run}
        onClose={() => setIsLabelSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
