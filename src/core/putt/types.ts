import type { TimedPoint, Vector3 } from '../geometry/types';

export type Side = 'left' | 'right';

/** The five values that a golfer can estimate. */
export interface ReadValues {
  /** Horizontal. */
  readonly distanceM: number;
  readonly effectiveDistanceM: number;
  /** Positive uphill toward the hole. */
  readonly frontBackSlopePct: number;
  /** Positive when the green falls to the right. */
  readonly sideSlopePct: number;
  /** Lateral offset of the aim line at the hole, negative to the left. */
  readonly aimOffsetCm: number;
}

export interface ReadResult extends ReadValues {
  /** The path's greatest distance from the straight line, between ball and hole. Never negative. */
  readonly breakCm: number;
  /** From the ball to the hole, evenly spaced, at most 25 points. */
  readonly pathPoints: readonly Vector3[];
  readonly coveragePct: number;
  readonly launchSpeedMps: number;
  /** How far the same stroke rolls on a flat green. */
  readonly flatRollDistanceM: number;
  /** Half-width of the 90% interval of `aimOffsetCm`. */
  readonly aimUncertaintyCm: number;
  /** The aim offsets that drop at `launchSpeedMps`. */
  readonly aimOffsetRangeCm: { readonly min: number; readonly max: number };
  /** Where the ball enters, 1 to 12, with 6 facing the ball and 9 on the golfer's left. */
  readonly entryClockHour: number;
  /** Side slope of each third of the corridor, from the ball to the hole. */
  readonly sideSlopeByThirdPct: readonly [number, number, number];
  /** Heights above the ball, evenly spaced along the straight line to the hole. */
  readonly elevationProfileCm: readonly number[];
}

/** A solved putt with what the AR view needs beyond the stored result. */
export interface PuttRead {
  /** On the surface. */
  readonly ball: Vector3;
  /** On the surface. */
  readonly hole: Vector3;
  readonly stimp: number;
  readonly result: ReadResult;
  /** The roll from the ball to the hole, dense enough to draw and animate. */
  readonly timedPath: readonly TimedPoint[];
  /** The rolls at the two ends of `aimOffsetRangeCm`. */
  readonly marginPaths: Readonly<Record<Side, readonly Vector3[]>>;
}

export type ReadFailure =
  | { readonly status: 'distanceTooShort' | 'distanceTooLong'; readonly distanceM: number }
  | { readonly status: 'insufficientCoverage'; readonly coveragePct: number }
  /** `side` is the side of the line that needs scanning. */
  | { readonly status: 'pathOutOfBounds'; readonly side: Side }
  | {
      readonly status: 'slopeExceedsFriction';
      readonly slopePct: number;
      readonly limitPct: number;
    }
  | { readonly status: 'inconsistentScan' | 'noSolution' };

export type ReadOutcome = ({ readonly status: 'ok'; readonly read: PuttRead } | ReadFailure) & {
  /** True when the corridor plane's steepest slope exceeds 10%. */
  readonly isSteepTerrain: boolean;
};

/** What happens to a putt started on a given aim at the solved pace. */
export interface AimTrial {
  /** `high` and `low` apply to breaking putts, `left` and `right` to straight ones. */
  readonly verdict: 'drops' | 'high' | 'low' | 'left' | 'right';
  /** Closest approach of the ball's centre to the hole's edge. 0 when it drops. */
  readonly missCm: number;
  /** False when the roll left the scanned area, so that `missCm` is not known. */
  readonly isWithinScan: boolean;
  /** Evenly spaced, at most 25 points. */
  readonly pathPoints: readonly Vector3[];
}
