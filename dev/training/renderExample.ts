import sharp from 'sharp';

import { createCrispScene } from './crispScene';
import { createTrainingScene, type Label } from './trainingScene';
import { convertToYCbCr, type RgbImage } from '../simulation/color/convertToYCbCr';
import { drawInteger } from '../simulation/color/randomValues';
import { renderStage } from '../simulation/color/renderStage';
import { createRandom } from '../simulation/random';

import type { YCbCrImage } from '~/core/sensor/types';

export interface Example {
  readonly image: YCbCrImage;
  readonly labels: readonly Label[];
}

const FIRST_CRISP_SEED = 12_000;
/** Compression smears colour and texture much as a phone's noise reduction does. */
const JPEG_PROBABILITY = 0.6;
const JPEG_QUALITY_RANGE = [55, 95] as const;

export async function renderExample(seed: number): Promise<Example> {
  const random = createRandom(seed);
  const { stage, view, response, labels } = (
    seed < FIRST_CRISP_SEED ? createTrainingScene : createCrispScene
  )(random);
  const rendered = renderStage(stage, view, response, seed);
  const image = random.drawBoolean(JPEG_PROBABILITY)
    ? await compressImage(rendered, drawInteger(random, ...JPEG_QUALITY_RANGE))
    : rendered;
  return { image: convertToYCbCr(image), labels };
}

async function compressImage(image: RgbImage, quality: number): Promise<RgbImage> {
  const raw = { width: image.width, height: image.height, channels: 3 } as const;
  const jpeg = await sharp(image.data, { raw }).jpeg({ quality }).toBuffer();
  return { ...image, data: await sharp(jpeg).raw().toBuffer() };
}
