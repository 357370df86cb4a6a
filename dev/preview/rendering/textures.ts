import { randomLcg } from 'd3-random';
import * as THREE from 'three';

import { createContext2d } from './canvas';

const GRAIN_SIZE_PX = 512;
const SKYLINE_WIDTH_PX = 2048;
const SKYLINE_HEIGHT_PX = 768;

/** Tileable noise around 0.5, with clumps so that it survives minification. */
export function createGrainTexture(): THREE.Texture {
  const random = randomLcg(1);
  const texels = new Uint8ClampedArray(GRAIN_SIZE_PX ** 2).fill(128);
  for (const [clumpSizePx, amplitude] of [
    [1, 130],
    [2, 70],
    [4, 34],
  ]) {
    const clumpsPerRow = GRAIN_SIZE_PX / clumpSizePx;
    const clumps = Float32Array.from({ length: clumpsPerRow ** 2 }, () => random() - 0.5);
    for (let index = 0; index < texels.length; index++) {
      const row = Math.floor(index / GRAIN_SIZE_PX / clumpSizePx);
      const column = Math.floor((index % GRAIN_SIZE_PX) / clumpSizePx);
      texels[index] += amplitude * clumps[row * clumpsPerRow + column];
    }
  }
  const texture = new THREE.DataTexture(texels, GRAIN_SIZE_PX, GRAIN_SIZE_PX, THREE.RedFormat);
  texture.wrapS = THREE.RepeatWrapping;
  texture.wrapT = THREE.RepeatWrapping;
  texture.magFilter = THREE.LinearFilter;
  texture.minFilter = THREE.LinearMipmapNearestFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}

function drawTree(context: CanvasRenderingContext2D, random: () => number, haze: number): void {
  const centerX = random() * SKYLINE_WIDTH_PX;
  const radiusPx = 24 + 36 * random();
  const hue = 88 + 40 * random();
  for (let leafIndex = 0; leafIndex < 260; leafIndex++) {
    const angle = 2 * Math.PI * random();
    const reach = Math.sqrt(random());
    const [right, up] = [reach * Math.cos(angle), reach * Math.sin(angle)];
    const lightnessPct = 15 + 20 * haze + 6 * (up - right) + 6 * random();
    context.fillStyle = `hsl(${hue + 30 * haze} ${38 - 20 * haze}% ${lightnessPct}%)`;
    context.beginPath();
    context.arc(
      centerX + right * radiusPx,
      SKYLINE_HEIGHT_PX - 30 - (0.8 + up) * radiusPx,
      2 + 4 * random(),
      0,
      2 * Math.PI
    );
    context.fill();
  }
}

/** The sky above two rows of trees. */
export function createSkylineTexture(): THREE.Texture {
  const context = createContext2d(SKYLINE_WIDTH_PX, SKYLINE_HEIGHT_PX);
  const sky = context.createLinearGradient(0, 0, 0, SKYLINE_HEIGHT_PX);
  sky.addColorStop(0, '#5b97d6');
  sky.addColorStop(0.86, '#cfe3ee');
  sky.addColorStop(0.9, '#22381f');
  context.fillStyle = sky;
  context.fillRect(0, 0, SKYLINE_WIDTH_PX, SKYLINE_HEIGHT_PX);

  const random = randomLcg(2);
  for (const haze of [1, 0.3]) {
    for (let treeIndex = 0; treeIndex < 70; treeIndex++) {
      drawTree(context, random, haze);
    }
  }
  const texture = new THREE.CanvasTexture(context.canvas);
  texture.wrapS = THREE.MirroredRepeatWrapping;
  texture.repeat.x = 6;
  return texture;
}

/** The inside of a cup, from the cut turf down through soil and liner into shade. */
export function createCupTexture(): THREE.Texture {
  const context = createContext2d(1, 64);
  const wall = context.createLinearGradient(0, 0, 0, 64);
  wall.addColorStop(0, '#33401c');
  wall.addColorStop(0.08, '#2e2216');
  wall.addColorStop(0.45, '#17120c');
  wall.addColorStop(0.5, '#4a4c48');
  wall.addColorStop(1, '#0c0d0b');
  context.fillStyle = wall;
  context.fillRect(0, 0, 1, 64);
  return new THREE.CanvasTexture(context.canvas);
}
