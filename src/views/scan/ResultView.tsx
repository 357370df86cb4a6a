import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '~/atoms/Button';
import { IconButton } from '~/atoms/IconButton';
import { Toggle } from '~/atoms/Toggle';
import { CloseButton } from '~/components/hud/CloseButton';
import { FollowUpChips } from '~/components/hud/FollowUpChips';
import { HeatmapControls } from '~/components/hud/HeatmapControls';
import { HudLayout } from '~/components/hud/HudLayout';
import { NoticeList } from '~/components/hud/NoticeList';
import { RecordedClipSheet } from '~/components/hud/RecordedClipSheet';
import { RecordingTimer } from '~/components/hud/RecordingTimer';
import { ResultCard } from '~/components/hud/ResultCard';
import { SaveButton } from '~/components/hud/SaveButton';
import { StimpChip } from '~/components/hud/StimpChip';
import { StimpControl } from '~/components/hud/StimpControl';
import { useScan } from '~/contexts/ScanContext';
import type { PuttRead } from '~/core/putt/types';
import { getAnchoredRead } from '~/core/scan/scanState';
import { useClipRecording } from '~/hooks/scan/useClipRecording';
import type { HeatmapControl } from '~/hooks/scan/useHeatmap';
import { useReadLabels } from '~/hooks/scan/useReadLabels';
import type { ReadSession } from '~/hooks/scan/useReadSession';
import { useBackButton } from '~/hooks/useBackButton';
import { useRowWrap } from '~/hooks/useRowWrap';
import { spacing } from '~/theme';

const ACTION_HEIGHT = 48;

/** One opens at a time, so that the line stays visible. */
type Panel = 'stimp' | 'heatmap' | 'details';

interface ResultViewProps {
  readonly read: PuttRead;
  readonly session: ReadSession;
  readonly heatmap: HeatmapControl;
  readonly onBack: () => void;
  readonly onRescan: () => void;
  readonly onNextPutt: () => void;
}

export function ResultView({
  read,
  session,
  heatmap,
  onBack,
  onRescan,
  onNextPutt,
}: ResultViewProps): ReactNode {
  const { t } = useTranslation();
  const { mode, state } = useScan();
  const [openPanel, setOpenPanel] = useState<Panel | null>(null);
  const recording = useClipRecording(() => session.save());
  const actionRow = useRowWrap(ACTION_HEIGHT);
  const isAnchored = getAnchoredRead(state) !== null;
  const isRecordingOn = recording.status !== 'idle';
  useReadLabels(session.record?.attempt?.aimTrial ?? null);
  useBackButton(openPanel === null ? onBack : () => setOpenPanel(null));

  function togglePanel(panel: Panel): void {
    setOpenPanel(openPanel === panel ? null : panel);
  }

  const topBar = (
    <>
      {mode === 'read' ? (
        <CloseButton />
      ) : (
        <IconButton icon="chevron-left" variant="hud" label={t('common.back')} onPress={onBack} />
      )}
      {recording.status === 'recording' && <RecordingTimer />}
      <View style={styles.spacer} />
      <StimpChip
        stimp={read.stimp}
        isExpanded={openPanel === 'stimp'}
        isDisabled={mode === 'practice'}
        onPress={() => togglePanel('stimp')}
      />
      <IconButton
        icon="layers-outline"
        variant="hud"
        color="primary"
        label={t('scan.heatmap.title')}
        isSelected={openPanel === 'heatmap'}
        isDisabled={!isAnchored}
        onPress={() => togglePanel('heatmap')}
      />
    </>
  );

  const actions = (
    <View onLayout={actionRow.onLayout} style={styles.actions}>
      <Toggle
        label={t('recording.record')}
        tone="danger"
        isCompact={actionRow.hasWrapped}
        isOn={isRecordingOn}
        isDisabled={!isAnchored && !isRecordingOn}
        onChange={recording.setIsOn}
      />
      {actionRow.hasWrapped ? (
        <IconButton
          icon="refresh"
          variant="outline"
          label={t('scan.rescan')}
          onPress={onRescan}
          style={styles.iconAction}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('scan.rescan')}
          onPress={onRescan}
          style={styles.action}
        />
      )}
      <SaveButton session={session} style={styles.action} />
    </View>
  );

  // The controls take the place of the actions, so that the card covers no more of the green.
  const controls = (
    <View style={styles.controls}>
      <View style={styles.control}>
        {openPanel === 'stimp' ? <StimpControl /> : <HeatmapControls heatmap={heatmap} />}
      </View>
      <IconButton
        icon="check"
        label={t('common.done')}
        color="primary"
        onPress={() => setOpenPanel(null)}
      />
    </View>
  );

  return (
    <HudLayout topBar={topBar} notices={<NoticeList />}>
      {openPanel !== 'details' && (
        <FollowUpChips session={session} isRecording={isRecordingOn} onNextPutt={onNextPutt} />
      )}
      <ResultCard
        result={read.result}
        isExpanded={openPanel === 'details'}
        onExpandedChange={(isExpanded) => setOpenPanel(isExpanded ? 'details' : null)}
        footer={openPanel === 'stimp' || openPanel === 'heatmap' ? controls : actions}
      />
      <RecordedClipSheet storedClip={recording.storedClip} onClose={recording.dismissClip} />
    </HudLayout>
  );
}

const styles = StyleSheet.create({
  spacer: { flex: 1, pointerEvents: 'none' },
  controls: {
    minHeight: ACTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  control: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  action: { flexGrow: 1, minHeight: ACTION_HEIGHT },
  iconAction: { width: ACTION_HEIGHT, height: ACTION_HEIGHT },
});
