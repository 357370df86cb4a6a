import type { Random } from './random';

/**
 * Independent stationary first-order Gauss-Markov processes. The returned function advances them to
 * `timeS`, which must not decrease, and returns their values in an array that it reuses.
 */
export function createGaussMarkovProcesses(
  processCount: number,
  { sd, timeConstantS }: { readonly sd: number; readonly timeConstantS: number },
  random: Random
): (timeS: number) => Float64Array {
  const values = new Float64Array(processCount);
  let previousTimeS = -Infinity;
  return (timeS) => {
    const correlation = Math.exp((previousTimeS - timeS) / timeConstantS);
    const innovationSd = sd * Math.sqrt(1 - correlation * correlation);
    for (let index = 0; index < processCount; index++) {
      values[index] = correlation * values[index] + random.drawNormal(innovationSd);
    }
    previousTimeS = timeS;
    return values;
  };
}
