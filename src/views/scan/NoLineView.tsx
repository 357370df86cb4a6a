import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Icon, type IconName } from '~/atoms/Icon';
import { CloseButton } from '~/components/hud/CloseButton';
import { HudLayout } from '~/components/hud/HudLayout';
import { HudPanel } from '~/components/hud/HudPanel';
import { NoticeList } from '~/components/hud/NoticeList';
import { StimpControl } from '~/components/hud/StimpControl';
import { useScan } from '~/contexts/ScanContext';
import type { ReadFailure } from '~/core/putt/types';
import { useAnnouncement } from '~/hooks/scan/useAnnouncement';
import { useDistanceLimitText } from '~/hooks/scan/useDistanceLimitText';
import { useMarkerLabels } from '~/hooks/scan/useMarkerLabels';
import { useBackButton } from '~/hooks/useBackButton';
import { useFormat } from '~/hooks/useFormat';
import { colors, spacing } from '~/theme';

/** A change of green speed can cause these failures, and can undo them. */
const STIMP_DEPENDENT_STATUSES: readonly ReadFailure['status'][] = [
  'slopeExceedsFriction',
  'pathOutOfBounds',
  'noSolution',
];

interface Explanation {
  readonly icon: IconName;
  readonly title: string;
  readonly body: string;
  readonly remedy: 'keepScanning' | 'changeMarks';
}

/** In practice, the wording withholds the slope and the side, which would give the read away. */
function useExplanation(failure: ReadFailure): Explanation {
  const { t } = useTranslation();
  const format = useFormat();
  const getDistanceLimitText = useDistanceLimitText();
  const isPractice = useScan().mode === 'practice';

  switch (failure.status) {
    case 'distanceTooShort':
    case 'distanceTooLong':
      return {
        icon: 'ruler',
        title: t('scan.guidance.distanceOutOfRange'),
        body: getDistanceLimitText(failure.distanceM),
        remedy: 'changeMarks',
      };
    case 'pathOutOfBounds':
      return {
        icon: 'arrow-expand-horizontal',
        title: t('outcome.pathOutOfBounds.title'),
        body: t(`outcome.pathOutOfBounds.${isPractice ? 'both' : failure.side}`),
        remedy: 'keepScanning',
      };
    case 'slopeExceedsFriction':
      return {
        icon: 'slope-downhill',
        title: t('outcome.slopeExceedsFriction.title'),
        body: isPractice
          ? t('outcome.slopeExceedsFriction.practiceBody')
          : t('outcome.slopeExceedsFriction.body', {
              slope: format.quantity(failure.slopePct, 'slope'),
              limit: format.quantity(failure.limitPct, 'slope'),
            }),
        remedy: 'changeMarks',
      };
    case 'insufficientCoverage':
    case 'inconsistentScan':
    case 'noSolution':
      return {
        icon: failure.status === 'noSolution' ? 'map-marker-question-outline' : 'walk',
        title: t(`outcome.${failure.status}.title`),
        body: t(`outcome.${failure.status}.body`),
        remedy: 'keepScanning',
      };
  }
}

/** Says why there is no line. The scan goes on, and a line replaces this view once there is one. */
export function NoLineView({ failure }: { readonly failure: ReadFailure }): ReactNode {
  const { t } = useTranslation();
  const { controller } = useScan();
  const { icon, title, body, remedy } = useExplanation(failure);
  useMarkerLabels();
  useAnnouncement(title);
  useBackButton(() => controller.resumeScanning());

  const actions = (
    <>
      <Button variant="secondary" label={t('scan.rescan')} onPress={() => controller.rescan()} />
      <Button label={t(`outcome.${remedy}`)} onPress={() => controller.resumeScanning()} />
    </>
  );

  return (
    <HudLayout topBar={<CloseButton />} notices={<NoticeList />}>
      <HudPanel footer={actions}>
        <View style={styles.message}>
          <View style={styles.emblem}>
            <Icon name={icon} size={26} color="warning" />
          </View>
          <View style={styles.text}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="muted">{body}</AppText>
          </View>
        </View>
        {STIMP_DEPENDENT_STATUSES.includes(failure.status) && <StimpControl />}
      </HudPanel>
    </HudLayout>
  );
}

const EMBLEM_SIZE = 48;

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.xs,
    paddingBottom: spacing.sm,
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: EMBLEM_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.warning,
  },
  text: { flex: 1, gap: spacing.xs },
});
