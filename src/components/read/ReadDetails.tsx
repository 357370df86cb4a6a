import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ElevationProfile } from './ElevationProfile';
import { EntryClock } from './EntryClock';
import { SlopeByThirds } from './SlopeByThirds';

import { AppText } from '~/atoms/AppText';
import { Divider } from '~/atoms/Divider';
import { Figure } from '~/atoms/Figure';
import type { ReadResult } from '~/core/putt/types';
import { useFormat } from '~/hooks/useFormat';
import { spacing } from '~/theme';

/** What a read holds beyond `ReadSummary`: entry point, margin, slope by thirds and elevation. */
export function ReadDetails({ result }: { readonly result: ReadResult }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { min, max } = result.aimOffsetRangeCm;

  return (
    <View style={styles.details}>
      <View accessible style={styles.entry}>
        <View style={styles.entryText}>
          <AppText variant="caption" color="muted">
            {t('details.entry')}
          </AppText>
          <Figure text={t('details.entryClock', { hour: result.entryClockHour })} />
          <AppText variant="caption" color="muted">
            {t('details.entryCaption')}
          </AppText>
        </View>
        <EntryClock hour={result.entryClockHour} />
      </View>
      <Divider />
      <View accessible>
        <AppText variant="caption" color="muted">
          {t('details.margin')}
        </AppText>
        <Figure text={t('details.marginWidth', { amount: format.quantity(max - min, 'offset') })} />
        <AppText variant="captionStrong">{`${format.aim(min)} – ${format.aim(max)}`}</AppText>
        <AppText variant="caption" color="muted">
          {t('details.marginCaption')}
        </AppText>
      </View>
      <Divider />
      <SlopeByThirds slopesPct={result.sideSlopeByThirdPct} />
      <Divider />
      <ElevationProfile heightsCm={result.elevationProfileCm} />
      <Divider />
      <AppText variant="caption" color="muted">
        {t('details.aimVersusBreak')}
      </AppText>
      <AppText variant="caption" color="muted">
        {t('details.paceVersusEffective')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  entryText: { flex: 1 },
});
