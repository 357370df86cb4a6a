import type { RgbImage } from './convertToYCbCr';
import { renderStage } from './renderStage';
import { createSphere, createStick, GROUND_ORIGIN } from './shapes';
import type { CameraResponse, Cup, Light, Model, Rgb, Turf, View } from './stage';

import { RADIUS_M } from '~/core/detection/objectRadii';

/** Typical objects and conditions, for tests that must not depend on random draws. */
export interface SampleConditions {
  readonly turf?: Turf;
  readonly light?: Light;
  readonly view?: View;
}

const WHITE: Rgb = [0.85, 0.85, 0.85];
const BLACK: Rgb = [0.02, 0.02, 0.02];

function createBallModel(albedo: Rgb): Model {
  return { solids: [createSphere({ x: 0, y: RADIUS_M.ball, z: 0 }, RADIUS_M.ball, albedo)] };
}

export const BALLS = {
  white: createBallModel(WHITE),
  yellow: createBallModel([0.85, 0.9, 0.05]),
  orange: createBallModel([0.95, 0.22, 0.02]),
};

const SOIL_EDGED_CUP: Cup = {
  depthM: 0.12,
  soilDepthM: 0.025,
  soilAlbedo: [0.09, 0.055, 0.03],
  linerAlbedo: WHITE,
  floorAlbedo: WHITE,
  socketRadiusM: 0.012,
  frayM: 0.002,
  lightFalloff: 0.5,
};

export const CUPS = {
  soilEdged: SOIL_EDGED_CUP,
  dark: { ...SOIL_EDGED_CUP, linerAlbedo: BLACK, floorAlbedo: BLACK },
  whiteLined: { ...SOIL_EDGED_CUP, soilDepthM: 0, lightFalloff: 0.9 },
};

export const FLAGSTICK = createStick(GROUND_ORIGIN, 0.0065, 2.1, WHITE);

const MOWN_TURF: Turf = {
  albedo: [0.07, 0.13, 0.025],
  dryAlbedo: [0.3, 0.25, 0.1],
  dryness: 0.02,
  bladeWidthM: 0.0015,
  bladeContrast: 0.25,
  mottleContrast: 0.08,
  mottleSizeM: 0.02,
  stretch: 1,
  stripeContrast: 0,
  stripeWidthM: 0.4,
  stripeAngleRad: 1,
  heightM: 0.003,
  textureOffset: 0,
};

export const TURFS = {
  mown: MOWN_TURF,
  striped: { ...MOWN_TURF, stripeContrast: 0.45, stripeWidthM: 0.1 },
  artificial: { ...MOWN_TURF, albedo: [0.005, 0.08, 0.03], dryness: 0, bladeContrast: 0.05 },
} satisfies Record<string, Turf>;

const SUNNY_LIGHT: Light = {
  sunDirection: { x: 0.36, y: 0.8, z: 0.48 },
  sun: [5.5, 5, 4.5],
  sky: [0.9, 1, 1.2],
  shadeShare: 0,
  shadeSizeM: 0.3,
};

export const LIGHTS = {
  sunny: SUNNY_LIGHT,
  overcast: { ...SUNNY_LIGHT, sun: [0, 0, 0], sky: [1, 1, 1.05] },
  dappled: { ...SUNNY_LIGHT, sun: [3, 2.8, 2.5], shadeShare: 0.6 },
} satisfies Record<string, Light>;

const RESPONSE: CameraResponse = {
  turfExposure: 0.18,
  whiteBalance: [1, 1, 1],
  saturation: 1,
  contrast: 1.1,
  shoulder: 0.3,
  blackLevel: 0,
  blurPx: 0.4,
  motionBlur: { columns: 0, rows: 0 },
  sharpening: 0.5,
  noiseLevel: 1.5,
};

const SIZE_PX = 128;
/** The pixel at which the default view shows the point that the model stands on. */
export const SAMPLE_CENTER_PX = (SIZE_PX - 1) / 2;

/** Upright, 1.5 m high and 2 m away. */
const UPRIGHT_VIEW: View = {
  pose: [1, 0, 0, 0, 0, -0.8, 0.6, 0, 0, -0.6, -0.8, 0, 0, 1.5, 2, 1],
  width: SIZE_PX,
  height: SIZE_PX,
  intrinsics: { fx: 725, fy: 725, cx: SAMPLE_CENTER_PX, cy: SAMPLE_CENTER_PX },
};

/** Renders `model` at the origin of level ground. */
export function renderSample(
  model: Model,
  { turf = MOWN_TURF, light = SUNNY_LIGHT, view = UPRIGHT_VIEW }: SampleConditions = {}
): RgbImage {
  const models = [{ ...model, position: GROUND_ORIGIN }];
  return renderStage({ turf, light, models }, view, RESPONSE, 0);
}
