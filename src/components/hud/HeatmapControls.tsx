import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SensitivitySlider } from '../SensitivitySlider';
import { HeatmapLegend } from './HeatmapLegend';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { Toggle } from '~/atoms/Toggle';
import { Touchable } from '~/atoms/Touchable';
import { useScan } from '~/contexts/ScanContext';
import type { HeatmapControl } from '~/hooks/scan/useHeatmap';
import { spacing } from '~/theme';

export function HeatmapControls({ heatmap }: { readonly heatmap: HeatmapControl }): ReactNode {
  const { t } = useTranslation();
  const { elevationRangeM } = useScan().state;
  const { isOn, mode, heatSensitivity, setIsOn, updateOptions } = heatmap;
  const otherMode = mode === 'slope' ? 'elevation' : 'slope';

  return (
    <View>
      <View style={styles.row}>
        <Toggle label={t('scan.heatmap.title')} isOn={isOn} onChange={setIsOn} />
        {isOn && (
          <SensitivitySlider
            value={heatSensitivity}
            onChange={(value) => updateOptions({ heatSensitivity: value })}
            style={styles.slider}
          />
        )}
      </View>
      {isOn && (
        <View style={styles.row}>
          <Touchable
            aria-label={t(`scan.heatmap.show.${otherMode}`)}
            onPress={() => updateOptions({ mode: otherMode })}
            style={styles.mode}>
            <Icon name="swap-horizontal" size={18} color="primary" />
            <AppText variant="captionStrong" color="primary">
              {t(`scan.heatmap.${mode}`)}
            </AppText>
          </Touchable>
          <HeatmapLegend
            mode={mode}
            heatSensitivity={heatSensitivity}
            elevationRangeM={elevationRangeM ?? 0}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  slider: { flexGrow: 1, flexBasis: 120 },
  mode: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
