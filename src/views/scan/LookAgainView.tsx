import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { CloseButton } from '~/components/hud/CloseButton';
import { HudLayout } from '~/components/hud/HudLayout';
import { HudPanel } from '~/components/hud/HudPanel';
import { NoticeList } from '~/components/hud/NoticeList';
import { useMarkerLabels } from '~/hooks/scan/useMarkerLabels';
import { useBackButton } from '~/hooks/useBackButton';

/** The bare green, while the golfer's own read waits. */
export function LookAgainView({ onBack }: { readonly onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  useMarkerLabels();
  useBackButton(onBack);
  return (
    <HudLayout topBar={<CloseButton />} notices={<NoticeList />}>
      <HudPanel footer={<Button label={t('myRead.resume')} onPress={onBack} />}>
        <AppText variant="caption" color="muted" isCentered>
          {t('myRead.lookAgainHint')}
        </AppText>
      </HudPanel>
    </HudLayout>
  );
}
