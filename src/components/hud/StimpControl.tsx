import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StimpStepper } from '../StimpStepper';

import { AppText } from '~/atoms/AppText';
import { useSettings } from '~/contexts/SettingsContext';
import { useSaveSettings } from '~/hooks/useSaveSettings';
import { spacing } from '~/theme';

/** Changes the stored green speed, which the read on screen follows. */
export function StimpControl(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <View style={styles.row}>
      <AppText variant="label">{t('result.stimp')}</AppText>
      <StimpStepper value={settings.stimp} onChange={(stimp) => saveSettings({ stimp })} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
});
