import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { GuessInput } from '~/components/guess/GuessInput';
import { GuessSummary } from '~/components/guess/GuessSummary';
import { NoticeList } from '~/components/hud/NoticeList';
import { useScan } from '~/contexts/ScanContext';
import { useSettings } from '~/contexts/SettingsContext';
import { SCORE_DIMENSIONS } from '~/core/practice/scoreAttempt';
import type { ReadValues } from '~/core/putt/types';
import type { GuessForm } from '~/hooks/scan/useGuessForm';
import { useBackButton } from '~/hooks/useBackButton';
import { useFormat } from '~/hooks/useFormat';
import { spacing } from '~/theme';

/** Leaves room above the keyboard for the focused field's error message. */
const KEYBOARD_CLEARANCE = 72;
/** Submit appears where Compute was, and must ignore the second tap of a double tap. */
const SUBMIT_DELAY_MS = 300;

interface MyReadViewProps {
  readonly form: GuessForm;
  readonly onLookAgain: () => void;
  readonly onSubmit: (guess: ReadValues) => void;
}

export function MyReadView({ form, onLookAgain, onSubmit }: MyReadViewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { stimp } = useSettings().settings;
  const { controller } = useScan();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const canSubmitRef = useRef(false);
  const resumeScanning = (): void => controller.resumeScanning();
  useBackButton(resumeScanning);

  useEffect(() => {
    const timeoutId = setTimeout(() => (canSubmitRef.current = true), SUBMIT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function submitGuess(): void {
    if (!canSubmitRef.current) {
      return;
    }
    if (form.guess === null) {
      const invalidIndex = SCORE_DIMENSIONS.findIndex((dimension) => form.draft[dimension].error);
      inputsRef.current[invalidIndex]?.focus();
    } else {
      Keyboard.dismiss();
      onSubmit(form.guess);
    }
  }

  const header = (
    <ScreenHeader
      title={t('myRead.title')}
      onBack={resumeScanning}
      action={
        <Button
          variant="text"
          icon="eye-outline"
          label={t('myRead.lookAgain')}
          onPress={onLookAgain}
        />
      }
    />
  );

  return (
    <Screen
      header={header}
      footer={<Button label={t('myRead.submit')} onPress={submitGuess} />}
      isScrollable={false}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View>
          <AppText variant="captionStrong">{format.stimp(stimp)}</AppText>
          <AppText variant="caption" color="muted">
            {t('myRead.hidden')}
          </AppText>
        </View>
        {SCORE_DIMENSIONS.map((dimension, index) => (
          <GuessInput
            key={dimension}
            inputRef={(input) => {
              inputsRef.current[index] = input;
            }}
            dimension={dimension}
            field={form.draft[dimension]}
            onEdit={(edit) => form.edit(dimension, edit)}
          />
        ))}
        {form.guess && <GuessSummary guess={form.guess} />}
        <NoticeList />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.edge, paddingBottom: spacing.lg },
});
