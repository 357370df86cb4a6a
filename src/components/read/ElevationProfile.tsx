import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AreaLine } from '../charts/AreaLine';

import { AppText } from '~/atoms/AppText';
import { useFormat } from '~/hooks/useFormat';
import { colors } from '~/theme';

const WIDTH = 320;
const HEIGHT = 84;
const PLOT = { left: 8, width: 296, middleY: 48, height: 46 };
/** Keeps a nearly level putt from being stretched into a hill. */
const MIN_RANGE_CM = 8;
/** Indexed by the rise's sign plus one. */
const RISE_KEYS = ['holeBelow', 'holeLevel', 'holeAbove'] as const;

export function ElevationProfile({
  heightsCm,
}: {
  readonly heightsCm: readonly number[];
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const minCm = Math.min(...heightsCm);
  const maxCm = Math.max(...heightsCm);
  const scale = PLOT.height / Math.max(maxCm - minCm, MIN_RANGE_CM);
  const points = heightsCm.map((heightCm, index) => ({
    x: PLOT.left + (PLOT.width * index) / (heightsCm.length - 1),
    y: PLOT.middleY - (heightCm - (minCm + maxCm) / 2) * scale,
  }));
  const ball = points[0];
  const hole = points[points.length - 1];
  const riseCm = heightsCm[heightsCm.length - 1];
  const description = t(`details.${RISE_KEYS[format.sign(riseCm, 'offset') + 1]}`, {
    amount: format.quantity(riseCm, 'offset'),
  });

  return (
    <View accessible aria-label={description}>
      <AppText variant="caption" color="muted">
        {t('details.elevation')}
      </AppText>
      <AppText variant="label">{description}</AppText>
      <View style={styles.chart}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <AreaLine points={points} baselineY={HEIGHT} />
          <Circle cx={ball.x} cy={ball.y - 5} r={4.5} fill={colors.text} />
          <Path
            d={`M${hole.x} ${hole.y}v-22l11 4.5l-11 4.5`}
            fill={colors.accent}
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <View style={styles.axis}>
        <AppText variant="micro" color="muted">
          {t('details.ball')}
        </AppText>
        <AppText variant="micro" color="muted">
          {t('details.hole')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { aspectRatio: WIDTH / HEIGHT },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
