import { createClutter, createMatEdge } from './clutter';
import { COLORS } from '../simulation/color/colorRanges';
import {
  createCameraResponse,
  createGreenTurf,
  createLight,
  createRoughTurf,
} from '../simulation/color/conditions';
import { createDistractor, createPerson, createPutter } from '../simulation/color/distractors';
import { projectPoint } from '../simulation/color/frameBuffer';
import { drawAngleRad, drawChoice, drawColor, drawInteger } from '../simulation/color/randomValues';
import type { CameraResponse, PlacedModel, Stage, View } from '../simulation/color/stage';
import { createBall, createHole } from '../simulation/color/targets';
import type { Random } from '../simulation/random';

import { getWorldRay } from '~/core/detection/localGround';
import { RADIUS_M } from '~/core/detection/objectRadii';
import type { MarkerKind } from '~/core/detection/types';
import { getGroundDistanceM } from '~/core/geometry/ground';
import type { GroundPoint, Vector3 } from '~/core/geometry/types';
import { clamp } from '~/core/statistics';

/** A ball or a hole in the image. */
export interface Label {
  readonly kind: MarkerKind;
  readonly x: number;
  readonly y: number;
  readonly radiusPx: number;
  /** The height of its outline over its width. */
  readonly aspect: number;
}

export interface TrainingScene {
  readonly stage: Stage;
  readonly view: View;
  readonly response: CameraResponse;
  /** One for each of the last models of `stage`. */
  readonly labels: readonly Label[];
}

interface Target {
  readonly kind: MarkerKind;
  readonly center: Vector3;
  readonly model: PlacedModel;
}

const BALL_RADIUS_RANGE_PX = [2.6, 13] as const;
/** The image is about this many ball radii across: half a metre. */
const IMAGE_SIZE_BALL_RADII = 19;
const IMAGE_SIZE_RANGE_PX = [72, 136] as const;
const ELEVATION_RANGES_DEG = [
  [[9, 20], 1.8],
  [[20, 58], 6.5],
  [[58, 90], 1.5],
] as const;
/** Near the edge of a wide lens a cup is tilted as if the camera had rolled. */
const ROLL_SDS_RAD = [
  [0.1, 1],
  [0.35, 1],
] as const;

/** A small view of a few balls, holes and distractors under random conditions. */
export function createTrainingScene(random: Random): TrainingScene {
  const [minElevationDeg, maxElevationDeg] = drawChoice<readonly number[]>(
    random,
    ELEVATION_RANGES_DEG
  );
  const elevationRad = (random.drawUniform(minElevationDeg, maxElevationDeg) * Math.PI) / 180;
  const view = createView(random, elevationRad);
  const setting = drawChoice(random, [
    ['green', 7],
    ['rough', 2],
    ['clutter', 1],
  ] as const);
  function drawPosition(): GroundPoint {
    return drawVisiblePoint(random, view);
  }

  const targets =
    setting === 'clutter'
      ? []
      : createTargets(random, drawPosition, setting === 'green', elevationRad);
  const targetModels = targets.map(({ model }) => model);
  const others: PlacedModel[] = [
    ...Array.from({ length: drawInteger(random, 1, 7) }, () => createDistractor(random)),
    ...(random.drawBoolean(0.09) ? [createPerson(random)] : []),
    ...(random.drawBoolean(0.15) ? [createPutter(random)] : []),
  ]
    .map((model) => ({ ...model, position: drawPosition() }))
    .filter((model) => isClearOf(model, targetModels));
  const background = [
    ...(setting === 'clutter' ? createClutter(random, drawPosition) : []),
    ...(random.drawBoolean(0.2) ? createMatEdge(random, drawPosition(), targetModels) : []),
  ];
  const turf = setting === 'rough' ? createRoughTurf(random) : createGreenTurf(random);
  const isFoliage = setting === 'clutter' && random.drawBoolean(0.5);
  return {
    stage: {
      turf: {
        ...turf,
        albedo: isFoliage ? drawColor(random, COLORS.foliage) : turf.albedo,
        stretch: Math.sin(elevationRad) ** -random.drawUniform(0.3, 1.1),
      },
      light: createLight(random),
      models: [...background, ...others, ...targetModels],
    },
    view,
    response: createCameraResponse(random),
    labels: targets.map((target) => createLabel(target, view)),
  };
}

/** An upright camera that looks along +z at the origin. */
function createView(random: Random, elevationRad: number): View {
  const [minRadiusPx, maxRadiusPx] = BALL_RADIUS_RANGE_PX;
  // Small objects are the hard ones, and the cheap ones to render.
  const ballRadiusPx =
    minRadiusPx * (maxRadiusPx / minRadiusPx) ** (random.drawUniform(0, 1) ** 1.3);
  const [minSize, maxSize] = IMAGE_SIZE_RANGE_PX;
  const size = 2 * Math.round(clamp(IMAGE_SIZE_BALL_RADII * ballRadiusPx, minSize, maxSize) / 2);
  const fx = random.drawUniform(550, 1100);
  const rangeM = (fx * RADIUS_M.ball) / ballRadiusPx;
  const [cos, sin] = [Math.cos(elevationRad), Math.sin(elevationRad)];
  const rollRad = random.drawNormal(drawChoice<number>(random, ROLL_SDS_RAD));
  const [cosRoll, sinRoll] = [Math.cos(rollRad), Math.sin(rollRad)];
  const pose = [
    ...[-cosRoll, -sinRoll * cos, -sinRoll * sin, 0],
    ...[sinRoll, -cosRoll * cos, -cosRoll * sin, 0],
    ...[0, -sin, cos, 0],
    ...[0, rangeM * sin, -rangeM * cos, 1],
  ];
  // Unequal focal lengths stand for the stretch near the edge of a wide lens.
  const fy = fx * Math.exp(random.drawNormal(0.05));
  const center = (size - 1) / 2;
  return { pose, width: size, height: size, intrinsics: { fx, fy, cx: center, cy: center } };
}

function drawVisiblePoint(random: Random, { pose, width, intrinsics }: View): GroundPoint {
  const x = (random.drawUniform(-0.42, 0.42) * width) / intrinsics.fx;
  const y = (random.drawUniform(-0.42, 0.42) * width) / intrinsics.fy;
  const ray = getWorldRay(pose, { x, y });
  const depthM = pose[13] / Math.max(-ray.y, 0.05);
  return { x: pose[12] + depthM * ray.x, z: pose[14] + depthM * ray.z };
}

function createTargets(
  random: Random,
  drawPosition: () => GroundPoint,
  isMown: boolean,
  elevationRad: number
): Target[] {
  const targets: Target[] = [];
  function addBall(position: GroundPoint, bottomY: number): void {
    const center = { ...position, y: bottomY + RADIUS_M.ball };
    targets.push({ kind: 'ball', center, model: { ...createBall(random, bottomY), position } });
  }
  function drawPointAround({ x, z }: GroundPoint, minM: number, maxM: number): GroundPoint {
    const angleRad = drawAngleRad(random);
    const distanceM = random.drawUniform(minM, maxM);
    return { x: x + distanceM * Math.cos(angleRad), z: z + distanceM * Math.sin(angleRad) };
  }
  function isFree(position: GroundPoint, clearanceM: number): boolean {
    return targets.every(
      ({ kind, center }) => getGroundDistanceM(center, position) > RADIUS_M[kind] + clearanceM
    );
  }
  for (const probability of isMown ? [0.9, 0.6] : [0.1]) {
    const position = drawPosition();
    if (random.drawBoolean(probability) && isFree(position, 3 * RADIUS_M.hole)) {
      const hole = createHole(random, random.drawBoolean(0.42));
      targets.push({ kind: 'hole', center: { ...position, y: 0 }, model: { ...hole, position } });
      const isFloorVisible =
        hole.cup.depthM - RADIUS_M.ball < RADIUS_M.hole * Math.tan(elevationRad);
      if (random.drawBoolean(0.22)) {
        addBall(drawPointAround(position, 0.058, 0.12), 0);
      } else if (isFloorVisible && random.drawBoolean(0.3)) {
        addBall(drawPointAround(position, 0.005, 0.03), -hole.cup.depthM);
      }
    }
  }
  for (let count = drawInteger(random, 0, isMown ? 3 : 2); count > 0; count--) {
    const position = drawPosition();
    if (isFree(position, RADIUS_M.ball)) {
      addBall(position, 0);
    }
  }
  return targets;
}

/** A putter may touch a ball, but nothing covers a target. */
function isClearOf(model: PlacedModel, targets: readonly PlacedModel[]): boolean {
  const parts = [...(model.solids ?? []), ...(model.decals ?? [])];
  return targets.every((target) =>
    parts.every((part) => {
      const x = model.position.x + part.center.x;
      const distanceM = getGroundDistanceM(
        { x, z: model.position.z + part.center.z },
        target.position
      );
      const radiusM = 'radii' in part ? part.radii.z : part.lengthRadiusM;
      return distanceM > radiusM + RADIUS_M[target.cup ? 'hole' : 'ball'];
    })
  );
}

function createLabel({ kind, center }: Target, view: View): Label {
  const { column, row, depthM } = projectPoint(view, center);
  const [cameraX, cameraY, cameraZ] = view.pose.slice(12);
  const sinElevation = cameraY / Math.hypot(center.x - cameraX, cameraY, center.z - cameraZ);
  const radiusPx = (view.intrinsics.fx * RADIUS_M[kind]) / depthM;
  return { kind, x: column, y: row, radiusPx, aspect: kind === 'hole' ? sinElevation : 1 };
}
