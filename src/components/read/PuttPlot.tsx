import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { fitPlot } from './fitPlot';
import { Turf } from '../charts/Turf';
import { toPolylinePath } from '../charts/svgPath';

import { GlowPath } from '~/atoms/GlowPath';
import { createPuttFrame, toLineOffset } from '~/core/geometry/ground';
import type { Vector3 } from '~/core/geometry/types';
import type { AimTrial, ReadResult } from '~/core/putt/types';
import { useFormat } from '~/hooks/useFormat';
import { colors, radii } from '~/theme';

const AREA = { width: 350, height: 144, padding: 28, maxLateralGain: 2 };

interface PuttPlotProps {
  readonly ball: Vector3;
  readonly hole: Vector3;
  readonly result: ReadResult;
  /** The golfer's own putt, drawn beside the line. */
  readonly aimTrial?: AimTrial;
}

/** The putt from above, from left to right, over the contours of its average slope. */
export function PuttPlot({ ball, hole, result, aimTrial }: PuttPlotProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const frame = createPuttFrame(ball, hole);
  const line = result.pathPoints.map((point) => toLineOffset(frame, point));
  const trial = (aimTrial?.pathPoints ?? []).map((point) => toLineOffset(frame, point));
  const ends = [
    { alongM: 0, rightM: 0 },
    { alongM: frame.distanceM, rightM: 0 },
    { alongM: frame.distanceM, rightM: result.aimOffsetCm / 100 },
  ];
  const project = fitPlot([...ends, ...line, ...trial], AREA);
  const [ballPoint, holePoint, aimPoint] = ends.map(project);
  const trialPoints = trial.map(project);
  const trialEnd = trialPoints.at(-1);

  const summary = t('read.plot', {
    distance: format.quantity(result.distanceM, 'distance'),
    aim: format.aim(result.aimOffsetCm),
    break: format.quantity(result.breakCm, 'offset'),
  });

  return (
    <View accessible role="img" aria-label={summary} style={styles.plot}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${AREA.width} ${AREA.height}`}
        preserveAspectRatio="xMidYMid slice">
        <Turf
          width={AREA.width}
          height={AREA.height}
          uphillAngleRad={Math.atan2(-result.sideSlopePct, result.frontBackSlopePct)}
        />
        <Path
          d={toPolylinePath([ballPoint, holePoint])}
          stroke={colors.text}
          strokeOpacity={0.25}
        />
        <G fill="none" stroke={colors.aim} strokeWidth={1.8}>
          <Path d={toPolylinePath([ballPoint, aimPoint])} strokeDasharray={[4, 5]} />
          <Circle cx={aimPoint.x} cy={aimPoint.y} r={5} />
        </G>
        <GlowPath path={toPolylinePath(line.map(project))} stroke={colors.primary} width={3} />
        {trialEnd && (
          <>
            <GlowPath path={toPolylinePath(trialPoints)} stroke={colors.accent} width={2.2} />
            <Circle cx={trialEnd.x} cy={trialEnd.y} r={3.5} fill={colors.accent} />
          </>
        )}
        <Circle
          cx={holePoint.x}
          cy={holePoint.y}
          r={6.5}
          fill={colors.sunken}
          stroke={colors.text}
          strokeWidth={1.8}
        />
        <Circle cx={ballPoint.x} cy={ballPoint.y} r={5} fill={colors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { aspectRatio: AREA.width / AREA.height, borderRadius: radii.card, overflow: 'hidden' },
});
