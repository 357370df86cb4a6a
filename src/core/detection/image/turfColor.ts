/** Y from 0 to 255; Cb and Cr centred on 0. */
export interface Color {
  readonly luma: number;
  readonly cb: number;
  readonly cr: number;
}

/** Chroma spans a smaller range than luma and is less disturbed by texture and shade. */
export const CHROMA_WEIGHT = 1.5;

/** Limits as fractions of luma, so that they hold in sun and shade. They admit dormant grass. */
const MAX_RED_EXCESS = 0.2;
const MAX_BLUE_EXCESS = 0.1;
const MIN_GREEN_EXCESS = 0.06;
const MIN_LUMA = 12;

/** True for grass and putting mats, from blue-green through yellow-green to olive. */
export function isTurfColor(luma: number, cb: number, cr: number): boolean {
  // Differences of the BT.601 primaries.
  const greenMinusRed = -0.344 * cb - 2.116 * cr;
  const greenMinusBlue = -2.116 * cb - 0.714 * cr;
  return (
    luma >= MIN_LUMA &&
    greenMinusRed > -MAX_RED_EXCESS * luma &&
    greenMinusBlue > -MAX_BLUE_EXCESS * luma &&
    greenMinusRed + greenMinusBlue > MIN_GREEN_EXCESS * luma
  );
}
