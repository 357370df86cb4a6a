import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { SessionRow } from '~/components/SessionRow';
import type { SessionRecord } from '~/core/session/types';
import { useDeleteSession } from '~/hooks/useDeleteSession';
import { useSingleFlight } from '~/hooks/useSingleFlight';
import { colors, radii, spacing } from '~/theme';

/** A session that opens on a press, and reveals Delete on a swipe to the left. */
export const HistoryRow = memo(function HistoryRow({
  record,
}: {
  readonly record: SessionRecord;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useSingleFlight(useDeleteSession());
  const [isSwipedOpen, setIsSwipedOpen] = useState(false);
  const sessionId = record.session.id;

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwipedOpen(true)}
      onSwipeableClose={() => setIsSwipedOpen(false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <Touchable
          aria-label={t('common.delete')}
          aria-hidden={!isSwipedOpen}
          onPress={() => deletion.run(sessionId)}
          style={styles.delete}>
          <Icon name="trash-can-outline" color="onPrimary" />
          <AppText variant="micro" color="onPrimary">
            {t('common.delete')}
          </AppText>
        </Touchable>
      )}>
      <SessionRow
        record={record}
        onPress={() => {
          if (!isSwipedOpen) {
            navigation.navigate('SessionDetail', { sessionId });
          }
        }}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') {
            deletion.run(sessionId);
          }
        }}
      />
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  // The row's right padding becomes the gap before Delete; the margin makes up the screen's edge.
  container: { marginRight: spacing.edge - spacing.sm },
  row: { paddingLeft: spacing.edge, paddingRight: spacing.sm },
  delete: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
});
