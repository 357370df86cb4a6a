import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { AppText } from '~/atoms/AppText';
import { useCountUp } from '~/hooks/useCountUp';
import { colors, getScoreColor } from '~/theme';

const SIZES = {
  small: { diameter: 46, strokeWidth: 3.5, textVariant: 'labelStrong' },
  large: { diameter: 96, strokeWidth: 7, textVariant: 'figureLarge' },
} as const;

interface ScoreRingProps {
  /** From 0 to 100. */
  readonly score: number;
  /** The large ring counts up when it appears. */
  readonly size?: keyof typeof SIZES;
}

export function ScoreRing({ score, size = 'large' }: ScoreRingProps): ReactNode {
  const { t } = useTranslation();
  const shownScore = useCountUp(score, size === 'large');
  const { diameter, strokeWidth, textVariant } = SIZES[size];
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;

  return (
    <View
      accessible
      role="img"
      aria-label={t('comparison.totalScore', { score })}
      style={[styles.ring, { width: diameter, height: diameter }]}>
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <G
          fill="none"
          strokeWidth={strokeWidth}
          transform={`translate(${diameter / 2} ${diameter / 2}) rotate(-90)`}>
          <Circle r={radius} stroke={colors.border} />
          {shownScore > 0 && (
            <Circle
              r={radius}
              stroke={getScoreColor(score)}
              strokeLinecap="round"
              strokeDasharray={[(circumference * shownScore) / 100, circumference]}
            />
          )}
        </G>
      </Svg>
      <AppText variant={textVariant} fixedScale={1}>
        {Math.round(shownScore)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
