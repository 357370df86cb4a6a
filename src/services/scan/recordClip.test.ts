import { recordClip } from './recordClip';
import { createFakeServices } from '../../../dev/createFakeServices';
import { createSampleSessions } from '../../../dev/sampleSessions';

const [record] = createSampleSessions(1, 1);
const sessionId = record.session.id;
const NEVER = new Promise(() => {});

async function createServicesWithSession() {
  const services = createFakeServices();
  await services.storage.sessions.save(record);
  return services;
}

function recordUntilStopped(services, onStarted = () => {}) {
  return recordClip(services, { sessionId, stopRequest: Promise.resolve(), onStarted });
}

test('a stop requested before the start still stores the clip', async () => {
  const services = await createServicesWithSession();
  const { clip } = await recordUntilStopped(services);
  expect((await services.storage.sessions.load(sessionId)).clips).toEqual([clip]);
});

test.each([
  ['timeLimit', 'timeLimit'],
  ['diskFull', 'diskFull'],
  ['background', null],
])('an automatic stop by %s stores the clip with the limit %s', async (cause, limit) => {
  const services = await createServicesWithSession();
  const onStarted = () => services.recorder.simulateAutoStop(cause);
  const outcome = await recordClip(services, { sessionId, stopRequest: NEVER, onStarted });
  expect(outcome).toMatchObject({ status: 'stored', limit });
});

test('an automatic stop that overtakes the requested one keeps the clip', async () => {
  const services = await createServicesWithSession();
  services.recorder.stop = async () => {
    services.recorder.simulateAutoStop('diskFull');
    return null;
  };
  expect((await recordUntilStopped(services)).status).toBe('stored');
});

test.each([
  ['consentRefused', 'consentRefused'],
  ['diskFull', 'noSpace'],
  ['failed', 'startFailed'],
])('the start result %s gives the status %s', async (startResult, status) => {
  const services = await createServicesWithSession();
  services.recorder.startResult = startResult;
  expect(await recordUntilStopped(services)).toEqual({ status });
});

test('a failed write can be retried', async () => {
  const services = await createServicesWithSession();
  services.keyValueStorage.shouldFailWrite = () => true;
  const failure = await recordUntilStopped(services);
  services.keyValueStorage.shouldFailWrite = () => false;
  expect((await failure.retry()).status).toBe('stored');
});
