import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '~/atoms/Button';
import { IconButton } from '~/atoms/IconButton';
import { ConfirmDialog } from '~/components/ConfirmDialog';
import { QueryStatus } from '~/components/QueryStatus';
import { Screen } from '~/components/Screen';
import { ScreenHeader } from '~/components/ScreenHeader';
import { StatusMessage } from '~/components/StatusMessage';
import { useDeleteSession } from '~/hooks/useDeleteSession';
import { useFormat } from '~/hooks/useFormat';
import { useSessionRecord } from '~/hooks/useSessionRecord';
import type { RootScreenProps } from '~/navigation/types';
import { spacing } from '~/theme';
import { SessionDetailView } from '~/views/history/SessionDetailView';

export function SessionDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SessionDetail'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { sessionId } = route.params;
  const query = useSessionRecord(sessionId);
  const deleteSession = useDeleteSession();
  const [deletionStep, setDeletionStep] = useState<'none' | 'confirming' | 'deleting'>('none');
  const { record } = query;

  async function confirmDeletion(): Promise<void> {
    setDeletionStep('deleting');
    if (!(await deleteSession(sessionId))) {
      setDeletionStep('none');
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      color="muted"
      label={t('session.delete')}
      onPress={() => setDeletionStep('confirming')}
      style={styles.delete}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={record ? format.sessionTitle(record) : t('session.title')}
          onBack={navigation.goBack}
          action={record && deleteButton}
        />
      }>
      {/* Unmounting the view stops its video players, whose files are being deleted. */}
      {deletionStep !== 'deleting' &&
        (record ? (
          <SessionDetailView record={record} />
        ) : (
          <QueryStatus query={query}>
            <StatusMessage
              icon="golf"
              tone="warning"
              title={t('session.missing.title')}
              body={t('session.missing.body')}>
              <Button variant="outline" label={t('common.close')} onPress={navigation.goBack} />
            </StatusMessage>
          </QueryStatus>
        ))}
      <ConfirmDialog
        isVisible={deletionStep === 'confirming'}
        title={t('session.deleteTitle')}
        body={t('session.deleteBody')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setDeletionStep('none')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  delete: { marginRight: -spacing.sm },
});
