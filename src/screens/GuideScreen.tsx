import type { ReactNode } from 'react';

import type { RootScreenProps } from '~/navigation/types';
import { ScanGuide } from '~/views/guide/ScanGuide';

export function GuideScreen({ navigation }: RootScreenProps<'Guide'>): ReactNode {
  return <ScanGuide onDone={navigation.goBack} />;
}
