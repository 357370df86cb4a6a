import type { ReactNode } from 'react';

import { Screen } from './Screen';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

interface StatusScreenProps extends StatusMessageProps {
  readonly header?: ReactNode;
}

/** A `StatusMessage` that fills the screen, with its actions at the bottom. */
export function StatusScreen({ header, children, ...messageProps }: StatusScreenProps): ReactNode {
  return (
    <Screen header={header} footer={children}>
      <StatusMessage {...messageProps} />
    </Screen>
  );
}
