import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HomeArtwork } from './HomeArtwork';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { cardStyle } from '~/atoms/Card';
import { Figure } from '~/atoms/Figure';
import { Touchable } from '~/atoms/Touchable';
import { ScrollContent } from '~/components/ScrollContent';
import { SessionRow } from '~/components/SessionRow';
import { Sheet } from '~/components/Sheet';
import { StimpStepper } from '~/components/StimpStepper';
import { Wordmark } from '~/components/Wordmark';
import { useSettings } from '~/contexts/SettingsContext';
import { useFormat } from '~/hooks/useFormat';
import { useRecentSessionCount } from '~/hooks/useRecentSessionCount';
import { useRecentSessions } from '~/hooks/useRecentSessions';
import { useSaveSettings } from '~/hooks/useSaveSettings';
import { spacing } from '~/theme';

export function HomeView({ onOpenHistory }: { readonly onOpenHistory: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { stimp } = useSettings().settings;
  const saveSettings = useSaveSettings();
  const { count, status } = useRecentSessionCount();
  const latestRecord = useRecentSessions({ limit: 1 }).records.at(0);
  const [isStimpSheetVisible, setIsStimpSheetVisible] = useState(false);

  return (
    <ScrollContent>
      <View style={styles.hero}>
        <HomeArtwork />
        <View style={styles.brand}>
          <Wordmark fontSize={38} />
          <AppText color="muted" isCentered>
            {t('home.tagline')}
          </AppText>
        </View>
      </View>
      <Button
        size="large"
        icon="crosshairs-gps"
        label={t('home.readPutt')}
        onPress={() => navigation.navigate('Scan', { mode: 'read' })}
      />
      <Button
        size="large"
        variant="outline"
        icon="bullseye-arrow"
        label={t('home.practice')}
        onPress={() => navigation.navigate('Scan', { mode: 'practice' })}
      />
      <View style={styles.tiles}>
        <StatTile
          name={t('settings.greenSpeed')}
          value={format.stimp(stimp)}
          onPress={() => setIsStimpSheetVisible(true)}
        />
        <StatTile
          name={t('home.lastWeek')}
          value={status === 'ready' ? t('home.sessionCount', { count }) : '–'}
          onPress={onOpenHistory}
        />
      </View>
      {latestRecord && (
        <SessionRow
          record={latestRecord}
          isDayShown
          onPress={() =>
            navigation.navigate('SessionDetail', { sessionId: latestRecord.session.id })
          }
        />
      )}
      <Sheet
        isVisible={isStimpSheetVisible}
        title={t('settings.greenSpeed')}
        onClose={() => setIsStimpSheetVisible(false)}>
        <AppText color="muted">{t('home.stimpHint')}</AppText>
        <View style={styles.stepper}>
          <StimpStepper value={stimp} onChange={(value) => saveSettings({ stimp: value })} />
        </View>
        <Button label={t('common.done')} onPress={() => setIsStimpSheetVisible(false)} />
      </Sheet>
    </ScrollContent>
  );
}

interface StatTileProps {
  readonly name: string;
  readonly value: string;
  readonly onPress: () => void;
}

function StatTile({ name, value, onPress }: StatTileProps): ReactNode {
  return (
    <Touchable aria-label={`${name}, ${value}`} onPress={onPress} style={[cardStyle, styles.tile]}>
      <AppText variant="caption" color="muted">
        {name}
      </AppText>
      <Figure text={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.md },
  brand: { alignItems: 'center' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '46%',
    justifyContent: 'space-between',
    gap: 2,
    paddingVertical: spacing.md,
  },
  stepper: { alignSelf: 'center', width: 200, paddingVertical: spacing.md },
});
