import { drawConfidences } from './confidence';
import { createGroundDepthRenderer } from './groundDepth';
import { createObjectDepthRenderer } from './objectDepth';
import { createPoseError } from './poseError';
import type { Random } from './random';
import type { Scene } from './scene';
import {
  DEPTH_HEIGHT,
  DEPTH_INTRINSICS,
  DEPTH_WIDTH,
  drawScanBias,
  FRAME_RATE_HZ,
  type PhoneBias,
} from './sensorModel';
import type { Pose, Trajectory } from './trajectory';

import type { SensorFrame } from '~/core/sensor/types';

/** One tracking session of a phone. Its errors are correlated from frame to frame. */
export interface DepthSensor {
  /**
   * A frame with noisy depth, the pose that tracking would report, and no colour image. `timeS`
   * counts from the start of tracking and must not decrease.
   */
  captureFrame(truePose: Pose, timeS: number): SensorFrame;
}

export function createDepthSensor(scene: Scene, phone: PhoneBias, random: Random): DepthSensor {
  const renderGround = createGroundDepthRenderer(scene.green, drawScanBias(phone, random), random);
  const renderObjects = createObjectDepthRenderer(scene);
  const addPoseError = createPoseError(scene.ball, random);
  return {
    captureFrame(truePose, timeS) {
      const depthsM = renderGround(truePose, timeS);
      renderObjects(truePose, depthsM);
      return {
        timestampS: timeS,
        cameraToWorld: addPoseError(truePose, timeS),
        depth: {
          width: DEPTH_WIDTH,
          height: DEPTH_HEIGHT,
          depthsM,
          confidences: drawConfidences(depthsM, random),
          intrinsics: DEPTH_INTRINSICS,
        },
        color: null,
      };
    },
  };
}

/** The frames of a whole trajectory at the sensor's frame rate, rendered on demand. */
export function* captureFrames(
  sensor: DepthSensor,
  trajectory: Trajectory
): Generator<SensorFrame> {
  for (let frameIndex = 0; frameIndex <= trajectory.durationS * FRAME_RATE_HZ; frameIndex++) {
    const timeS = frameIndex / FRAME_RATE_HZ;
    yield sensor.captureFrame(trajectory.getPose(timeS), timeS);
  }
}
