import { getGuess, selectRecentAttempts } from './attempt';
import type { ReadValues } from '../putt/types';
import type { SessionRecord } from '../session/types';
import { computeMean } from '../statistics';

export type BiasTopic =
  /** The aim on all breaking putts. */
  | 'break'
  /** The aim on putts that break in that direction. */
  | 'leftToRight'
  | 'rightToLeft'
  | 'sideSlope'
  /** The front/back slope on putts in that direction. */
  | 'uphill'
  | 'downhill'
  | 'distance';

export interface Bias {
  readonly topic: BiasTopic;
  /** `under`: too little break, too little slope or too short. */
  readonly direction: 'under' | 'over';
  /** The mean error as a share of the actual value. A positive integer. */
  readonly sizePct: number;
  /** The attempts that the finding rests on. */
  readonly sampleCount: number;
}

const TOPICS: [BiasTopic, keyof ReadValues, (actual: number) => boolean][] = [
  ['break', 'aimOffsetCm', (actual) => Math.abs(actual) >= 5],
  ['leftToRight', 'aimOffsetCm', (actual) => actual <= -5],
  ['rightToLeft', 'aimOffsetCm', (actual) => actual >= 5],
  ['sideSlope', 'sideSlopePct', (actual) => Math.abs(actual) >= 0.5],
  ['uphill', 'frontBackSlopePct', (actual) => actual >= 0.5],
  ['downhill', 'frontBackSlopePct', (actual) => actual <= -0.5],
  ['distance', 'distanceM', () => true],
];

/** `records` is newest first. Returns null while the evidence supports no bias. */
export function findStrongestBias(records: readonly SessionRecord[]): Bias | null {
  let strongest: Bias | null = null;
  let strongestT = 3.5;
  for (const [topic, field, isIncluded] of TOPICS) {
    const errors = selectRecentAttempts(records)
      .filter(({ result }) => isIncluded(result[field]))
      .map(({ result, attempt }) => getGuess(attempt)[field] / result[field] - 1);
    const mean = computeMean(errors);
    const variance = computeMean(errors.map((error) => (error - mean) ** 2));
    const t = Math.abs(mean) / Math.sqrt(variance / (errors.length - 1));
    if (errors.length >= 5 && Math.abs(mean) >= 0.05 && t > strongestT) {
      strongestT = t;
      const sizePct = Math.round(100 * Math.abs(mean));
      strongest = {
        topic,
        direction: mean < 0 ? 'under' : 'over',
        sizePct,
        sampleCount: errors.length,
      };
    }
  }
  return strongest;
}
