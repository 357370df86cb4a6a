import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '~/components/Backdrop';
import { TabBar, type Tab } from '~/components/TabBar';
import { useBackButton } from '~/hooks/useBackButton';
import { HistoryView } from '~/views/history/HistoryView';
import { HomeView } from '~/views/home/HomeView';
import { ProgressView } from '~/views/progress/ProgressView';
import { SettingsView } from '~/views/settings/SettingsView';

export function MainScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const [tab, setTab] = useState<Tab>('home');
  useBackButton(() => setTab('home'), tab !== 'home');

  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      <Backdrop />
      <View style={styles.fill}>
        {/* Home stays mounted, so that its layout does not shift while its queries run again. */}
        <View style={tab === 'home' ? styles.fill : styles.hidden}>
          <HomeView onOpenHistory={() => setTab('history')} />
        </View>
        {tab === 'history' && <HistoryView />}
        {tab === 'progress' && <ProgressView />}
        {tab === 'settings' && <SettingsView />}
      </View>
      <TabBar activeTab={tab} onSelect={setTab} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
