import { registerRootComponent } from 'expo';

import { DesktopPage } from './preview/DesktopPage';
import { PhonePage } from './preview/PhonePage';
import { createPreviewServices } from './preview/createPreviewServices';
import { isScenarioName, SCENARIOS } from './preview/scenarios';

/** Room for the phone and the scenario picker. The phone's own frame is narrower. */
const MIN_DESKTOP_WIDTH = 740;

const scenarioName = new URLSearchParams(window.location.search).get('scenario') ?? 'default';
if (!isScenarioName(scenarioName)) {
  throw new Error(`Unknown scenario "${scenarioName}". Use one of: ${Object.keys(SCENARIOS)}`);
}

if (window.innerWidth >= MIN_DESKTOP_WIDTH) {
  registerRootComponent(() => <DesktopPage scenarioName={scenarioName} />);
} else {
  createPreviewServices(SCENARIOS[scenarioName]).then((services) =>
    registerRootComponent(() => <PhonePage services={services} />)
  );
}
