import { getGroundIrradiance, getSunShare } from './drawGround';
import { getGroundDepthM, visitSamples, type FrameBuffer } from './frameBuffer';
import type { Cup, Rgb, Stage } from './stage';
import { getTextures, sampleNoise, toFactor } from './textures';

import { HOLE_DIAMETER_M } from '~/core/dimensions';
import type { GroundPoint } from '~/core/geometry/types';

const RADIUS_M = HOLE_DIAMETER_M / 2;
const GRAIN_SIZE_M = 0.006;
const SOIL_MOTTLE_CONTRAST = 0.5;
const SOCKET_ALBEDO: Rgb = [0.03, 0.03, 0.03];
/** The wall at the rim sees half of the sky, and the opposite wall reflects some more. */
const RIM_SKY_SHARE = 0.55;
const REFLECTED_SHARE = 0.35;

/** Cuts the cup into ground that is already lit. */
export function drawCup(buffer: FrameBuffer, stage: Stage, cup: Cup, position: GroundPoint): void {
  const { view, origin, sampleDepthsM, sampleColors } = buffer;
  const { light, turf } = stage;
  const { noise } = getTextures();
  const sun = light.sunDirection;
  const sunShare = getSunShare(stage, position.x, position.z);
  const groundIrradiance = getGroundIrradiance(light, sunShare);
  const box = { center: { ...position, y: 0 }, halfSize: { x: RADIUS_M, y: 0, z: RADIUS_M } };

  visitSamples(view, box, (sample, rayX, rayY, rayZ) => {
    const rimDepthM = getGroundDepthM(origin, rayY);
    const rimX = origin.x + rimDepthM * rayX - position.x;
    const rimZ = origin.z + rimDepthM * rayZ - position.z;
    const grainU = rimX / GRAIN_SIZE_M + turf.textureOffset;
    const grain = sampleNoise(noise, grainU, rimZ / (GRAIN_SIZE_M * turf.stretch));
    const rimRadiusSquared = rimX * rimX + rimZ * rimZ;
    if (rimRadiusSquared >= (RADIUS_M - cup.frayM * Math.abs(grain)) ** 2) {
      return;
    }
    const horizontalSquared = rayX * rayX + rayZ * rayZ;
    const projection = rimX * rayX + rimZ * rayZ;
    const root = Math.sqrt(
      projection ** 2 + horizontalSquared * (RADIUS_M ** 2 - rimRadiusSquared)
    );
    const wallTravelM = (root - projection) / horizontalSquared;
    const isWall = -rayY * wallTravelM < cup.depthM;
    const travelM = isWall ? wallTravelM : cup.depthM / -rayY;
    const x = rimX + travelM * rayX;
    const z = rimZ + travelM * rayZ;
    const dropM = -rayY * travelM;
    sampleDepthsM[sample] = rimDepthM + travelM;

    const isSoil = isWall && dropM < cup.soilDepthM;
    const isGrass = isSoil && dropM < cup.frayM * (1 + grain);
    const wallAlbedo = isGrass ? turf.albedo : isSoil ? cup.soilAlbedo : cup.linerAlbedo;
    const floorAlbedo = Math.hypot(x, z) < cup.socketRadiusM ? SOCKET_ALBEDO : cup.floorAlbedo;
    const albedo = isWall ? wallAlbedo : floorAlbedo;
    const factor = toFactor((isSoil ? SOIL_MOTTLE_CONTRAST : 0.08) * grain);
    const isSunlit =
      Math.hypot(x + (dropM * sun.x) / sun.y, z + (dropM * sun.z) / sun.y) < RADIUS_M;
    const sunCosine = isWall ? -(x * sun.x + z * sun.z) / RADIUS_M : sun.y;
    const sunFactor = isSunlit ? sunShare * Math.max(0, sunCosine) : 0;
    const falloff = cup.lightFalloff ** (dropM / HOLE_DIAMETER_M);
    for (let channel = 0; channel < 3; channel++) {
      const reflected = REFLECTED_SHARE * albedo[channel] * groundIrradiance[channel];
      const diffuse = falloff * (RIM_SKY_SHARE * light.sky[channel] + reflected);
      sampleColors[3 * sample + channel] =
        factor * albedo[channel] * (diffuse + sunFactor * light.sun[channel]);
    }
  });
}
