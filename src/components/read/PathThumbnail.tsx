import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { fitPlot } from './fitPlot';
import { toPolylinePath } from '../charts/svgPath';

import { createPuttFrame, toLineOffset } from '~/core/geometry/ground';
import type { SessionRecord } from '~/core/session/types';
import { colors, radii } from '~/theme';

const SIZE = 52;
const AREA = { width: SIZE, height: SIZE, padding: 10, maxLateralGain: 6 };

/** The shape of a session's putt, with the ball at the bottom. */
export function PathThumbnail({ record }: { readonly record: SessionRecord }): ReactNode {
  const frame = createPuttFrame(record.session.ballPos, record.session.holePos);
  const line = record.result.pathPoints.map((point) => toLineOffset(frame, point));
  const points = line.map(fitPlot(line, AREA));
  const ball = points[0];
  const hole = points[points.length - 1];

  return (
    <View style={styles.thumbnail}>
      <Svg width={SIZE} height={SIZE}>
        <G transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}>
          <Path d={toPolylinePath(points)} fill="none" stroke={colors.primary} strokeWidth={2} />
          <Circle cx={ball.x} cy={ball.y} r={2.6} fill={colors.text} />
          <Circle cx={hole.x} cy={hole.y} r={3} fill={colors.sunken} stroke={colors.text} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.control, backgroundColor: colors.turfShade },
});
