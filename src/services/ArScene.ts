import type { StyleProp, ViewStyle } from 'react-native';

import type { OverlayLabel, OverlayLayer, OverlayLayerName } from '~/core/overlay/types';

export interface ArViewProps {
  readonly style?: StyleProp<ViewStyle>;
}

/** What the AR view draws over the camera image. It keeps its content while no view is mounted. */
export interface ArScene {
  /** Replaces the layer, or removes it when `layer` is null. */
  setLayer(name: OverlayLayerName, layer: OverlayLayer | null): void;
  /** Replaces all labels. */
  setLabels(labels: readonly OverlayLabel[]): void;
}
