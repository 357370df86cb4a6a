import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/createFakeServices';
import { pressControl, renderUi } from '../../dev/testing/renderUi';

import { RootNavigator } from '~/navigation/RootNavigator';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function denyCamera() {
  const services = await renderUi(<RootNavigator />, createFakeServices());
  services.cameraPermission.promptAnswer = 'denied';
  await pressControl('I understand');
  return services;
}

it('requests the camera only after the notice is accepted', async () => {
  const { cameraPermission } = await renderUi(<RootNavigator />, createFakeServices());
  expect(cameraPermission.requestCount).toBe(0);
  await pressControl('I understand');
  expect(cameraPermission.requestCount).toBe(1);
});

it('stores the acceptance', async () => {
  const { storage } = await renderUi(<RootNavigator />, createFakeServices());
  await pressControl('I understand');
  expect(await storage.settings.load()).toMatchObject({ competitionNoticeAccepted: true });
});

it('links to the system settings after a denial', async () => {
  const { lifecycle } = await denyCamera();
  await pressControl('Open phone settings');
  expect(lifecycle.systemSettingsOpenCount).toBe(1);
});

it('opens Home without the permission', async () => {
  await denyCamera();
  await pressControl('Not now');
  expect(await screen.findByRole('button', { name: 'Read a putt' })).toBeOnTheScreen();
});

it('opens Home when the golfer returns with the permission', async () => {
  const { cameraPermission, lifecycle } = await denyCamera();
  cameraPermission.status = 'granted';
  await act(async () => lifecycle.emitForeground());
  expect(await screen.findByRole('button', { name: 'Read a putt' })).toBeOnTheScreen();
});

it('blocks a phone that turns out unsupported after the permission', async () => {
  const services = createFakeServices();
  services.scanner.availability = 'needsCameraPermission';
  await renderUi(<RootNavigator />, services);
  services.scanner.availability = 'noDepthSensor';
  await pressControl('I understand');
  expect(await screen.findByText('This phone has no depth sensor')).toBeOnTheScreen();
});
