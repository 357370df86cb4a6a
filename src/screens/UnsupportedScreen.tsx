import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/atoms/Button';
import { StatusScreen } from '~/components/StatusScreen';
import type { RootScreenProps } from '~/navigation/types';

export function UnsupportedScreen({ navigation }: RootScreenProps<'Unsupported'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusScreen
      icon="cellphone-off"
      tone="warning"
      title={t('launch.unsupported.title')}
      body={t('launch.unsupported.body')}>
      <Button
        variant="outline"
        label={t('tabs.history')}
        onPress={() => navigation.navigate('History')}
      />
      <Button
        variant="outline"
        label={t('tabs.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </StatusScreen>
  );
}
