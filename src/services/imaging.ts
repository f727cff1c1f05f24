import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ImagingPorts } from '@/domain/scanning/ports';

export type { ImageProcessor, PageImageStore, TextRecognizer } from '@/domain/scanning/ports';

/** `denied` can be changed only in the system settings. */
export type CameraPermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface CameraHandle {
  /** Saves a photo in the `PageImageStore` and returns its file name, for `analyzePage`. */
  capturePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  /** Pass `false` while the screen is unfocused, to release the camera. */
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
  /** Called each time the camera starts; `capturePhoto` can fail before that. */
  onReady?(): void;
  onError(error: Error): void;
}

export interface Camera {
  /** Read it again when the app returns to the foreground. */
  getPermissionStatus(): CameraPermissionStatus;
  requestPermission(): Promise<CameraPermissionStatus>;
  /** The viewfinder. Mount it only with the permission granted. */
  View: ComponentType<CameraViewProps>;
}

export interface ImagingServices extends ImagingPorts {
  camera: Camera;
}
