import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { toPolylinePath } from './charts/svgPath';

import { colors } from '~/theme';

const WIDTH = 390;
const HEIGHT = 844;
const CONTOUR_POINT_COUNT = 72;
const CONTOUR_SPACING = 27;

const MOUNDS = [
  { x: 20, y: 130, contourCount: 9, phase: 0.6 },
  { x: 420, y: 500, contourCount: 7, phase: 2.4 },
  { x: 70, y: 850, contourCount: 7, phase: 4.1 },
];

function buildContourPath(mound: (typeof MOUNDS)[number], level: number): string {
  const points = Array.from({ length: CONTOUR_POINT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / CONTOUR_POINT_COUNT;
    const distortion =
      0.13 * Math.sin(2 * angle + mound.phase) + 0.06 * Math.sin(3 * angle + level / 4);
    const radius = level * CONTOUR_SPACING * (1 + distortion);
    return { x: mound.x + radius * Math.cos(angle), y: mound.y + radius * Math.sin(angle) };
  });
  return toPolylinePath(points);
}

const CONTOURS_PATH = MOUNDS.flatMap((mound) =>
  Array.from({ length: mound.contourCount }, (_, index) => buildContourPath(mound, index + 1))
).join(' ');

/** Fills its parent with the slate gradient and faint contour lines. */
export const Backdrop = memo(function Backdrop(): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMin slice">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={WIDTH / 2}
            cy={40}
            r={620}
            gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.backgroundTop} />
            <Stop offset={1} stopColor={colors.background} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
        <G fill="none" stroke={colors.primary} strokeOpacity={0.045}>
          <Path d={CONTOURS_PATH} />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.background, pointerEvents: 'none' },
});
