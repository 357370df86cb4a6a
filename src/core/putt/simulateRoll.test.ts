import { BALL, createGrid, createPlane } from './fixtures/testGreens';
import { getDecelerationMps2 } from './physics';
import { simulateRoll } from './simulateRoll';

const FLAT_GRID = createGrid(createPlane(0, 0), 4);
const HOLE = { x: 2, z: 0 };

function rollOnFlat(aimOffsetCm: number, speedAtHoleMps: number) {
  const speedMps = Math.sqrt(speedAtHoleMps ** 2 + 2 * getDecelerationMps2(10) * HOLE.x);
  return simulateRoll(FLAT_GRID, BALL, HOLE, 10, { aimOffsetCm, speedMps });
}

test('a ball from a Stimpmeter rolls the Stimp value in feet', () => {
  const { path } = simulateRoll(FLAT_GRID, BALL, HOLE, 10, { aimOffsetCm: 0, speedMps: 1.83 });
  expect(path[path.length - 1].x).toBeCloseTo(3.048, 3);
});

test.each([
  [0, 1.62, true],
  [0, 1.64, false],
  [2.7, 1.21, true],
  [2.7, 1.24, false],
  [5.5, 0.05, false],
])('at %d cm from the centre and %d m/s, isHoled is %s', (offsetCm, speedMps, expected) => {
  expect(rollOnFlat(offsetCm, speedMps).isHoled).toBe(expected);
});

test('a ball that stops short is closest where it rests', () => {
  const speedMps = Math.sqrt(2 * getDecelerationMps2(10) * 1.5);
  const roll = simulateRoll(FLAT_GRID, BALL, HOLE, 10, { aimOffsetCm: 0, speedMps });
  expect(roll.closestApproachM).toBeCloseTo(0.5, 3);
});

test('a ball that runs away down a steep slope ends outside the scan', () => {
  const grid = createGrid(createPlane(-5, 20), 4, 0.3);
  expect(simulateRoll(grid, BALL, HOLE, 14, { aimOffsetCm: 0, speedMps: 2 }).isWithinScan).toBe(
    false
  );
});
