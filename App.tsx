import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { iconFontAsset } from '~/atoms/Icon';
import { ErrorBoundary } from '~/components/ErrorBoundary';
import { ToastHost } from '~/components/ToastHost';
import { AppProviders } from '~/contexts/AppProviders';
import { fontAssets } from '~/i18n/fontAssets';
import { RootNavigator } from '~/navigation/RootNavigator';
import type { AppServices } from '~/services/AppServices';
import { colors } from '~/theme';

// The first screen hides it; see useHideSplashScreen.
preventAutoHideAsync();

/** The entry point supplies `services` and a `SafeAreaProvider`. */
export function App({ services }: { readonly services: AppServices }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAsset });

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <KeyboardProvider>
        {/* After a font error the app is still usable in the system's font. */}
        {(areFontsLoaded || fontError !== null) && (
          <ErrorBoundary>
            <AppProviders services={services}>
              <RootNavigator />
              <ToastHost />
            </AppProviders>
          </ErrorBoundary>
        )}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
