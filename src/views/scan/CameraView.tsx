import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoLineView } from './NoLineView';
import { PracticeView } from './PracticeView';
import { ReadView } from './ReadView';
import { ScanBlockedView } from './ScanBlockedView';
import { ScanningView } from './ScanningView';

import { DiscardDialog } from '~/components/hud/DiscardDialog';
import { ScanContext, useScan } from '~/contexts/ScanContext';
import { useServices } from '~/contexts/ServicesContext';
import { useSettings } from '~/contexts/SettingsContext';
import { isGuessEdited } from '~/core/guess/guessDraft';
import type { SessionMode } from '~/core/session/types';
import { useDiscardGuard } from '~/hooks/scan/useDiscardGuard';
import { useGuessForm, type GuessForm } from '~/hooks/scan/useGuessForm';
import { useHeatmap } from '~/hooks/scan/useHeatmap';
import { useScanHaptics } from '~/hooks/scan/useScanHaptics';
import { useScanLifecycle } from '~/hooks/scan/useScanLifecycle';
import { colors } from '~/theme';

/** Keeps one AR view mounted for the whole visit, with the current phase on top of it. */
export function CameraView({ mode }: { readonly mode: SessionMode }): ReactNode {
  const { ArView } = useServices();
  const { stimp } = useSettings().settings;
  const scan = useScanLifecycle(mode);
  // Held here so that typed input outlives a return to scanning.
  const form = useGuessForm();
  const guard = useDiscardGuard(isGuessEdited(form.draft));

  useEffect(() => {
    scan.controller.changeStimp(stimp);
  }, [scan.controller, stimp]);

  return (
    <ScanContext value={scan}>
      <View style={styles.camera}>
        <ArView style={StyleSheet.absoluteFill} />
        <PhaseView form={form} />
        <DiscardDialog guard={guard} />
      </View>
    </ScanContext>
  );
}

function PhaseView({ form }: { readonly form: GuessForm }): ReactNode {
  const { mode, controller, state } = useScan();
  const { computation } = state;
  const heatmap = useHeatmap();
  useScanHaptics();

  if (computation?.outcome.status === 'ok') {
    const props = { computation, read: computation.outcome.read, heatmap };
    return mode === 'read' ? <ReadView {...props} /> : <PracticeView {...props} form={form} />;
  }
  if (state.tracking === 'failed') {
    return <ScanBlockedView reason="failed" onAction={() => controller.rescan()} />;
  }
  return computation === null ? (
    <ScanningView heatmap={heatmap} />
  ) : (
    <NoLineView failure={computation.outcome} />
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: colors.sunken },
});
