import type { Green } from './green';
import type { Random } from './random';
import type { Scene } from './scene';

import { createPuttFrame, toGroundPoint } from '~/core/geometry/ground';
import type { GroundPoint, Vector3 } from '~/core/geometry/types';

/** A camera-to-world transform, laid out like `SensorFrame.cameraToWorld`. */
export type Pose = readonly number[];

export interface Trajectory {
  readonly durationS: number;
  /** The true pose. After `durationS` the golfer stands at the last waypoint. */
  getPose(timeS: number): Pose;
}

export type TrajectoryKind = 'oneWay' | 'roundTrip';

/** The golfer moves and turns at a constant rate between consecutive waypoints. */
export interface Waypoint extends GroundPoint {
  readonly timeS: number;
  /** The camera faces (cos, sin) of this angle in (x, z), so it grows in a right turn. */
  readonly headingRad: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

const CAMERA_HEIGHT_RANGE_M = [1.25, 1.5] as const;
const PITCH_RANGE_DEG = [42, 55] as const;
const YAW_SWAY = { amplitude: 9 * RADIANS_PER_DEGREE, periodS: 4.8 };
const PITCH_SWAY = { amplitude: 3.5 * RADIANS_PER_DEGREE, periodS: 5.7 };
const HEIGHT_SWAY = { amplitude: 0.015, periodS: 0.56 };

const SPEED_RANGE_MPS = [0.6, 0.9] as const;
const SIDE_OFFSET_RANGE_M = [0.4, 0.7] as const;
const INWARD_TURN_RAD = 17 * RADIANS_PER_DEGREE;
const START_BEHIND_BALL_M = 1.3;
const ONE_WAY_END_BEFORE_HOLE_M = 1;
const TURN_BEYOND_HOLE_M = 1.2;
const RETURN_END_BEFORE_BALL_M = 1.2;
const START_PAUSE_S = 2;
const TURN_DURATION_S = 2;
const END_PAUSE_S = 1;

/** The pose of a phone held upright in portrait. `pitchRad` is positive downward. */
export function createPortraitPose(position: Vector3, headingRad: number, pitchRad: number): Pose {
  const headingX = Math.cos(headingRad);
  const headingZ = Math.sin(headingRad);
  const cosPitch = Math.cos(pitchRad);
  const sinPitch = Math.sin(pitchRad);
  return [
    ...[-sinPitch * headingX, -cosPitch, -sinPitch * headingZ, 0],
    ...[headingZ, 0, -headingX, 0],
    ...[cosPitch * headingX, -sinPitch, cosPitch * headingZ, 0],
    ...[position.x, position.y, position.z, 1],
  ];
}

function interpolateWaypoints(waypoints: readonly Waypoint[], timeS: number): Waypoint {
  const nextIndex = waypoints.findIndex((waypoint) => waypoint.timeS > timeS);
  if (nextIndex <= 0) {
    return waypoints[nextIndex === 0 ? 0 : waypoints.length - 1];
  }
  const previous = waypoints[nextIndex - 1];
  const next = waypoints[nextIndex];
  const fraction = (timeS - previous.timeS) / (next.timeS - previous.timeS);
  return {
    timeS,
    x: previous.x + fraction * (next.x - previous.x),
    z: previous.z + fraction * (next.z - previous.z),
    headingRad: previous.headingRad + fraction * (next.headingRad - previous.headingRad),
  };
}

function createSway(sway: typeof YAW_SWAY, random: Random): (timeS: number) => number {
  const phaseRad = random.drawUniform(0, 2 * Math.PI);
  return (timeS) => sway.amplitude * Math.sin((2 * Math.PI * timeS) / sway.periodS + phaseRad);
}

/** A hand-held camera that follows `waypoints`, which start at time 0 and ascend in time. */
export function createHandheldTrajectory(
  green: Green,
  waypoints: readonly Waypoint[],
  random: Random
): Trajectory {
  const heightM = random.drawUniform(...CAMERA_HEIGHT_RANGE_M);
  const pitchRad = random.drawUniform(...PITCH_RANGE_DEG) * RADIANS_PER_DEGREE;
  const getYawSway = createSway(YAW_SWAY, random);
  const getPitchSway = createSway(PITCH_SWAY, random);
  const getHeightSway = createSway(HEIGHT_SWAY, random);
  return {
    durationS: waypoints[waypoints.length - 1].timeS,
    getPose(timeS) {
      const { x, z, headingRad } = interpolateWaypoints(waypoints, timeS);
      const position = { x, y: green.getHeight(x, z) + heightM + getHeightSway(timeS), z };
      return createPortraitPose(
        position,
        headingRad + getYawSway(timeS),
        pitchRad + getPitchSway(timeS)
      );
    },
  };
}

/** A walk beside the line of the putt with the camera turned toward it. */
export function createScanTrajectory(
  scene: Scene,
  kind: TrajectoryKind,
  random: Random
): Trajectory {
  const frame = createPuttFrame(scene.ball, scene.hole);
  const speedMps = random.drawUniform(...SPEED_RANGE_MPS);
  const sideSign = random.drawBoolean(0.5) ? 1 : -1;
  const rightM = sideSign * random.drawUniform(...SIDE_OFFSET_RANGE_M);
  const lineHeadingRad = Math.atan2(frame.forward.z, frame.forward.x);

  const waypoints: Waypoint[] = [];
  let alongM = -START_BEHIND_BALL_M;
  let timeS = 0;
  let inwardTurnRad = INWARD_TURN_RAD;
  function addWaypoint(durationS: number): void {
    timeS += durationS;
    const headingRad = lineHeadingRad - sideSign * inwardTurnRad;
    waypoints.push({ ...toGroundPoint(frame, alongM, rightM), timeS, headingRad });
  }
  function walkTo(targetAlongM: number): void {
    const durationS = Math.abs(targetAlongM - alongM) / speedMps;
    alongM = targetAlongM;
    addWaypoint(durationS);
  }

  addWaypoint(0);
  addWaypoint(START_PAUSE_S);
  if (kind === 'oneWay') {
    walkTo(frame.distanceM - ONE_WAY_END_BEFORE_HOLE_M);
  } else {
    walkTo(frame.distanceM + TURN_BEYOND_HOLE_M);
    inwardTurnRad = Math.PI - INWARD_TURN_RAD;
    addWaypoint(TURN_DURATION_S);
    walkTo(RETURN_END_BEFORE_BALL_M);
  }
  addWaypoint(END_PAUSE_S);
  return createHandheldTrajectory(scene.green, waypoints, random);
}
