import { overlayPalette } from '~/core/overlay/palette';

export const colors = {
  backgroundTop: '#24424f',
  background: '#0f1f27',
  surface: '#162b35',
  raised: '#21404d',
  sunken: '#0d1b22',
  /** `sunken` at 94% opacity, behind everything over the camera. */
  hud: '#0d1b22f0',
  border: '#2c4b59',
  primary: overlayPalette.line,
  onPrimary: '#0d1b22',
  secondary: '#4bb0c2',
  accent: overlayPalette.guess,
  aim: overlayPalette.aim,
  warning: overlayPalette.aim,
  danger: '#ff6b7a',
  text: '#f2fbfc',
  muted: overlayPalette.uncertain,
  /** The green in plots and illustrations, from its lit to its shaded side. */
  turf: '#1d5c48',
  turfShade: '#123a35',
  /** Behind dialogs and sheets. */
  scrim: '#04090cc2',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 } as const;

export const radii = { control: 8, card: 10, hud: 14 } as const;

export const MIN_TOUCH_SIZE = 44;

/** The 6-digit hex `color` with an alpha channel. `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}

/** A `boxShadow` value. */
export function createGlow(color: string, radius = 14): string {
  return `0 0 ${radius}px ${applyOpacity(color, 0.38)}`;
}

const GOOD_SCORE = 60;

export function getScoreColor(score: number): string {
  return score >= GOOD_SCORE ? colors.primary : colors.warning;
}
