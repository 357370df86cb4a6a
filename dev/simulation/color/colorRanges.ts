import type { ColorRange } from './randomValues';

/** Albedos. */
export const COLORS = {
  grass: { hue: [66, 115], saturation: [0.3, 0.8], luminance: [0.05, 0.2] },
  dullGrass: { hue: [56, 110], saturation: [0.16, 0.45], luminance: [0.06, 0.22] },
  mat: { hue: [95, 170], saturation: [0.22, 0.9], luminance: [0.03, 0.24] },
  straw: { hue: [32, 60], saturation: [0.15, 0.55], luminance: [0.14, 0.5] },
  soil: { hue: [15, 45], saturation: [0.2, 0.65], luminance: [0.015, 0.16] },
  sand: { hue: [28, 50], saturation: [0.1, 0.4], luminance: [0.25, 0.6] },
  white: { hue: [0, 360], saturation: [0, 0.05], luminance: [0.72, 0.92] },
  offWhite: { hue: [30, 70], saturation: [0, 0.17], luminance: [0.55, 0.85] },
  grey: { hue: [0, 360], saturation: [0, 0.12], luminance: [0.06, 0.45] },
  black: { hue: [0, 360], saturation: [0, 0.2], luminance: [0.006, 0.05] },
  yellowBall: { hue: [54, 74], saturation: [0.6, 0.95], luminance: [0.6, 0.9] },
  orangeBall: { hue: [10, 34], saturation: [0.7, 0.97], luminance: [0.3, 0.55] },
  vivid: { hue: [190, 370], saturation: [0.45, 0.9], luminance: [0.12, 0.45] },
  dandelion: { hue: [42, 57], saturation: [0.75, 1], luminance: [0.4, 0.75] },
  deadLeaf: { hue: [15, 58], saturation: [0.22, 0.8], luminance: [0.08, 0.6] },
  paleLeaf: { hue: [20, 85], saturation: [0.04, 0.35], luminance: [0.15, 0.55] },
  foliage: { hue: [60, 140], saturation: [0.3, 0.85], luminance: [0.01, 0.3] },
  dropping: { hue: [-5, 40], saturation: [0.3, 0.75], luminance: [0.015, 0.3] },
  skin: { hue: [8, 28], saturation: [0.25, 0.55], luminance: [0.12, 0.45] },
  any: { hue: [0, 360], saturation: [0, 0.9], luminance: [0.02, 0.7] },
} satisfies Record<string, ColorRange>;
