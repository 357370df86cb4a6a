import type { ReactNode } from 'react';

import { Screen } from './Screen';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

/** A `StatusMessage` that fills the screen, with its actions at the bottom. */
export function StatusScreen({ children, ...messageProps }: StatusMessageProps): ReactNode {
  return (
    <Screen footer={children}>
      <StatusMessage {...messageProps} />
    </Screen>
  );
}
