import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Icon } from '~/atoms/Icon';
import type { Bias, BiasTopic } from '~/core/practice/bias';
import { useFormat } from '~/hooks/useFormat';
import { applyOpacity, colors, spacing } from '~/theme';

const AIM_TIPS = { under: 'aimHigher', over: 'aimLower' } as const;
const RISE_TIPS = { under: 'lookFromSide', over: 'lookFromSide' } as const;

const TIPS = {
  break: AIM_TIPS,
  leftToRight: AIM_TIPS,
  rightToLeft: AIM_TIPS,
  sideSlope: { under: 'feelSlope', over: 'feelSlope' },
  uphill: RISE_TIPS,
  downhill: RISE_TIPS,
  distance: { under: 'paceOff', over: 'paceOff' },
} as const satisfies Record<BiasTopic, Record<Bias['direction'], string>>;

export function BiasCard({ bias }: { readonly bias: Bias | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card accessible style={[styles.card, bias && styles.highlighted]}>
      <Icon
        name={bias ? 'lightbulb-on-outline' : 'lightbulb-outline'}
        size={26}
        color={bias ? 'accent' : 'muted'}
      />
      {bias ? (
        <View style={styles.text}>
          <AppText variant="label">{t(`bias.title.${bias.topic}.${bias.direction}`)}</AppText>
          <AppText variant="captionStrong" color="accent">
            {t(`bias.size.${bias.direction}`, {
              percent: format.percent(bias.sizePct),
              count: bias.sampleCount,
            })}
          </AppText>
          <AppText variant="caption" color="muted">
            {t(`bias.tip.${TIPS[bias.topic][bias.direction]}`)}
          </AppText>
        </View>
      ) : (
        <View style={styles.text}>
          <AppText variant="label">{t('bias.none.title')}</AppText>
          <AppText variant="caption" color="muted">
            {t('bias.none.body')}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  highlighted: { borderColor: applyOpacity(colors.accent, 0.5) },
  text: { flex: 1, gap: 2 },
});
