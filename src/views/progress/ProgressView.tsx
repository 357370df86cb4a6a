import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BiasCard } from './BiasCard';
import { TrendCard } from './TrendCard';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { Figure } from '~/atoms/Figure';
import { QueryStatus } from '~/components/QueryStatus';
import { ScreenHeader } from '~/components/ScreenHeader';
import { ScrollContent } from '~/components/ScrollContent';
import { StatusMessage } from '~/components/StatusMessage';
import { RadarChart } from '~/components/charts/RadarChart';
import { useProgress } from '~/hooks/useProgress';
import { spacing } from '~/theme';

export function ProgressView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useProgress();
  const { summary, bias } = progress;

  return (
    <>
      <ScreenHeader title={t('tabs.progress')} />
      <ScrollContent>
        {summary ? (
          <>
            <Card style={styles.radarCard}>
              <View style={styles.radarHeader}>
                <AppText role="heading" variant="label">
                  {t('progress.lastReads', { count: summary.averagedCount })}
                </AppText>
                <Figure
                  text={t('progress.average', { score: summary.averages.total })}
                  color="primary"
                />
              </View>
              <RadarChart scores={summary.averages} />
            </Card>
            <TrendCard trend={summary.trend} />
            <BiasCard bias={bias} />
            <Button
              variant="outline"
              label={t('progress.makeScorecard')}
              onPress={() => navigation.navigate('Scorecard')}
            />
          </>
        ) : (
          <QueryStatus query={progress}>
            <StatusMessage
              icon="chart-line"
              title={t('progress.empty.title')}
              body={t('progress.empty.body')}>
              <Button
                icon="bullseye-arrow"
                label={t('home.practice')}
                onPress={() => navigation.navigate('Scan', { mode: 'practice' })}
              />
            </StatusMessage>
          </QueryStatus>
        )}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  radarCard: { paddingVertical: spacing.md },
  radarHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
