import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { getSafeAreaInsets } from './safeArea';
import { App } from '../../App';

import type { AppServices } from '~/services/AppServices';
import { colors, spacing } from '~/theme';

/** The app under a drawn status bar and home indicator, which show what they would cover. */
export function PhonePage({ services }: { services: AppServices }): ReactElement {
  const { height } = useWindowDimensions();
  const insets = useMemo(() => getSafeAreaInsets(height), [height]);
  return (
    <SafeAreaInsetsContext.Provider value={insets}>
      <App services={services} />
      <View aria-hidden style={styles.systemBars}>
        <Text style={[styles.clock, { lineHeight: insets.top }]}>9:41</Text>
        {insets.bottom > 0 && <View style={styles.homeIndicator} />}
      </View>
    </SafeAreaInsetsContext.Provider>
  );
}

const styles = StyleSheet.create({
  systemBars: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  clock: { marginLeft: spacing.xxl, color: colors.text, fontSize: 14, fontWeight: '600' },
  homeIndicator: {
    alignSelf: 'center',
    width: 134,
    height: 5,
    marginBottom: spacing.sm,
    borderRadius: 3,
    backgroundColor: colors.text,
    opacity: 0.6,
  },
});
