import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon, type IconName } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { useHasLargeText } from '~/hooks/useHasLargeText';
import { spacing } from '~/theme';

interface ControlRowProps {
  readonly title: string;
  readonly caption?: string;
  /** The control. It moves under the title when both do not fit on one line. */
  readonly children: ReactNode;
}

export function ControlRow({ title, caption, children }: ControlRowProps): ReactNode {
  const canTitleWrap = !useHasLargeText() && caption !== undefined;
  return (
    <View style={[styles.row, styles.wrapping]}>
      <View style={[styles.controlTitle, canTitleWrap && styles.wrappingTitle]}>
        <AppText variant="label">{title}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

interface ActionRowProps {
  readonly icon?: IconName;
  readonly title: string;
  readonly value?: string;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

export function ActionRow({
  icon,
  title,
  value,
  isDestructive,
  onPress,
}: ActionRowProps): ReactNode {
  return (
    <Touchable
      aria-label={value === undefined ? title : `${title}, ${value}`}
      onPress={onPress}
      style={styles.row}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
      <View style={[styles.fill, styles.wrapping]}>
        <AppText variant="label" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {value !== undefined && (
          <AppText variant="caption" color="muted">
            {value}
          </AppText>
        )}
      </View>
      {!isDestructive && <Icon name="chevron-right" color="muted" />}
    </Touchable>
  );
}

export function NoteRow({
  icon,
  text,
}: {
  readonly icon: IconName;
  readonly text: string;
}): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="primary" />
      <AppText variant="caption" color="muted" style={styles.fill}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  wrapping: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  controlTitle: { flexShrink: 1 },
  wrappingTitle: { flexGrow: 1, flexBasis: 124 },
  fill: { flex: 1 },
});
