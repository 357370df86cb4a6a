import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { hudStyles } from './HudPanel';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { useAnnouncement } from '~/hooks/scan/useAnnouncement';
import { useScanNotices, type ScanNotice } from '~/hooks/scan/useScanNotices';
import { colors, radii, spacing } from '~/theme';

/** Warnings and advice about the computed read. */
export function NoticeList(): ReactNode {
  return useScanNotices().map((notice) => <Notice key={notice.text} {...notice} />);
}

function Notice({ text, tone }: ScanNotice): ReactNode {
  useAnnouncement(text);
  const isWarning = tone === 'warning';
  return (
    <Animated.View
      entering={FadeIn}
      style={[hudStyles.surface, styles.notice, isWarning && styles.warning]}>
      <Icon
        name={isWarning ? 'alert-outline' : 'walk'}
        size={20}
        color={isWarning ? 'warning' : 'primary'}
      />
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.5} style={styles.text}>
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  warning: { borderColor: colors.warning },
  text: { flex: 1 },
});
