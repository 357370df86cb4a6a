import { parseArgs } from 'node:util';

import { runCommand } from './command';
import { replayRecordings } from '../recording/replayRecordings';

const USAGE = 'Usage: npm run --silent replay -- [--persist-calibration] <recording_directory>...';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: {
      'persist-calibration': { type: 'boolean', default: false },
      help: { type: 'boolean', default: false },
    },
    allowPositionals: true,
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }
  await replayRecordings(positionals, values['persist-calibration'], (report) =>
    console.log(JSON.stringify(report))
  );
});
