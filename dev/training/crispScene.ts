import { createTrainingScene, type TrainingScene } from './trainingScene';
import type { PlacedModel } from '../simulation/color/stage';
import type { Random } from '../simulation/random';

const MIN_TARGET_COUNT = 3;
const WHITE_CUP_PROBABILITY = 0.55;
const MAX_WHITE_CUP_SOIL_DEPTH_M = 0.005;
const MIN_WHITE_CUP_ALBEDO = 0.5;
const HARD_SUN_PROBABILITY = 0.6;
const MIN_HARD_SUN_STRENGTH = 7;
const KEPT_DISTRACTOR_PROBABILITY = 0.25;
const SHARPENING_RANGE = [0.8, 3.2] as const;

function isWhiteCup({ cup }: PlacedModel): boolean {
  return (
    cup !== undefined &&
    cup.soilDepthM <= MAX_WHITE_CUP_SOIL_DEPTH_M &&
    cup.linerAlbedo[1] >= MIN_WHITE_CUP_ALBEDO
  );
}

/**
 * A tidy green through a camera that sharpens strongly. Such scenes hold two cases that are rare
 * among the others: a white cup that resembles a leaf, and a ball that forms an ellipse with its
 * black shadow.
 */
export function createCrispScene(random: Random): TrainingScene {
  const needsWhiteCup = random.drawBoolean(WHITE_CUP_PROBABILITY);
  const needsHardSun = random.drawBoolean(HARD_SUN_PROBABILITY);
  let scene: TrainingScene;
  do {
    scene = createTrainingScene(random);
  } while (
    scene.labels.length < MIN_TARGET_COUNT ||
    (needsWhiteCup && !scene.stage.models.some(isWhiteCup)) ||
    (needsHardSun && scene.stage.light.sun[1] < MIN_HARD_SUN_STRENGTH)
  );
  const { stage, response, labels } = scene;
  const firstTargetIndex = stage.models.length - labels.length;
  const models = stage.models.filter(
    (_, index) => index >= firstTargetIndex || random.drawBoolean(KEPT_DISTRACTOR_PROBABILITY)
  );
  return {
    ...scene,
    stage: { ...stage, models },
    response: { ...response, sharpening: random.drawUniform(...SHARPENING_RANGE) },
  };
}
