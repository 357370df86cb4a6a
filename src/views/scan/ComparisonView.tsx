import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '~/atoms/Button';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { FollowUpChips } from '~/components/hud/FollowUpChips';
import { SaveButton } from '~/components/hud/SaveButton';
import { AttemptComparison } from '~/components/read/AttemptComparison';
import { useCloseCamera } from '~/hooks/scan/useCloseCamera';
import type { ReadRecord, ReadSession } from '~/hooks/scan/useReadSession';
import { spacing } from '~/theme';

interface ComparisonViewProps {
  readonly record: ReadRecord;
  readonly session: ReadSession;
  readonly onSeeOnGreen: () => void;
  readonly onNextPutt: () => void;
}

export function ComparisonView({
  record,
  session,
  onSeeOnGreen,
  onNextPutt,
}: ComparisonViewProps): ReactNode {
  const { t } = useTranslation();
  const closeCamera = useCloseCamera();

  const footer = (
    <>
      {session.isSaved && <FollowUpChips session={session} onNextPutt={onNextPutt} />}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('result.seeOnGreen')}
          onPress={onSeeOnGreen}
          style={[styles.action, styles.secondaryAction]}
        />
        <SaveButton session={session} style={styles.action} />
      </View>
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('result.comparison')} backIcon="close" onBack={closeCamera} />}
      footer={footer}>
      <AttemptComparison record={record} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '40%', minHeight: 54 },
  secondaryAction: { flexShrink: 1 },
});
