import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { HistoryRow } from './HistoryRow';
import { groupByDay } from './groupByDay';

import { Button } from '~/atoms/Button';
import { SectionTitle } from '~/atoms/SectionTitle';
import { QueryStatus } from '~/components/QueryStatus';
import { ScreenHeader } from '~/components/ScreenHeader';
import { ScrollContent } from '~/components/ScrollContent';
import { SegmentedControl } from '~/components/SegmentedControl';
import { StatusMessage } from '~/components/StatusMessage';
import { useAvailability } from '~/contexts/AvailabilityContext';
import type { SessionMode } from '~/core/session/types';
import { useFormat } from '~/hooks/useFormat';
import { useSessionList } from '~/hooks/useSessionList';
import { spacing } from '~/theme';

const FILTERS = ['all', 'read', 'practice'] as const;

export function HistoryView({ onBack }: { readonly onBack?: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const mode = filter === 'all' ? undefined : filter;
  const list = useSessionList(mode);
  const sections = useMemo(() => groupByDay(list.records), [list.records]);

  return (
    <>
      <ScreenHeader title={t('tabs.history')} onBack={onBack} />
      <SegmentedControl
        label={t('history.filter.label')}
        options={FILTERS.map((value) => ({ value, label: t(`history.filter.${value}`) }))}
        value={filter}
        onChange={setFilter}
        style={styles.filter}
      />
      {sections.length === 0 ? (
        <ScrollContent>
          <QueryStatus query={list}>
            <EmptyHistory mode={mode ?? 'read'} />
          </QueryStatus>
        </ScrollContent>
      ) : (
        <SectionList
          sections={sections}
          keyExtractor={({ session }) => session.id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <HistoryRow record={item} />
            </View>
          )}
          renderSectionHeader={({ section }) => (
            <View style={[styles.item, styles.inset]}>
              <SectionTitle title={format.day(section.day)} />
            </View>
          )}
          ListFooterComponent={<QueryStatus query={list} isCompact />}
          ListFooterComponentStyle={[styles.item, styles.inset]}
          stickySectionHeadersEnabled={false}
          onEndReached={list.loadMore}
        />
      )}
    </>
  );
}

function EmptyHistory({ mode }: { readonly mode: SessionMode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { availability } = useAvailability();
  return (
    <StatusMessage
      icon="golf"
      title={t(mode === 'practice' ? 'history.empty.practiceTitle' : 'history.empty.title')}
      body={t('history.empty.body')}>
      {availability !== 'noDepthSensor' && (
        <Button
          icon="crosshairs-gps"
          label={t('history.empty.scan')}
          onPress={() => navigation.navigate('Scan', { mode })}
        />
      )}
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  filter: { marginHorizontal: spacing.edge, marginBottom: spacing.sm },
  item: { paddingBottom: spacing.sm },
  inset: { paddingHorizontal: spacing.edge },
});
