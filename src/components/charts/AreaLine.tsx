import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { toAreaPath, toPolylinePath, type SvgPoint } from './svgPath';

import { GlowPath } from '~/atoms/GlowPath';
import { colors } from '~/theme';

interface AreaLineProps {
  readonly points: readonly SvgPoint[];
  readonly baselineY: number;
}

/** A line with a fill that fades toward the baseline, inside an `Svg`. */
export function AreaLine({ points, baselineY }: AreaLineProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={toAreaPath(points, baselineY)} fill={`url(#${gradientId})`} />
      <GlowPath path={toPolylinePath(points)} stroke={colors.primary} width={2} />
    </>
  );
}
