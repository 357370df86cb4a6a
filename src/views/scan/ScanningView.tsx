import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '~/atoms/Button';
import { CloseButton } from '~/components/hud/CloseButton';
import { Crosshair } from '~/components/hud/Crosshair';
import { GuidancePanel } from '~/components/hud/GuidancePanel';
import { HeatmapControls } from '~/components/hud/HeatmapControls';
import { HudChip } from '~/components/hud/HudChip';
import { HudLayout } from '~/components/hud/HudLayout';
import { HudPanel } from '~/components/hud/HudPanel';
import { MarkingSurface } from '~/components/hud/MarkingSurface';
import { useScan } from '~/contexts/ScanContext';
import { useSettings } from '~/contexts/SettingsContext';
import type { MarkerKind } from '~/core/detection/types';
import { canCompute, getGuidance, type Guidance } from '~/core/scan/guidance';
import { getPlacedMarkers } from '~/core/scan/scanState';
import { useDistanceLimitText } from '~/hooks/scan/useDistanceLimitText';
import type { HeatmapControl } from '~/hooks/scan/useHeatmap';
import { useMarkerLabels } from '~/hooks/scan/useMarkerLabels';
import { useBackButton } from '~/hooks/useBackButton';
import { spacing } from '~/theme';

const WARNINGS: readonly Guidance[] = [
  'trackingLost',
  'relocalizing',
  'tapMissed',
  'distanceOutOfRange',
  'areaLimit',
  'steepTerrain',
  'inconsistentScan',
];

/** Guidance that scanning more cannot always resolve. */
const RESCAN_PROMPTS: readonly Guidance[] = ['relocalizing', 'areaLimit', 'inconsistentScan'];

const MARK_BUTTONS = {
  ball: { icon: 'golf-tee', labelKey: 'scan.markBall' },
  hole: { icon: 'flag-outline', labelKey: 'scan.markHole' },
} as const;

export function ScanningView({ heatmap }: { readonly heatmap: HeatmapControl }): ReactNode {
  const { t } = useTranslation();
  const { stimp } = useSettings().settings;
  const { mode, controller, state } = useScan();
  const guidance = getGuidance(state);
  const isMarking = state.markingKind !== null;
  useMarkerLabels();
  useBackButton(() => controller.setMarkingKind(null), isMarking);

  const computeButton = (
    <Button
      label={t('scan.compute')}
      isDisabled={!canCompute(state)}
      isBusy={state.isComputing}
      onPress={() => controller.compute(stimp)}
    />
  );

  return (
    <>
      {(isMarking || getPlacedMarkers(state.markers) === null) && <Crosshair />}
      {isMarking && <MarkingSurface onTap={(x, y) => controller.markAt(x, y)} />}
      <HudLayout
        topBar={
          <>
            <CloseButton />
            <ScanGuidance guidance={guidance} />
          </>
        }>
        {RESCAN_PROMPTS.includes(guidance) && (
          <View style={styles.chipRow}>
            <HudChip icon="refresh" label={t('scan.rescan')} onPress={() => controller.rescan()} />
          </View>
        )}
        {guidance === 'confirmHole' ? (
          <HudPanel>
            <Button label={t('scan.holeConfirmed')} onPress={() => controller.confirmHole()} />
            <Button
              variant="secondary"
              label={t('scan.holeMoved')}
              onPress={() => controller.rescan()}
            />
          </HudPanel>
        ) : (
          <HudPanel footer={computeButton}>
            {mode === 'read' && <HeatmapControls heatmap={heatmap} />}
            <View style={styles.markRow}>
              <MarkButton kind="ball" />
              <MarkButton kind="hole" />
            </View>
          </HudPanel>
        )}
      </HudLayout>
    </>
  );
}

function ScanGuidance({ guidance }: { readonly guidance: Guidance }): ReactNode {
  const { t } = useTranslation();
  const getDistanceLimitText = useDistanceLimitText();
  const { progress } = useScan().state;
  const corridor = progress?.corridor;

  function getDetail(): string | null {
    if (corridor && guidance === 'distanceOutOfRange')
      return getDistanceLimitText(corridor.distanceM);
    if (progress?.isAreaLimitReached && guidance !== 'areaLimit') return t('scan.areaLimit');
    if (corridor?.advice && guidance === 'ready') return t(`scan.advice.${corridor.advice}`);
    return null;
  }

  return (
    <GuidancePanel
      text={t(`scan.guidance.${guidance}`)}
      detail={getDetail()}
      isWarning={WARNINGS.includes(guidance)}
      coveragePct={corridor?.coveragePct ?? null}
    />
  );
}

function MarkButton({ kind }: { readonly kind: MarkerKind }): ReactNode {
  const { t } = useTranslation();
  const { controller, state } = useScan();
  const { icon, labelKey } = MARK_BUTTONS[kind];
  const isSelected = state.markingKind === kind;
  const isPlaced = state.markers[kind]?.isPlaced;
  return (
    <Button
      variant="secondary"
      icon={isPlaced ? 'check' : icon}
      label={t(labelKey)}
      accessibilityHint={isPlaced ? t('scan.markerPlaced') : undefined}
      isSelected={isSelected}
      isDisabled={state.isComputing}
      onPress={() => controller.setMarkingKind(isSelected ? null : kind)}
      style={styles.markButton}
    />
  );
}

const styles = StyleSheet.create({
  chipRow: { flexDirection: 'row', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  markRow: { flexDirection: 'row', gap: spacing.sm },
  markButton: { flexGrow: 1, flexShrink: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
});
