import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Sheet } from './Sheet';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { MAX_LABEL_LENGTH } from '~/core/session/types';
import { useTypography } from '~/hooks/useTypography';
import { applyOpacity, colors, radii, spacing } from '~/theme';

interface LabelSheetProps {
  readonly isVisible: boolean;
  readonly initialLabel?: string | null;
  readonly isSaving?: boolean;
  /** `label` is trimmed, and null when the field is blank. */
  readonly onSave: (label: string | null) => void;
  readonly onClose: () => void;
}

export function LabelSheet({
  isVisible,
  initialLabel,
  isSaving,
  onSave,
  onClose,
}: LabelSheetProps): ReactNode {
  const { t } = useTranslation();
  const typography = useTypography();
  const [text, setText] = useState(initialLabel ?? '');

  function submitLabel(): void {
    if (isVisible && !isSaving) {
      onSave(text.trim() || null);
    }
  }

  return (
    <Sheet isVisible={isVisible} title={t('label.title')} onClose={onClose}>
      <View style={styles.field}>
        <AppText variant="label">{t('label.field')}</AppText>
        <TextInput
          aria-label={t('label.field')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitLabel}
          maxLength={MAX_LABEL_LENGTH}
          maxFontSizeMultiplier={2}
          placeholder={t('label.placeholder')}
          placeholderTextColor={applyOpacity(colors.muted, 0.7)}
          selectionColor={colors.secondary}
          keyboardAppearance="dark"
          returnKeyType="done"
          style={[styles.input, typography.regular]}
        />
        <AppText variant="caption" color="muted">
          {t('label.hint')}
        </AppText>
      </View>
      <Button label={t('label.save')} isBusy={isSaving} onPress={submitLabel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginBottom: spacing.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.secondary,
    backgroundColor: colors.sunken,
    color: colors.text,
    fontSize: 16,
  },
});
