import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

import type { ArScene, ArViewProps } from './ArScene';
import type { ScreenRecorder } from './ScreenRecorder';
import type { DepthScanner } from './scanner/DepthScanner';
import type { AppStorage } from './storage/AppStorage';
import type { Unsubscribe } from './subscription';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface CameraPermission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt where the system still allows it. */
  request(): Promise<PermissionStatus>;
}

export interface Sharing {
  /** Opens the system share sheet. */
  shareFile(fileUri: string, mimeType: 'video/mp4' | 'image/png'): Promise<void>;
}

export interface PhotoLibrary {
  /** Asks for add-only access when it is needed. */
  saveVideo(fileUri: string): Promise<'saved' | 'denied'>;
}

export interface ViewCapture {
  /** Renders the view to a PNG of exactly this many pixels, and resolves to its `file://` URI. */
  capturePng(
    viewRef: RefObject<View | null>,
    size: { readonly width: number; readonly height: number }
  ): Promise<string>;
}

export interface Haptics {
  play(feedback: 'selection' | 'impact' | 'success' | 'warning'): void;
}

export interface Lifecycle {
  /** Called when the app leaves the screen; not for a permission prompt, consent or share sheet. */
  onBackground(listener: () => void): Unsubscribe;
  /** Called whenever the app becomes active again, also after a prompt or share sheet. */
  onForeground(listener: () => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  openSystemSettings(): Promise<void>;
}

/** Everything that touches the device. The entry point hands it to the app. */
export interface AppServices {
  readonly scanner: DepthScanner;
  /** Shows the camera image with the content of `arScene`. */
  readonly ArView: ComponentType<ArViewProps>;
  readonly arScene: ArScene;
  readonly recorder: ScreenRecorder;
  readonly storage: AppStorage;
  readonly cameraPermission: CameraPermission;
  readonly sharing: Sharing;
  readonly photoLibrary: PhotoLibrary;
  readonly viewCapture: ViewCapture;
  readonly haptics: Haptics;
  readonly lifecycle: Lifecycle;
  /** Returns a random UUID. */
  createId(): string;
}
