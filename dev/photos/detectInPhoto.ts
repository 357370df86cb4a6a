import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { createPhotoSearch } from './createPhotoSearch';
import { convertToYCbCr } from '../simulation/color/convertToYCbCr';
import { getErrorMessage } from '../tools/command';

import { findCandidates } from '~/core/detection/image/findCandidates';
import type { MarkerKind } from '~/core/detection/types';
import { runSteps } from '~/core/steps';

export interface PhotoDetection {
  readonly kind: MarkerKind;
  /** From the top left corner of the photo as a viewer shows it, in the file's own pixels. */
  readonly x: number;
  readonly y: number;
  readonly confidence: number;
}

/** A larger photo is reduced to this, a little above the phone's frames. */
const MAX_SIDE_PX = 1280;
/** A smaller photo cannot hold an object and the turf around it. */
const MIN_SIDE_PX = 8;

/** Runs the image stage on a whole photo. Rejects with an error that names `path`. */
export async function detectInPhoto(path: string): Promise<PhotoDetection[]> {
  const { data, info, original } = await decodePhoto(path).catch((error: unknown) => {
    throw new Error(`${path}: ${getErrorMessage(error)}`, { cause: error });
  });
  if (Math.min(info.width, info.height) < MIN_SIDE_PX) {
    return [];
  }
  const image = convertToYCbCr({ ...info, channelCount: info.channels, data });
  const candidates = runSteps(findCandidates(image, createPhotoSearch(image)));
  return candidates.map(({ kind, ellipse, confidence }) => ({
    kind,
    x: ((ellipse.x + 0.5) * original.width) / info.width,
    y: ((ellipse.y + 0.5) * original.height) / info.height,
    confidence,
  }));
}

async function decodePhoto(path: string): Promise<{
  data: Buffer;
  info: { width: number; height: number; channels: number };
  original: { width: number; height: number };
}> {
  const photo = sharp(readFileSync(path), { autoOrient: true, failOn: 'error' });
  const { autoOrient: original } = await photo.metadata();
  const pixels = await photo
    .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { ...pixels, original };
}
