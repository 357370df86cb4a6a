import * as THREE from 'three';

import type { TimedPoint } from '~/core/geometry/types';
import { OVERLAY_LAYER_NAMES } from '~/core/overlay/types';
import type { OverlayLabel, OverlayLayer, OverlayLayerName } from '~/core/overlay/types';
import type { ArScene } from '~/services/ArScene';

interface MountedLayer {
  readonly mesh: THREE.Mesh;
  readonly motion: readonly TimedPoint[] | undefined;
  readonly mountedAtMs: number;
}

const OVERLAY_MATERIAL = new THREE.MeshBasicMaterial({
  vertexColors: true,
  transparent: true,
  depthTest: false,
  side: THREE.DoubleSide,
  forceSinglePass: true,
});

function createMesh({ mesh: { positions, colors, indices } }: OverlayLayer): THREE.Mesh {
  const geometry = new THREE.BufferGeometry()
    .setAttribute('position', new THREE.BufferAttribute(positions, 3))
    .setAttribute('color', new THREE.BufferAttribute(colors, 4))
    .setIndex(new THREE.BufferAttribute(indices, 1));
  return new THREE.Mesh(geometry, OVERLAY_MATERIAL);
}

function sampleMotion(motion: readonly TimedPoint[], elapsedS: number): THREE.Vector3 {
  const timeS = elapsedS % motion[motion.length - 1].timeS;
  const nextIndex = motion.findIndex((point) => point.timeS > timeS);
  if (nextIndex < 1) {
    return new THREE.Vector3().copy(motion[0]);
  }
  const [from, to] = [motion[nextIndex - 1], motion[nextIndex]];
  const progress = THREE.MathUtils.inverseLerp(from.timeS, to.timeS, timeS);
  return new THREE.Vector3().lerpVectors(from, to, progress);
}

/** Holds the app's overlay layers as three.js meshes. */
export class PreviewArScene implements ArScene {
  readonly root = new THREE.Scene();
  labels: readonly OverlayLabel[] = [];
  /** Increases whenever the scene has to be drawn again. */
  revision = 0;
  private readonly layers = new Map<OverlayLayerName, MountedLayer>();

  setLayer(name: OverlayLayerName, layer: OverlayLayer | null): void {
    this.layers.get(name)?.mesh.removeFromParent().geometry.dispose();
    this.layers.delete(name);
    if (layer !== null) {
      const mesh = createMesh(layer);
      mesh.renderOrder = OVERLAY_LAYER_NAMES.indexOf(name);
      this.root.add(mesh);
      this.layers.set(name, { mesh, motion: layer.motion, mountedAtMs: performance.now() });
    }
    this.revision++;
  }

  setLabels(labels: readonly OverlayLabel[]): void {
    this.labels = labels;
    this.revision++;
  }

  hasLayer(name: OverlayLayerName): boolean {
    return this.layers.has(name);
  }

  /** Moves every layer that has a motion to the present moment. */
  update(): void {
    for (const { mesh, motion, mountedAtMs } of this.layers.values()) {
      if (motion !== undefined) {
        mesh.position.copy(sampleMotion(motion, (performance.now() - mountedAtMs) / 1000));
        this.revision++;
      }
    }
  }
}
