import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { createFakeServices, type FakeServices } from '../createFakeServices';

import { ToastHost } from '~/components/ToastHost';
import { AppProviders } from '~/contexts/AppProviders';
import type { SessionRecord } from '~/core/session/types';
import { createDefaultSettings } from '~/core/settings/settings';

/** A metric phone that is past the first launch, with `records` in its storage. */
export async function createReadyServices(
  records: readonly SessionRecord[] = []
): Promise<FakeServices> {
  const services = createFakeServices();
  services.cameraPermission.status = 'granted';
  await services.storage.settings.save({
    ...createDefaultSettings('metric'),
    competitionNoticeAccepted: true,
  });
  for (const record of records) {
    await services.storage.sessions.save(record);
  }
  return services;
}

/** Renders `ui` inside the app's providers, and waits until they are ready. */
export async function renderUi(ui: ReactNode, services?: FakeServices): Promise<FakeServices> {
  const activeServices = services ?? (await createReadyServices());
  render(
    <AppProviders services={activeServices}>
      {ui}
      <ToastHost />
    </AppProviders>
  );
  await act(async () => {});
  return activeServices;
}

/** Presses the control once it has appeared, and lets the promises that it starts settle. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
