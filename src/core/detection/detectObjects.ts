import { applyEvidence } from './image/confidence';
import { findCandidates } from './image/findCandidates';
import { cropImage } from './image/pyramid';
import type { Candidate } from './image/types';
import { getViewDirection, getWorldRay, measureLocalGround } from './localGround';
import { getUpAngleRad, locateObject } from './locateObject';
import { RADIUS_M } from './objectRadii';
import { MIN_PLACEMENT_CONFIDENCE } from './objectTracks';
import type { Detection, MarkerKind } from './types';
import type { GroundPoint } from '../geometry/types';
import type { ColorImage, SensorFrame } from '../sensor/types';
import { clamp } from '../statistics';
import type { Steps } from '../steps';
import { DEFAULT_CALIBRATION, type SensorCalibration } from '../terrain/calibration';

/** 5°: the zone around the crosshair. */
const CROSSHAIR_RADIUS_TAN = 0.0875;
/** 6.5°. Objects just outside the crosshair are reported too, as targets for a manual mark. */
const SEARCH_RADIUS_TAN = 0.114;
/** The image stage looks at the turf around a cup. */
const MARGIN_HOLE_RADII = 2.5;
/** Nearer than this, a cup is larger than the search area. */
const MIN_DEPTH_M = 0.4;
/** A ball of a smaller radius cannot be told from a speck. */
const MIN_BALL_RADIUS_PX = 2;
/** Bounds the time per frame. */
const MAX_SEED_COUNT = 5;
/** A faint cup under the crosshair is traced before a bright leaf beside it. */
const CENTER_PREFERENCE = 8;
/** A blob stands out most at the pyramid level on which it has this radius in cells. */
const SEED_RADIUS_CELLS = 1.4;
/**
 * The classifier learned from scenes crowded with cups. A scan passes more divots and leaves for
 * each cup, which lowers its odds by about this factor. Few things of a ball's size are spheres.
 */
const SCAN_PRIOR_RATIO: Record<MarkerKind, number> = { ball: 1, hole: 0.5 };

/** Finds the balls and holes around the crosshair, which is the centre of the colour image. */
export function* detectObjects(
  frame: SensorFrame,
  { rangeBias }: SensorCalibration = DEFAULT_CALIBRATION
): Steps<Detection[]> {
  const { color } = frame;
  const crosshair = color && measureCrosshair(frame, color);
  if (!crosshair || crosshair.pixelsPerM * RADIUS_M.ball < MIN_BALL_RADIUS_PX) {
    return [];
  }
  const { pixelsPerM, crosshairPoint } = crosshair;
  const radiusPx = SEARCH_RADIUS_TAN * color.intrinsics.fx;
  const crop = cropCenter(color, radiusPx + MARGIN_HOLE_RADII * RADIUS_M.hole * pixelsPerM);
  const { intrinsics } = crop;
  const area = { x: (crop.width - 1) / 2, y: (crop.height - 1) / 2, radiusPx };
  const cellSize = selectCellSize(RADIUS_M.ball * pixelsPerM);
  const imageCandidates = yield* findCandidates(crop, {
    area,
    // A foreshortened cup, or its liner alone, is one to two times as large as a ball.
    cellSizes: [cellSize, 2 * cellSize],
    maxSeedCount: MAX_SEED_COUNT,
    centerPreference: CENTER_PREFERENCE,
    upAngleRad: getUpAngleRad(frame.cameraToWorld),
    isSizePlausible: (kind, ellipse) =>
      locateObject(frame, intrinsics, rangeBias, kind, ellipse) !== null,
  });

  const candidates = imageCandidates.flatMap((candidate) => {
    const { kind, ellipse } = candidate;
    const location = locateObject(frame, intrinsics, rangeBias, kind, ellipse);
    if (!location) {
      return [];
    }
    const likelihoodRatio = SCAN_PRIOR_RATIO[kind] * location.sizeLikelihood;
    return [applyEvidence({ ...candidate, ...location }, likelihoodRatio)];
  });

  function getCrosshairOffset({ ellipse }: Candidate): number {
    return Math.hypot(ellipse.x - area.x, ellipse.y - area.y) / intrinsics.fx;
  }
  const nearCandidates = candidates
    .filter((candidate) => getCrosshairOffset(candidate) <= CROSSHAIR_RADIUS_TAN)
    .sort((first, second) => getCrosshairOffset(first) - getCrosshairOffset(second));
  return candidates.map((candidate) => {
    const { kind, position, positionSdM, confidence } = candidate;
    const isNearCrosshair = candidate === selectTarget(nearCandidates, kind);
    return { kind, position, positionSdM, confidence, isNearCrosshair, crosshairPoint };
  });
}

/** Of several balls near the crosshair the golfer means the nearest, unless it is doubtful. */
function selectTarget(nearestFirst: readonly Candidate[], kind: MarkerKind): Candidate | undefined {
  const sameKind = nearestFirst.filter((candidate) => candidate.kind === kind);
  return sameKind.find(({ confidence }) => confidence >= MIN_PLACEMENT_CONFIDENCE) ?? sameKind[0];
}

/** The ground under the crosshair and the image scale there. Null when it was not measured. */
function measureCrosshair(
  frame: SensorFrame,
  color: ColorImage
): { crosshairPoint: GroundPoint; pixelsPerM: number } | null {
  const pose = frame.cameraToWorld;
  const { width, height, intrinsics } = color;
  const direction = getViewDirection(intrinsics, (width - 1) / 2, (height - 1) / 2);
  const ground = measureLocalGround(frame, direction);
  const ray = getWorldRay(pose, direction);
  const depthM = ground && ray.y < 0 ? ground.dropM / -ray.y : 0;
  const crosshairPoint = { x: pose[12] + depthM * ray.x, z: pose[14] + depthM * ray.z };
  return depthM >= MIN_DEPTH_M ? { crosshairPoint, pixelsPerM: intrinsics.fx / depthM } : null;
}

function cropCenter(color: ColorImage, halfSizePx: number): ColorImage {
  const left = 2 * Math.floor(Math.max(0, color.width / 2 - halfSizePx) / 2);
  const top = 2 * Math.floor(Math.max(0, color.height / 2 - halfSizePx) / 2);
  const { intrinsics } = color;
  return {
    ...cropImage(color, left, top, color.width - 2 * left, color.height - 2 * top),
    intrinsics: { ...intrinsics, cx: intrinsics.cx - left, cy: intrinsics.cy - top },
  };
}

function selectCellSize(radiusPx: number): number {
  return 2 ** clamp(Math.round(Math.log2(radiusPx / SEED_RADIUS_CELLS)), 1, 5);
}
