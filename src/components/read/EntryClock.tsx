import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { GlowPath } from '~/atoms/GlowPath';
import { colors } from '~/theme';

const HOURS = Array.from({ length: 12 }, (_, index) => index);
const DEGREES_PER_HOUR = 30;

/** The cup from above, with an arrow where the ball enters. */
export function EntryClock({ hour }: { readonly hour: number }): ReactNode {
  return (
    <Svg width={76} height={76} viewBox="-38 -38 76 76">
      <Circle r={17} fill={colors.sunken} stroke={colors.text} strokeWidth={1.5} />
      {HOURS.map((tickHour) => (
        <Path
          key={tickHour}
          d={tickHour % 3 === 0 ? 'M0 -22v-7' : 'M0 -23v-3'}
          stroke={colors.muted}
          strokeOpacity={0.6}
          transform={`rotate(${tickHour * DEGREES_PER_HOUR})`}
        />
      ))}
      <G transform={`rotate(${hour * DEGREES_PER_HOUR})`}>
        <GlowPath path="M0 -32V-7M-5 -12L0 -6L5 -12" stroke={colors.primary} width={2.5} />
      </G>
    </Svg>
  );
}
