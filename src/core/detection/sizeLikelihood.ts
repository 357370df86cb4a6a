import type { MarkerKind } from './types';

/** An outline's size, in multiples of the radius that its kind has at that depth. */
export interface RelativeSize {
  readonly width: number;
  readonly height: number;
  /** The width of one pixel. */
  readonly pixelSize: number;
}

/** Blur moves an edge by up to this much. */
const BLUR_PX = 0.8;
/** The outline of a ball lit from the side is only its lit part; blur and glare enlarge it. */
const BALL_WIDTH_TOLERANCE = 0.2;
/** A worn or painted rim widens a cup's outline, but nothing makes the opening narrower. */
const MIN_HOLE_WIDTH = 0.8;
const MAX_HOLE_WIDTH = 1.35;
const HOLE_WIDTH_SD = 0.1;
/** A slope tilts the cup, grass hides its near rim, and a flagstick widens its far rim. */
const FORESHORTENING_SD = 0.07;
const MAX_FORESHORTENING_ERROR = 0.17;

/**
 * How well `size` fits an object of that `kind`, from 0 (impossible) to 1. `sinElevation` is the
 * sine of the angle between the view ray and the ground.
 */
export function computeSizeLikelihood(
  kind: MarkerKind,
  { width, height, pixelSize }: RelativeSize,
  sinElevation: number
): number {
  const blur = BLUR_PX * pixelSize;
  if (kind === 'ball') {
    return Math.abs(width - 1) <= BALL_WIDTH_TOLERANCE + blur ? 1 : 0;
  }
  const foreshorteningError = Math.abs(height - width * sinElevation);
  const isPossible =
    width >= MIN_HOLE_WIDTH &&
    width <= MAX_HOLE_WIDTH + blur &&
    foreshorteningError <= MAX_FORESHORTENING_ERROR + blur;
  const widthScore = Math.max(0, 1 - width) / HOLE_WIDTH_SD;
  const foreshorteningScore = foreshorteningError / FORESHORTENING_SD;
  return isPossible ? Math.exp(-(widthScore ** 2 + foreshorteningScore ** 2) / 2) : 0;
}
