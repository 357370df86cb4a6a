import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

/** Wider, fainter strokes stand in for a blur filter, which is slow on phones. */
const HALOS = [
  { extraWidth: 10, opacity: 0.05 },
  { extraWidth: 6, opacity: 0.08 },
  { extraWidth: 3, opacity: 0.16 },
  { extraWidth: 0, opacity: 1 },
];

interface GlowPathProps {
  /** SVG path data. */
  readonly path: string;
  readonly stroke: string;
  readonly width: number;
}

/** A neon line inside an `Svg`. */
export function GlowPath({ path, stroke, width }: GlowPathProps): ReactNode {
  return (
    <G fill="none" stroke={stroke} strokeLinecap="round" strokeLinejoin="round">
      {HALOS.map(({ extraWidth, opacity }) => (
        <Path key={extraWidth} d={path} strokeWidth={width + extraWidth} strokeOpacity={opacity} />
      ))}
    </G>
  );
}
