import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '~/atoms/IconButton';

export function CloseButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="close"
      variant="hud"
      label={t('scan.close')}
      onPress={() => navigation.goBack()}
    />
  );
}
