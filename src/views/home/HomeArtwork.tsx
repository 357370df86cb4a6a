import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { GlowPath } from '~/atoms/GlowPath';
import { colors } from '~/theme';

const RIPPLE_RADII = [32, 56, 82, 112];

/** A putt that breaks into the hole. It takes the height that the screen has to spare. */
export function HomeArtwork(): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 350 210"
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={88}
            y1={190}
            x2={228}
            y2={88}
            gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.primary} />
            <Stop offset={1} stopColor={colors.accent} />
          </LinearGradient>
        </Defs>
        <G fill="none" stroke={colors.primary}>
          {RIPPLE_RADII.map((radius, index) => (
            <Ellipse
              key={radius}
              cx={228}
              cy={88}
              rx={radius}
              ry={radius * 0.35}
              strokeOpacity={0.45 - index * 0.11}
            />
          ))}
        </G>
        <Path d="M88 190L118 68" stroke={colors.muted} strokeWidth={1.5} strokeDasharray={[3, 6]} />
        <G fill="none" stroke={colors.aim} strokeWidth={1.6}>
          <Circle cx={121} cy={54} r={8.5} />
          <Path d="M121 40v9m0 10v9m-14 -14h9m10 0h9" />
        </G>
        <GlowPath path="M88 190C104 122 142 90 222 88" stroke={`url(#${gradientId})`} width={4.5} />
        <Ellipse cx={228} cy={88} rx={14} ry={5} fill={colors.sunken} />
        <GlowPath
          path="M214 88a14 5 0 1 0 28 0a14 5 0 1 0 -28 0M228 86V18l37 13l-37 13"
          stroke={colors.accent}
          width={2.2}
        />
        <Circle cx={88} cy={190} r={15} fill={colors.text} fillOpacity={0.12} />
        <Circle cx={88} cy={190} r={10} fill={colors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, minHeight: 96, maxHeight: 280 },
});
