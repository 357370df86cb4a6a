import type { Keyframe } from './keyframe';

/** Eight minutes of walking. Bounds the memory of a scan and the time of a full fit. */
export const MAX_KEYFRAME_COUNT = 800;
/** About seven seconds. More from one viewpoint repeats the errors that are fixed to that view. */
export const MAX_KEYFRAMES_PER_VIEW = 12;
const SAME_VIEW_DISTANCE_M = 0.4;
/** The distance between two unit headings that are 30° apart. */
const SAME_VIEW_HEADING_DISTANCE = 0.52;

/** 1 at the limit of what counts as the same view. */
function getSquareViewDistance(first: Keyframe, second: Keyframe): number {
  const cameraX = (first.camera.x - second.camera.x) / SAME_VIEW_DISTANCE_M;
  const cameraZ = (first.camera.z - second.camera.z) / SAME_VIEW_DISTANCE_M;
  const headingX = (first.heading.x - second.heading.x) / SAME_VIEW_HEADING_DISTANCE;
  const headingZ = (first.heading.z - second.heading.z) / SAME_VIEW_HEADING_DISTANCE;
  return cameraX * cameraX + cameraZ * cameraZ + headingX * headingX + headingZ * headingZ;
}

/** The keyframe whose two neighbours in time are most alike, so that removing it leaves no hole. */
function findMostRedundant(keyframes: readonly Keyframe[]): Keyframe {
  const gaps = keyframes
    .slice(1, -1)
    .map((_, index) => getSquareViewDistance(keyframes[index], keyframes[index + 2]));
  return keyframes[1 + gaps.indexOf(Math.min(...gaps))];
}

/** Appends `keyframe`, and drops a redundant one when its view or the list is full. */
export function appendKeyframe(keyframes: readonly Keyframe[], keyframe: Keyframe): Keyframe[] {
  const sameView = keyframes.filter((other) => getSquareViewDistance(other, keyframe) < 1);
  let dropped: Keyframe | undefined;
  if (sameView.length >= MAX_KEYFRAMES_PER_VIEW) {
    dropped = sameView[0];
  } else if (keyframes.length >= MAX_KEYFRAME_COUNT) {
    dropped = findMostRedundant(keyframes);
  }
  return [...keyframes.filter((other) => other !== dropped), keyframe];
}
