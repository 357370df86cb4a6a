import { getGroundDepthM, visitPixels, type FrameBuffer } from './frameBuffer';
import type { Decal, Light, Rgb, Stage } from './stage';
import { getTexel, getTextures, sampleNoise, toFactor } from './textures';

import type { GroundPoint } from '~/core/geometry/types';
import { smoothstep } from '~/core/statistics';

/** Large patches of turf are this many times the size of its mottles. */
const PATCH_SCALE = 5.3;
const SHADE_EDGE_SHARPNESS = 3;
const STRIPE_EDGE_SHARPNESS = 30;

/** The share of sunlight that the trees let through at a point of the ground. */
export function getSunShare({ light, turf }: Stage, x: number, z: number): number {
  if (light.shadeShare === 0) {
    return 1;
  }
  const u = x / light.shadeSizeM + turf.textureOffset;
  const canopy = sampleNoise(getTextures().noise, u, z / light.shadeSizeM);
  return smoothstep(0, 1, 0.5 + SHADE_EDGE_SHARPNESS * (canopy + 2.5 * (0.5 - light.shadeShare)));
}

/** The light on level, open ground. */
export function getGroundIrradiance({ sun, sky, sunDirection }: Light, sunShare: number): Rgb {
  const sunFactor = sunShare * sunDirection.y;
  return [sky[0] + sunFactor * sun[0], sky[1] + sunFactor * sun[1], sky[2] + sunFactor * sun[2]];
}

export function drawTurf(buffer: FrameBuffer, stage: Stage): void {
  const { view, origin, groundX, groundZ, colors, sunShares } = buffer;
  const { turf } = stage;
  const { albedo, dryAlbedo, textureOffset, stretch, stripeContrast } = turf;
  const { noise, bladeBrightness, bladeRank } = getTextures();
  const stripeX = Math.cos(turf.stripeAngleRad) / (2 * turf.stripeWidthM);
  const stripeZ = Math.sin(turf.stripeAngleRad) / (2 * turf.stripeWidthM);
  // Blades narrower than a pixel average out.
  const pixelSizeM = getGroundDepthM(origin, view.pose[9]) / view.intrinsics.fx;
  const bladeVisibility = Math.min(1, Math.sqrt(turf.bladeWidthM / pixelSizeM));
  for (let pixel = 0; pixel < groundX.length; pixel++) {
    const x = groundX[pixel];
    const z = groundZ[pixel];
    const u = x / turf.mottleSizeM + textureOffset;
    const v = z / (turf.mottleSizeM * stretch);
    const mottle = sampleNoise(noise, 0.8 * u + 0.6 * v, 0.8 * v - 0.6 * u);
    const patch = sampleNoise(noise, u / PATCH_SCALE, (v * stretch) / PATCH_SCALE);
    const texel = getTexel(x / turf.bladeWidthM + textureOffset, z / (turf.bladeWidthM * stretch));
    const stripePhase = stripeX * x + stripeZ * z;
    const stripeWave = Math.abs(stripePhase - Math.round(stripePhase)) - 0.25;
    const factor = toFactor(
      turf.bladeContrast * bladeVisibility * bladeBrightness[texel] +
        turf.mottleContrast * (mottle + 0.6 * patch) +
        stripeContrast * (smoothstep(0, 1, 0.5 + STRIPE_EDGE_SHARPNESS * stripeWave) - 0.5)
    );
    const dryness = Math.min(1, Math.max(0, turf.dryness * (1 + patch + 0.5 * mottle)));
    const dryShare = dryness + bladeVisibility * (Number(bladeRank[texel] < dryness) - dryness);
    for (let channel = 0; channel < 3; channel++) {
      colors[3 * pixel + channel] =
        factor * (albedo[channel] + dryShare * (dryAlbedo[channel] - albedo[channel]));
    }
    sunShares[pixel] = getSunShare(stage, x, z);
  }
}

export function drawDecal(buffer: FrameBuffer, decal: Decal, position: GroundPoint): void {
  const { view, groundX, groundZ, colors, lightShares } = buffer;
  const { lengthRadiusM, widthRadiusM, paint } = decal;
  const { noise } = getTextures();
  const center = { x: position.x + decal.center.x, y: 0, z: position.z + decal.center.z };
  const cos = Math.cos(decal.yawRad);
  const sin = Math.sin(decal.yawRad);
  const reach = 1.2 + decal.softness + decal.lobeDepth + decal.roughness;
  const halfSize = {
    x: reach * Math.hypot(lengthRadiusM * cos, widthRadiusM * sin),
    y: 0,
    z: reach * Math.hypot(lengthRadiusM * sin, widthRadiusM * cos),
  };
  const noiseOffset = 70 * decal.yawRad;
  function getRadius(pixel: number): number {
    const x = groundX[pixel] - center.x;
    const z = groundZ[pixel] - center.z;
    return Math.sqrt(
      ((x * cos + z * sin) / lengthRadiusM) ** 2 + ((z * cos - x * sin) / widthRadiusM) ** 2
    );
  }
  visitPixels(view, { center, halfSize }, (pixel) => {
    const radius = getRadius(pixel);
    if (radius > reach) {
      return;
    }
    const x = groundX[pixel] - center.x;
    const z = groundZ[pixel] - center.z;
    const along = (x * cos + z * sin) / lengthRadiusM;
    const across = (z * cos - x * sin) / widthRadiusM;
    const coarse = sampleNoise(noise, 1.6 * along + noiseOffset, 1.6 * across);
    const fine = sampleNoise(noise, 4 * along, 4 * across + noiseOffset);
    const lobe = decal.lobeDepth && Math.cos(decal.lobeCount * Math.atan2(across, along));
    const shapedRadius =
      Math.sqrt(radius * radius + decal.pointedness * (Math.abs(across) - across * across)) +
      decal.roughness * (coarse + 0.5 * fine) +
      decal.lobeDepth * lobe;
    // An edge at least one pixel wide is anti-aliased.
    const columnChange = getRadius(pixel % view.width > 0 ? pixel - 1 : pixel + 1) - radius;
    const rowChange = getRadius(pixel + (pixel >= view.width ? -view.width : view.width)) - radius;
    const edgeWidth = 2 * decal.softness + Math.abs(columnChange) + Math.abs(rowChange);
    const opacity = smoothstep(0, 1, 0.5 + (1 - shapedRadius) / edgeWidth);
    if (typeof paint === 'number') {
      lightShares[pixel] *= 1 + opacity * (paint - 1);
      return;
    }
    const factor = toFactor(decal.mottleContrast * (fine - coarse));
    for (let channel = 0; channel < 3; channel++) {
      colors[3 * pixel + channel] +=
        opacity * (factor * paint[channel] - colors[3 * pixel + channel]);
    }
  });
}

/** Turns the ground's albedo into radiance. */
export function lightGround({ colors, sunShares, lightShares }: FrameBuffer, light: Light): void {
  const { sun, sky } = light;
  for (let pixel = 0; pixel < sunShares.length; pixel++) {
    const sunFactor = sunShares[pixel] * light.sunDirection.y;
    for (let channel = 0; channel < 3; channel++) {
      colors[3 * pixel + channel] *= lightShares[pixel] * (sky[channel] + sunFactor * sun[channel]);
    }
  }
}
