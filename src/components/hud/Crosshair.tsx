import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '~/theme';

/** Small enough to stay clear of the label above a marker at its centre. */
const SIZE = 52;
const CROSSHAIR_PATH =
  'M-17 0a17 17 0 1 0 34 0a17 17 0 1 0 -34 0M0 -23v11M0 23v-11M-23 0h11M23 0h-11';

/** Marks the centre of the camera image, where the detector looks for the ball and the hole. */
export function Crosshair(): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.center]}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Path
          d={CROSSHAIR_PATH}
          fill="none"
          stroke={colors.sunken}
          strokeOpacity={0.3}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path
          d={CROSSHAIR_PATH}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
