import type { ReactNode } from 'react';

import { Screen } from '~/components/Screen';
import type { RootScreenProps } from '~/navigation/types';
import { SettingsView } from '~/views/settings/SettingsView';

/** Settings without the tab bar, for a phone without a depth sensor. */
export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  return (
    <Screen isScrollable={false}>
      <SettingsView onBack={navigation.goBack} />
    </Screen>
  );
}
