import { getSpeedMps, type Roll, type RollState } from './integrateRoll';
import { toAimHeadingRad, type Putt } from './launch';
import { getDecelerationMps2, ROLLING_GRAVITY_MPS2 } from './physics';
import { subdivideRoll } from './sampleRoll';
import type { PuttSolution } from './solvePutt';
import { createPuttFrame } from '../geometry/ground';
import type { GroundPoint } from '../geometry/types';
import type { Steps } from '../steps';
import { sampleGradient } from '../terrain/grid';
import type { GradientWeight, TerrainGrid } from '../terrain/types';

/** The derivatives of one outcome of the roll by the ball's position and velocity at one state. */
interface Adjoint {
  readonly byX: number;
  readonly byZ: number;
  readonly byVelocityX: number;
  readonly byVelocityZ: number;
}

/** The coefficients of the equation of motion, linearised at one state. */
interface Linearization {
  readonly state: RollState;
  readonly direction: GroundPoint;
  /** How fast friction damps a sideways change of velocity, per second. */
  readonly dampingRate: number;
  /** The columns of the height's Hessian. */
  readonly gradientByX: GroundPoint;
  readonly gradientByZ: GroundPoint;
}

const ZERO_ADJOINT: Adjoint = { byX: 0, byZ: 0, byVelocityX: 0, byVelocityZ: 0 };

/**
 * The change of the solved aim offset, in centimetres, as a linear function of an error in the
 * surface's gradient, with the launch speed solved again. docs/physics.md has the derivation.
 */
export function* computeAimWeights(putt: Putt, solution: PuttSolution): Steps<GradientWeight[]> {
  // Heun's method needs shorter steps than the roll's own integrator.
  const approachPath = subdivideRoll(solution.roll.approachPath);
  const entry = approachPath[approachPath.length - 1];
  const overshootPath = subdivideRoll([
    entry,
    ...solution.roll.path.filter(({ timeS }) => timeS > entry.timeS),
  ]);
  const approach = linearizeRoll(putt, approachPath);
  const overshoot = linearizeRoll(putt, overshootPath);
  yield;

  const heading = overshoot[0].direction;
  const miss = integrateAdjoint(approach, { ...ZERO_ADJOINT, byX: -heading.z, byZ: heading.x }, 0);
  const lengthAfterHole = integrateAdjoint(overshoot, ZERO_ADJOINT, 1);
  // A ball that is further along its path passes the hole sooner, which adds to the overshoot.
  const advance = { ...ZERO_ADJOINT, byX: heading.x, byZ: heading.z };
  const lengthBeforeHole = integrateAdjoint(approach, addScaled(lengthAfterHole[0], advance, 1), 0);
  yield;

  // The sum of the miss and this multiple of the overshoot does not depend on the launch speed.
  const aim = approach[0].direction;
  const multiple = -projectVelocity(miss[0], aim) / projectVelocity(lengthBeforeHole[0], aim);
  const before = miss.map((adjoint, index) =>
    addScaled(adjoint, lengthBeforeHole[index], multiple)
  );
  const after = lengthAfterHole.map((adjoint) => addScaled(ZERO_ADJOINT, adjoint, multiple));

  const frame = createPuttFrame(putt.ball, putt.hole);
  const aimCosine = Math.cos(toAimHeadingRad(frame, solution.launch.aimOffsetCm));
  const offsetCmPerRad = (100 * frame.distanceM) / aimCosine ** 2;
  const sumPerRad = solution.launch.speedMps * projectVelocity(before[0], { x: -aim.z, z: aim.x });
  const scale = (ROLLING_GRAVITY_MPS2 * offsetCmPerRad) / sumPerRad;
  return [
    ...createWeights(approachPath, before, scale),
    ...createWeights(overshootPath, after, scale),
  ];
}

function linearizeRoll({ grid, stimp }: Putt, roll: Roll): Linearization[] {
  const decelerationMps2 = getDecelerationMps2(stimp);
  return roll.map((state) => {
    const speedMps = getSpeedMps(state);
    return {
      state,
      direction: { x: state.velocityX / speedMps, z: state.velocityZ / speedMps },
      dampingRate: decelerationMps2 / speedMps,
      gradientByX: differentiateGradient(grid, state, grid.cellSizeM, 0),
      gradientByZ: differentiateGradient(grid, state, 0, grid.cellSizeM),
    };
  });
}

/** A central difference over one cell each way. Zero at the edge of the scan. */
function differentiateGradient(
  grid: TerrainGrid,
  { x, z }: GroundPoint,
  stepX: number,
  stepZ: number
): GroundPoint {
  const ahead = { x: 0, z: 0 };
  const behind = { x: 0, z: 0 };
  const isKnown =
    sampleGradient(grid, x + stepX, z + stepZ, ahead) &&
    sampleGradient(grid, x - stepX, z - stepZ, behind);
  const scale = isKnown ? 1 / (2 * grid.cellSizeM) : 0;
  return { x: scale * (ahead.x - behind.x), z: scale * (ahead.z - behind.z) };
}

/**
 * Integrates backward from `final` with Heun's method, and returns one adjoint per state. The
 * outcome includes `lengthWeight` times the arc length of these states.
 */
function integrateAdjoint(
  nodes: readonly Linearization[],
  final: Adjoint,
  lengthWeight: number
): Adjoint[] {
  const adjoints = [final];
  let adjoint = final;
  for (let index = nodes.length - 1; index > 0; index--) {
    const stepS = nodes[index].state.timeS - nodes[index - 1].state.timeS;
    const laterRate = computeBackwardRate(nodes[index], adjoint, lengthWeight);
    const predicted = addScaled(adjoint, laterRate, stepS);
    const earlierRate = computeBackwardRate(nodes[index - 1], predicted, lengthWeight);
    adjoint = addScaled(addScaled(adjoint, laterRate, stepS / 2), earlierRate, stepS / 2);
    adjoints.push(adjoint);
  }
  return adjoints.reverse();
}

function computeBackwardRate(node: Linearization, adjoint: Adjoint, lengthWeight: number): Adjoint {
  const { direction, dampingRate, gradientByX, gradientByZ } = node;
  const { byVelocityX, byVelocityZ } = adjoint;
  const alongRate = dampingRate * projectVelocity(adjoint, direction) + lengthWeight;
  return {
    byX: -ROLLING_GRAVITY_MPS2 * projectVelocity(adjoint, gradientByX),
    byZ: -ROLLING_GRAVITY_MPS2 * projectVelocity(adjoint, gradientByZ),
    byVelocityX: adjoint.byX - dampingRate * byVelocityX + alongRate * direction.x,
    byVelocityZ: adjoint.byZ - dampingRate * byVelocityZ + alongRate * direction.z,
  };
}

/** The trapezoidal rule over time. */
function createWeights(roll: Roll, adjoints: readonly Adjoint[], scale: number): GradientWeight[] {
  return roll.map((state, index) => {
    const durationS = ((roll[index + 1] ?? state).timeS - (roll[index - 1] ?? state).timeS) / 2;
    return {
      x: state.x,
      z: state.z,
      weightX: scale * durationS * adjoints[index].byVelocityX,
      weightZ: scale * durationS * adjoints[index].byVelocityZ,
    };
  });
}

function projectVelocity(adjoint: Adjoint, vector: GroundPoint): number {
  return adjoint.byVelocityX * vector.x + adjoint.byVelocityZ * vector.z;
}

function addScaled(base: Adjoint, term: Adjoint, factor: number): Adjoint {
  return {
    byX: base.byX + factor * term.byX,
    byZ: base.byZ + factor * term.byZ,
    byVelocityX: base.byVelocityX + factor * term.byVelocityX,
    byVelocityZ: base.byVelocityZ + factor * term.byVelocityZ,
  };
}
