import type { TimedPoint, Vector3 } from '../geometry/types';

/** Unlit, double-sided, alpha-blended triangles, drawn without a depth test. */
export interface OverlayMesh {
  /** World (x, y, z) per vertex. */
  readonly positions: Float32Array;
  /** sRGB (r, g, b, a) per vertex, 0 to 1, not premultiplied. */
  readonly colors: Float32Array;
  /** Three vertex indices per triangle, in drawing order. */
  readonly indices: Uint32Array;
}

export interface OverlayLayer {
  readonly mesh: OverlayMesh;
  /**
   * When present, the view translates the mesh by these points, interpolating linearly in real
   * time, and starts again after the last one.
   */
  readonly motion?: readonly TimedPoint[];
}

/** In drawing order: a later layer covers an earlier one. */
export const OVERLAY_LAYER_NAMES = [
  'heatmap',
  'unscannedCorridor',
  'markers',
  'margin',
  'guessPath',
  'read',
  'rollingBall',
] as const;

export type OverlayLayerName = (typeof OVERLAY_LAYER_NAMES)[number];

export type HeatmapMode = 'slope' | 'elevation';

/** Text of a fixed screen size on a dark panel, beside the projection of a world point. */
export interface OverlayLabel {
  readonly text: string;
  readonly position: Vector3;
  /** Where the panel sits relative to the projected `position`. */
  readonly placement: 'above' | 'left' | 'right';
  /** `#rrggbb`. */
  readonly color: string;
  /** A family loaded through expo-font, or null for the system font. */
  readonly fontFamily: string | null;
}
