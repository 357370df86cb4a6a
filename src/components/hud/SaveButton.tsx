import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '~/atoms/Button';
import type { ReadSession } from '~/hooks/scan/useReadSession';
import { useSingleFlight } from '~/hooks/useSingleFlight';

interface SaveButtonProps {
  readonly session: ReadSession;
  readonly style?: StyleProp<ViewStyle>;
}

export function SaveButton({ session, style }: SaveButtonProps): ReactNode {
  const { t } = useTranslation();
  const { run, isRunning } = useSingleFlight(() => session.save());
  return session.isSaved ? (
    <Button
      variant="secondary"
      icon="check"
      label={t('result.saved')}
      isDisabled
      onPress={run}
      style={style}
    />
  ) : (
    <Button label={t('common.save')} isDisabled={isRunning} onPress={run} style={style} />
  );
}
