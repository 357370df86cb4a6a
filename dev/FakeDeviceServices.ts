import { EventEmitter } from 'eventemitter3';

import type { FakeFileStorage } from './FakeStorage';

import type { OverlayLabel, OverlayLayer, OverlayLayerName } from '~/core/overlay/types';
import type {
  CameraPermission,
  Haptics,
  Lifecycle,
  PermissionStatus,
  PhotoLibrary,
  Sharing,
  ViewCapture,
} from '~/services/AppServices';
import type { ArScene } from '~/services/ArScene';
import type { Unsubscribe } from '~/services/subscription';

type ImageSize = Parameters<ViewCapture['capturePng']>[1];
type HapticFeedback = Parameters<Haptics['play']>[0];

export class FakeArScene implements ArScene {
  readonly layers = new Map<OverlayLayerName, OverlayLayer>();
  labels: readonly OverlayLabel[] = [];

  setLayer(name: OverlayLayerName, layer: OverlayLayer | null): void {
    if (layer === null) {
      this.layers.delete(name);
    } else {
      this.layers.set(name, layer);
    }
  }

  setLabels(labels: readonly OverlayLabel[]): void {
    this.labels = labels;
  }
}

export class FakeCameraPermission implements CameraPermission {
  /** The golfer's answer to the prompt, which shows only while `status` is `undetermined`. */
  promptAnswer: PermissionStatus = 'granted';
  requestCount = 0;

  constructor(public status: PermissionStatus = 'undetermined') {}

  async getStatus(): Promise<PermissionStatus> {
    return this.status;
  }

  async request(): Promise<PermissionStatus> {
    this.requestCount += 1;
    if (this.status === 'undetermined') {
      this.status = this.promptAnswer;
    }
    return this.status;
  }
}

export class FakeSharing implements Sharing {
  readonly sharedFiles: { fileUri: string; mimeType: string }[] = [];
  shouldFail = false;

  async shareFile(fileUri: string, mimeType: string): Promise<void> {
    if (this.shouldFail) {
      throw new Error(`Injected failure to share "${fileUri}"`);
    }
    this.sharedFiles.push({ fileUri, mimeType });
  }
}

export class FakePhotoLibrary implements PhotoLibrary {
  readonly savedUris: string[] = [];
  /** What `saveVideo` resolves to. With `failed` it rejects. */
  saveResult: 'saved' | 'denied' | 'failed' = 'saved';

  async saveVideo(fileUri: string): Promise<'saved' | 'denied'> {
    if (this.saveResult === 'failed') {
      throw new Error(`Injected failure to save "${fileUri}"`);
    }
    if (this.saveResult === 'saved') {
      this.savedUris.push(fileUri);
    }
    return this.saveResult;
  }
}

export class FakeViewCapture implements ViewCapture {
  readonly captures: (ImageSize & { fileUri: string })[] = [];
  shouldFail = false;

  constructor(private readonly files: FakeFileStorage) {}

  async capturePng(_viewRef: unknown, size: ImageSize): Promise<string> {
    if (this.shouldFail) {
      throw new Error('Injected failure to capture the view');
    }
    const fileName = `capture-${this.captures.length + 1}.png`;
    const fileUri = this.files.writeTemporaryFile(fileName, 'sample image');
    this.captures.push({ ...size, fileUri });
    return fileUri;
  }
}

export class FakeHaptics implements Haptics {
  readonly played: HapticFeedback[] = [];

  play(feedback: HapticFeedback): void {
    this.played.push(feedback);
  }
}

export class FakeLifecycle implements Lifecycle {
  systemSettingsOpenCount = 0;

  private readonly events = new EventEmitter<{ background: []; foreground: [] }>();
  private readonly wakeLocks = new Set<symbol>();

  get isKeptAwake(): boolean {
    return this.wakeLocks.size > 0;
  }

  onBackground(listener: () => void): Unsubscribe {
    this.events.on('background', listener);
    return () => this.events.off('background', listener);
  }

  onForeground(listener: () => void): Unsubscribe {
    this.events.on('foreground', listener);
    return () => this.events.off('foreground', listener);
  }

  keepAwake(): () => void {
    const wakeLock = Symbol('wakeLock');
    this.wakeLocks.add(wakeLock);
    return () => this.wakeLocks.delete(wakeLock);
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  emitBackground(): void {
    this.events.emit('background');
  }

  emitForeground(): void {
    this.events.emit('foreground');
  }
}
