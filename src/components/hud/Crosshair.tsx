import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '~/theme';

const SIZE = 96;
const CROSSHAIR_PATH =
  'M-30 0a30 30 0 1 0 60 0a30 30 0 1 0 -60 0M0 -42v22M0 42v-22M-42 0h22M42 0h-22';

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
