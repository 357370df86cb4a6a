import * as THREE from 'three';

import type { OverlayLabel } from '~/core/overlay/types';
import { clamp } from '~/core/statistics';
import { colors, radii, spacing } from '~/theme';

const FONT_SIZE = 13;
const PANEL_HEIGHT = 28;
const PANEL_PADDING = spacing.md;
/** Between the projected point and the panel. */
const GAP = spacing.xl;
const EDGE_MARGIN = spacing.sm;

/**
 * `context` is scaled to points, and `size` is the view's size in points. A side label that
 * does not fit goes above its point, as on the phones.
 */
export function drawLabel(
  context: CanvasRenderingContext2D,
  size: { readonly width: number; readonly height: number },
  camera: THREE.Camera,
  label: OverlayLabel
): void {
  const projected = new THREE.Vector3().copy(label.position).project(camera);
  if (projected.toArray().some((coordinate) => Math.abs(coordinate) > 1)) {
    return;
  }
  const x = ((1 + projected.x) / 2) * size.width;
  const y = ((1 - projected.y) / 2) * size.height;

  context.font = `${FONT_SIZE}px "${label.fontFamily ?? 'system-ui'}", sans-serif`;
  const width = context.measureText(label.text).width + 2 * PANEL_PADDING;
  const maxLeft = size.width - EDGE_MARGIN - width;
  const sideLeft = label.placement === 'left' ? x - GAP - width : x + GAP;
  const isAtSide = label.placement !== 'above' && sideLeft >= EDGE_MARGIN && sideLeft <= maxLeft;
  const left = isAtSide ? sideLeft : clamp(x - width / 2, EDGE_MARGIN, maxLeft);
  const top = isAtSide ? y - PANEL_HEIGHT / 2 : y - GAP - PANEL_HEIGHT;

  context.fillStyle = colors.hud;
  context.beginPath();
  context.roundRect(left, top, width, PANEL_HEIGHT, radii.control);
  context.fill();
  context.fillStyle = label.color;
  context.textBaseline = 'middle';
  context.fillText(label.text, left + PANEL_PADDING, top + PANEL_HEIGHT / 2 + 1);
}
