import type { ReactNode } from 'react';

import { AvailabilityProvider } from './AvailabilityContext';
import { LanguageProvider } from './LanguageProvider';
import { ServicesContext } from './ServicesContext';
import { SettingsProvider } from './SettingsContext';
import { ToastProvider } from './ToastContext';

import type { AppServices } from '~/services/AppServices';

interface AppProvidersProps {
  readonly services: AppServices;
  readonly children: ReactNode;
}

/** Renders `children` once the settings, the language and the sensor check are ready. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <SettingsProvider>
        <LanguageProvider>
          <AvailabilityProvider>
            <ToastProvider>{children}</ToastProvider>
          </AvailabilityProvider>
        </LanguageProvider>
      </SettingsProvider>
    </ServicesContext>
  );
}
