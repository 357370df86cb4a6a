import { useLocales } from 'expo-localization';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Divider } from '~/atoms/Divider';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { useServices } from '~/contexts/ServicesContext';
import { useSettings } from '~/contexts/SettingsContext';
import { useSaveSettings } from '~/hooks/useSaveSettings';
import {
  findLanguage,
  LANGUAGE_NAMES,
  LANGUAGES,
  resolveSystemLanguage,
  type Language,
} from '~/i18n/languages';
import type { RootScreenProps } from '~/navigation/types';
import { spacing } from '~/theme';

export function LanguageScreen({ navigation }: RootScreenProps<'Language'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.language')} onBack={navigation.goBack} />}>
      <Card role="radiogroup" aria-label={t('settings.language')} style={styles.card}>
        <LanguageOption />
        {LANGUAGES.map((language) => (
          <Fragment key={language}>
            <Divider />
            <LanguageOption language={language} />
          </Fragment>
        ))}
      </Card>
    </Screen>
  );
}

/** Without `language`, the option that follows the system. */
function LanguageOption({ language }: { readonly language?: Language }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const saveSettings = useSaveSettings();
  const isSelected = findLanguage(useSettings().settings.language) === language;
  const name = language ? LANGUAGE_NAMES[language] : t('settings.followSystem');

  function selectLanguage(): void {
    haptics.play('selection');
    saveSettings({ language: language ?? null });
  }

  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityLanguage={language}
      onPress={selectLanguage}
      style={styles.option}>
      <View style={styles.name}>
        <AppText variant="label" language={language} color={isSelected ? 'primary' : 'text'}>
          {name}
        </AppText>
        {language === undefined && <SystemLanguageName />}
      </View>
      {isSelected && <Icon name="check" color="primary" />}
    </Touchable>
  );
}

function SystemLanguageName(): ReactNode {
  const language = resolveSystemLanguage(useLocales());
  return (
    <AppText variant="caption" color="muted" language={language}>
      {LANGUAGE_NAMES[language]}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
});
