import { shouldReplaceOutcome } from './refinement';

function createOutcome(aimOffsetCm, aimUncertaintyCm) {
  return { status: 'ok', read: { result: { aimOffsetCm, aimUncertaintyCm } } };
}

const shown = createOutcome(-30, 8);

test('a change well within the uncertainty keeps the shown read', () => {
  expect(shouldReplaceOutcome(shown, createOutcome(-32, 7.8))).toBe(false);
});

test('a narrower interval replaces the shown read', () => {
  expect(shouldReplaceOutcome(shown, createOutcome(-30, 5))).toBe(true);
});

test('an aim that moved by most of the uncertainty replaces the shown read', () => {
  expect(shouldReplaceOutcome(shown, createOutcome(-36, 8))).toBe(true);
});

test('a path that now leaves the scan keeps the shown read', () => {
  expect(shouldReplaceOutcome(shown, { status: 'pathOutOfBounds', side: 'left' })).toBe(false);
});

test('an inconsistent scan withdraws the shown read', () => {
  expect(shouldReplaceOutcome(shown, { status: 'inconsistentScan' })).toBe(true);
});

test('a read replaces a failure', () => {
  expect(shouldReplaceOutcome({ status: 'noSolution' }, shown)).toBe(true);
});
