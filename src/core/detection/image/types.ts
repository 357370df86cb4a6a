import type { Ellipse } from './ellipse';
import type { MarkerKind } from '../types';

/** A ball or a hole in an image. */
export interface Candidate {
  readonly kind: MarkerKind;
  readonly ellipse: Ellipse;
  /** 0 to 1. */
  readonly confidence: number;
}
