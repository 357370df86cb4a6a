import type { SvgPoint } from '../charts/svgPath';

import type { LineOffset } from '~/core/geometry/ground';

interface PlotArea {
  readonly width: number;
  readonly height: number;
  readonly padding: number;
  /** The most that lateral offsets are magnified, so that a small break stays visible. */
  readonly maxLateralGain: number;
}

/**
 * A projection that centres all of `offsets` in `area`. The putt runs along +x, so the golfer's
 * left is up.
 */
export function fitPlot(
  offsets: readonly LineOffset[],
  area: PlotArea
): (offset: LineOffset) => SvgPoint {
  const along = getExtent(offsets.map(({ alongM }) => alongM));
  const lateral = getExtent(offsets.map(({ rightM }) => rightM));
  const alongScale = (area.width - 2 * area.padding) / along.size;
  const lateralScale = Math.min(
    (area.height - 2 * area.padding) / lateral.size,
    alongScale * area.maxLateralGain
  );
  return ({ alongM, rightM }) => ({
    x: area.width / 2 + (alongM - along.center) * alongScale,
    y: area.height / 2 + (rightM - lateral.center) * lateralScale,
  });
}

function getExtent(values: readonly number[]): { center: number; size: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, size: max - min };
}
