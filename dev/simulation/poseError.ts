import { createGaussMarkovProcesses } from './gaussMarkov';
import type { Random } from './random';
import { SENSOR_ERRORS } from './sensorModel';
import type { Pose } from './trajectory';

import type { GroundPoint } from '~/core/geometry/types';

/** Rotates the camera about its centre, so that level ground appears to have the gradient `tilt`. */
function tiltPose(pose: Pose, tilt: GroundPoint): number[] {
  const tilted = [...pose];
  const cosAngle = Math.sqrt(1 - tilt.x * tilt.x - tilt.z * tilt.z);
  for (const offset of [0, 4, 8]) {
    const y = pose[offset + 1];
    const rise = tilt.x * pose[offset] + tilt.z * pose[offset + 2];
    const shift = y + rise / (1 + cosAngle);
    tilted[offset] -= tilt.x * shift;
    tilted[offset + 1] = cosAngle * y + rise;
    tilted[offset + 2] -= tilt.z * shift;
  }
  return tilted;
}

function drawTilt(sd: number, random: Random): GroundPoint {
  return { x: random.drawNormal(sd), z: random.drawNormal(sd) };
}

/**
 * Returns a function from a true pose to the pose that tracking reports `timeS` after it started.
 * The gravity error tilts the whole world frame about `pivot`.
 */
export function createPoseError(
  pivot: GroundPoint,
  random: Random
): (truePose: Pose, timeS: number) => Pose {
  const { frameTilt, frameHeight, settlingTilt } = SENSOR_ERRORS;
  const initialTilt = drawTilt(settlingTilt.sd, random);
  const gravityTilt = drawTilt(SENSOR_ERRORS.gravityTiltSd, random);
  const driftMps = random.drawNormal(SENSOR_ERRORS.verticalDriftSdMps);
  const advanceTilt = createGaussMarkovProcesses(2, frameTilt, random);
  const advanceHeight = createGaussMarkovProcesses(1, frameHeight, random);

  return (truePose, timeS) => {
    const [tiltX, tiltZ] = advanceTilt(timeS);
    const [heightErrorM] = advanceHeight(timeS);
    const unsettledShare = Math.exp(-timeS / settlingTilt.timeConstantS);
    const pose = tiltPose(truePose, {
      x: tiltX + unsettledShare * initialTilt.x + gravityTilt.x,
      z: tiltZ + unsettledShare * initialTilt.z + gravityTilt.z,
    });
    const gravityRiseM =
      gravityTilt.x * (pose[12] - pivot.x) + gravityTilt.z * (pose[14] - pivot.z);
    pose[13] += heightErrorM + driftMps * timeS + gravityRiseM;
    return pose;
  };
}
