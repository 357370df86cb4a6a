import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '~/atoms/Button';
import { QueryStatus } from '~/components/QueryStatus';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useProgress } from '~/hooks/useProgress';
import { useSingleFlight } from '~/hooks/useSingleFlight';
import type { RootScreenProps } from '~/navigation/types';
import { radii, spacing } from '~/theme';
import { Scorecard, SCORECARD_SIZE } from '~/views/progress/Scorecard';

const IMAGE_SIZE_PX = { width: 1080, height: 1350 };
/** Lets the card be drawn and the screen's transition end before the capture. */
const CAPTURE_DELAY_MS = 350;

/** Shows the scorecard, and opens the share sheet with its image as soon as it is drawn. */
export function ScorecardScreen({ navigation }: RootScreenProps<'Scorecard'>): ReactNode {
  const { t } = useTranslation();
  const { viewCapture, sharing } = useServices();
  const { showToast } = useToast();
  const progress = useProgress();
  const cardRef = useRef<View>(null);
  const [date] = useState(() => new Date());
  const scale = (useWindowDimensions().width - 2 * spacing.edge) / SCORECARD_SIZE.width;

  const share = useSingleFlight(async () => {
    try {
      const fileUri = await viewCapture.capturePng(cardRef, IMAGE_SIZE_PX);
      if (navigation.isFocused()) {
        await sharing.shareFile(fileUri, 'image/png');
      }
    } catch {
      showToast({ tone: 'error', message: t('scorecard.failed') });
    }
  });

  const hasCard = progress.summary !== null;
  const shareCard = useEffectEvent(share.run);
  useEffect(() => {
    if (!hasCard) {
      return;
    }
    const timeoutId = setTimeout(() => shareCard(), CAPTURE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [hasCard]);

  return (
    <Screen
      header={<ScreenHeader title={t('scorecard.title')} onBack={navigation.goBack} />}
      footer={
        hasCard && (
          <Button
            icon="export-variant"
            label={t('scorecard.shareAgain')}
            isBusy={share.isRunning}
            onPress={share.run}
          />
        )
      }>
      {progress.summary ? (
        <View style={[styles.preview, { height: SCORECARD_SIZE.height * scale }]}>
          <View style={{ transform: [{ scale }] }}>
            <Scorecard ref={cardRef} summary={progress.summary} date={date} />
          </View>
        </View>
      ) : (
        <QueryStatus query={progress} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 'auto',
    borderRadius: radii.hud,
    overflow: 'hidden',
  },
});
