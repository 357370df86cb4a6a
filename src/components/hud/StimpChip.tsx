import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hudStyles } from './HudPanel';

import { AppText } from '~/atoms/AppText';
import { Touchable } from '~/atoms/Touchable';
import { useFormat } from '~/hooks/useFormat';
import { colors, spacing } from '~/theme';

interface StimpChipProps {
  readonly stimp: number;
  readonly isExpanded: boolean;
  readonly isDisabled: boolean;
  readonly onPress: () => void;
}

export function StimpChip({ stimp, isExpanded, isDisabled, onPress }: StimpChipProps): ReactNode {
  const { t } = useTranslation();
  const value = useFormat().number(stimp);
  return (
    <Touchable
      aria-label={t('result.changeStimp', { stimp: value })}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[hudStyles.surface, styles.chip, isExpanded && styles.expanded]}>
      <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
        {t('result.stimp')}
      </AppText>
      <AppText variant="label" maxFontSizeMultiplier={1.3}>
        {value}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  expanded: { borderColor: colors.secondary },
});
