import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';

import { AreaLine } from './AreaLine';

import { AppText } from '~/atoms/AppText';
import type { TrendPoint } from '~/core/practice/progress';
import type { Scores } from '~/core/practice/scoreAttempt';
import { useFormat } from '~/hooks/useFormat';
import { useTypography } from '~/hooks/useTypography';
import { colors } from '~/theme';

const WIDTH = 320;
const HEIGHT = 112;
const PLOT = { left: 30, right: 312, top: 10, bottom: 104 };
const GRID_SCORES = [0, 50, 100];

function getY(score: number): number {
  return PLOT.bottom - ((PLOT.bottom - PLOT.top) * score) / 100;
}

interface TrendChartProps {
  /** Oldest first, and not empty. */
  readonly trend: readonly TrendPoint[];
  readonly series: keyof Scores;
}

export function TrendChart({ trend, series }: TrendChartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const typography = useTypography();
  const isSinglePoint = trend.length === 1;
  const first = trend[0];
  const latest = trend[trend.length - 1];
  const points = trend.map(({ scores }, index) => ({
    x: PLOT.left + (PLOT.right - PLOT.left) * (isSinglePoint ? 0.5 : index / (trend.length - 1)),
    y: getY(scores[series]),
  }));
  const latestPoint = points[points.length - 1];
  const axisDates = (isSinglePoint ? [first] : [first, latest]).map(
    ({ createdAt }) => new Date(createdAt)
  );
  const summary = t('progress.trendSummary', {
    count: trend.length,
    name: t(`dimension.${series}`),
    first: first.scores[series],
    latest: latest.scores[series],
  });

  function formatAxisDate(date: Date): string {
    if (!isToday(date)) {
      return format.shortDate(date);
    }
    return isToday(first.createdAt) ? format.time(date) : format.day(date);
  }

  return (
    <View accessible role="img" aria-label={summary}>
      <View style={styles.chart}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {GRID_SCORES.map((score) => (
            <G key={score} transform={`translate(0 ${getY(score)})`}>
              <Line x1={PLOT.left} x2={PLOT.right} stroke={colors.border} />
              <SvgText
                x={PLOT.left - 8}
                y={4}
                textAnchor="end"
                fontSize={11}
                fontFamily={typography.regular.fontFamily}
                fill={colors.muted}>
                {score}
              </SvgText>
            </G>
          ))}
          <AreaLine points={points} baselineY={PLOT.bottom} />
          <Circle
            cx={latestPoint.x}
            cy={latestPoint.y}
            r={7}
            fill={colors.primary}
            fillOpacity={0.3}
          />
          {points.map(({ x, y }) => (
            <Circle key={x} testID="trend-point" cx={x} cy={y} r={3} fill={colors.primary} />
          ))}
        </Svg>
      </View>
      <View style={[styles.axis, isSinglePoint && styles.centeredAxis]}>
        {axisDates.map((date, index) => (
          <AppText key={index} variant="micro" color="muted">
            {formatAxisDate(date)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { aspectRatio: WIDTH / HEIGHT },
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: '8%' },
  centeredAxis: { justifyContent: 'center' },
});
