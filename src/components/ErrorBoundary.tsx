import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusScreen } from './StatusScreen';

import { Button } from '~/atoms/Button';
import { useHideSplashScreen } from '~/hooks/useHideSplashScreen';

/** Replaces a tree that failed to render with a screen that mounts it again. */
export class ErrorBoundary extends Component<{ readonly children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <ErrorScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function ErrorScreen({ onRestart }: { readonly onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  useHideSplashScreen();
  return (
    <StatusScreen
      icon="alert-outline"
      tone="warning"
      title={t('crash.title')}
      body={t('crash.body')}>
      <Button label={t('crash.restart')} onPress={onRestart} />
    </StatusScreen>
  );
}
