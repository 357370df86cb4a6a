import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { StatusMessage } from './StatusMessage';

import { Button } from '~/atoms/Button';
import type { QueryState } from '~/hooks/useSessionQuery';
import { colors, spacing } from '~/theme';

/** Most queries finish within this time, and so never flash a spinner. */
const SPINNER_DELAY_MS = 250;

interface QueryStatusProps {
  readonly query: QueryState;
  readonly isCompact?: boolean;
  /** Shown when the query has succeeded, typically its empty state. */
  readonly children?: ReactNode;
}

/** The loading and failed states of a query for sessions. */
export function QueryStatus({ query, isCompact, children }: QueryStatusProps): ReactNode {
  const { t } = useTranslation();
  switch (query.status) {
    case 'loading':
      return (
        <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.loading}>
          <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
        </Animated.View>
      );
    case 'error':
      return (
        <StatusMessage
          icon="database-alert-outline"
          tone="warning"
          isCompact={isCompact}
          title={t('history.loadFailed.title')}
          body={t('history.loadFailed.body')}>
          <Button variant="outline" label={t('common.retry')} onPress={query.retry} />
        </StatusMessage>
      );
    case 'ready':
      return children;
  }
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
