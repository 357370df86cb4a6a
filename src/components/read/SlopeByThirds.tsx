import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { describeBreak } from '~/core/putt/describeBreak';
import type { ReadResult } from '~/core/putt/types';
import { useFormat } from '~/hooks/useFormat';
import { colors, radii, spacing } from '~/theme';

const THIRDS = ['first', 'middle', 'last'] as const;
/** Indexed by the slope's sign plus one. */
const FALL_ICONS = ['arrow-left', 'minus', 'arrow-right'] as const;

interface SlopeByThirdsProps {
  readonly slopesPct: ReadResult['sideSlopeByThirdPct'];
}

export function SlopeByThirds({ slopesPct }: SlopeByThirdsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View accessible style={styles.section}>
      <View>
        <AppText variant="caption" color="muted">
          {t('read.sideSlope')}
        </AppText>
        <AppText variant="label">{t(`details.shape.${describeBreak(slopesPct)}`)}</AppText>
      </View>
      {THIRDS.map((third, index) => (
        <View key={third} style={styles.third}>
          <Icon
            name={FALL_ICONS[format.sign(slopesPct[index], 'slope') + 1]}
            size={18}
            color="primary"
          />
          <AppText variant="caption" color="muted" style={styles.name}>
            {t(`details.third.${third}`)}
          </AppText>
          <AppText variant="captionStrong">{format.sideSlope(slopesPct[index])}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  third: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  name: { flexGrow: 1 },
});
