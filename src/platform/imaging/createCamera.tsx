import { useImperativeHandle, type ReactElement } from 'react';
import {
  Camera as NativeCamera,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
  type CameraPhotoOutput,
  type PermissionStatus,
} from 'react-native-vision-camera';

import type {
  Camera,
  CameraPermissionStatus,
  CameraViewProps,
  PageImageStore,
} from '@/services/imaging';

const PERMISSION_STATUSES: Record<PermissionStatus, CameraPermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

function getPermissionStatus(): CameraPermissionStatus {
  return PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus];
}

async function requestPermission(): Promise<CameraPermissionStatus> {
  await VisionCamera.requestCameraPermission();
  return getPermissionStatus();
}

async function capturePhoto(output: CameraPhotoOutput, store: PageImageStore): Promise<string> {
  const fileName = store.createFileName();
  // Vision Camera takes a file system path, not a URI.
  const path = decodeURIComponent(store.getImageUri(fileName).replace(/^file:\/\//, ''));
  const photo = await output.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {});
  try {
    await photo.saveToFileAsync(path);
    return fileName;
  } catch (error) {
    await store.deleteImages([fileName]);
    throw error;
  } finally {
    photo.dispose();
  }
}

export function createCamera(store: PageImageStore): Camera {
  function CameraView({ ref, isActive, style, onReady, onError }: CameraViewProps): ReactElement {
    const photoOutput = usePhotoOutput({
      targetResolution: CommonResolutions.QHD_4_3,
      containerFormat: 'jpeg',
    });
    useImperativeHandle(ref, () => ({ capturePhoto: () => capturePhoto(photoOutput, store) }), [
      photoOutput,
    ]);

    return (
      <NativeCamera
        device="back"
        outputs={[photoOutput]}
        isActive={isActive}
        style={style}
        // Shows the whole frame, so that nothing outside the viewfinder is captured.
        resizeMode="contain"
        // The accelerometer has no reliable orientation for a phone held flat above a desk.
        orientationSource="interface"
        enableNativeTapToFocusGesture
        onStarted={onReady}
        onError={onError}
      />
    );
  }

  return { getPermissionStatus, requestPermission, View: CameraView };
}
