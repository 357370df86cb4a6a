import { ScanController } from './ScanController';
import { createFakeServices } from '../../../dev/createFakeServices';

const HEATMAP = { mode: 'slope', heatSensitivity: 3 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function runPendingWork(promise?) {
  await jest.runAllTimersAsync();
  await promise;
}

async function startScan(mode = 'read') {
  const services = createFakeServices();
  const controller = new ScanController(services, mode);
  await controller.start();
  return { ...services, controller };
}

async function computeRead(mode = 'read', green = {}) {
  const scan = await startScan(mode);
  scan.scanner.emitCompleteScan(green);
  await runPendingWork(scan.controller.compute(10));
  return scan;
}

function getRead(controller) {
  return controller.getState().computation.outcome.read;
}

describe('scanning', () => {
  test('a failed start shows as failed tracking', async () => {
    const services = createFakeServices();
    services.scanner.shouldFailStart = true;
    const controller = new ScanController(services, 'read');
    await controller.start();
    expect(controller.getState().tracking).toBe('failed');
  });

  test('a second start keeps the running scan', async () => {
    const { controller, scanner } = await startScan();
    await controller.start();
    expect(scanner.startCount).toBe(1);
  });

  test('detections are ignored while tracking is lost', async () => {
    const { controller, scanner } = await startScan();
    scanner.emitTracking('lost');
    scanner.emitDetections('ball');
    expect(controller.getState().markers.ball).toBeNull();
  });

  test('a failed raycast places nothing and waits for another tap', async () => {
    const { controller, scanner } = await startScan();
    scanner.emitTracking('tracking');
    controller.setMarkingKind('ball');
    await controller.markAt(0.5, 0.5);
    expect(controller.getState()).toMatchObject({
      markers: { ball: null },
      markingKind: 'ball',
      hasTapMissed: true,
    });
  });

  test('compute does nothing below 70% coverage', async () => {
    const { controller } = await computeRead('read', { coveragePct: 50 });
    expect(controller.getState().computation).toBeNull();
  });

  test('detection pauses from the start of compute', async () => {
    const { controller, scanner } = await startScan();
    scanner.emitCompleteScan();
    const computation = controller.compute(10);
    expect(scanner.isDetectionEnabled).toBe(false);
    await runPendingWork(computation);
  });

  test('a closed controller draws nothing', async () => {
    const { controller, arScene } = await computeRead();
    await controller.close();
    await runPendingWork(controller.setHeatmap(HEATMAP));
    expect(arScene.layers.size).toBe(0);
  });

  test('stopping clears every overlay layer', async () => {
    const { controller, arScene } = await computeRead();
    controller.setHeatmap(HEATMAP);
    await runPendingWork(controller.stop());
    expect(arScene.layers.size).toBe(0);
  });

  test('stopping during compute cancels it', async () => {
    const { controller, scanner } = await startScan();
    scanner.emitCompleteScan();
    await runPendingWork(Promise.all([controller.compute(10), controller.stop()]));
    expect(controller.getState()).toMatchObject({ computation: null, isComputing: false });
  });
});

describe('a rejection of the scanner', () => {
  const error = new Error('Injected');

  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

  test('in compute becomes an outcome', async () => {
    const { controller, scanner } = await startScan();
    scanner.emitCompleteScan();
    jest.spyOn(scanner, 'estimateSurface').mockRejectedValue(error);
    await controller.compute(10);
    expect(controller.getState()).toMatchObject({
      isComputing: false,
      computation: { outcome: { status: 'inconsistentScan' } },
    });
  });

  test('in one refinement does not block the next', async () => {
    const { controller, scanner } = await computeRead();
    jest.spyOn(scanner, 'estimateSurface').mockRejectedValueOnce(error);
    await runPendingWork(scanner.emitMesh());
    await runPendingWork(scanner.emitMesh({ sideSlopePct: 3 }));
    expect(getRead(controller).result.sideSlopePct).toBeCloseTo(3);
  });

  test('in a raycast counts as a missed tap', async () => {
    const { controller, scanner } = await startScan();
    scanner.emitTracking('tracking');
    jest.spyOn(scanner, 'raycast').mockRejectedValue(error);
    controller.setMarkingKind('ball');
    await controller.markAt(0.5, 0.5);
    expect(controller.getState().hasTapMissed).toBe(true);
  });

  test('in stop does not reject a rescan', async () => {
    const { controller, scanner } = await startScan();
    jest.spyOn(scanner, 'stop').mockRejectedValue(error);
    await expect(controller.rescan()).resolves.toBeUndefined();
  });

  test('in the start of a stopped scan does not fail the next scan', async () => {
    const services = createFakeServices();
    jest.spyOn(services.scanner, 'start').mockRejectedValueOnce(error);
    const controller = new ScanController(services, 'read');
    await Promise.all([controller.start(), controller.rescan()]);
    expect(controller.getState().tracking).toBe('initializing');
  });
});

describe('a computed read', () => {
  test('follows a better surface', async () => {
    const { controller, scanner } = await computeRead();
    await runPendingWork(scanner.emitMesh({ sideSlopePct: 3 }));
    expect(getRead(controller).result.sideSlopePct).toBeCloseTo(3);
  });

  test('ignores a better surface once frozen', async () => {
    const { controller, scanner } = await computeRead();
    scanner.emitMesh({ sideSlopePct: 3 });
    await runPendingWork(controller.freezeRead());
    expect(getRead(controller).result.sideSlopePct).toBeCloseTo(2);
  });

  test('is not uploaded again for an unchanged surface', async () => {
    const { scanner, arScene } = await computeRead();
    const layer = arScene.layers.get('read');
    await runPendingWork(scanner.emitMesh());
    expect(arScene.layers.get('read')).toBe(layer);
  });

  test('replaces a failure once the scan allows it', async () => {
    const { controller, scanner } = await computeRead('read', { sideSlopePct: 9 });
    await runPendingWork(scanner.emitMesh({ sideSlopePct: 2 }));
    expect(controller.getState().computation.outcome.status).toBe('ok');
  });

  test('takes the last of overlapping Stimp changes', async () => {
    const { controller } = await computeRead();
    await runPendingWork(Promise.all([controller.changeStimp(12), controller.changeStimp(8)]));
    expect(getRead(controller).stimp).toBe(8);
  });

  test('keeps its numbers when the scan is reset', async () => {
    const { controller } = await computeRead();
    const read = getRead(controller);
    await controller.stop();
    expect(getRead(controller)).toBe(read);
  });

  test('is not drawn in the world frame of a later scan', async () => {
    const { controller, scanner, arScene } = await computeRead();
    await controller.stop();
    await controller.start();
    scanner.emitCompleteScan();
    await runPendingWork(controller.changeStimp(12));
    expect(arScene.layers.has('read')).toBe(false);
  });

  test('draws from the ball until the line is whole', async () => {
    const { controller, scanner, arScene } = await startScan();
    const setLayer = jest.spyOn(arScene, 'setLayer');
    scanner.emitCompleteScan();
    await runPendingWork(controller.compute(10));
    const indexCounts = setLayer.mock.calls
      .filter(([name, layer]) => name === 'read' && layer !== null)
      .map(([, layer]) => layer.mesh.indices.length);
    expect(indexCounts[0]).toBeLessThan(indexCounts.at(-1) / 2);
  });

  test('has no rolling ball when animation is off', async () => {
    const { controller, arScene } = await computeRead();
    controller.setAnimated(false);
    expect(arScene.layers.has('rollingBall')).toBe(false);
  });
});

describe('practice', () => {
  test('draws only the markers before the aim is submitted', async () => {
    const { controller, arScene } = await computeRead('practice');
    await runPendingWork(controller.setHeatmap(HEATMAP));
    expect([...arScene.layers.keys()]).toEqual(['markers']);
  });

  test('draws both lines after the aim is submitted', async () => {
    const { controller, arScene } = await computeRead('practice');
    controller.submitAim(getRead(controller), -10);
    expect([...arScene.layers.keys()]).toEqual(expect.arrayContaining(['read', 'guessPath']));
  });

  test('hides the line of the next putt again', async () => {
    const { controller, scanner, arScene } = await computeRead('practice');
    controller.submitAim(getRead(controller), -10);
    controller.startNextPutt();
    scanner.emitDetections('ball');
    await runPendingWork(controller.compute(10));
    expect([...arScene.layers.keys()]).toEqual(['markers']);
  });
});

describe('the next putt', () => {
  test('keeps the hole and drops the ball', async () => {
    const { controller } = await computeRead();
    controller.startNextPutt();
    expect(controller.getState().markers).toMatchObject({ ball: null, hole: { isPlaced: true } });
  });

  test('needs no confirmation after unbroken tracking', async () => {
    const { controller } = await computeRead();
    controller.startNextPutt();
    expect(controller.getState().needsHoleConfirmation).toBe(false);
  });

  test('needs the hole confirmed when tracking was lost over the result', async () => {
    const { controller, scanner } = await computeRead();
    scanner.emitTracking('lost');
    scanner.emitTracking('tracking');
    controller.startNextPutt();
    expect(controller.getState().needsHoleConfirmation).toBe(true);
  });

  test('needs the hole confirmed when tracking is lost before the new ball is found', async () => {
    const { controller, scanner } = await computeRead();
    controller.startNextPutt();
    scanner.emitTracking('relocalizing');
    expect(controller.getState().needsHoleConfirmation).toBe(true);
  });
});
