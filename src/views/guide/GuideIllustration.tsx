import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { GlowPath } from '~/atoms/GlowPath';
import { Turf } from '~/components/charts/Turf';
import { overlayPalette } from '~/core/overlay/palette';
import { colors, radii } from '~/theme';

export const GUIDE_STEPS = ['point', 'walk', 'return'] as const;

const WIDTH = 320;
const HEIGHT = 280;
const BALL = { x: 150, y: 222 };
const HOLE = { x: 150, y: 66 };

/** The golfer's phone from above, with its field of view pointing up before the rotation. */
function Phone({
  x,
  y,
  headingDeg,
}: {
  readonly x: number;
  readonly y: number;
  readonly headingDeg: number;
}): ReactNode {
  const gradientId = useId();
  return (
    <G transform={`translate(${x} ${y}) rotate(${headingDeg})`}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={1} x2={0} y2={0}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.5} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d="M-6 -20L-52 -122Q0 -142 52 -122L6 -20Z" fill={`url(#${gradientId})`} />
      <Rect
        x={-13}
        y={-23}
        width={26}
        height={46}
        rx={6}
        fill={colors.sunken}
        stroke={colors.text}
        strokeWidth={2}
      />
      <Path d="M-4 -17h8M-5 17h10" stroke={colors.muted} strokeWidth={1.5} strokeLinecap="round" />
      <Circle r={4.5} fill="none" stroke={colors.primary} strokeWidth={1.5} />
    </G>
  );
}

function Route({
  path,
  arrowPath,
}: {
  readonly path: string;
  readonly arrowPath: string;
}): ReactNode {
  return (
    <G
      fill="none"
      stroke={colors.aim}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path d={path} strokeDasharray={[1, 8]} />
      <Path d={arrowPath} />
    </G>
  );
}

/** The scanned part of the corridor, from behind the ball up to `topY`. */
function ScannedArea({ topY }: { readonly topY: number }): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0.9} y1={0} x2={0.1} y2={1}>
          {overlayPalette.heatmap.slice(0, 4).map((color, index) => (
            <Stop key={color} offset={index / 3} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect
        x={BALL.x - 48}
        y={topY}
        width={96}
        height={BALL.y + 30 - topY}
        rx={30}
        fill={`url(#${gradientId})`}
        opacity={0.5}
      />
    </>
  );
}

function createCrosshairPath(x: number, y: number): string {
  return `M${x - 18} ${y}a18 18 0 1 0 36 0a18 18 0 1 0 -36 0m-8 0h13m26 0h13m-26 -26v13m0 26v13`;
}

const SCENES = {
  point: (
    <>
      <Phone x={254} y={232} headingDeg={-84} />
      <GlowPath path={createCrosshairPath(BALL.x, BALL.y)} stroke={colors.primary} width={2} />
      <Circle
        cx={HOLE.x}
        cy={HOLE.y}
        r={19}
        fill="none"
        stroke={colors.text}
        strokeOpacity={0.7}
        strokeWidth={1.5}
        strokeDasharray={[4, 5]}
      />
      <Route path="M122 198Q78 146 120 94" arrowPath="M110 95L122 91L122 104" />
    </>
  ),
  walk: (
    <>
      <ScannedArea topY={104} />
      <Route path="M244 252V56" arrowPath="M236 62L244 52L252 62" />
      <Phone x={244} y={176} headingDeg={-58} />
    </>
  ),
  return: (
    <>
      <ScannedArea topY={34} />
      <GlowPath
        path={`M${BALL.x} ${BALL.y}Q104 120 ${HOLE.x} ${HOLE.y}`}
        stroke={colors.primary}
        width={3.5}
      />
      <Route path="M244 44V206Q244 256 206 258" arrowPath="M212 250L202 258L212 266" />
      <Phone x={244} y={104} headingDeg={-128} />
    </>
  ),
};

export function GuideIllustration({
  step,
}: {
  readonly step: (typeof GUIDE_STEPS)[number];
}): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice">
        <Turf width={WIDTH} height={HEIGHT} uphillAngleRad={-2.4} />
        {SCENES[step]}
        <Circle
          cx={HOLE.x}
          cy={HOLE.y}
          r={9}
          fill={colors.sunken}
          stroke={colors.text}
          strokeWidth={2}
        />
        <Path
          d={`M${HOLE.x} ${HOLE.y}v-48l24 9l-24 9`}
          fill={colors.accent}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={BALL.x} cy={BALL.y} r={7} fill={colors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: WIDTH / HEIGHT,
    borderRadius: radii.hud,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
});
