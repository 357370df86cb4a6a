import type { RgbImage } from './convertToYCbCr';
import { drawCup } from './drawCup';
import { drawDecal, drawTurf, getGroundIrradiance, lightGround } from './drawGround';
import { drawShadow, drawSolid } from './drawSolid';
import { createFrameBuffer } from './frameBuffer';
import { getLuminance, processImage } from './processImage';
import type { CameraResponse, Stage, View } from './stage';

/** Casts a ray per sample. `noiseSeed` is a non-negative integer that selects the sensor noise. */
export function renderStage(
  stage: Stage,
  view: View,
  response: CameraResponse,
  noiseSeed: number
): RgbImage {
  const buffer = createFrameBuffer(view);
  drawTurf(buffer, stage);
  for (const { decals, solids, position } of stage.models) {
    decals?.forEach((decal) => drawDecal(buffer, decal, position));
    solids?.forEach((solid) => drawShadow(buffer, stage, solid, position));
  }
  lightGround(buffer, stage.light);
  for (const { cup, position } of stage.models) {
    if (cup) {
      drawCup(buffer, stage, cup, position);
    }
  }
  for (const { solids, position } of stage.models) {
    solids?.forEach((solid) => drawSolid(buffer, stage, solid, position));
  }
  return processImage(buffer, response, response.turfExposure / getTurfRadiance(stage), noiseSeed);
}

function getTurfRadiance({ turf, light }: Stage): number {
  const irradiance = getGroundIrradiance(light, 1 - light.shadeShare);
  const [red, green, blue] = irradiance.map(
    (value, channel) =>
      value * ((1 - turf.dryness) * turf.albedo[channel] + turf.dryness * turf.dryAlbedo[channel])
  );
  return getLuminance(red, green, blue);
}
