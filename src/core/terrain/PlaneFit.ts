/** Below this ratio of determinant to squared trace, the points lie on a line and fix no plane. */
const MIN_CONDITION_RATIO = 1e-9;

/** The weighted least-squares plane through heights over two horizontal axes, a and b. */
export class PlaneFit {
  private readonly sums = { weight: 0, a: 0, b: 0, h: 0, aa: 0, ab: 0, bb: 0, ah: 0, bh: 0 };

  addPoint(a: number, b: number, height: number, weight: number): void {
    const { sums } = this;
    sums.weight += weight;
    sums.a += weight * a;
    sums.b += weight * b;
    sums.h += weight * height;
    sums.aa += weight * a * a;
    sums.ab += weight * a * b;
    sums.bb += weight * b * b;
    sums.ah += weight * a * height;
    sums.bh += weight * b * height;
  }

  /** Rise over run along each axis. Null when the points do not fix a plane. */
  getSlopes(): { a: number; b: number } | null {
    const { sums } = this;
    const aa = sums.aa - (sums.a * sums.a) / sums.weight;
    const ab = sums.ab - (sums.a * sums.b) / sums.weight;
    const bb = sums.bb - (sums.b * sums.b) / sums.weight;
    const ah = sums.ah - (sums.a * sums.h) / sums.weight;
    const bh = sums.bh - (sums.b * sums.h) / sums.weight;
    const determinant = aa * bb - ab * ab;
    if (!(determinant > MIN_CONDITION_RATIO * (aa + bb) ** 2)) {
      return null;
    }
    return { a: (ah * bb - bh * ab) / determinant, b: (bh * aa - ah * ab) / determinant };
  }
}
