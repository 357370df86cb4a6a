import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeleteAllDataRow } from './DeleteAllDataRow';
import { ActionRow, ControlRow, NoteRow } from './SettingsRow';

import { Card } from '~/atoms/Card';
import { Divider } from '~/atoms/Divider';
import { SectionTitle } from '~/atoms/SectionTitle';
import { ArCoreDisclosure } from '~/components/ArCoreDisclosure';
import { ScreenHeader } from '~/components/ScreenHeader';
import { ScrollContent } from '~/components/ScrollContent';
import { SegmentedControl } from '~/components/SegmentedControl';
import { SensitivitySlider } from '~/components/SensitivitySlider';
import { StimpStepper } from '~/components/StimpStepper';
import { useSettings } from '~/contexts/SettingsContext';
import { getFullColorSlopePct, STIMP_RANGE } from '~/core/settings/settings';
import { useFormat } from '~/hooks/useFormat';
import { useSaveSettings } from '~/hooks/useSaveSettings';
import { findLanguage, LANGUAGE_NAMES } from '~/i18n/languages';
import { spacing } from '~/theme';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export function SettingsView({ onBack }: { readonly onBack?: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { settings } = useSettings();
  const saveSettings = useSaveSettings();
  const language = findLanguage(settings.language);
  const fullColorSlope = format.percent(getFullColorSlopePct(settings.heatSensitivity));

  return (
    <>
      <ScreenHeader title={t('tabs.settings')} onBack={onBack} />
      <ScrollContent>
        <Section title={t('settings.green')}>
          <ControlRow
            title={t('settings.greenSpeed')}
            caption={t('settings.stimpRange', { min: STIMP_RANGE.min, max: STIMP_RANGE.max })}>
            <StimpStepper value={settings.stimp} onChange={(stimp) => saveSettings({ stimp })} />
          </ControlRow>
          <Divider />
          <ControlRow
            title={t('settings.heatSensitivity')}
            caption={t('settings.fullColor', { percent: fullColorSlope })}>
            <SensitivitySlider
              value={settings.heatSensitivity}
              onChange={(heatSensitivity) => saveSettings({ heatSensitivity })}
              style={styles.slider}
            />
          </ControlRow>
        </Section>
        <Section title={t('settings.display')}>
          <ControlRow title={t('settings.units')}>
            <SegmentedControl
              label={t('settings.units')}
              options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.${value}`) }))}
              value={settings.units}
              onChange={(units) => saveSettings({ units })}
              style={styles.units}
            />
          </ControlRow>
          <Divider />
          <ActionRow
            title={t('settings.language')}
            value={language ? LANGUAGE_NAMES[language] : t('settings.followSystem')}
            onPress={() => navigation.navigate('Language')}
          />
        </Section>
        <Section title={t('settings.help')}>
          <ActionRow
            icon="walk"
            title={t('settings.guide')}
            onPress={() => navigation.navigate('Guide')}
          />
          <Divider />
          <NoteRow icon="flag-outline" text={t('launch.notice.body')} />
        </Section>
        <Section title={t('settings.data')}>
          <NoteRow icon="shield-check-outline" text={t('settings.privacy')} />
          <Divider />
          <DeleteAllDataRow />
        </Section>
        <ArCoreDisclosure />
      </ScrollContent>
    </>
  );
}

function Section({
  title,
  children,
}: {
  readonly title: string;
  readonly children: ReactNode;
}): ReactNode {
  return (
    <>
      <SectionTitle title={title} />
      <Card style={styles.card}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, marginTop: -spacing.xs },
  slider: { width: '100%' },
  units: { minWidth: 196, flexShrink: 1 },
});
