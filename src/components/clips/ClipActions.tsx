import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SystemSettingsButton } from '../SystemSettingsButton';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { useServices } from '~/contexts/ServicesContext';
import type { Clip } from '~/core/session/types';
import { useSingleFlight } from '~/hooks/useSingleFlight';
import { spacing } from '~/theme';

type Problem = 'denied' | 'saveFailed' | 'shareFailed';

/** Reports its outcomes inline, because a toast would be hidden behind a sheet. */
export function ClipActions({ clip }: { readonly clip: Clip }): ReactNode {
  const { t } = useTranslation();
  const { sharing, photoLibrary, haptics } = useServices();
  const [problem, setProblem] = useState<Problem | null>(null);
  const [savedClipId, setSavedClipId] = useState<string | null>(null);
  const isSaved = savedClipId === clip.id;

  function reportProblem(nextProblem: Problem): void {
    setProblem(nextProblem);
    AccessibilityInfo.announceForAccessibility(t(`clip.${nextProblem}`));
  }

  const share = useSingleFlight(async () => {
    setProblem(null);
    await sharing.shareFile(clip.fileUri, 'video/mp4').catch(() => reportProblem('shareFailed'));
  });

  const save = useSingleFlight(async () => {
    setProblem(null);
    const outcome = await photoLibrary.saveVideo(clip.fileUri).catch(() => 'saveFailed' as const);
    if (outcome === 'saved') {
      setSavedClipId(clip.id);
      haptics.play('success');
      AccessibilityInfo.announceForAccessibility(t('clip.saved'));
    } else {
      reportProblem(outcome);
    }
  });

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon="export-variant"
        label={t('clip.share')}
        isBusy={share.isRunning}
        onPress={share.run}
      />
      <Button
        variant="secondary"
        icon={isSaved ? 'check' : 'tray-arrow-down'}
        label={t(isSaved ? 'clip.saved' : 'clip.saveToPhotos')}
        isBusy={save.isRunning}
        isDisabled={isSaved}
        onPress={save.run}
      />
      {problem && (
        <AppText variant="caption" color={problem === 'denied' ? 'warning' : 'danger'}>
          {t(`clip.${problem}`)}
        </AppText>
      )}
      {problem === 'denied' && <SystemSettingsButton variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
