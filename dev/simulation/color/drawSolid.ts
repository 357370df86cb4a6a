import { getGroundIrradiance, getSunShare } from './drawGround';
import { getGroundDepthM, visitPixels, visitSamples, type FrameBuffer } from './frameBuffer';
import type { Solid, Stage } from './stage';
import { getTexel, getTextures, sampleNoise, toFactor } from './textures';

import type { GroundPoint, Vector3 } from '~/core/geometry/types';
import { smoothstep } from '~/core/statistics';

/** A solid in world coordinates. `axes` maps an offset from `center` onto the unit sphere. */
interface Ellipsoid {
  readonly center: Vector3;
  readonly axes: readonly Vector3[];
  readonly halfSize: Vector3;
}

const PENUMBRA_FRACTION = 0.4;
/** A solid on the ground hides up to this share of the sky from the turf under it. */
const CONTACT_SHADE = 0.65;
const CONTACT_REACH = 1.7;
const MOTTLE_FREQUENCY = 3.5;
/** A highlight spans the normals within about 14° of the half vector. */
const HIGHLIGHT_COSINE = 0.97;

function dot(vector: Vector3, x: number, y: number, z: number): number {
  return vector.x * x + vector.y * y + vector.z * z;
}

function createEllipsoid(solid: Solid, position: GroundPoint): Ellipsoid {
  const [cosTilt, sinTilt] = [Math.cos(solid.tiltRad), Math.sin(solid.tiltRad)];
  const [cosYaw, sinYaw] = [Math.cos(solid.yawRad), Math.sin(solid.yawRad)];
  const directions = [
    { x: cosTilt * cosYaw, y: sinTilt, z: cosTilt * sinYaw },
    { x: -sinTilt * cosYaw, y: cosTilt, z: -sinTilt * sinYaw },
    { x: -sinYaw, y: 0, z: cosYaw },
  ];
  const radii = [solid.radii.x, solid.radii.y, solid.radii.z];
  function getHalfSize(axis: keyof Vector3): number {
    return Math.hypot(...directions.map((direction, index) => direction[axis] * radii[index]));
  }
  return {
    center: { x: position.x + solid.center.x, y: solid.center.y, z: position.z + solid.center.z },
    axes: directions.map(({ x, y, z }, index) => ({
      x: x / radii[index],
      y: y / radii[index],
      z: z / radii[index],
    })),
    halfSize: { x: getHalfSize('x'), y: getHalfSize('y'), z: getHalfSize('z') },
  };
}

/** Darkens the ground in the solid's shadow and where it touches the turf. */
export function drawShadow(
  buffer: FrameBuffer,
  stage: Stage,
  solid: Solid,
  position: GroundPoint
): void {
  const { view, groundX, groundZ, sunShares, lightShares } = buffer;
  const { center, axes, halfSize } = createEllipsoid(solid, position);
  const sun = stage.light.sunDirection;
  const [sunA, sunB, sunC] = axes.map((axis) => dot(axis, sun.x, sun.y, sun.z));
  const sunSquared = sunA * sunA + sunB * sunB + sunC * sunC;
  const shiftX = (-center.y * sun.x) / (2 * sun.y);
  const shiftZ = (-center.y * sun.z) / (2 * sun.y);
  const bounds = {
    x: CONTACT_REACH * halfSize.x + Math.abs(shiftX) + Math.abs((halfSize.y * sun.x) / sun.y),
    y: 0,
    z: CONTACT_REACH * halfSize.z + Math.abs(shiftZ) + Math.abs((halfSize.y * sun.z) / sun.y),
  };
  const shadowCenter = { x: center.x + shiftX, y: 0, z: center.z + shiftZ };
  visitPixels(view, { center: shadowCenter, halfSize: bounds }, (pixel) => {
    const x = groundX[pixel] - center.x;
    const z = groundZ[pixel] - center.z;
    const a = dot(axes[0], x, -center.y, z);
    const b = dot(axes[1], x, -center.y, z);
    const c = dot(axes[2], x, -center.y, z);
    const distanceSquared = a * a + b * b + c * c;
    const towardSun = Math.min(0, a * sunA + b * sunB + c * sunC);
    const clearanceSquared = distanceSquared - (towardSun * towardSun) / sunSquared;
    sunShares[pixel] *= smoothstep(0, 1, 0.5 + (clearanceSquared - 1) / (2 * PENUMBRA_FRACTION));
    lightShares[pixel] *=
      1 - CONTACT_SHADE * smoothstep(0, 1, 1 - (distanceSquared - 1) / CONTACT_REACH ** 2);
  });
}

export function drawSolid(
  buffer: FrameBuffer,
  stage: Stage,
  solid: Solid,
  position: GroundPoint
): void {
  const { view, origin, sampleDepthsM, sampleColors } = buffer;
  const { turf, light } = stage;
  const { noise, bladeRank } = getTextures();
  const { center, axes, halfSize } = createEllipsoid(solid, position);
  const [first, second, third] = axes;
  const [originA, originB, originC] = axes.map((axis) =>
    dot(axis, origin.x - center.x, origin.y - center.y, origin.z - center.z)
  );
  const clearance = originA * originA + originB * originB + originC * originC - 1;
  // The cup's wall shades a ball that has dropped.
  const exposedShare = center.y < -solid.radii.y ? 0.35 : 1;
  const sunShare = getSunShare(stage, center.x, center.z);
  const groundIrradiance = getGroundIrradiance(light, sunShare);
  const sun = light.sunDirection;
  const { logo } = solid;
  const logoCosine = Math.cos(logo?.radiusRad ?? 0);

  visitSamples(view, { center, halfSize }, (sample, rayX, rayY, rayZ) => {
    const rayA = dot(first, rayX, rayY, rayZ);
    const rayB = dot(second, rayX, rayY, rayZ);
    const rayC = dot(third, rayX, rayY, rayZ);
    const lengthSquared = rayA * rayA + rayB * rayB + rayC * rayC;
    const projection = -(rayA * originA + rayB * originB + rayC * originC);
    const discriminant = projection * projection - lengthSquared * clearance;
    if (discriminant < 0) {
      return;
    }
    const depthM = (projection - Math.sqrt(discriminant)) / lengthSquared;
    if (depthM <= 0 || depthM >= (sampleDepthsM[sample] || getGroundDepthM(origin, rayY))) {
      return;
    }
    const y = origin.y + depthM * rayY;
    const bladeTexel = getTexel((origin.x + depthM * rayX) / turf.bladeWidthM, 0);
    if (y > 0 && y < turf.heightM * bladeRank[bladeTexel]) {
      return;
    }
    sampleDepthsM[sample] = depthM;
    const a = originA + depthM * rayA;
    const b = originB + depthM * rayB;
    const c = originC + depthM * rayC;
    const normalX = a * first.x + b * second.x + c * third.x;
    const normalY = a * first.y + b * second.y + c * third.y;
    const normalZ = a * first.z + b * second.z + c * third.z;
    const normalLength = Math.sqrt(normalX * normalX + normalY * normalY + normalZ * normalZ);
    const sunCosine = dot(sun, normalX, normalY, normalZ) / normalLength;
    const viewCosine = -(normalX * rayX + normalY * rayY + normalZ * rayZ) / normalLength;
    const halfCosine = (sunCosine + viewCosine) / Math.sqrt(2 - 2 * dot(sun, rayX, rayY, rayZ));
    const highlight =
      solid.gloss * smoothstep(0, 1, (halfCosine - HIGHLIGHT_COSINE) / (1 - HIGHLIGHT_COSINE));
    const skyShare = 0.5 + (0.5 * normalY) / normalLength;
    const sunFactor = sunShare * Math.max(0, sunCosine);
    const mottle = sampleNoise(
      noise,
      MOTTLE_FREQUENCY * (a + 9 * solid.yawRad),
      MOTTLE_FREQUENCY * (b + c)
    );
    const factor = exposedShare * toFactor(solid.mottleContrast * mottle);
    const albedo = logo && dot(logo.direction, a, b, c) > logoCosine ? logo.albedo : solid.albedo;
    for (let channel = 0; channel < 3; channel++) {
      const bounce = (1 - skyShare) * turf.albedo[channel] * groundIrradiance[channel];
      const irradiance = skyShare * light.sky[channel] + sunFactor * light.sun[channel] + bounce;
      sampleColors[3 * sample + channel] =
        factor * (albedo[channel] * irradiance + highlight * groundIrradiance[channel]);
    }
  });
}
