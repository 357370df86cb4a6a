import { useId, type ReactNode } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors } from '~/theme';

const CONTOUR_SPACING = 20;

interface TurfProps {
  readonly width: number;
  readonly height: number;
  /** The direction in which the ground rises, clockwise from +x. */
  readonly uphillAngleRad: number;
}

/** A tilted green from above, lighter where it is higher. It fills its `Svg`. */
export function Turf({ width, height, uphillAngleRad }: TurfProps): ReactNode {
  const gradientId = useId();
  const radius = Math.hypot(width, height) / 2;
  const contoursPath = Array.from(
    { length: Math.ceil((2 * radius) / CONTOUR_SPACING) },
    (_, index) => `M${index * CONTOUR_SPACING - radius} ${-radius}V${radius}`
  ).join('');

  return (
    <G
      transform={`translate(${width / 2} ${height / 2}) rotate(${(uphillAngleRad * 180) / Math.PI})`}>
      <Defs>
        <LinearGradient id={gradientId} x1={0.2} y1={0} x2={0.8} y2={0}>
          <Stop offset={0} stopColor={colors.turfShade} />
          <Stop offset={1} stopColor={colors.turf} />
        </LinearGradient>
      </Defs>
      <Rect
        x={-radius}
        y={-radius}
        width={2 * radius}
        height={2 * radius}
        fill={`url(#${gradientId})`}
      />
      <Path d={contoursPath} stroke={colors.text} strokeOpacity={0.1} />
    </G>
  );
}
