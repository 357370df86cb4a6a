import type { ReadOutcome } from '../putt/types';

/** The Result card shows whole centimetres, so smaller changes would only make the line shimmer. */
const MIN_VISIBLE_CHANGE_CM = 0.5;
const MIN_UNCERTAINTY_CHANGE_SHARE = 0.15;
/** An aim that moved by less than this share of its own uncertainty is the same read. */
const MIN_AIM_CHANGE_SHARE = 0.5;

/** Whether an outcome from more scanning differs enough to replace the one on screen. */
export function shouldReplaceOutcome(shown: ReadOutcome, refined: ReadOutcome): boolean {
  if (shown.status !== 'ok') {
    return true;
  }
  if (refined.status !== 'ok') {
    // Only contradicting frames withdraw a line that the golfer has already seen.
    return refined.status === 'inconsistentScan';
  }
  const before = shown.read.result;
  const after = refined.read.result;
  const isBeyondShare = (changeCm: number, share: number): boolean =>
    Math.abs(changeCm) > Math.max(MIN_VISIBLE_CHANGE_CM, share * after.aimUncertaintyCm);
  return (
    isBeyondShare(after.aimOffsetCm - before.aimOffsetCm, MIN_AIM_CHANGE_SHARE) ||
    isBeyondShare(after.aimUncertaintyCm - before.aimUncertaintyCm, MIN_UNCERTAINTY_CHANGE_SHARE)
  );
}
