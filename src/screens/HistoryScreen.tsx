import type { ReactNode } from 'react';

import { Screen } from '~/components/Screen';
import type { RootScreenProps } from '~/navigation/types';
import { HistoryView } from '~/views/history/HistoryView';

/** History without the tab bar, for a phone without a depth sensor. */
export function HistoryScreen({ navigation }: RootScreenProps<'History'>): ReactNode {
  return (
    <Screen isScrollable={false}>
      <HistoryView onBack={navigation.goBack} />
    </Screen>
  );
}
