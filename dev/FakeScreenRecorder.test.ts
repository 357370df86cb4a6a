import { FakeScreenRecorder } from './FakeScreenRecorder';
import { FakeFileStorage } from './FakeStorage';

async function startRecorder() {
  const files = new FakeFileStorage();
  const recorder = new FakeScreenRecorder(files);
  const onAutoStop = jest.fn();
  recorder.onAutoStop(onAutoStop);
  await recorder.start();
  return { files, recorder, onAutoStop };
}

test('stop returns a file that exists', async () => {
  const { files, recorder } = await startRecorder();
  const recording = await recorder.stop();
  expect([...files.contents.keys()]).toEqual([recording?.fileUri]);
});

test('the time limit ends the recording and reports it once', async () => {
  const { recorder, onAutoStop } = await startRecorder();
  recorder.advanceTime(75);
  expect(onAutoStop.mock.calls).toMatchObject([[{ durationS: 60, diskFull: false }]]);
  expect(await recorder.stop()).toBeNull();
});

test('a full disk reports the partial clip', async () => {
  const { recorder, onAutoStop } = await startRecorder();
  recorder.advanceTime(7);
  recorder.simulateAutoStop('diskFull');
  expect(onAutoStop.mock.calls).toMatchObject([[{ durationS: 7, diskFull: true }]]);
});
