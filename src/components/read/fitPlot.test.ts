import { fitPlot } from './fitPlot';

const AREA = { width: 120, height: 60, padding: 10, maxLateralGain: 2 };
const BALL = { alongM: 0, rightM: 0 };
const HOLE = { alongM: 4, rightM: 0 };

it('centres a straight putt between the paddings', () => {
  const offsets = [BALL, HOLE];
  expect(offsets.map(fitPlot(offsets, AREA))).toEqual([
    { x: 10, y: 30 },
    { x: 110, y: 30 },
  ]);
});

it('draws a small break to the left upward, magnified by maxLateralGain', () => {
  const apex = { alongM: 2, rightM: -0.1 };
  const project = fitPlot([BALL, apex, HOLE], AREA);
  expect(project(BALL).y - project(apex).y).toBeCloseTo(5);
});

it('keeps a wide break inside the padding', () => {
  const apex = { alongM: 2, rightM: 3 };
  expect(fitPlot([BALL, apex, HOLE], AREA)(apex).y).toBeCloseTo(50);
});
