import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '~/atoms/AppText';
import { overlayPalette } from '~/core/overlay/palette';
import { getFullColorSlopePct } from '~/core/settings/settings';
import { useFormat } from '~/hooks/useFormat';
import type { HeatmapOptions } from '~/services/scan/OverlayPresenter';
import { spacing } from '~/theme';

const BAR_HEIGHT = 6;

interface HeatmapLegendProps extends HeatmapOptions {
  readonly elevationRangeM: number;
}

export function HeatmapLegend({
  mode,
  heatSensitivity,
  elevationRangeM,
}: HeatmapLegendProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const gradientId = useId();
  const slope = format.percent(getFullColorSlopePct(heatSensitivity));
  const height = format.quantity(elevationRangeM * 100, 'offset');
  const legend =
    mode === 'slope'
      ? {
          start: t('scan.heatmap.flat'),
          end: slope,
          summary: t('scan.heatmap.slopeLegend', { slope }),
        }
      : {
          start: t('scan.heatmap.low'),
          end: `+${height}`,
          summary: t('scan.heatmap.elevationLegend', { height }),
        };

  return (
    <View accessible role="img" aria-label={legend.summary} style={styles.legend}>
      <AppText variant="caption" color="muted">
        {legend.start}
      </AppText>
      <View style={styles.bar}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId}>
              {overlayPalette.heatmap.map((color, index, stops) => (
                <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <AppText variant="caption" color="muted">
        {legend.end}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1 },
});
