import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { toPolylinePath, type SvgPoint } from './svgPath';

import { AppText } from '~/atoms/AppText';
import { GlowPath } from '~/atoms/GlowPath';
import { SCORE_DIMENSIONS, type ScoreDimension, type Scores } from '~/core/practice/scoreAttempt';
import { colors } from '~/theme';

const WIDTH = 320;
const HEIGHT = 232;
const CENTER = { x: WIDTH / 2, y: 124 };
const RADIUS = 80;
const GRID_SCORES = [25, 50, 75, 100];

/** Each label's box lies outside its vertex, and is wide enough for a long translation. */
const LABEL_BOXES: Record<ScoreDimension, ViewStyle> = {
  distance: { bottom: '82%', left: '20%', width: '60%' },
  effective: { top: '31%', right: '-2%', width: '28%' },
  frontBack: { top: '83%', left: '51%', width: '40%' },
  side: { top: '83%', right: '51%', width: '40%' },
  aim: { top: '31%', left: '-2%', width: '28%' },
};

function getVertex(axisIndex: number, score: number): SvgPoint {
  const angle = (2 * Math.PI * axisIndex) / SCORE_DIMENSIONS.length;
  const radius = (RADIUS * score) / 100;
  return { x: CENTER.x + radius * Math.sin(angle), y: CENTER.y - radius * Math.cos(angle) };
}

const GRID_PATH = [
  ...GRID_SCORES.map(
    (score) => `${toPolylinePath(SCORE_DIMENSIONS.map((_, index) => getVertex(index, score)))} Z`
  ),
  ...SCORE_DIMENSIONS.map((_, index) => toPolylinePath([CENTER, getVertex(index, 100)])),
].join(' ');

interface RadarChartProps {
  readonly scores: Scores;
  readonly textScale?: number;
}

export function RadarChart({ scores, textScale = 1 }: RadarChartProps): ReactNode {
  const { t } = useTranslation();
  const gradientId = useId();
  const vertices = SCORE_DIMENSIONS.map((dimension, index) => getVertex(index, scores[dimension]));
  const outline = `${toPolylinePath(vertices)} Z`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.radarSummary', { ...scores })}
      style={styles.chart}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={CENTER.x - RADIUS}
            x2={CENTER.x + RADIUS}
            y1={0}
            y2={0}
            gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.primary} />
            <Stop offset={1} stopColor={colors.accent} />
          </LinearGradient>
        </Defs>
        <Path d={GRID_PATH} fill="none" stroke={colors.muted} strokeOpacity={0.2} />
        <Path d={outline} fill={colors.primary} fillOpacity={0.2} />
        <GlowPath path={outline} stroke={`url(#${gradientId})`} width={2.2} />
        <G fill={colors.text}>
          {vertices.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={2.4} />
          ))}
        </G>
      </Svg>
      {SCORE_DIMENSIONS.map((dimension) => (
        <View key={dimension} style={[styles.label, LABEL_BOXES[dimension]]}>
          <AppText variant="micro" color="muted" isCentered fixedScale={textScale}>
            {t(`dimension.${dimension}`)}
          </AppText>
          <AppText variant="labelStrong" isCentered fixedScale={textScale}>
            {scores[dimension]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { aspectRatio: WIDTH / HEIGHT },
  label: { position: 'absolute' },
});
