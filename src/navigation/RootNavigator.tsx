import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { RootStackParamList } from './types';

import { useAvailability } from '~/contexts/AvailabilityContext';
import { useSettings } from '~/contexts/SettingsContext';
import { useHideSplashScreen } from '~/hooks/useHideSplashScreen';
import { FirstLaunchScreen } from '~/screens/FirstLaunchScreen';
import { GuideScreen } from '~/screens/GuideScreen';
import { HistoryScreen } from '~/screens/HistoryScreen';
import { LanguageScreen } from '~/screens/LanguageScreen';
import { MainScreen } from '~/screens/MainScreen';
import { ScanScreen } from '~/screens/ScanScreen';
import { ScorecardScreen } from '~/screens/ScorecardScreen';
import { SessionDetailScreen } from '~/screens/SessionDetailScreen';
import { SettingsScreen } from '~/screens/SettingsScreen';
import { UnsupportedScreen } from '~/screens/UnsupportedScreen';
import { colors } from '~/theme';

const Stack = createStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

/** Registers only the routes that the phone and the launch stage allow. The first is the root. */
export function RootNavigator(): ReactNode {
  const isSupported = useAvailability().availability !== 'noDepthSensor';
  const { competitionNoticeAccepted } = useSettings().settings;
  const isMotionReduced = useReducedMotion();
  useHideSplashScreen();

  // First launch outlasts the acceptance of the notice, and starts again when all data is deleted.
  const [isFirstLaunch, setIsFirstLaunch] = useState(false);
  if (!competitionNoticeAccepted && !isFirstLaunch) {
    setIsFirstLaunch(true);
  }

  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : 'default',
        }}>
        {!isSupported && (
          <>
            <Stack.Screen name="Unsupported" component={UnsupportedScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        )}
        {isSupported && isFirstLaunch && (
          <Stack.Screen name="FirstLaunch">
            {() => <FirstLaunchScreen onDone={() => setIsFirstLaunch(false)} />}
          </Stack.Screen>
        )}
        {isSupported && !isFirstLaunch && (
          <>
            <Stack.Screen name="Main" component={MainScreen} />
            {/* An edge swipe must not end a scan by accident. */}
            <Stack.Screen name="Scan" component={ScanScreen} options={{ gestureEnabled: false }} />
            <Stack.Screen name="Scorecard" component={ScorecardScreen} />
          </>
        )}
        {/* A new key drops these routes, which would otherwise remain without a root under them. */}
        <Stack.Group navigationKey={isSupported ? `firstLaunch:${isFirstLaunch}` : 'unsupported'}>
          <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="Guide" component={GuideScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
