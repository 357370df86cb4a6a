import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScoreRing } from './ScoreRing';
import { PathThumbnail } from './read/PathThumbnail';

import { AppText } from '~/atoms/AppText';
import { cardStyle } from '~/atoms/Card';
import { Icon } from '~/atoms/Icon';
import { Touchable, type TouchableProps } from '~/atoms/Touchable';
import type { SessionRecord } from '~/core/session/types';
import { useFormat } from '~/hooks/useFormat';
import { useHasLargeText } from '~/hooks/useHasLargeText';
import { spacing } from '~/theme';

interface SessionRowProps extends Pick<
  TouchableProps,
  'onPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  readonly record: SessionRecord;
  /** Shows the day in place of the label, for a row outside a list grouped by day. */
  readonly isDayShown?: boolean;
}

export function SessionRow({ record, isDayShown, ...touchableProps }: SessionRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const { session, attempt, clips } = record;
  const createdAt = new Date(session.createdAt);
  const title = format.sessionTitle(record);
  const details = isDayShown
    ? [format.day(createdAt), format.time(createdAt)]
    : [format.time(createdAt), session.label ?? format.stimp(session.stimp)];
  const spokenParts = [
    title,
    ...details,
    attempt && t('comparison.totalScore', { score: attempt.scoreTotal }),
    clips.length > 0 && t('history.hasClip'),
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={[cardStyle, styles.row]}
      {...touchableProps}>
      {!hasLargeText && <PathThumbnail record={record} />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <View style={styles.details}>
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={hasLargeText ? undefined : 1}
            style={styles.detailsText}>
            {details.join(' · ')}
          </AppText>
          {clips.length > 0 && <Icon name="video-outline" size={18} color="muted" />}
        </View>
      </View>
      <View aria-hidden>
        {attempt ? (
          <ScoreRing size="small" score={attempt.scoreTotal} />
        ) : (
          <Icon name="chevron-right" color="muted" />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  detailsText: { flexShrink: 1 },
});
