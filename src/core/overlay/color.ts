import { overlayPalette } from './palette';

/** sRGB, 0 to 1. */
export type Rgb = readonly [red: number, green: number, blue: number];

export const WHITE: Rgb = [1, 1, 1];
/** Outlines light shapes, so that they stand out on sunlit grass and on the heatmap. */
export const OUTLINE_COLOR: Rgb = parseHexColor('#0d1b22');

const HEAT_STOPS = overlayPalette.heatmap.map(parseHexColor);
/** Enough that neighbouring entries differ by about one 8-bit step. */
const HEAT_RAMP_SIZE = 513;
const HEAT_RAMP = Array.from({ length: HEAT_RAMP_SIZE }, (_, index) => {
  const position = (index / (HEAT_RAMP_SIZE - 1)) * (HEAT_STOPS.length - 1);
  return mixColors(HEAT_STOPS[Math.floor(position)], HEAT_STOPS[Math.ceil(position)], position % 1);
});

/** `hex` is `#rrggbb`. */
export function parseHexColor(hex: string): Rgb {
  const value = parseInt(hex.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 0xff) / 255, (value & 0xff) / 255];
}

export function mixColors(from: Rgb, to: Rgb, fraction: number): Rgb {
  const mixChannel = (channel: number): number =>
    from[channel] + fraction * (to[channel] - from[channel]);
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

/** `level` runs from 0 at the heatmap's first colour to 1 at its last, and is clamped. */
export function getHeatColor(level: number): Rgb {
  const clamped = level >= 1 ? 1 : level > 0 ? level : 0;
  return HEAT_RAMP[(clamped * (HEAT_RAMP_SIZE - 1) + 0.5) | 0];
}
