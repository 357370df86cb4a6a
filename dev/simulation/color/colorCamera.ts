import { createCameraResponse, createGreenTurf, createLight } from './conditions';
import { convertToYCbCr } from './convertToYCbCr';
import { createDistractor, createPerson } from './distractors';
import { renderStage } from './renderStage';
import type { PlacedModel, View } from './stage';
import { createBall, createHole } from './targets';
import type { Green } from '../green';
import type { Random } from '../random';
import type { Scene } from '../scene';
import type { Pose } from '../trajectory';

import { createPuttFrame, getGroundDistanceM, toGroundPoint } from '~/core/geometry/ground';
import type { GroundPoint } from '~/core/geometry/types';
import type { ColorImage } from '~/core/sensor/types';

export interface ColorCamera {
  /** The central square of a frame, which holds all that the detector reads. */
  captureImage(truePose: Pose): ColorImage;
  /** Where the leaves, flowers, divots and the like lie. */
  readonly distractorPositions: readonly GroundPoint[];
}

/** Of a 960x720 frame on iOS and a 640x480 frame on Android. */
export const FOCAL_LENGTH_PX = { ios: 725, android: 500 } as const;

/** The square spans ±6.6°, plus a margin in metres at the ground, up to ±14°. */
const HALF_FIELD_TAN = 0.116;
const MARGIN_M = 0.14;
const MAX_HALF_FIELD_TAN = 0.25;
const DISTRACTORS_PER_SQUARE_M = 3;
/** Distractors lie within this distance of the line of the putt, and not on the ball or the cup. */
const DISTRACTOR_REACH_M = 1.2;
const DISTRACTOR_CLEARANCE_M = 0.25;

/** Draws the turf, the light, the kind of ball and cup, and the distractors once for the scene. */
export function createColorCamera(
  scene: Scene,
  random: Random,
  focalLengthPx: number = FOCAL_LENGTH_PX.ios
): ColorCamera {
  const turf = createGreenTurf(random);
  const light = createLight(random);
  const response = createCameraResponse(random);
  const distractorPositions = drawDistractorPositions(scene, random);
  const models: PlacedModel[] = [
    ...distractorPositions.map((position) => ({ ...createDistractor(random), position })),
    { ...createBall(random), position: scene.ball },
    { ...createHole(random, scene.hasFlagstick), position: scene.hole },
    ...(scene.person ? [{ ...createPerson(random), position: scene.person }] : []),
  ];

  return {
    distractorPositions,
    captureImage(truePose) {
      const groundY = findGroundHeightAhead(scene.green, truePose);
      const pose = truePose.map((value, index) => (index === 13 ? value - groundY : value));
      const stage = {
        turf,
        light,
        models: models.map((model) => ({
          ...model,
          position: projectOntoPlane(model.position, scene.green, truePose, groundY),
        })),
      };
      const view = createCentralView(pose, focalLengthPx);
      const image = renderStage(stage, view, response, random.drawSeed() >>> 8);
      return { ...convertToYCbCr(image), intrinsics: view.intrinsics };
    },
  };
}

function createCentralView(pose: Pose, focalLengthPx: number): View {
  const marginTan = (MARGIN_M * Math.abs(pose[9])) / pose[13];
  const halfFieldTan = Math.min(HALF_FIELD_TAN + marginTan, MAX_HALF_FIELD_TAN);
  const size = 2 * Math.round(halfFieldTan * focalLengthPx);
  const center = (size - 1) / 2;
  const intrinsics = { fx: focalLengthPx, fy: focalLengthPx, cx: center, cy: center };
  return { pose, width: size, height: size, intrinsics };
}

function drawDistractorPositions({ ball, hole }: Scene, random: Random): GroundPoint[] {
  const frame = createPuttFrame(ball, hole);
  const areaSquareM = (frame.distanceM + 2 * DISTRACTOR_REACH_M) * 2 * DISTRACTOR_REACH_M;
  return Array.from({ length: Math.round(DISTRACTORS_PER_SQUARE_M * areaSquareM) }, () =>
    toGroundPoint(
      frame,
      random.drawUniform(-DISTRACTOR_REACH_M, frame.distanceM + DISTRACTOR_REACH_M),
      random.drawUniform(-DISTRACTOR_REACH_M, DISTRACTOR_REACH_M)
    )
  ).filter((position) =>
    [ball, hole].every((target) => getGroundDistanceM(position, target) > DISTRACTOR_CLEARANCE_M)
  );
}

/** The height of the green near the optical axis, or under the camera when it looks at the sky. */
function findGroundHeightAhead(green: Green, pose: Pose): number {
  const dropM = pose[13] - green.getHeight(pose[12], pose[14]);
  const depthM = pose[9] < -0.1 ? dropM / -pose[9] : 0;
  return green.getHeight(pose[12] + depthM * pose[8], pose[14] + depthM * pose[10]);
}

/** The renderer's ground is level. Sliding a model along its view ray keeps its image position. */
function projectOntoPlane(
  { x, z }: GroundPoint,
  green: Green,
  pose: Pose,
  planeY: number
): GroundPoint {
  const scale = (pose[13] - planeY) / (pose[13] - green.getHeight(x, z));
  return { x: pose[12] + scale * (x - pose[12]), z: pose[14] + scale * (z - pose[14]) };
}
