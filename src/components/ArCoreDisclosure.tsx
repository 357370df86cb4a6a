import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { useToast } from '~/contexts/ToastContext';
import { spacing } from '~/theme';

const LINKS = [
  { name: 'service', url: 'https://play.google.com/store/apps/details?id=com.google.ar.core' },
  { name: 'privacy', url: 'https://policies.google.com/privacy' },
  { name: 'terms', url: 'https://policies.google.com/terms' },
] as const;

/** The notice that Google requires of apps that use ARCore. Renders nothing on iOS. */
export function ArCoreDisclosure(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  if (Platform.OS !== 'android') {
    return null;
  }

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast({ tone: 'error', message: t('common.openFailed') }));
  }

  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="muted">
        {t('arCore.disclosure')}
      </AppText>
      {LINKS.map(({ name, url }) => (
        <Touchable key={name} role="link" onPress={() => openLink(url)} style={styles.link}>
          <AppText variant="captionStrong" color="primary" style={styles.linkText}>
            {t(`arCore.${name}`)}
          </AppText>
          <Icon name="open-in-new" size={18} color="primary" />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  linkText: { flex: 1 },
});
