import { MathUtils } from 'three';

import type { Course } from './course';

import { getGroundDistanceM } from '~/core/geometry/ground';
import type { GroundPoint } from '~/core/geometry/types';

/** A phone held upright at `CAMERA_HEIGHT_M` above the green. */
export interface Viewpoint extends GroundPoint {
  /** 0 faces -z; positive turns left. */
  readonly yawRad: number;
  /** Positive looks down. */
  readonly pitchRad: number;
}

export interface Keyframe extends Viewpoint {
  readonly timeS: number;
}

export const CAMERA_HEIGHT_M = 1.4;
/** That of an iPhone's AR camera in portrait. */
export const VERTICAL_FOV_DEG = 67;

const WALKING_SPEED_MPS = 1.1;
const TURN_RATE_RAD_PER_S = MathUtils.degToRad(85);
const HOLD_DURATION_S = 2;
/** Fixed, so that resizing the window does not change when the walk ends. */
const ADDRESS_DURATION_S = 2.6;
/** How far behind the ball the walk may end. */
const SETBACK_RANGE_M = { min: 1.2, max: 4, step: 0.05 };
const WALKING_PITCH_RAD = MathUtils.degToRad(46);
/** The golfer walks this far to the right of the line, turned toward it. */
const SIDE_OFFSET_M = 0.4;
const INWARD_YAW_RAD = MathUtils.degToRad(15);

/** In the unit of `viewHeight`. */
export function getFocalLength(viewHeight: number): number {
  return viewHeight / 2 / Math.tan(MathUtils.degToRad(VERTICAL_FOV_DEG / 2));
}

function lookAt({ green }: Course, position: GroundPoint, target: GroundPoint): Viewpoint {
  const dropM =
    CAMERA_HEIGHT_M + green.getHeight(position.x, position.z) - green.getHeight(target.x, target.z);
  return {
    ...position,
    yawRad: Math.atan2(position.x - target.x, position.z - target.z),
    pitchRad: Math.atan2(dropM, getGroundDistanceM(position, target)),
  };
}

/** The rows of the view, in points from its top, that the HUD leaves free for the putt. */
interface Framing {
  readonly viewHeight: number;
  readonly holeRow: number;
  readonly ballRow: number;
}

/** The nearest viewpoint behind the ball from which the putt fits between the rows of `framing`. */
function findAddressViewpoint(course: Course, framing: Framing): Viewpoint {
  const halfHeight = framing.viewHeight / 2;
  const focalLength = getFocalLength(framing.viewHeight);
  const ballAngleRad = Math.atan((framing.ballRow - halfHeight) / focalLength);
  const holeAngleRad = Math.atan((framing.holeRow - halfHeight) / focalLength);
  for (let setbackM = SETBACK_RANGE_M.min; ; setbackM += SETBACK_RANGE_M.step) {
    const position = { x: -0.06 * setbackM, z: setbackM };
    const toBall = lookAt(course, position, course.ball);
    const toHole = lookAt(course, position, course.hole);
    if (
      toBall.pitchRad - toHole.pitchRad <= ballAngleRad - holeAngleRad ||
      setbackM > SETBACK_RANGE_M.max
    ) {
      return { ...toHole, pitchRad: toBall.pitchRad - ballAngleRad };
    }
  }
}

/** Holds on the ball, then on the hole, walks past the hole and back, and ends behind the ball. */
export function createWalk(course: Course, framing: Framing): Keyframe[] {
  const { ball, hole } = course;
  const atBall = lookAt(course, { x: 0.1, z: 1.3 }, ball);
  const atHole = lookAt(course, { x: SIDE_OFFSET_M, z: hole.z + 1.5 }, hole);
  const outbound = { x: SIDE_OFFSET_M, yawRad: INWARD_YAW_RAD, pitchRad: WALKING_PITCH_RAD };
  const inbound = { ...outbound, yawRad: Math.PI - INWARD_YAW_RAD };
  const viewpoints = [
    atBall,
    atHole,
    atHole,
    { ...outbound, z: hole.z + 0.2 },
    { ...inbound, z: hole.z - 1.2 },
    { ...inbound, z: ball.z - 0.4 },
  ];

  const keyframes = [{ ...atBall, timeS: 0 }];
  for (const viewpoint of viewpoints) {
    const previous = keyframes[keyframes.length - 1];
    const travelTimeS = Math.max(
      getGroundDistanceM(previous, viewpoint) / WALKING_SPEED_MPS,
      Math.abs(viewpoint.yawRad - previous.yawRad) / TURN_RATE_RAD_PER_S
    );
    keyframes.push({ ...viewpoint, timeS: previous.timeS + (travelTimeS || HOLD_DURATION_S) });
  }
  const timeS = keyframes[keyframes.length - 1].timeS + ADDRESS_DURATION_S;
  return [...keyframes, { ...findAddressViewpoint(course, framing), timeS }];
}

/** Stays at the last keyframe once `timeS` has passed it. */
export function sampleWalk(keyframes: readonly Keyframe[], timeS: number): Viewpoint {
  const nextIndex = keyframes.findIndex((keyframe) => keyframe.timeS > timeS);
  if (nextIndex === -1) {
    return keyframes[keyframes.length - 1];
  }
  const [from, to] = [keyframes[nextIndex - 1], keyframes[nextIndex]];
  const progress = MathUtils.inverseLerp(from.timeS, to.timeS, timeS);
  const easedProgress = MathUtils.smoothstep(progress, 0, 1);
  return {
    x: MathUtils.lerp(from.x, to.x, progress),
    z: MathUtils.lerp(from.z, to.z, progress),
    yawRad: MathUtils.lerp(from.yawRad, to.yawRad, easedProgress),
    pitchRad: MathUtils.lerp(from.pitchRad, to.pitchRad, easedProgress),
  };
}
