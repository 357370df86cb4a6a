import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { AppText } from '~/atoms/AppText';
import { GlowPath } from '~/atoms/GlowPath';
import { Icon, type IconName } from '~/atoms/Icon';
import { useHasLargeText } from '~/hooks/useHasLargeText';
import { colors, spacing } from '~/theme';

const INNER_RING_PATH = 'M-56 0a56 56 0 1 0 112 0a56 56 0 1 0 -112 0';
const TICKS_PATH = 'M0 -66v-18M0 66v18M-66 0h-18M66 0h18';

export interface StatusMessageProps {
  readonly icon: IconName;
  readonly title: string;
  readonly body?: string;
  readonly tone?: 'primary' | 'warning';
  /** A smaller ring, for use inside a panel. */
  readonly isCompact?: boolean;
  /** The actions that lead out of this state. */
  readonly children?: ReactNode;
}

export function StatusMessage({
  icon,
  title,
  body,
  tone = 'primary',
  isCompact,
  children,
}: StatusMessageProps): ReactNode {
  const size = useHasLargeText() || isCompact ? 104 : 196;
  return (
    <View style={[styles.message, !isCompact && styles.full]}>
      <View aria-hidden style={[styles.emblem, { width: size, height: size }]}>
        <Svg width={size} height={size} viewBox="-98 -98 196 196" style={StyleSheet.absoluteFill}>
          <G fill="none" stroke={colors[tone]}>
            <Circle r={96} strokeOpacity={0.14} />
            <Circle r={76} strokeOpacity={0.35} />
            <Path d={TICKS_PATH} strokeWidth={2} />
          </G>
          <GlowPath path={INNER_RING_PATH} stroke={colors[tone]} width={2} />
        </Svg>
        <Icon name={icon} size={size * 0.28} color={tone} />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {body !== undefined && (
        <AppText color="muted" isCentered>
          {body}
        </AppText>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  full: { flexGrow: 1, paddingVertical: spacing.lg },
  emblem: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.md },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.lg },
});
