import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '~/atoms/AppText';
import { Icon, type IconName } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { colors, createGlow, spacing } from '~/theme';

const TABS = ['home', 'history', 'progress', 'settings'] as const;

export type Tab = (typeof TABS)[number];

const TAB_ICONS: Record<Tab, IconName> = {
  home: 'home-variant-outline',
  history: 'history',
  progress: 'chart-line',
  settings: 'cog-outline',
};

interface TabBarProps {
  readonly activeTab: Tab;
  readonly onSelect: (tab: Tab) => void;
}

export function TabBar({ activeTab, onSelect }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => {
        const isActive = tab === activeTab;
        const color = isActive ? 'primary' : 'muted';
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-label={t(`tabs.${tab}`)}
            aria-selected={isActive}
            onPress={() => onSelect(tab)}
            style={styles.tab}>
            {isActive && <View style={styles.indicator} />}
            <Icon name={TAB_ICONS[tab]} size={24} color={color} />
            <AppText variant="micro" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(`tabs.${tab}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: spacing.sm },
  indicator: {
    position: 'absolute',
    top: -2,
    width: 36,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.primary,
    boxShadow: createGlow(colors.primary, 10),
  },
});
