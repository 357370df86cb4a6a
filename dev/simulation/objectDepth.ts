import type { Scene } from './scene';
import { DEPTH_HEIGHT, DEPTH_INTRINSICS, DEPTH_WIDTH } from './sensorModel';
import type { Pose } from './trajectory';

import { BALL_DIAMETER_M, HOLE_DIAMETER_M } from '~/core/dimensions';
import type { GroundPoint } from '~/core/geometry/types';

/** At the resolution of the depth image, an upright cylinder stands for every object. */
interface Cylinder extends GroundPoint {
  readonly radiusM: number;
  readonly bottomY: number;
  readonly topY: number;
}

interface CylinderHit {
  readonly pixelIndex: number;
  readonly entryDepthM: number;
  readonly exitDepthM: number;
  readonly entersThroughTop: boolean;
}

const CUP_DEPTH_M = 0.1;
/** Wider than a real flagstick, since the sensor blurs thin objects. */
const FLAGSTICK = { radiusM: 0.012, heightM: 2.1 };
const LEG = { radiusM: 0.08, heightM: 0.9, offsetM: 0.13 };
const SHOE = { radiusM: 0.12, heightM: 0.07 };
const TORSO = { radiusM: 0.2, heightM: 0.85 };
const MIN_DEPTH_M = 0.1;

function createSolids({ green, ball, hole, hasFlagstick, person }: Scene): Cylinder[] {
  const solids: Cylinder[] = [];
  function addSolid({ x, z }: GroundPoint, size: typeof SHOE, elevationM = 0): void {
    const bottomY = green.getHeight(x, z) + elevationM;
    solids.push({ x, z, radiusM: size.radiusM, bottomY, topY: bottomY + size.heightM });
  }
  addSolid(ball, { radiusM: BALL_DIAMETER_M / 2, heightM: BALL_DIAMETER_M });
  if (hasFlagstick) {
    addSolid(hole, FLAGSTICK, -CUP_DEPTH_M);
  }
  if (person) {
    addSolid(person, TORSO, LEG.heightM);
    for (const offsetM of [-LEG.offsetM, LEG.offsetM]) {
      addSolid({ x: person.x + offsetM, z: person.z }, LEG);
      addSolid({ x: person.x + offsetM, z: person.z }, SHOE);
    }
  }
  return solids;
}

/** The pixel rectangle around the cylinder's bounding box. Empty when it is behind the camera. */
function projectBounds(cylinder: Cylinder, pose: Pose): readonly [number, number, number, number] {
  const { fx, fy, cx, cy } = DEPTH_INTRINSICS;
  const columns: number[] = [];
  const rows: number[] = [];
  let isVisible = false;
  for (let corner = 0; corner < 8; corner++) {
    const x = cylinder.x + (corner & 1 ? cylinder.radiusM : -cylinder.radiusM) - pose[12];
    const y = (corner & 2 ? cylinder.topY : cylinder.bottomY) - pose[13];
    const z = cylinder.z + (corner & 4 ? cylinder.radiusM : -cylinder.radiusM) - pose[14];
    const depthM = Math.max(MIN_DEPTH_M, pose[8] * x + pose[9] * y + pose[10] * z);
    isVisible ||= depthM > MIN_DEPTH_M;
    columns.push(cx + (fx * (pose[0] * x + pose[1] * y + pose[2] * z)) / depthM);
    rows.push(cy + (fy * (pose[4] * x + pose[5] * y + pose[6] * z)) / depthM);
  }
  return [
    Math.max(0, Math.ceil(Math.min(...columns))),
    isVisible ? Math.min(DEPTH_WIDTH - 1, Math.max(...columns)) : -1,
    Math.max(0, Math.ceil(Math.min(...rows))),
    Math.min(DEPTH_HEIGHT - 1, Math.max(...rows)),
  ];
}

/** Calls `visit` for each pixel whose ray meets the cylinder. */
function traceCylinder(cylinder: Cylinder, pose: Pose, visit: (hit: CylinderHit) => void): void {
  const { fx, fy, cx, cy } = DEPTH_INTRINSICS;
  const [minColumn, maxColumn, minRow, maxRow] = projectBounds(cylinder, pose);
  const axisX = cylinder.x - pose[12];
  const axisZ = cylinder.z - pose[14];
  const clearanceSquared = axisX * axisX + axisZ * axisZ - cylinder.radiusM ** 2;
  for (let row = minRow; row <= maxRow; row++) {
    const imageY = (row - cy) / fy;
    for (let column = minColumn; column <= maxColumn; column++) {
      const imageX = (column - cx) / fx;
      const rayX = pose[0] * imageX + pose[4] * imageY + pose[8];
      const rayZ = pose[2] * imageX + pose[6] * imageY + pose[10];
      const lengthSquared = rayX * rayX + rayZ * rayZ;
      const projection = rayX * axisX + rayZ * axisZ;
      const discriminant = projection * projection - lengthSquared * clearanceSquared;
      if (discriminant < 0) {
        continue;
      }
      const rayY = pose[1] * imageX + pose[5] * imageY + pose[9];
      const topDepthM = (cylinder.topY - pose[13]) / rayY;
      const bottomDepthM = (cylinder.bottomY - pose[13]) / rayY;
      const root = Math.sqrt(discriminant);
      const entryDepthM = Math.max(
        (projection - root) / lengthSquared,
        Math.min(topDepthM, bottomDepthM)
      );
      const exitDepthM = Math.min(
        (projection + root) / lengthSquared,
        Math.max(topDepthM, bottomDepthM)
      );
      if (entryDepthM > MIN_DEPTH_M && entryDepthM < exitDepthM) {
        const pixelIndex = row * DEPTH_WIDTH + column;
        visit({ pixelIndex, entryDepthM, exitDepthM, entersThroughTop: entryDepthM === topDepthM });
      }
    }
  }
}

/** Returns a function that draws the cup, ball, flagstick and person into an image of the ground. */
export function createObjectDepthRenderer(
  scene: Scene
): (pose: Pose, depthsM: Float32Array) => void {
  const rimY = scene.green.getHeight(scene.hole.x, scene.hole.z);
  const cup = {
    ...scene.hole,
    radiusM: HOLE_DIAMETER_M / 2,
    bottomY: rimY - CUP_DEPTH_M,
    topY: rimY,
  };
  const solids = createSolids(scene);
  return (pose, depthsM) => {
    traceCylinder(cup, pose, ({ pixelIndex, exitDepthM, entersThroughTop }) => {
      if (entersThroughTop) {
        depthsM[pixelIndex] = exitDepthM;
      }
    });
    for (const solid of solids) {
      traceCylinder(solid, pose, ({ pixelIndex, entryDepthM }) => {
        if (depthsM[pixelIndex] === 0 || entryDepthM < depthsM[pixelIndex]) {
          depthsM[pixelIndex] = entryDepthM;
        }
      });
    }
  };
}
