import { parseArgs } from 'node:util';

import { getErrorMessage, runCommand } from './command';
import { detectInPhoto, type PhotoDetection } from '../photos/detectInPhoto';

const USAGE = 'Usage: npm run --silent detect -- <image>...';

function roundDetection({ kind, x, y, confidence }: PhotoDetection): PhotoDetection {
  return {
    kind,
    x: Number(x.toFixed(1)),
    y: Number(y.toFixed(1)),
    // Rounding up could lift a confidence over a reader's threshold.
    confidence: Math.floor(1000 * confidence) / 1000,
  };
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { help: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }
  for (const file of positionals) {
    try {
      const detections = await detectInPhoto(file);
      console.log(JSON.stringify({ file, detections: detections.map(roundDetection) }));
    } catch (cause) {
      // The other files keep their lines and their order.
      const error = getErrorMessage(cause);
      console.log(JSON.stringify({ file, detections: [], error }));
      console.error(error);
      process.exitCode = 1;
    }
  }
});
