import { subDays } from 'date-fns/subDays';

import { createFormat } from './createFormat';
import { i18n } from './i18n';

const t = i18n.getFixedT('en');
const metric = createFormat(t, 'en-GB', 'metric');
const imperial = createFormat(t, 'en-US', 'imperial');

it('keeps the trailing zero of a distance', () => {
  expect(metric.quantity(4, 'distance')).toBe('4.0 m');
});

it('converts a distance to feet', () => {
  expect(imperial.quantity(3.048, 'distance')).toBe('10.0 ft');
});

it("uses the locale's decimal separator", () => {
  expect(createFormat(t, 'de', 'metric').quantityNumber(4.24, 'distance')).toBe('4,2');
});

it.each([
  [-41.2, '41 cm left'],
  [8, '8 cm right'],
  [-0.4, 'Straight'],
])('formats an aim of %d cm as "%s"', (aimOffsetCm, expected) => {
  expect(metric.aim(aimOffsetCm)).toBe(expected);
});

it('shows half inches of aim', () => {
  expect(imperial.aim(-3.81)).toBe('1.5 in left');
});

it.each([
  [0, 'Centre of the cup'],
  [5.4, 'Right edge'],
  [-10, '1 ball outside left'],
  [-41, '3 cups outside left'],
])('words an aim of %d cm as "%s"', (aimOffsetCm, expected) => {
  expect(metric.aimWords(aimOffsetCm)).toBe(expected);
});

it.each([
  [1.44, '1.4% uphill'],
  [-2, '2.0% downhill'],
  [-0.04, '0.0% level'],
])('formats a front/back slope of %d as "%s"', (slopePct, expected) => {
  expect(metric.frontBack(slopePct)).toBe(expected);
});

it('says that a positive side slope falls right', () => {
  expect(metric.sideSlope(2.1)).toBe('2.1% falls right');
});

it('names the previous day', () => {
  expect(metric.day(subDays(new Date(), 1))).toBe('Yesterday');
});

it('includes the year of a day in an earlier year', () => {
  expect(metric.day(new Date(2020, 0, 7))).toBe('7 January 2020');
});
