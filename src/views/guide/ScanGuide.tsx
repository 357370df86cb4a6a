import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { GUIDE_STEPS, GuideIllustration } from './GuideIllustration';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Screen } from '~/components/Screen';
import { useBackButton } from '~/hooks/useBackButton';
import { colors, spacing } from '~/theme';

export function ScanGuide({ onDone }: { readonly onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const step = GUIDE_STEPS[stepIndex];
  const isLastStep = stepIndex === GUIDE_STEPS.length - 1;

  function showStep(index: number): void {
    setStepIndex(index);
    AccessibilityInfo.announceForAccessibility(t(`guide.${GUIDE_STEPS[index]}.title`));
  }

  useBackButton(() => showStep(stepIndex - 1), stepIndex > 0);

  return (
    <Screen
      header={
        <View style={styles.header}>
          <View
            accessible
            aria-label={t('guide.step', { step: stepIndex + 1, total: GUIDE_STEPS.length })}
            style={styles.dots}>
            {GUIDE_STEPS.map((name) => (
              <View key={name} style={[styles.dot, name === step && styles.activeDot]} />
            ))}
          </View>
          {!isLastStep && <Button variant="text" label={t('common.skip')} onPress={onDone} />}
        </View>
      }
      footer={
        <View style={styles.actions}>
          {stepIndex > 0 && (
            <Button
              variant="secondary"
              label={t('common.back')}
              onPress={() => showStep(stepIndex - 1)}
              style={styles.back}
            />
          )}
          <Button
            label={t(isLastStep ? 'guide.finish' : 'common.next')}
            onPress={isLastStep ? onDone : () => showStep(stepIndex + 1)}
            style={styles.next}
          />
        </View>
      }>
      <Animated.View key={step} entering={FadeIn.duration(220)} style={styles.step}>
        <GuideIllustration step={step} />
        <View style={styles.text}>
          <AppText role="heading" variant="heading" isCentered>
            {t(`guide.${step}.title`)}
          </AppText>
          <AppText color="muted" isCentered>
            {t(`guide.${step}.body`)}
          </AppText>
        </View>
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 64,
    paddingHorizontal: spacing.edge,
  },
  dots: { flexDirection: 'row', gap: spacing.sm },
  dot: { width: 12, height: 6, borderRadius: 3, backgroundColor: colors.secondary, opacity: 0.5 },
  activeDot: { width: 32, backgroundColor: colors.primary, opacity: 1 },
  step: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  // Equal for all steps, so that the illustration stays in place.
  text: { minHeight: 140, gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.md },
  back: { flexGrow: 1 },
  next: { flexGrow: 2 },
});
