import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppModal } from './AppModal';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { radii, spacing } from '~/theme';

interface ConfirmDialogProps {
  readonly isVisible: boolean;
  readonly title: string;
  readonly body: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

/** Asks before an action that loses data. */
export function ConfirmDialog({
  isVisible,
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppModal isVisible={isVisible} position="center" onClose={onCancel}>
      <Card role="alertdialog" style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="muted">{body}</AppText>
        </ScrollView>
        <Button
          variant="danger"
          label={confirmLabel}
          // The dialog stays on screen while it fades out, where a double tap could reach it.
          onPress={() => isVisible && onConfirm()}
        />
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      </Card>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, gap: spacing.md, padding: spacing.edge, borderRadius: radii.hud },
  text: { gap: spacing.sm, paddingBottom: spacing.sm },
});
